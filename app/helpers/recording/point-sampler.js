import { computeDistance } from 'helpers/geo/compute-distance';
import { isReachable, MIN_DRIVING_SPEED_MPS } from 'helpers/location/reachability';
import { isSignalGap, MIN_GAP_DISTANCE_M } from 'helpers/tracks/signal-gap';
import { applySmoother, createSmoother } from './position-smoother';

const POINT_INTERVAL_MS = 10000;

/** A longer signal gap is treated as a pause and a resume, unless the app was recording through interference. */
const MAX_GAP_DISTANCE_M = 1000;

/** The user counts as walking for this long after a step. */
const WALKING_TIMEOUT_MS = 60000;

/**
 * Applies the 5 m or 10 s rule and the gap rules. `initialPoint` is the point to continue from; without it the first
 * fix starts a segment. Calls `onPoint({ lat, lon, accuracyM, t }, { isSegmentStart, isAfterGap, pausedMs })`.
 */
export function createPointSampler(initialPoint, onPoint) {
  let lastFix = initialPoint && { ...initialPoint, timestamp: initialPoint.t };
  let smoother = lastFix && createSmoother(lastFix);
  let lastPointTimestamp = initialPoint?.t;

  function emitPoint({ lat, lon }, link = {}) {
    lastPointTimestamp = lastFix.timestamp;
    onPoint({ lat, lon, accuracyM: lastFix.accuracyM, t: lastFix.timestamp }, link);
  }

  /** Ends the line at the last fix, which the held position lags while walking. */
  function flushPendingPoint() {
    const deadband = smoother?.deadband;
    if (deadband?.isAfterStep && lastFix.timestamp - deadband.startTimestamp <= WALKING_TIMEOUT_MS) {
      emitPoint(lastFix);
    }
  }

  /** Returns how the line resumes at `fix`, or null when it is unbroken. */
  function findBreak(fix) {
    if (!lastFix) {
      return { isSegmentStart: true };
    }
    const distanceM = computeDistance(lastFix, fix);
    const intervalMs = fix.timestamp - lastFix.timestamp;
    if (distanceM <= MIN_GAP_DISTANCE_M) {
      return null;
    }
    const isTooLong = distanceM > MAX_GAP_DISTANCE_M && !fix.isAfterInterference;
    if (isTooLong || !isReachable(lastFix, fix, MIN_DRIVING_SPEED_MPS)) {
      return { isSegmentStart: true, pausedMs: intervalMs };
    }
    return isSignalGap({ ...lastFix, t: lastFix.timestamp }, { ...fix, t: fix.timestamp })
      ? { isAfterGap: true }
      : null;
  }

  return {
    flushPendingPoint,
    addFix(fix) {
      const link = findBreak(fix);
      if (link) {
        flushPendingPoint();
      }
      lastFix = fix;
      smoother = link ? createSmoother(fix) : applySmoother(smoother, fix);
      if (
        smoother.deadband.startTimestamp === fix.timestamp ||
        fix.timestamp - lastPointTimestamp >= POINT_INTERVAL_MS
      ) {
        emitPoint(smoother.deadband.position, link ?? {});
      }
    }
  };
}
