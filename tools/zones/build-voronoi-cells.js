import { bbox, bboxPolygon, featureCollection, toMercator, toWgs84, transformScale, voronoi } from '@turf/turf';
import { BELARUS_BOUNDS } from 'config/map';

/**
 * Returns the Voronoi cell of each of `points`, or null for one that repeats an earlier point. Mercator is conformal,
 * so it preserves which point is nearest.
 */
export function buildVoronoiCells(points) {
  const extent = toMercator(transformScale(bboxPolygon(BELARUS_BOUNDS), 2));
  const cells = voronoi(toMercator(featureCollection(points)), { bbox: bbox(extent, { recompute: true }) });
  return points.map((_, index) => (cells.features[index] ? toWgs84(cells.features[index]) : null));
}
