import { coordAll, featureCollection, flatten, getCoords, multiLineString, rewind, truncate } from '@turf/turf';
import { ZONE_LEVELS } from 'helpers/zones/zone-levels';
import { extractRuns } from '../geodata/extract-runs';
import { COORDINATE_PRECISION } from './round-partition';

/**
 * Returns the lines on which the level changes, with the higher level on their left. Unlike the edges of the zones,
 * they omit the cuts between towns and the edge of `coverage`, where the data ends but the contamination does not.
 */
export function buildOutlines(contours, coverage) {
  const coverageVertices = new Set(coordAll(coverage).map(String));
  const outlines = ZONE_LEVELS.filter(level => contours[level]).map(level => {
    const rings = flatten(rewind(contours[level])).features.flatMap(getCoords);
    const lines = rings.flatMap(ring => extractRuns(ring, vertex => !coverageVertices.has(String(vertex))));
    return multiLineString(lines, { level });
  });
  return truncate(featureCollection(outlines), { precision: COORDINATE_PRECISION });
}
