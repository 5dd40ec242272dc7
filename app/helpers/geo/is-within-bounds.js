/** Tests a `{ lat, lon }` position against `[west, south, east, north]`, edges included. */
export function isWithinBounds({ lat, lon }, [west, south, east, north]) {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
