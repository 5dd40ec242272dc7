import { computeDistance } from 'helpers/geo/compute-distance';
import { interpolatePosition } from 'helpers/geo/interpolate-position';
import { clamp } from 'helpers/numbers/clamp';
import { NO_SPEED_EVIDENCE, updateSpeedEvidence } from './speed-evidence';

/** Process noise of the Kalman filter: how far a walker moves per second. */
const WALKING_SPEED_MPS = 1.5;

/** GPS error drifts with about this time constant, and stays within this multiple of `accuracyM` 99% of the time. */
const DRIFT_TIME_CONSTANT_MS = 120000;
export const DRIFT_ACCURACY_RATIO = 2;

const MIN_STEP_M = 5;
const MAX_STEP_M = 50;

/** A first fix less accurate than `accuracyM` is held only until one arrives that is `ratio` times as accurate. */
const POOR_FIRST_FIX = { accuracyM: 20, ratio: 1.5 };

/**
 * While the reported speed suggests standing, a deadband that has lasted `durationMs` needs a step of `stepM`, and of
 * `accuracyRatio` times `accuracyM`. That absorbs an understated error.
 */
const STANDING_DEADBAND = { durationMs: 40000, stepM: 30, accuracyRatio: 5 };

function createDeadband(position, startTimestamp, isAfterStep) {
  return { position, startTimestamp, isAfterStep, mean: position, sampleCount: 1 };
}

/** Starts at `fix`, where the user is assumed to be standing. `deadband.position` is the smoother's output. */
export function createSmoother({ lat, lon, accuracyM, timestamp }) {
  const estimate = { lat, lon };
  const deadband = createDeadband(estimate, timestamp, false);
  return {
    timestamp,
    estimate,
    firstAccuracyM: accuracyM,
    varianceM2: accuracyM ** 2,
    speedEvidence: NO_SPEED_EVIDENCE,
    deadband
  };
}

/** Returns how far drift alone can move the estimate within `durationMs`. */
function computeDriftRadiusM(accuracyM, durationMs, speedEvidence) {
  const radiusM = DRIFT_ACCURACY_RATIO * accuracyM * Math.sqrt(1 - Math.exp(-durationMs / DRIFT_TIME_CONSTANT_MS));
  const isStanding = speedEvidence.isStanding && durationMs >= STANDING_DEADBAND.durationMs;
  const standingRadiusM = Math.max(STANDING_DEADBAND.stepM, STANDING_DEADBAND.accuracyRatio * accuracyM);
  return clamp(isStanding ? standingRadiusM : radiusM, MIN_STEP_M, MAX_STEP_M);
}

function updateDeadband(deadband, { estimate, speedEvidence }, { accuracyM, timestamp }) {
  const durationMs = timestamp - deadband.startTimestamp;
  const radiusM = computeDriftRadiusM(accuracyM, deadband.isAfterStep ? durationMs : Infinity, speedEvidence);
  // `deadband.position` is one noisy sample, so `deadband.mean` must agree. At constant speed it lags by half of `radiusM`.
  const meanRadiusM = durationMs > DRIFT_TIME_CONSTANT_MS ? radiusM : radiusM / 2;
  if (
    computeDistance(deadband.position, estimate) >= radiusM &&
    computeDistance(deadband.mean, estimate) >= meanRadiusM
  ) {
    return createDeadband(estimate, timestamp, true);
  }
  const sampleCount = deadband.sampleCount + 1;
  return { ...deadband, sampleCount, mean: interpolatePosition(deadband.mean, estimate, 1 / sampleCount) };
}

/** Smooths jitter with a scalar Kalman filter, then holds the position until drift cannot explain the displacement. */
export function applySmoother(smoother, fix) {
  const { firstAccuracyM, deadband } = smoother;
  if (
    !deadband.isAfterStep &&
    firstAccuracyM > Math.max(POOR_FIRST_FIX.accuracyM, POOR_FIRST_FIX.ratio * fix.accuracyM)
  ) {
    return createSmoother(fix);
  }
  const { timestamp } = fix;
  const priorVarianceM2 = smoother.varianceM2 + ((WALKING_SPEED_MPS * (timestamp - smoother.timestamp)) / 1000) ** 2;
  const gain = priorVarianceM2 / (priorVarianceM2 + fix.accuracyM ** 2);
  const state = {
    timestamp,
    estimate: interpolatePosition(smoother.estimate, fix, gain),
    varianceM2: priorVarianceM2 * (1 - gain),
    speedEvidence: updateSpeedEvidence(smoother.speedEvidence, fix, deadband.position)
  };
  return { ...state, firstAccuracyM, deadband: updateDeadband(deadband, state, fix) };
}
