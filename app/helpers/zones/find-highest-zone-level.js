import { findZone } from './find-zone';
import { listZoneEdges } from './zone-edges';
import { getLevelRank } from './zone-levels';

/** Segments per index search. */
const BATCH_SEGMENT_COUNT = 64;

function computeBounds(positions) {
  const lons = positions.map(position => position.lon);
  const lats = positions.map(position => position.lat);
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

/** Returns 1 when `position` is left of the line from `from` to `to`, -1 when it is right of it, and 0 on it. */
const getSide = (from, to, position) =>
  Math.sign((to.lon - from.lon) * (position.lat - from.lat) - (to.lat - from.lat) * (position.lon - from.lon));

function intersectsEdge(positions, { from, to }) {
  return positions.some((end, index) => {
    const start = positions[index - 1] ?? end;
    return getSide(from, to, start) !== getSide(from, to, end) && getSide(start, end, from) !== getSide(start, end, to);
  });
}

/** Returns the highest level that the polyline through `positions` enters, between its vertices too, or null. */
export function findHighestZoneLevel(positions) {
  let level = (positions.length > 0 && findZone(positions[0])?.level) || null;
  for (let index = 0; index < positions.length - 1; index += BATCH_SEGMENT_COUNT) {
    const batch = positions.slice(index, index + BATCH_SEGMENT_COUNT + 1);
    for (const edge of listZoneEdges(computeBounds(batch))) {
      if (getLevelRank(edge.zone.level) > getLevelRank(level) && intersectsEdge(batch, edge)) {
        level = edge.zone.level;
      }
    }
  }
  return level;
}
