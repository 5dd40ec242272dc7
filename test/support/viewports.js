const VIEW_SIZE_PX = { width: 360, height: 640 };
const TILE_SIZE_PX = 512;

/** Returns the `viewportChanged` payload of a phone-sized map centred on a position. */
export function createViewport({ lat, lon }, zoom) {
  const degreesPerPixel = 360 / (TILE_SIZE_PX * 2 ** zoom);
  const lonRadius = (degreesPerPixel * VIEW_SIZE_PX.width) / 2;
  const latRadius = (degreesPerPixel * Math.cos((lat * Math.PI) / 180) * VIEW_SIZE_PX.height) / 2;
  return { center: [lon, lat], zoom, bounds: [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius] };
}
