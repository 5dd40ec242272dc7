import { coordAll, flatten, getCoords, multiPolygon, polygon, round } from '@turf/turf';
import Flatbush from 'flatbush';

/** Decimal places of the output; about 10 m. */
export const COORDINATE_PRECISION = 4;

const COLLINEARITY_TOLERANCE_DEG = 1e-9;

/** Returns a function that lists the `vertices` lying on an edge, in order from its start. */
function createEdgeVertexSearch(vertices) {
  const index = new Flatbush(vertices.length);
  vertices.forEach(([x, y]) => index.add(x, y));
  index.finish();
  return ([startX, startY], [endX, endY]) => {
    const getDistance = ([x, y]) => Math.hypot(x - startX, y - startY);
    const isCollinear = ([x, y]) =>
      Math.abs((endX - startX) * (y - startY) - (endY - startY) * (x - startX)) <=
      COLLINEARITY_TOLERANCE_DEG * getDistance([endX, endY]);
    return index
      .search(Math.min(startX, endX), Math.min(startY, endY), Math.max(startX, endX), Math.max(startY, endY))
      .map(vertexIndex => vertices[vertexIndex])
      .filter(isCollinear)
      .sort((first, second) => getDistance(first) - getDistance(second));
  };
}

/**
 * Rounds the coordinates of adjacent polygons without opening gaps, in which a lookup would find no zone. A vertex
 * that lies on a neighbour's edge is first inserted into that edge, so both sides are rounded identically.
 */
export function roundPartition(features) {
  const searchEdgeVertices = createEdgeVertexSearch(features.flatMap(feature => coordAll(feature)));
  const isValidRing = ring => ring.length >= 4;
  const roundRing = ring =>
    ring
      .slice(1)
      .flatMap((end, index) => searchEdgeVertices(ring[index], end))
      .map(vertex => vertex.map(value => round(value, COORDINATE_PRECISION)))
      .filter((vertex, index, vertices) => String(vertex) !== String(vertices[index - 1]));

  return features.flatMap(feature => {
    const parts = flatten(feature)
      .features.map(part => getCoords(part).map(roundRing))
      .filter(([outerRing]) => isValidRing(outerRing))
      .map(rings => rings.filter(isValidRing));
    if (parts.length === 0) {
      return [];
    }
    return [parts.length === 1 ? polygon(parts[0], feature.properties) : multiPolygon(parts, feature.properties)];
  });
}
