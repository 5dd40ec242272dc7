import { computePlanarDistance } from './compute-planar-distance';
import { findEdgeIndex } from './create-route';

export const LOOKAHEAD_M = 20;

/** Returns the first vertex that is `LOOKAHEAD_M` ahead of `progressM` and as far from `point`, or else the last. */
export function findNextVertex(route, progressM, point) {
  const { vertices, alongM } = route;
  let index = findEdgeIndex(route, progressM + LOOKAHEAD_M);
  while (
    index < vertices.length - 1 &&
    (alongM[index] < progressM + LOOKAHEAD_M || computePlanarDistance(point, vertices[index]) < LOOKAHEAD_M)
  ) {
    index += 1;
  }
  return vertices[index];
}
