import Flatbush from 'flatbush';
import { computePlanarDistance } from './compute-planar-distance';

/** Points are at most 10 s apart while fixes arrive, so a longer interval than this was not observed. */
const MIN_GAP_DURATION_MS = 30000;

const WALKING_SPEED_MPS = 1.5;

/** The unobserved path is assumed to be at most this much longer than the straight line. */
const MAX_DETOUR_M = 500;

/** Allows for the error of the gap's ends and of the tested point. A pause with a shorter move was a rest. */
const MARGIN_M = 50;

function listGaps(points) {
  const gaps = [];
  for (let index = 1; index < points.length; index += 1) {
    const [from, to] = [points[index - 1], points[index]];
    if (to.t - from.t >= MIN_GAP_DURATION_MS) {
      const lengthM = computePlanarDistance(from, to);
      const walkableM = Math.min((WALKING_SPEED_MPS * (to.t - from.t)) / 1000, lengthM + MAX_DETOUR_M);
      if (walkableM > lengthM && (from.segment === to.segment || lengthM > MARGIN_M)) {
        gaps.push({ from, to, maxPathM: walkableM + MARGIN_M });
      }
    }
  }
  return gaps;
}

/**
 * Returns a function that tests whether an `{ x, y }` point could have been passed while nothing was recorded. Such
 * points form an ellipse whose foci are the ends of the gap.
 */
export function createGapSearch(points) {
  const gaps = listGaps(points);
  if (gaps.length === 0) {
    return () => false;
  }
  const gapIndex = new Flatbush(gaps.length);
  gaps.forEach(({ from: { x, y }, maxPathM }) => gapIndex.add(x - maxPathM, y - maxPathM, x + maxPathM, y + maxPathM));
  gapIndex.finish();
  return point =>
    gapIndex.search(point.x, point.y, point.x, point.y).some(gapId => {
      const { from, to, maxPathM } = gaps[gapId];
      return computePlanarDistance(from, point) + computePlanarDistance(point, to) <= maxPathM;
    });
}
