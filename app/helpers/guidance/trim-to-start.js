import { MAX_ACCURACY_M } from 'config/constants';
import { computeDistance } from 'helpers/geo/compute-distance';
import { getLastWalk } from 'helpers/recording/get-last-walk';

/** A receiver's first fixes converge within this time. */
const SETTLING_DURATION_MS = 60000;

/** A faster step between two points is a correction of the first one. */
const WALKING_SPEED_MPS = 1.5;

/** The expected speed away from the start while the fixes converge; many users have not set off yet. */
const DEPARTURE_SPEED_MPS = 0.5;

/** Returns the points of the last walk, from the one that best marks where it began. A poor first fix is left out. */
export function trimToStart(trackPoints) {
  const points = getLastWalk(trackPoints);
  const [first] = points;
  let best = { index: 0, errorM: Infinity };
  for (let index = 0; index + 1 < points.length; index += 1) {
    const [point, next] = [points[index], points[index + 1]];
    const isCandidate =
      next.t > point.t && point.t - first.t <= SETTLING_DURATION_MS && computeDistance(first, point) <= MAX_ACCURACY_M;
    if (!isCandidate) {
      break;
    }
    const correctionM = computeDistance(point, next) - (WALKING_SPEED_MPS * (next.t - point.t)) / 1000;
    const errorM = Math.max(point.accuracyM, correctionM) + (DEPARTURE_SPEED_MPS * (point.t - first.t)) / 1000;
    // A point that repeats the held position has the accuracy of a later fix, and the error of the earlier one.
    const isRepeated = index > 0 && computeDistance(points[index - 1], point) === 0;
    best = !isRepeated && errorM < best.errorM ? { index, errorM } : best;
  }
  return points.slice(best.index);
}
