import { computeDistance } from 'helpers/geo/compute-distance';
import { interpolatePosition } from 'helpers/geo/interpolate-position';

/** The reported speed, averaged with `weight` per fix, suggests standing below `standingMps` and walking above `walkingMps`. */
const REPORTED_SPEED = { weight: 0.2, standingMps: 0.3, walkingMps: 0.6 };

/** Consecutive estimates form a cluster while each lies within this radius of their mean. */
const CLUSTER_RADIUS = { minM: 20, accuracyRatio: 2, standingRatio: 1.5 };

/** A cluster counts as standing after this long at a low reported speed. */
const LOW_SPEED_DURATION_MS = 40000;

/** It also does once its steps make a detour of `detourM`, and it has outlasted a walk across it at `speedMps`. */
const WANDERING = { detourM: 8, speedMps: 0.33 };

/**
 * Returns the evidence of a cluster that starts at `estimate`, with the track at `trackPosition`. `isSpeedRefuted`
 * means that the user left the previous cluster at a low reported speed: some receivers report 0 for a slow walker.
 */
export function createStandingEvidence(
  { timestamp, estimate, trackPosition },
  meanSpeedMps = null,
  isSpeedRefuted = false
) {
  return {
    isStanding: false,
    start: { timestamp, trackPosition, isSpeedRefuted },
    mean: estimate,
    sampleCount: 1,
    trackPosition,
    trackLengthM: 0,
    meanSpeedMps
  };
}

function updateMeanSpeed(meanSpeedMps, speedMps) {
  const { weight } = REPORTED_SPEED;
  return Number.isFinite(speedMps) && speedMps >= 0
    ? weight * speedMps + (1 - weight) * (meanSpeedMps ?? speedMps)
    : null;
}

/** Returns `evidence` after a fix whose smoothed position is `estimate`. */
export function updateStandingEvidence(evidence, { accuracyM, speedMps, timestamp }, estimate, trackPosition) {
  const { start } = evidence;
  const meanSpeedMps = updateMeanSpeed(evidence.meanSpeedMps, speedMps);
  const isSpeedLow = meanSpeedMps !== null && meanSpeedMps < REPORTED_SPEED.standingMps;
  const radiusM = Math.max(CLUSTER_RADIUS.minM, CLUSTER_RADIUS.accuracyRatio * accuracyM);
  const maxDistanceM = evidence.isStanding ? CLUSTER_RADIUS.standingRatio * radiusM : radiusM;
  if (meanSpeedMps >= REPORTED_SPEED.walkingMps || computeDistance(evidence.mean, estimate) > maxDistanceM) {
    return createStandingEvidence({ timestamp, estimate, trackPosition }, meanSpeedMps, isSpeedLow);
  }
  const durationMs = timestamp - start.timestamp;
  const trackLengthM = evidence.trackLengthM + computeDistance(evidence.trackPosition, trackPosition);
  const isStanding =
    (isSpeedLow && !start.isSpeedRefuted && durationMs >= LOW_SPEED_DURATION_MS) ||
    ((WANDERING.speedMps * durationMs) / 1000 >= 2 * radiusM &&
      trackLengthM - computeDistance(start.trackPosition, trackPosition) >= WANDERING.detourM);
  const sampleCount = evidence.sampleCount + 1;
  const mean = interpolatePosition(evidence.mean, estimate, 1 / sampleCount);
  return { isStanding, start, mean, sampleCount, trackPosition, trackLengthM, meanSpeedMps };
}
