import { computeDistance } from 'helpers/geo/compute-distance';

/** A receiver that reports less than this speed, averaged with this weight per fix, suggests standing still. */
const MAX_STANDING_SPEED_MPS = 0.3;
const SPEED_WEIGHT = 0.2;

/** A move of `distanceM` at such a speed refutes it for `durationMs`: some receivers report 0 for a slow walker. */
const REFUTATION = { distanceM: 30, durationMs: 300000 };

export const NO_SPEED_EVIDENCE = { isStanding: false, meanSpeedMps: null, origin: null, refutedUntil: -Infinity };

/** Returns `evidence` after `fix`. `origin` is the smoothed `position` since which the reported speed has been low. */
export function updateSpeedEvidence(evidence, { speedMps, timestamp }, position) {
  if (!(Number.isFinite(speedMps) && speedMps >= 0)) {
    return NO_SPEED_EVIDENCE;
  }
  const meanSpeedMps = SPEED_WEIGHT * speedMps + (1 - SPEED_WEIGHT) * (evidence.meanSpeedMps ?? speedMps);
  if (meanSpeedMps >= MAX_STANDING_SPEED_MPS) {
    return { ...NO_SPEED_EVIDENCE, meanSpeedMps };
  }
  const origin = evidence.origin ?? position;
  return computeDistance(origin, position) >= REFUTATION.distanceM
    ? { isStanding: false, meanSpeedMps, origin: position, refutedUntil: timestamp + REFUTATION.durationMs }
    : { ...evidence, isStanding: timestamp >= evidence.refutedUntil, meanSpeedMps, origin };
}
