import {
  bbox,
  bboxClip,
  feature,
  featureCollection,
  flatten,
  getCoords,
  multiPolygon,
  transformScale
} from '@turf/turf';
import { ZONE_LEVELS } from 'helpers/zones/zone-levels';
import {
  bufferFeature,
  intersectPolygons,
  simplifyGeometry,
  subtractPolygon,
  unitePolygons
} from '../geodata/geometry-operations';
import { buildContours } from './build-contours';
import { buildTownCells } from './build-town-cells';
import { buildInhabitedLand } from './inhabited-land';
import { roundPartition } from './round-partition';

/** Council of Ministers resolution 132, which lists the settlements. */
const SETTLEMENT_SOURCE = { sourceDate: '2010-02-01', isEstimate: false };

/** The deposition maps state only their year. */
const ESTIMATE_SOURCE = { sourceDate: '2006-01-01', isEstimate: true };

/** Keeps the boundary between the two sources away from the contours, where it would cut slivers. */
const SOURCE_MARGIN_KM = 0.3;

function splitBySource(band, settlementContour, settlements) {
  const contourMask = simplifyGeometry(bufferFeature(settlementContour, SOURCE_MARGIN_KM), SOURCE_MARGIN_KM / 3);
  const inhabitedLand = buildInhabitedLand(settlements, subtractPolygon(band, contourMask));
  const settlementMask = unitePolygons([contourMask, inhabitedLand]);
  return [
    { polygon: intersectPolygons(band, settlementMask), source: SETTLEMENT_SOURCE },
    { polygon: subtractPolygon(band, settlementMask), source: ESTIMATE_SOURCE }
  ];
}

/** Clips to an enclosing rectangle first, which is much faster than intersecting the whole `polygon`. */
function clipToCell(polygon, cell) {
  const bounds = bbox(transformScale(cell, 1.1));
  const parts = flatten(polygon)
    .features.map(part => getCoords(bboxClip(part, bounds)))
    .filter(rings => rings.length > 0);
  return parts.length > 0 ? intersectPolygons(multiPolygon(parts), cell) : null;
}

function createZone(geometry, { name, level, source }) {
  const id = `${name.en.toLowerCase().replaceAll(' ', '-')}-${level}${source.isEstimate ? '-estimate' : ''}`;
  return feature(geometry, { id, name, level, ...source });
}

/**
 * Cuts the nested `contours` into zones that do not overlap: one per level, source and nearest town. Ground that
 * reaches its level only through an uninhabited area is an estimate, unless it is a settlement's inhabited land.
 */
export function buildZones({ contours, settlements, towns }) {
  const settlementContours = buildContours({ settlements, uninhabitedAreas: [] });
  const townCells = buildTownCells(towns);
  const zones = ZONE_LEVELS.flatMap((level, rank) => {
    const band = subtractPolygon(contours[level], contours[ZONE_LEVELS[rank + 1]]);
    return splitBySource(band, settlementContours[level], settlements).flatMap(({ polygon, source }) =>
      townCells.flatMap(({ cell, name }) => {
        const piece = polygon && clipToCell(polygon, cell);
        return piece ? [createZone(piece.geometry, { name, level, source })] : [];
      })
    );
  });
  return featureCollection(roundPartition(zones));
}
