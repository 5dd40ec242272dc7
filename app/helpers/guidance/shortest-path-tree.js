import Flatbush from 'flatbush';
import TinyQueue from 'tinyqueue';
import { computePlanarDistance } from './compute-planar-distance';

/** Two passes within this distance count as the same ground. */
export const JOIN_DISTANCE_M = 15;

const NO_VERTEX = -1;

/**
 * Runs Dijkstra's algorithm from the last vertex, over the track's edges and the joins between its passes. The tree
 * gives the shortest distance from every vertex, so guidance needs no search per fix.
 */
export function createShortestPathTree(vertices) {
  const spatialIndex = new Flatbush(vertices.length);
  vertices.forEach(({ x, y }) => spatialIndex.add(x, y));
  spatialIndex.finish();

  const distancesM = new Float64Array(vertices.length).fill(Infinity);
  const nextIds = new Int32Array(vertices.length).fill(NO_VERTEX);
  const queue = new TinyQueue([], (first, second) => first.distanceM - second.distanceM);

  function relaxEdge(id, neighborId, maxLengthM) {
    const lengthM = computePlanarDistance(vertices[id], vertices[neighborId]);
    if (lengthM <= maxLengthM && distancesM[id] + lengthM < distancesM[neighborId]) {
      distancesM[neighborId] = distancesM[id] + lengthM;
      nextIds[neighborId] = id;
      queue.push({ id: neighborId, distanceM: distancesM[neighborId] });
    }
  }

  const rootId = vertices.length - 1;
  distancesM[rootId] = 0;
  queue.push({ id: rootId, distanceM: 0 });
  while (queue.length > 0) {
    const { id, distanceM } = queue.pop();
    if (distanceM === distancesM[id]) {
      const { x, y } = vertices[id];
      relaxEdge(id, Math.max(id - 1, 0), Infinity);
      relaxEdge(id, Math.min(id + 1, rootId), Infinity);
      spatialIndex
        .search(x - JOIN_DISTANCE_M, y - JOIN_DISTANCE_M, x + JOIN_DISTANCE_M, y + JOIN_DISTANCE_M)
        .forEach(neighborId => relaxEdge(id, neighborId, JOIN_DISTANCE_M));
    }
  }
  return { distancesM, nextIds };
}

/** Returns the vertex ids from `sourceId` to the root of `tree`, both included. */
export function listPathIds(tree, sourceId) {
  const ids = [];
  for (let id = sourceId; id !== NO_VERTEX; id = tree.nextIds[id]) {
    ids.push(id);
  }
  return ids;
}
