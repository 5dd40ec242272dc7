import Flatbush from 'flatbush';
import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { clamp } from 'helpers/numbers/clamp';
import { computePlanarDistance } from './compute-planar-distance';
import { createGapSearch } from './gap-search';

/**
 * @typedef {object} TrackGraph A walk in reverse, in metres from its start.
 * @property {{ x: number, y: number, accuracyM: number, isAfterLink: boolean }[]} vertices A vertex's id is its index,
 *   and the last one is the start. Edge `i` joins vertices `i` and `i + 1`. A link is an edge that was not recorded.
 */

/** Two passes within this distance count as the same ground. */
export const JOIN_DISTANCE_M = 15;

/** A shorter step across a pause or a signal gap is an ordinary edge. */
const MIN_LINK_LENGTH_M = 30;

/** Bounds the vertex count of an imported route with very long edges. */
const MAX_STEPS_PER_EDGE = 100;

/** The index ranks edges by their bounding boxes, so the nearest edge may not be the first. */
const NEAREST_CANDIDATE_COUNT = 12;

/** Subdivides recorded edges, so that two passes that cross have vertices that join. A link joins nothing it crosses. */
function listVertices(points) {
  const vertices = [];
  const addVertex = (x, y, { accuracyM }, isAfterLink) => vertices.push({ x, y, accuracyM, isAfterLink });
  const end = points.at(-1);
  addVertex(end.x, end.y, end, false);
  for (let index = points.length - 1; index > 0; index -= 1) {
    const [from, to] = [points[index], points[index - 1]];
    const lengthM = computePlanarDistance(from, to);
    const isLink = (Boolean(from.isAfterGap) || from.segment !== to.segment) && lengthM >= MIN_LINK_LENGTH_M;
    const stepCount = isLink ? 1 : Math.min(MAX_STEPS_PER_EDGE, Math.ceil(lengthM / JOIN_DISTANCE_M));
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      addVertex(from.x + (to.x - from.x) * fraction, from.y + (to.y - from.y) * fraction, to, isLink);
    }
  }
  // A graph needs one edge.
  return vertices.length > 1 ? vertices : [...vertices, ...vertices];
}

/**
 * @param {import('types').TrackPoint[]} trackPoints One or more, in recording order.
 * @returns {TrackGraph}
 */
export function createTrackGraph(trackPoints) {
  const projection = createLocalProjection(trackPoints[0]);
  const points = trackPoints.map(point => {
    const { x, y } = projection.toPoint(point);
    return { x, y, accuracyM: point.accuracyM ?? 0, t: point.t, segment: point.segment, isAfterGap: point.isAfterGap };
  });
  const vertices = listVertices(points);
  const edgeIndex = new Flatbush(vertices.length - 1);
  for (let id = 1; id < vertices.length; id += 1) {
    const [from, to] = [vertices[id - 1], vertices[id]];
    edgeIndex.add(Math.min(from.x, to.x), Math.min(from.y, to.y), Math.max(from.x, to.x), Math.max(from.y, to.y));
  }
  edgeIndex.finish();
  return { projection, vertices, edgeIndex, isInGap: createGapSearch(points) };
}

/** Tests whether the step between two vertices, in either direction, is a link. */
export const isLinkStep = ({ vertices }, fromId, toId) =>
  Math.abs(toId - fromId) === 1 && vertices[Math.max(fromId, toId)].isAfterLink;

/** Returns `{ x, y }` of the point between `from` and `to` that is nearest to `point`, and its distance `offsetM`. */
export function projectOntoSegment(from, to, point) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const fraction = clamp(((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy) || 0, 0, 1);
  const [x, y] = [from.x + fraction * dx, from.y + fraction * dy];
  return { x, y, offsetM: Math.hypot(point.x - x, point.y - y) };
}

const projectOntoEdges = ({ vertices }, edgeIds, point) =>
  edgeIds.map(edgeId => ({ edgeId, ...projectOntoSegment(vertices[edgeId], vertices[edgeId + 1], point) }));

/** Returns `{ edgeId, x, y, offsetM }` of the nearest point of each pass within `radiusM` of `point`. */
export function listPasses(graph, point, radiusM) {
  const edgeIds = graph.edgeIndex
    .search(point.x - radiusM, point.y - radiusM, point.x + radiusM, point.y + radiusM)
    .sort((first, second) => first - second);
  return projectOntoEdges(graph, edgeIds, point).filter(({ edgeId, offsetM }, index, matches) => {
    const isNeighborNearer = step =>
      matches[index + step]?.edgeId === edgeId + step && matches[index + step].offsetM < offsetM;
    return offsetM <= radiusM && !isNeighborNearer(-1) && !isNeighborNearer(1);
  });
}

/** Returns the nearest of `nearbyPasses` or, when there is none, the nearest point of the whole track. */
export function findNearestPass(graph, point, nearbyPasses) {
  const matches =
    nearbyPasses.length > 0
      ? nearbyPasses
      : projectOntoEdges(graph, graph.edgeIndex.neighbors(point.x, point.y, NEAREST_CANDIDATE_COUNT), point);
  return matches.reduce((nearest, match) => (match.offsetM < nearest.offsetM ? match : nearest));
}
