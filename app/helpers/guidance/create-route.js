import Flatbush from 'flatbush';
import { computePlanarDistance } from './compute-planar-distance';

/**
 * Returns a route over two or more `{ x, y }` vertices. Edge `i` joins vertices `i` and `i + 1`, and `alongM[i]` is
 * the distance along the route from its first vertex to vertex `i`.
 */
export function createRoute(vertices) {
  const alongM = new Float64Array(vertices.length);
  const spatialIndex = new Flatbush(vertices.length - 1);
  for (let index = 1; index < vertices.length; index += 1) {
    const from = vertices[index - 1];
    const to = vertices[index];
    alongM[index] = alongM[index - 1] + computePlanarDistance(from, to);
    spatialIndex.add(Math.min(from.x, to.x), Math.min(from.y, to.y), Math.max(from.x, to.x), Math.max(from.y, to.y));
  }
  spatialIndex.finish();
  return { vertices, alongM, lengthM: alongM[vertices.length - 1], spatialIndex };
}

/** Returns the index of the edge at `distanceM` along `route`, clamped to its first and last edge. */
export function findEdgeIndex({ alongM }, distanceM) {
  let low = 0;
  let high = alongM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (alongM[middle] <= distanceM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
