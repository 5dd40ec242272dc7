import { NO_VERTEX } from './route-trees';
import { isLinkStep } from './track-graph';

/** Each part ends where the distance left is a multiple of its length, so a longer part changes less often. */
const PART_LENGTHS_M = [400, 6400, Infinity];

function tracePart(graph, { nextIds, remainingM }, startId, lengthM) {
  const endRemainingM = remainingM[startId] - (remainingM[startId] % lengthM);
  const toLinePoint = (id, isAfterLink) => ({ ...graph.projection.toPosition(graph.vertices[id]), isAfterLink });
  const points = [toLinePoint(startId, false)];
  let id = startId;
  for (; remainingM[id] > endRemainingM && nextIds[id] !== NO_VERTEX; id = nextIds[id]) {
    points.push(toLinePoint(nextIds[id], isLinkStep(graph, id, nextIds[id])));
  }
  return { startId, endId: id, points };
}

/**
 * Returns a function that gives the route from a vertex to the start as consecutive parts of `{ lat, lon, isAfterLink }`.
 * An unchanged part keeps its identity, so the map redraws only the near end of a long route.
 */
export function createLineTracer(graph, tree) {
  const parts = [];
  return firstId =>
    PART_LENGTHS_M.map((lengthM, index) => {
      const startId = index === 0 ? firstId : parts[index - 1].endId;
      if (parts[index]?.startId !== startId) {
        parts[index] = tracePart(graph, tree, startId, lengthM);
      }
      return parts[index].points;
    });
}
