import { bbox, bboxPolygon, featureCollection, toMercator, toWgs84, transformScale, voronoi } from '@turf/turf';
import { BELARUS_BOUNDS } from 'config/map';

/** Returns each town's `name` and Voronoi `cell`. Mercator is conformal, so it preserves which town is nearest. */
export function buildTownCells(towns) {
  const extent = toMercator(transformScale(bboxPolygon(BELARUS_BOUNDS), 2));
  const cells = voronoi(toMercator(featureCollection(towns)), { bbox: bbox(extent, { recompute: true }) });
  return towns.map(({ properties: { ru, be, en } }, index) => ({
    name: { ru, be, en },
    cell: toWgs84(cells.features[index])
  }));
}
