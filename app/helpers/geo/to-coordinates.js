/** Returns a position in GeoJSON's order, `[lon, lat]`. */
export function toCoordinates({ lat, lon }) {
  return [lon, lat];
}
