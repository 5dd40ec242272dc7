import { computeDistance } from 'helpers/geo/compute-distance';
import { interpolatePosition } from 'helpers/geo/interpolate-position';

export const SIMULATED_ACCURACY_M = 8;
export const FIX_INTERVAL_SEC = 2;

const WALKING_SPEED_MPS = 1.2;

/** Centimetres suffice, and a long route must fit in localStorage. */
export const roundPosition = ({ lat, lon }) => ({ lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) });

/** Returns a route with one fix for each of `positions`. */
export function createTimedRoute(positions) {
  return positions.map((position, index) => ({
    elapsedSec: index * FIX_INTERVAL_SEC,
    ...roundPosition(position),
    accuracyM: SIMULATED_ACCURACY_M
  }));
}

/** Returns a route along `polyline` at walking speed. */
export function createWalkingRoute(polyline) {
  const positions = [];
  let offsetM = 0;
  for (let index = 1; index < polyline.length; index += 1) {
    const lengthM = computeDistance(polyline[index - 1], polyline[index]);
    for (; offsetM < lengthM; offsetM += WALKING_SPEED_MPS * FIX_INTERVAL_SEC) {
      positions.push(interpolatePosition(polyline[index - 1], polyline[index], offsetM / lengthM));
    }
    offsetM -= lengthM;
  }
  return createTimedRoute([...positions, polyline.at(-1)]);
}

export function createStationaryRoute(position, durationSec) {
  return createTimedRoute(Array(durationSec / FIX_INTERVAL_SEC).fill(position));
}
