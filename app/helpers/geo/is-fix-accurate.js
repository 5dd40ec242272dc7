import { MAX_ACCURACY_M } from 'config/constants';

/** Tests whether a fix may be recorded, guided by or taken as the current position. */
export function isFixAccurate({ accuracyM }) {
  return accuracyM <= MAX_ACCURACY_M;
}
