import { computeDistance } from 'helpers/geo/compute-distance';
import { MAX_WALKING_SPEED_MPS } from 'helpers/location/reachability';
import { clamp } from 'helpers/numbers/clamp';
import { MIN_DRIVE_SEC } from './drive-detector';

/** A shorter move may be a receiver's correction, and a longer one was driven however long it took. */
const DRIVE_DISTANCE = { minM: 300, certainM: 10000 };

/** Points that all lie within this distance of the first are a stop of the vehicle. */
const MAX_STOP_RADIUS_M = 25;

export const isDrivenMove = (from, to, durationSec) =>
  durationSec >= MIN_DRIVE_SEC &&
  computeDistance(from, to) > clamp(MAX_WALKING_SPEED_MPS * durationSec, DRIVE_DISTANCE.minM, DRIVE_DISTANCE.certainM);

const isDrive = (from, to) => from.segment !== to.segment && isDrivenMove(from, to, (to.t - from.t) / 1000);

/** Appends `point` to `walks`, the `{ points, hasMoved }` parts of a track between its drives, and returns them. */
export function addPointToWalks(walks, point) {
  const walk = walks.at(-1);
  if (!walk || isDrive(walk.points.at(-1), point)) {
    walks.push({ points: [point], hasMoved: false });
  } else {
    walk.points.push(point);
    walk.hasMoved ||= computeDistance(walk.points[0], point) > MAX_STOP_RADIUS_M;
  }
  return walks;
}

export const findLastWalk = walks => walks.findLast(walk => walk.hasMoved) ?? walks.at(-1);

/** Returns the points of a track's last walk between drives, which are all of them if it has no drive. */
export function getLastWalk(points) {
  return findLastWalk(points.reduce(addPointToWalks, []))?.points ?? [];
}
