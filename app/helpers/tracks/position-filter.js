import { computeDistance } from 'helpers/geo/compute-distance';
import { interpolatePosition } from 'helpers/geo/interpolate-position';
import { clamp } from 'helpers/numbers/clamp';

/** Process noise of the Kalman filter: how far a walker moves per second. */
const WALKING_SPEED_MPS = 1.5;

/** GPS error drifts with about this time constant, and stays within this multiple of `accuracyM` 99% of the time. */
const DRIFT_TIME_CONSTANT_MS = 120000;
export const DRIFT_ACCURACY_RATIO = 2;

const MIN_STEP_M = 5;
const MAX_STEP_M = 50;

function createHold(position, startTime, isAfterStep) {
  return { position, startTime, isAfterStep, mean: position, sampleCount: 1 };
}

/** Starts at `fix`, where the user is assumed to be standing. `hold.position` is the filter's output. */
export function createPositionFilter(fix) {
  const estimate = { lat: fix.lat, lon: fix.lon };
  return { t: fix.t, estimate, varianceM2: fix.accuracyM ** 2, hold: createHold(estimate, fix.t, false) };
}

/** Returns how far drift alone can move the estimate within `durationMs`. */
function computeDriftRadiusM(accuracyM, durationMs) {
  const radiusM = DRIFT_ACCURACY_RATIO * accuracyM * Math.sqrt(1 - Math.exp(-durationMs / DRIFT_TIME_CONSTANT_MS));
  return clamp(radiusM, MIN_STEP_M, MAX_STEP_M);
}

function updateHold(hold, estimate, { accuracyM, t }) {
  const durationMs = t - hold.startTime;
  const radiusM = computeDriftRadiusM(accuracyM, hold.isAfterStep ? durationMs : Infinity);
  // The held position is one noisy sample, so the mean since then must agree. It trails a steady walker by half.
  const meanRadiusM = durationMs > DRIFT_TIME_CONSTANT_MS ? radiusM : radiusM / 2;
  if (computeDistance(hold.position, estimate) >= radiusM && computeDistance(hold.mean, estimate) >= meanRadiusM) {
    return createHold(estimate, t, true);
  }
  const sampleCount = hold.sampleCount + 1;
  return { ...hold, sampleCount, mean: interpolatePosition(hold.mean, estimate, 1 / sampleCount) };
}

/** Smooths jitter with a scalar Kalman filter, then holds the position until drift cannot explain the displacement. */
export function applyPositionFilter(filter, fix) {
  const priorVarianceM2 = filter.varianceM2 + ((WALKING_SPEED_MPS * (fix.t - filter.t)) / 1000) ** 2;
  const gain = priorVarianceM2 / (priorVarianceM2 + fix.accuracyM ** 2);
  const estimate = interpolatePosition(filter.estimate, fix, gain);
  return { t: fix.t, estimate, varianceM2: priorVarianceM2 * (1 - gain), hold: updateHold(filter.hold, estimate, fix) };
}
