import { computeDistance } from 'helpers/geo/compute-distance';
import { createLocalProjection } from 'helpers/geo/create-local-projection';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Returns `angleDeg` in 0..360. */
export function normalizeDegrees(angleDeg) {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the bearing between two `{ x, y }` points, in degrees clockwise from true north. */
export function computeBearing(from, to) {
  return normalizeDegrees((Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI);
}

/** Returns `{ distanceM, bearingDeg }` of the straight line between two `{ lat, lon }` positions. */
export function measureLine(from, to) {
  const { toPoint } = createLocalProjection(from);
  return { distanceM: computeDistance(from, to), bearingDeg: computeBearing(toPoint(from), toPoint(to)) };
}

/** Returns the nearest of the eight compass points, such as 'nw'. */
export function getCompassPoint(bearingDeg) {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}

/** Returns the name of the compass point nearest to `bearingDeg`. */
export const formatDirection = (bearingDeg, t) => t(`guidance.directions.${getCompassPoint(bearingDeg)}`);
