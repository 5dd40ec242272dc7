import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { clamp } from 'helpers/numbers/clamp';
import { computeBearing } from './bearings';
import { computePlanarDistance } from './compute-planar-distance';

const HISTORY_DURATION_MS = 30000;
const MAX_HISTORY_LENGTH = 40;

/** A displacement shows a direction only when it exceeds the fix's accuracy, clamped to this range. */
const MIN_BASELINE_M = 10;
const MAX_BASELINE_M = 20;

/** A user who stayed within `STOP_DISTANCE_M` for `STOP_DURATION_MS` may have turned since. */
const STOP_DURATION_MS = 8000;
const STOP_DISTANCE_M = 2.5;

/** A faster step is a position jump, which says nothing about the direction of travel. */
const MAX_SPEED_MPS = 15;

/** Returns the recent fixes, newest first, after `fix` is added to `history`. */
export function addToCourseHistory(history, fix) {
  const isRecent = ({ timestamp }) => timestamp <= fix.timestamp && fix.timestamp - timestamp <= HISTORY_DURATION_MS;
  return [fix, ...history.filter(isRecent)].slice(0, MAX_HISTORY_LENGTH);
}

/** Returns the course over ground in degrees from true north, reported or derived, or null while it is unknown. */
export function estimateCourse([fix, ...olderFixes]) {
  if (fix.courseDeg !== null) {
    return fix.courseDeg;
  }
  const { toPoint } = createLocalProjection(fix);
  const baselineM = clamp(fix.accuracyM, MIN_BASELINE_M, MAX_BASELINE_M);
  const currentPoint = toPoint(fix);
  let newerFix = fix;
  for (const olderFix of olderFixes) {
    const point = toPoint(olderFix);
    const distanceM = computePlanarDistance(point, currentPoint);
    const maxStepM = (MAX_SPEED_MPS * (newerFix.timestamp - olderFix.timestamp)) / 1000;
    const isStopped = fix.timestamp - olderFix.timestamp >= STOP_DURATION_MS && distanceM < STOP_DISTANCE_M;
    if (isStopped || computePlanarDistance(point, toPoint(newerFix)) > maxStepM) {
      return null;
    }
    if (distanceM >= baselineM) {
      return computeBearing(point, currentPoint);
    }
    newerFix = olderFix;
  }
  return null;
}
