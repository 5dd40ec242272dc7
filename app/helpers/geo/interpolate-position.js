/** Returns the position at `fraction` (0..1) of the way between two nearby positions. */
export function interpolatePosition(from, to, fraction) {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}
