import { computeDistance } from 'helpers/geo/compute-distance';
import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { computeBearing } from 'helpers/guidance/bearings';
import { clamp } from 'helpers/numbers/clamp';
import { listZoneEdges } from './zone-edges';

/** The last radius exceeds the distance from any part of Belarus to a zone. */
const SEARCH_RADII_M = [10000, 40000, 120000, 300000];

/** Returns the point of the segment from `from` to `to` that is nearest to the origin. */
function projectOrigin(from, to) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const fraction = clamp(-(from.x * dx + from.y * dy) / (dx * dx + dy * dy), 0, 1);
  return { x: from.x + fraction * dx, y: from.y + fraction * dy };
}

/** Returns `{ zone, distanceM, bearingDeg }` for the zone nearest to `origin`, which lies in none; null beyond 300 km. */
export function findNearestZone(origin) {
  const { toPoint, toPosition } = createLocalProjection(origin);
  for (const radiusM of SEARCH_RADII_M) {
    const southWest = toPosition({ x: -radiusM, y: -radiusM });
    const northEast = toPosition({ x: radiusM, y: radiusM });
    let nearest = { distanceM: radiusM };
    for (const { zone, from, to } of listZoneEdges([southWest.lon, southWest.lat, northEast.lon, northEast.lat])) {
      const point = projectOrigin(toPoint(from), toPoint(to));
      const distanceM = Math.hypot(point.x, point.y);
      if (distanceM < nearest.distanceM) {
        nearest = { zone, point, distanceM };
      }
    }
    if (nearest.zone) {
      const { zone, point } = nearest;
      const distanceM = computeDistance(origin, toPosition(point));
      return { zone, distanceM, bearingDeg: computeBearing(toPoint(origin), point) };
    }
  }
  return null;
}
