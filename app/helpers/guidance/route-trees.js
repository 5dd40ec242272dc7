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

/** The vertices of a cell share one search. The start is the centre of its cell, so that search covers its joins too. */
const CELL_SIZE_M = 40;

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
export function createShortestTree({ vertices, edgeIndex }) {
  const { nextIds, remainingM } = createEmptyTree(vertices.length);
  const startId = vertices.length - 1;
  const queue = new TinyQueue([{ id: startId, distanceM: 0 }], (first, second) => first.distanceM - second.distanceM);
  const idsByCell = new Map();

  /** Returns a superset of the vertices that join `vertex`. Edge `i` holds vertex `i`, and the start needs no route. */
  function listNearbyIds(vertex) {
    const x = CELL_SIZE_M * Math.round(vertex.x / CELL_SIZE_M);
    const y = CELL_SIZE_M * Math.round(vertex.y / CELL_SIZE_M);
    const key = `${x} ${y}`;
    if (!idsByCell.has(key)) {
      const radiusM = CELL_SIZE_M / 2 + JOIN_DISTANCE_M;
      idsByCell.set(key, edgeIndex.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM));
    }
    return idsByCell.get(key);
  }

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
      relaxEdge(id, Math.max(id - 1, 0), Infinity);
      relaxEdge(id, Math.min(id + 1, startId), Infinity);
      for (const neighborId of listNearbyIds(vertices[id])) {
        if (remainingM[neighborId] > distanceM) {
          relaxEdge(id, neighborId, id === startId ? START_JOIN_DISTANCE_M : JOIN_DISTANCE_M);
        }
      }
    }
  }
  return { nextIds, remainingM };
}
