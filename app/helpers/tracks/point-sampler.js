import { computeDistance } from 'helpers/geo/compute-distance';
import { isDiscontinuity } from './outlier-filter';
import { applyPositionFilter, createPositionFilter } from './position-filter';
import { isSignalGap } from './signal-gap';

const POINT_INTERVAL_MS = 10000;

/** A longer signal gap is treated as a pause and a resume. */
const MAX_GAP_DISTANCE_M = 1000;

/** A step that took longer than this speed allows included standing still. */
const MIN_MOVING_SPEED_MPS = 0.3;

/** The user counts as walking for this long after a step. */
const WALKING_TIMEOUT_MS = 60000;

/** `lastFix` is null at the start of a segment. */
export function createSampler({ lastPoint, lastFix }) {
  return { lastPoint, lastFix, lastMoveTime: lastPoint?.t, positionFilter: lastFix && createPositionFilter(lastFix) };
}

/** Adds a point at `{ lat, lon }`, dated by the sampler's last fix. */
function appendPoint(sampler, { lat, lon }, { isAfterGap = false, isNewSegment = false, pausedMs = 0 } = {}) {
  const { lastPoint } = sampler;
  const { accuracyM, t } = sampler.lastFix;
  const seq = lastPoint ? lastPoint.seq + 1 : 0;
  const segment = lastPoint ? lastPoint.segment + Number(isNewSegment) : 0;
  const point = { seq, lat, lon, accuracyM, t, segment, isAfterGap: Number(isAfterGap) };
  const distanceM = isNewSegment ? 0 : computeDistance(lastPoint, point);
  const movingMs = isNewSegment ? 0 : Math.min(t - sampler.lastMoveTime, (distanceM / MIN_MOVING_SPEED_MPS) * 1000);
  const lastMoveTime = isNewSegment || distanceM > 0 ? t : sampler.lastMoveTime;
  return { sampler: { ...sampler, lastPoint: point, lastMoveTime }, steps: [{ point, distanceM, movingMs, pausedMs }] };
}

function restartAtFix(sampler, fix, pointOptions) {
  return appendPoint({ ...sampler, lastFix: fix, positionFilter: createPositionFilter(fix) }, fix, pointOptions);
}

/** Returns `{ sampler, steps }` that end the line at the last fix, which the held position trails while walking. */
export function closeSampler(sampler) {
  const { lastFix, positionFilter } = sampler;
  const hold = positionFilter?.hold;
  const isTrailing = hold?.isAfterStep && lastFix.t - hold.startTime <= WALKING_TIMEOUT_MS;
  return isTrailing ? appendPoint(sampler, lastFix) : { sampler, steps: [] };
}

/** Applies the 5 m or 10 s rule and the gap rules to an accepted fix. Returns `{ sampler, steps }`. */
export function sampleFix(sampler, fix) {
  const { lastFix, lastPoint } = sampler;
  if (!lastFix) {
    return restartAtFix(sampler, fix, { isNewSegment: true });
  }
  const isJump = isDiscontinuity(lastFix, fix);
  if (isJump || isSignalGap(lastFix, fix)) {
    const isNewSegment = isJump || computeDistance(lastFix, fix) > MAX_GAP_DISTANCE_M;
    const pointOptions = isNewSegment ? { isNewSegment, pausedMs: fix.t - lastFix.t } : { isAfterGap: true };
    const closed = closeSampler(sampler);
    const restarted = restartAtFix(closed.sampler, fix, pointOptions);
    return { sampler: restarted.sampler, steps: [...closed.steps, ...restarted.steps] };
  }
  const positionFilter = applyPositionFilter(sampler.positionFilter, fix);
  const nextSampler = { ...sampler, lastFix: fix, positionFilter };
  const hasMoved = positionFilter.hold.startTime === fix.t;
  return hasMoved || fix.t - lastPoint.t >= POINT_INTERVAL_MS
    ? appendPoint(nextSampler, positionFilter.hold.position)
    : { sampler: nextSampler, steps: [] };
}
