import { SECRET_FIND_RADIUS_M } from 'config/constants';
import { computeDistance } from 'helpers/geo/compute-distance';

export function isNearSecretPosition(position, secretPositions) {
  return secretPositions.some(secretPosition => computeDistance(secretPosition, position) <= SECRET_FIND_RADIUS_M);
}
