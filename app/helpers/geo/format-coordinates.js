/** Returns `53.90123, 27.55678`, with decimal points in every language. */
export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
