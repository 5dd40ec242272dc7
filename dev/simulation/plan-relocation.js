import { computeDistance } from 'helpers/geo/compute-distance';
import { JUMP_CONFIRMATION_SEC } from 'helpers/location/find-origin';

const WALK = { maxDistanceM: 1000, speedMps: 2.5 };
const DRIVING_SPEED_MPS = 35;

/**
 * Returns `{ travelSec, fixes }` that move a phone at `from`, which may be null, to `to` in a way that the position filter
 * accepts: `travelSec` without fixes, then `fixes` that confirm the arrival.
 */
export function planRelocation(from, { elapsedSec, timestamp, ...to }) {
  const distanceM = from ? computeDistance(from, to) : 0;
  const isWalk = distanceM <= WALK.maxDistanceM;
  const intervalSec = isWalk ? 1 : JUMP_CONFIRMATION_SEC / 2;
  return {
    travelSec: Math.floor(distanceM / (isWalk ? WALK.speedMps : DRIVING_SPEED_MPS)),
    fixes: [0, 1, 2].map(index => ({ ...to, elapsedSec: index * intervalSec }))
  };
}
