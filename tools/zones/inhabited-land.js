import { bbox, booleanPointInPolygon, circle, coordAll, point } from '@turf/turf';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { bufferFeature, intersectPolygons, subtractPolygon, unitePolygons } from '../geodata/geometry-operations';
import { buildVoronoiCells } from './build-voronoi-cells';

/** Within this distance of a listed settlement the list outranks the estimates. */
export const INHABITED_RADIUS_KM = 1;

/** Exceeds the error of a polygonal disc and of rounded coordinates. */
const MARGIN_KM = 0.03;

const createDisc = settlement => circle(toCoordinates(settlement), INHABITED_RADIUS_KM + MARGIN_KM, { steps: 20 });

/** Tests vertices only, which is much faster than `booleanIntersects`; `checkRequirements` verifies the result. */
function overlapsPolygon(disc, polygon) {
  const hasVertexIn = (first, second) => coordAll(first).some(vertex => booleanPointInPolygon(vertex, second));
  return hasVertexIn(disc, polygon) || hasVertexIn(polygon, { ...disc, bbox: bbox(disc) });
}

/** Returns the inhabited land of the `settlements` that touch `polygon`, or null. */
export function buildInhabitedLand(settlements, polygon) {
  return polygon && unitePolygons(settlements.map(createDisc).filter(disc => overlapsPolygon(disc, polygon)));
}

/** Lowers the inhabited land of each settlement that is not legally prohibited from 'prohibited' to 'high'. */
export function excludeInhabitedLand({ prohibited, ...lowerContours }, settlements) {
  const cells = buildVoronoiCells(settlements.map(settlement => point(toCoordinates(settlement))));
  const exclusions = settlements.map((settlement, index) => {
    const disc = createDisc(settlement);
    return settlement.level !== 'prohibited' && prohibited && overlapsPolygon(disc, prohibited)
      ? intersectPolygons(disc, bufferFeature(cells[index], MARGIN_KM))
      : null;
  });
  return { ...lowerContours, prohibited: subtractPolygon(prohibited, unitePolygons(exclusions)) };
}
