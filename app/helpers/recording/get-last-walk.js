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

/** Returns the points of a track's last walk between drives, which are all of them if it has no drive. */
export function getLastWalk(points) {
  const startIndexes = [...points.keys()].filter(index => index === 0 || isDrive(points[index - 1], points[index]));
  const parts = startIndexes.map((startIndex, partIndex) => points.slice(startIndex, startIndexes[partIndex + 1]));
  const isWalk = part => part.some(point => computeDistance(part[0], point) > MAX_STOP_RADIUS_M);
  return parts.findLast(isWalk) ?? parts.at(-1) ?? [];
}
