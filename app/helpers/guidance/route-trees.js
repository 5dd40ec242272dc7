import Flatbush from 'flatbush';
import TinyQueue from 'tinyqueue';
import { computePlanarDistance } from './compute-planar-distance';
import { JOIN_DISTANCE_M } from './track-graph';

/**
 * @typedef {object} RouteTree A route to the start from every vertex of a track graph, so rerouting needs no search.
 * @property {Int32Array} nextIds The vertex after each vertex; `NO_VERTEX` after the start.
 * @property {Float64Array} remainingM The distance left from each vertex.
 */

export const NO_VERTEX = -1;

/** A pass within 20 m of the start ends a shortest way. Its nearest vertex, with its error, lies within this distance. */
const START_JOIN_DISTANCE_M = 30;

function createEmptyTree(vertexCount) {
  const remainingM = new Float64Array(vertexCount).fill(Infinity, 0, -1);
  return { nextIds: new Int32Array(vertexCount).fill(NO_VERTEX), remainingM };
}

/** @returns {RouteTree} The track itself, in reverse. */
export function createReversedTree({ vertices }) {
  const { nextIds, remainingM } = createEmptyTree(vertices.length);
  for (let id = vertices.length - 2; id >= 0; id -= 1) {
    nextIds[id] = id + 1;
    remainingM[id] = remainingM[id + 1] + computePlanarDistance(vertices[id], vertices[id + 1]);
  }
  return { nextIds, remainingM };
}

/** @returns {RouteTree} The result of Dijkstra's algorithm over the track's edges and the joins between its passes. */
export function createShortestTree({ vertices }) {
  const vertexIndex = new Flatbush(vertices.length);
  vertices.forEach(({ x, y }) => vertexIndex.add(x, y));
  vertexIndex.finish();

  const { nextIds, remainingM } = createEmptyTree(vertices.length);
  const startId = vertices.length - 1;
  const queue = new TinyQueue([{ id: startId, distanceM: 0 }], (first, second) => first.distanceM - second.distanceM);

  function relaxEdge(id, neighborId, maxLengthM) {
    const lengthM = computePlanarDistance(vertices[id], vertices[neighborId]);
    if (lengthM <= maxLengthM && remainingM[id] + lengthM < remainingM[neighborId]) {
      remainingM[neighborId] = remainingM[id] + lengthM;
      nextIds[neighborId] = id;
      queue.push({ id: neighborId, distanceM: remainingM[neighborId] });
    }
  }

  while (queue.length > 0) {
    const { id, distanceM } = queue.pop();
    if (distanceM === remainingM[id]) {
      const { x, y } = vertices[id];
      const radiusM = id === startId ? START_JOIN_DISTANCE_M : JOIN_DISTANCE_M;
      relaxEdge(id, Math.max(id - 1, 0), Infinity);
      relaxEdge(id, Math.min(id + 1, startId), Infinity);
      vertexIndex
        .search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
        .forEach(neighborId => relaxEdge(id, neighborId, radiusM));
    }
  }
  return { nextIds, remainingM };
}
