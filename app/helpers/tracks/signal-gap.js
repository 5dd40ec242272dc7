import { computeDistance } from 'helpers/geo/compute-distance';

/** A longer interval between accepted fixes was not observed. */
export const MAX_FIX_INTERVAL_MS = 60000;

const MIN_GAP_DISTANCE_M = 50;

/** Tests whether the ground between two consecutive accepted fixes was walked but not observed. */
export function isSignalGap(from, to) {
  return to.t - from.t > MAX_FIX_INTERVAL_MS && computeDistance(from, to) > MIN_GAP_DISTANCE_M;
}
