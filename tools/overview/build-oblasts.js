import { area, buffer, coordAll, feature, featureCollection, multiLineString, truncate } from '@turf/turf';
import { getLargestPolygon, simplifyGeometry, subtractPolygon, unitePolygons } from '../geodata/geometry-operations';
import { extractRuns } from '../geodata/extract-runs';

/** ISO 3166-2 codes by oblast id. The city of Minsk counts as part of its oblast. */
const OBLAST_CODES = {
  brest: ['BY-BR'],
  vitebsk: ['BY-VI'],
  gomel: ['BY-HO'],
  grodno: ['BY-HR'],
  minsk: ['BY-MI', 'BY-HM'],
  mogilev: ['BY-MA']
};

/** Exceeds the distance between the national borders of Natural Earth and OpenStreetMap. */
const BORDER_EXTENSION_KM = 10;

/** Neighbours overlap by more than the tolerance, so simplification opens no gap between them. */
const OVERLAP_KM = 0.4;
const TOLERANCE_KM = 0.3;

/** Returns one polygon per oblast, with an `id` property, from Natural Earth's `provinces`. */
export function extractOblasts(provinces) {
  return Object.entries(OBLAST_CODES).map(([id, codes]) => {
    const parts = provinces.filter(({ properties }) => codes.includes(properties.iso_3166_2));
    return feature(getLargestPolygon(unitePolygons(parts)).geometry, { id });
  });
}

/** Returns the polygons for oblast lookup, which together cover all of `border`. */
export function buildOblastLookupAreas(oblasts, border) {
  const lookupAreas = oblasts.map(oblast => {
    const otherOblasts = unitePolygons(oblasts.filter(other => other !== oblast));
    const extendedOblast = getLargestPolygon(subtractPolygon(buffer(oblast, BORDER_EXTENSION_KM), otherOblasts));
    const { geometry } = simplifyGeometry(buffer(extendedOblast, OVERLAP_KM), TOLERANCE_KM);
    return truncate(feature(geometry, oblast.properties), { precision: 3 });
  });
  const uncoveredArea = subtractPolygon(border, unitePolygons(lookupAreas));
  if (uncoveredArea) {
    throw new Error(`${Math.round(area(uncoveredArea))} m² inside the border belong to no oblast`);
  }
  return featureCollection(lookupAreas);
}

/** Returns each boundary between two oblasts once, so that a dashed line is not drawn over itself. */
export function buildOblastBoundaries(oblasts) {
  return multiLineString(
    oblasts.flatMap((oblast, index) =>
      oblasts.slice(index + 1).flatMap(other => {
        const otherVertices = new Set(coordAll(other).map(String));
        return extractRuns(coordAll(oblast), vertex => otherVertices.has(String(vertex)));
      })
    )
  );
}
