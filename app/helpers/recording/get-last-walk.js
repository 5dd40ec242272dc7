import { computeDistance } from 'helpers/geo/compute-distance';
import { MAX_WALKING_SPEED_MPS } from 'helpers/location/reachability';
import { MIN_DRIVE_SEC } from './drive-detector';

/** A shorter link between segments may be a receiver's correction. */
const MIN_DRIVE_M = 300;

/** Points that all lie within this distance of the first are a stop of the vehicle. */
const MAX_STOP_RADIUS_M = 25;

function isDrive(from, to) {
  const durationSec = (to.t - from.t) / 1000;
  return (
    from.segment !== to.segment &&
    durationSec >= MIN_DRIVE_SEC &&
    computeDistance(from, to) > Math.max(MIN_DRIVE_M, MAX_WALKING_SPEED_MPS * durationSec)
  );
}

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
