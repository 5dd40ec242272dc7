import { SECRET_FIND_RADIUS_M } from 'config/constants';
import { computeDistance } from 'helpers/geo/compute-distance';

/** Tests whether `position` is within `SECRET_FIND_RADIUS_M` of any of `otherPositions`. */
export function isWithinSecretRadius(position, otherPositions) {
  return otherPositions.some(otherPosition => computeDistance(otherPosition, position) <= SECRET_FIND_RADIUS_M);
}
