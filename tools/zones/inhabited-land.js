import { bbox, booleanPointInPolygon, circle, coordAll, polygon as createPolygon } from '@turf/turf';
import { computeDistance } from 'helpers/geo/compute-distance';
import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { subtractPolygon, unitePolygons } from '../geodata/geometry-operations';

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

/** Returns a rectangle over the part of the disc of `settlement` that is clearly nearer to `neighbour`. */
function createNeighbourSide(settlement, neighbour) {
  const { toPoint, toPosition } = createLocalProjection(settlement);
  const { x, y } = toPoint(neighbour);
  const angleRad = Math.atan2(y, x);
  const startM = Math.hypot(x, y) / 2 + 500 * MARGIN_KM;
  const endM = 2000 * INHABITED_RADIUS_KM;
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  const getCorner = (alongM, acrossM) =>
    toCoordinates(toPosition({ x: alongM * cos - acrossM * sin, y: alongM * sin + acrossM * cos }));
  const corners = [getCorner(startM, -endM), getCorner(endM, -endM), getCorner(endM, endM), getCorner(startM, endM)];
  return createPolygon([[...corners, corners[0]]]);
}

/** Lowers from 'prohibited' to 'high' the inhabited land whose nearest settlement is not legally prohibited. */
export function excludeInhabitedLand({ prohibited, ...lowerContours }, settlements) {
  const isProhibited = settlement => settlement.level === 'prohibited';
  const exclusions = settlements
    .filter(
      settlement => !isProhibited(settlement) && prohibited && overlapsPolygon(createDisc(settlement), prohibited)
    )
    .map(settlement => {
      const neighbourSides = settlements
        .filter(other => isProhibited(other) && computeDistance(settlement, other) < 2000 * INHABITED_RADIUS_KM)
        .map(neighbour => createNeighbourSide(settlement, neighbour));
      return subtractPolygon(createDisc(settlement), unitePolygons(neighbourSides));
    });
  return { ...lowerContours, prohibited: subtractPolygon(prohibited, unitePolygons(exclusions)) };
}
