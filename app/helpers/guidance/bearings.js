const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Returns `angleDeg` in 0..360. */
export function normalizeDegrees(angleDeg) {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the bearing between two `{ x, y }` points, in degrees clockwise from true north. */
export function computeBearing(from, to) {
  return normalizeDegrees((Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI);
}

/** Returns the nearest of the eight compass points, such as 'nw'. */
export function getCompassPoint(bearingDeg) {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}
