import { multiPoint, point } from '@turf/turf';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { getLevelRank } from 'helpers/zones/zone-levels';
import { bufferFeature, simplifyGeometry, unitePolygons } from '../geodata/geometry-operations';

/** Radius around each settlement that is at the level or above. */
const SETTLEMENT_RADII_KM = { elevated: 5, high: 4, prohibited: 3 };

/** Added to the radius of an uninhabited area at its own level, one level lower and two levels lower. */
const AREA_MARGINS_KM = [0, 2, 3];

const CLOSING_RADIUS_KM = 10;
const LOW_MARGIN_KM = 5;
const TOLERANCE_KM = 0.06;

/** The memory use of one buffer operation is quadratic in the number of overlapping discs. */
const BATCH_SIZE = 25;

function bufferInBatches(coordinates, radiusKm) {
  return Array.from({ length: Math.ceil(coordinates.length / BATCH_SIZE) }, (_, batchIndex) =>
    bufferFeature(multiPoint(coordinates.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE)), radiusKm)
  );
}

/** Unites the discs of `level` and closes the gaps between them: a dilation, then an erosion by the same radius. */
function buildContour(level, { settlements, uninhabitedAreas }) {
  const getRankExcess = source => getLevelRank(source.level) - getLevelRank(level);
  const isIncluded = source => getRankExcess(source) >= 0;
  const coordinates = settlements.filter(isIncluded).map(toCoordinates);
  const dilatedDiscs = unitePolygons([
    ...bufferInBatches(coordinates, SETTLEMENT_RADII_KM[level] + CLOSING_RADIUS_KM),
    ...uninhabitedAreas.filter(isIncluded).map(area => {
      const radiusKm = area.radiusKm + AREA_MARGINS_KM[getRankExcess(area)];
      return bufferFeature(point([area.lon, area.lat]), radiusKm + CLOSING_RADIUS_KM);
    })
  ]);
  return simplifyGeometry(bufferFeature(dilatedDiscs, -CLOSING_RADIUS_KM), TOLERANCE_KM);
}

/** Returns, by level, the polygon of all ground at that level or above; null when there is none. */
export function buildContours(sources) {
  const elevated = buildContour('elevated', sources);
  return {
    low: simplifyGeometry(bufferFeature(elevated, LOW_MARGIN_KM), TOLERANCE_KM),
    elevated,
    high: buildContour('high', sources),
    prohibited: buildContour('prohibited', sources)
  };
}
