import { createRoute, findEdgeIndex } from './create-route';
import { listPathIds } from './shortest-path-tree';
import { createProgress } from './update-progress';

/** Returns the direction in which to leave the edge at `fullAlongM` for the shortest way, and that way's length. */
function findShortestExit({ fullRoute, tree }, fullAlongM) {
  const id = findEdgeIndex(fullRoute, fullAlongM);
  const behindM = fullAlongM - fullRoute.alongM[id];
  const aheadM = fullRoute.alongM[id + 1] - fullAlongM;
  const forward = { fromId: id, toId: id + 1, alongM: behindM, distanceM: aheadM + tree.distancesM[id + 1] };
  const backward = { fromId: id + 1, toId: id, alongM: aheadM, distanceM: behindM + tree.distancesM[id] };
  return tree.nextIds[id] !== id + 1 && backward.distanceM < forward.distanceM ? backward : forward;
}

/** Returns `{ isShortest, route, progress }` for a user who is `fullAlongM` along the plan's full route. */
export function createNavigation(plan, isShortest, fullAlongM) {
  if (!isShortest) {
    return { isShortest, route: plan.fullRoute, progress: createProgress(fullAlongM) };
  }
  const { fromId, toId, alongM } = findShortestExit(plan, fullAlongM);
  const route = createRoute([fromId, ...listPathIds(plan.tree, toId)].map(id => plan.fullRoute.vertices[id]));
  return { isShortest, route, progress: createProgress(alongM) };
}

/** Converts a distance along `route`, full or shortest, to the distance of that point along the full route. */
function convertToFullAlongM({ fullRoute }, route, alongM) {
  const edgeIndex = findEdgeIndex(route, alongM);
  const fromId = route.vertices[edgeIndex].id;
  const direction = route.vertices[edgeIndex + 1].id - fromId;
  const isJoin = Math.abs(direction) > 1;
  return fullRoute.alongM[fromId] + (isJoin ? 0 : direction * (alongM - route.alongM[edgeIndex]));
}

/** Returns the distances left in both modes from `alongM` along the route of `navigation`. */
export function computeRemainingDistances(plan, { isShortest, route }, alongM) {
  const fullAlongM = convertToFullAlongM(plan, route, alongM);
  return {
    fullRemainingM: plan.fullRoute.lengthM - fullAlongM,
    shortestRemainingM: isShortest ? route.lengthM - alongM : findShortestExit(plan, fullAlongM).distanceM
  };
}
