import area from '@turf/area';
import bboxPolygon from '@turf/bbox-polygon';
import { countTiles, listTileRanges } from './tile-ranges';
import { listTileSources, REGION_ZOOMS } from './tile-sources';

export const BYTES_PER_MEGABYTE = 1e6;
const MAX_REGION_AREA_KM2 = 2500;
export const MAX_REGION_BYTES = 500 * BYTES_PER_MEGABYTE;

/** A download leaves this much free, so that it never stops a track or a find from being saved. */
const RESERVED_BYTES = 100 * BYTES_PER_MEGABYTE;

const ESTIMATED_TILE_BYTES = { scheme: 16000, satellite: 25000 };

function planSources(bbox, tileSources) {
  const sources = tileSources.map(source => ({
    ...source,
    ranges: listTileRanges(bbox, REGION_ZOOMS.min, source.maxZoom)
  }));
  return {
    sources,
    tileCount: countTiles(sources.flatMap(source => source.ranges)),
    estimatedBytes: sources.reduce(
      (sum, { style, ranges }) => sum + countTiles(ranges) * ESTIMATED_TILE_BYTES[style],
      0
    )
  };
}

/** Returns the limit that `sizeBytes` exceeds: 'sizeLimit', 'storageFull' or null. */
export function findExceededSizeLimit(sizeBytes, freeBytes) {
  if (sizeBytes > MAX_REGION_BYTES) {
    return 'sizeLimit';
  }
  return sizeBytes > freeBytes - RESERVED_BYTES ? 'storageFull' : null;
}

/**
 * Plans the download of `bbox`, with the highest satellite zoom that fits the size limit and `freeBytes`.
 * `exceededLimit` in the result is 'areaLimit', 'sizeLimit', 'storageFull' or null.
 */
export function planDownload({ bbox, config, freeBytes }) {
  const tileSources = listTileSources(config);
  const satellite = tileSources.find(source => source.style === 'satellite');
  let plan = planSources(bbox, tileSources);
  while (findExceededSizeLimit(plan.estimatedBytes, freeBytes) && satellite?.maxZoom > REGION_ZOOMS.coarsestSatellite) {
    satellite.maxZoom -= 1;
    plan = planSources(bbox, tileSources);
  }
  const areaKm2 = computeAreaKm2(bbox);
  const exceededLimit =
    areaKm2 > MAX_REGION_AREA_KM2 ? 'areaLimit' : findExceededSizeLimit(plan.estimatedBytes, freeBytes);
  return { ...plan, bbox, freeBytes, areaKm2, exceededLimit };
}

export function computeAreaKm2(bbox) {
  return area(bboxPolygon(bbox)) / 1e6;
}
