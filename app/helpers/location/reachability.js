import { computeDistance } from 'helpers/geo/compute-distance';
import { interpolatePosition } from 'helpers/geo/interpolate-position';

export const MAX_WALKING_SPEED_MPS = 3;
export const MIN_DRIVING_SPEED_MPS = 30 / 3.6;

/** The limit of the straight-line average, and of a speed that consecutive fixes confirm. */
const MAX_AVERAGE_SPEED_MPS = 40;
const MAX_VEHICLE_SPEED_MPS = 55;
const MAX_ACCELERATION_MPS2 = 3;

/** Jitter reaches this far between fixes, however good an `accuracyM` they claim. */
const MIN_TOLERANCE_M = 25;

/** A turning or braking vehicle misses its extrapolated position by up to this share of its step. */
const MAX_EXTRAPOLATION_ERROR = 0.5;
const MAX_EXTRAPOLATION_SEC = 60;

export const getIntervalSec = (from, to) => (to.timestamp - from.timestamp) / 1000;

export const computeSpeedMps = (from, to) => computeDistance(from, to) / getIntervalSec(from, to);

/** Tests whether `speedMps` and both accuracies explain the distance between two fixes. */
export function isReachable(from, to, speedMps) {
  const toleranceM = Math.max(MIN_TOLERANCE_M, from.accuracyM + to.accuracyM);
  return computeDistance(from, to) <= speedMps * getIntervalSec(from, to) + toleranceM;
}

export const isReachableOnFoot = (from, to) => isReachable(from, to, MAX_WALKING_SPEED_MPS);

/** Tests whether a vehicle that started from rest at `from` could be at `to`. */
export function isReachableByVehicle(from, to) {
  const meanSpeedMps = MAX_WALKING_SPEED_MPS + (MAX_ACCELERATION_MPS2 * getIntervalSec(from, to)) / 2;
  return isReachable(from, to, Math.min(meanSpeedMps, MAX_AVERAGE_SPEED_MPS));
}

/** Tests whether the phone moved at a vehicle's speed from `previous` to `from`, and `to` lies where that leads. */
export function isOnCourse(previous, from, to) {
  const speedMps = computeSpeedMps(previous, from);
  const extrapolated = interpolatePosition(
    previous,
    from,
    getIntervalSec(previous, to) / getIntervalSec(previous, from)
  );
  return (
    speedMps > MAX_WALKING_SPEED_MPS &&
    speedMps <= MAX_VEHICLE_SPEED_MPS &&
    getIntervalSec(previous, to) <= MAX_EXTRAPOLATION_SEC &&
    isReachable({ ...from, ...extrapolated }, to, MAX_WALKING_SPEED_MPS + MAX_EXTRAPOLATION_ERROR * speedMps)
  );
}
