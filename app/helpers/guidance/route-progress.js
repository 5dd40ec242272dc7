import { clamp } from 'helpers/numbers/clamp';
import { computePlanarDistance } from './compute-planar-distance';
import { NO_VERTEX } from './route-trees';
import { findNearestPass, listPasses, projectOntoSegment } from './track-graph';

/**
 * @typedef {object} Progress Where a user is on a route tree.
 * @property {{ x: number, y: number, offsetM: number }} match The point of the route, and the user's distance from it.
 * @property {number} nextId The vertex after `match`.
 * @property {{ fromId: number, id: number }} aim The step that ends at the vertex to which the arrow points.
 */

/** The arrow points at the first vertex that is this far ahead, both along the route and in a straight line. */
const LOOKAHEAD_M = 20;

/** A fix is matched up to this far beyond the aim, so that a crossing does not switch passes. */
const FORWARD_WINDOW_M = 40;

/** Of the passes within this distance, the one with the least distance left is joined. */
const PASS_RADIUS_M = 40;

/** Two recordings of one path can lie this far apart, so from afar a pass that is nearer by less is no better. */
const PASS_TOLERANCE_M = 15;

/** Bounds the search for such passes. From farther away, the nearest one is joined. */
const MAX_PASS_RADIUS_M = 200;

/** Returns the distance to the start for a user who first walks to `match`. */
export const computeTotalDistance = ({ vertices }, { remainingM }, { match, nextId }) =>
  match.offsetM + computePlanarDistance(match, vertices[nextId]) + remainingM[nextId];

/** The aim never moves back, so the arrow cannot turn into a tight loop that it has skipped. */
function advanceAim({ vertices }, { nextIds, remainingM }, { match, nextId, aim }, point) {
  const maxRemainingM = computePlanarDistance(match, vertices[nextId]) + remainingM[nextId] - LOOKAHEAD_M;
  let { fromId, id } = aim;
  while (
    nextIds[id] !== NO_VERTEX &&
    (remainingM[id] > maxRemainingM || computePlanarDistance(point, vertices[id]) < LOOKAHEAD_M)
  ) {
    fromId = id;
    id = nextIds[id];
  }
  return { match, nextId, aim: { fromId, id } };
}

/** @returns {Progress} `progress` moved forwards along its route to where that passes `point`. */
export function followRoute(graph, tree, progress, point) {
  const { nextIds, remainingM } = tree;
  const minRemainingM = remainingM[progress.aim.id] - FORWARD_WINDOW_M;
  let best = null;
  let from = progress.match;
  for (let id = progress.nextId; id !== NO_VERTEX; id = remainingM[id] > minRemainingM ? nextIds[id] : NO_VERTEX) {
    const match = projectOntoSegment(from, graph.vertices[id], point);
    best = best?.match.offsetM < match.offsetM ? best : { match, nextId: id, aim: progress.aim };
    from = graph.vertices[id];
  }
  return advanceAim(graph, tree, best, point);
}

/**
 * Returns the best `progress` for a user at `point`, whatever came before, and their `trackOffsetM` from the track.
 * `routeOffsetM`, their distance from the current route, only narrows the search.
 */
export function joinRoute(graph, tree, point, routeOffsetM = Infinity) {
  const passes = listPasses(graph, point, clamp(routeOffsetM + PASS_TOLERANCE_M, PASS_RADIUS_M, MAX_PASS_RADIUS_M));
  const nearest = findNearestPass(graph, point, passes);
  const radiusM = nearest.offsetM <= PASS_RADIUS_M ? PASS_RADIUS_M : nearest.offsetM + PASS_TOLERANCE_M;
  const best = [nearest, ...passes.filter(pass => pass.offsetM <= radiusM)]
    .flatMap(({ edgeId, ...match }) => {
      const forward = { match, nextId: edgeId + 1, aim: { fromId: edgeId, id: edgeId + 1 } };
      const backward = { match, nextId: edgeId, aim: { fromId: edgeId + 1, id: edgeId } };
      return tree.nextIds[edgeId] === edgeId + 1 ? [forward] : [forward, backward];
    })
    .reduce((first, second) =>
      computeTotalDistance(graph, tree, second) < computeTotalDistance(graph, tree, first) ? second : first
    );
  return { progress: advanceAim(graph, tree, best, point), trackOffsetM: nearest.offsetM };
}
