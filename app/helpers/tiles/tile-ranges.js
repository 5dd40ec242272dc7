import { pointToTile, tileToBBOX } from '@mapbox/tilebelt';

/** Returns the inclusive range of XYZ tiles that cover `[west, south, east, north]` at `zoom`. */
function getTileRange([west, south, east, north], zoom) {
  const [minX, minY] = pointToTile(west, north, zoom);
  const [maxX, maxY] = pointToTile(east, south, zoom);
  return { zoom, minX, minY, maxX, maxY };
}

/** Returns the tile range of each zoom in `minZoom..maxZoom`. */
export function listTileRanges(bbox, minZoom, maxZoom) {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => getTileRange(bbox, minZoom + index));
}

export function getRangeBbox({ zoom, minX, minY, maxX, maxY }) {
  const [west, south] = tileToBBOX([minX, maxY, zoom]);
  const [, , east, north] = tileToBBOX([maxX, minY, zoom]);
  return [west, south, east, north];
}

export function countTiles(ranges) {
  return ranges.reduce((count, range) => count + (range.maxX - range.minX + 1) * (range.maxY - range.minY + 1), 0);
}

/** Yields `{ z, x, y }` lazily, so that memory does not grow with the region. */
export function* iterateTiles(ranges) {
  for (const { zoom, minX, minY, maxX, maxY } of ranges) {
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) {
        yield { z: zoom, x, y };
      }
    }
  }
}
