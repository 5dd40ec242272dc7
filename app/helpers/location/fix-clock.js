import { computeDistance } from 'helpers/geo/compute-distance';

/** A longer interval between receiver timestamps, of either sign, is checked against the phone's clocks. */
const MAX_UNCHECKED_INTERVAL_MS = 60000;

/** Two fixes this close in space, whose interval exceeds the monotonic one by this much, straddle a clock step. */
const MAX_CLOCK_STEP_DISTANCE_M = 50;
const MIN_CLOCK_STEP_MS = 600000;

function measureIntervalMs(previous, { fix, wallTimeMs, monotonicTimeMs, isFirstOfWatch }) {
  const receiverMs = fix.timestamp - previous.fix.timestamp;
  if (Math.abs(receiverMs) <= MAX_UNCHECKED_INTERVAL_MS) {
    return Math.max(0, receiverMs);
  }
  // Either of the other clocks may step. The monotonic one is a lower bound, since it stops while the phone sleeps.
  const monotonicMs = Math.round(monotonicTimeMs - previous.monotonicTimeMs);
  const forwardIntervalsMs = [receiverMs, wallTimeMs - previous.wallTimeMs].filter(intervalMs => intervalMs > 0);
  const intervalMs = forwardIntervalsMs.length > 0 ? Math.min(...forwardIntervalsMs) : monotonicMs;
  const isClockStep =
    !isFirstOfWatch &&
    intervalMs - monotonicMs > MIN_CLOCK_STEP_MS &&
    computeDistance(previous.fix, fix) <= MAX_CLOCK_STEP_DISTANCE_M;
  return isClockStep ? monotonicMs : intervalMs;
}

/**
 * Returns a function that maps `{ fix, wallTimeMs, monotonicTimeMs, isFirstOfWatch }` to a timestamp that starts at
 * wall time and advances by elapsed time only, or to null for a repeated or out-of-order fix.
 * `origin` is `{ timestamp, wallTimeMs }` of the last fix of an earlier process, if any.
 */
export function createFixClock(origin = { timestamp: 0, wallTimeMs: Infinity }) {
  let previous = null;
  let { timestamp } = origin;
  return function getTimestamp(reading) {
    const intervalMs = previous
      ? measureIntervalMs(previous, reading)
      : Math.max(1, reading.wallTimeMs - Math.min(origin.timestamp, origin.wallTimeMs));
    previous = reading;
    timestamp += intervalMs;
    return intervalMs > 0 ? timestamp : null;
  };
}
