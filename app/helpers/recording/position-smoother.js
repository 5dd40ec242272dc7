import { computeDistance } from 'helpers/geo/compute-distance';
import { interpolatePosition } from 'helpers/geo/interpolate-position';
import { clamp } from 'helpers/numbers/clamp';
import { createStandingEvidence, updateStandingEvidence } from './standing-evidence';

/** Process noise of the Kalman filter: how far a walker moves per second. */
const WALKING_SPEED_MPS = 1.5;

/** GPS error drifts with about this time constant, and stays within this multiple of `accuracyM` 99% of the time. */
const DRIFT_TIME_CONSTANT_MS = 120000;
export const DRIFT_ACCURACY_RATIO = 2;

const MIN_STEP_M = 5;
const MAX_STEP_M = 50;

/** A first fix less accurate than `accuracyM` is held only until one arrives that is `ratio` times as accurate. */
const POOR_FIRST_FIX = { accuracyM: 20, ratio: 1.5 };

/** While the user seems to stand, a step needs `minM` and `accuracyRatio` times `accuracyM`, which may be understated. */
const STANDING_STEP = { minM: 30, accuracyRatio: 3 };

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
    evidence: createStandingEvidence({ timestamp, estimate, trackPosition: estimate }),
    deadband
  };
}

/** Returns how far drift alone can move the estimate within `durationMs`. */
function computeDriftRadiusM(accuracyM, durationMs, { isStanding }) {
  const radiusM = DRIFT_ACCURACY_RATIO * accuracyM * Math.sqrt(1 - Math.exp(-durationMs / DRIFT_TIME_CONSTANT_MS));
  const standingRadiusM = Math.max(STANDING_STEP.minM, STANDING_STEP.accuracyRatio * accuracyM);
  return clamp(isStanding ? standingRadiusM : radiusM, MIN_STEP_M, MAX_STEP_M);
}

function updateDeadband(deadband, { estimate, evidence }, { accuracyM, timestamp }) {
  const durationMs = timestamp - deadband.startTimestamp;
  const radiusM = computeDriftRadiusM(accuracyM, deadband.isAfterStep ? durationMs : Infinity, evidence);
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
  const estimate = interpolatePosition(smoother.estimate, fix, gain);
  const state = {
    timestamp,
    estimate,
    varianceM2: priorVarianceM2 * (1 - gain),
    evidence: updateStandingEvidence(smoother.evidence, fix, estimate, deadband.position)
  };
  return { ...state, firstAccuracyM, deadband: updateDeadband(deadband, state, fix) };
}
