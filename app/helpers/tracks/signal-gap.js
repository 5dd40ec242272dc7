import { computeDistance } from 'helpers/geo/compute-distance';

/** A longer interval between trusted fixes was not observed. */
export const MAX_FIX_INTERVAL_MS = 60000;

export const MIN_GAP_DISTANCE_M = 50;

/** Tests whether the ground between two consecutive trusted fixes was walked but not observed. */
export function isSignalGap(from, to) {
  return to.t - from.t > MAX_FIX_INTERVAL_MS && computeDistance(from, to) > MIN_GAP_DISTANCE_M;
}
