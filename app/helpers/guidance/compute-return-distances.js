import { createReturnPlan } from './create-return-plan';

/** Returns the lengths of the full and the shortest way from the last of `points` to the first, links included. */
export function computeReturnDistances(points) {
  if (points.length === 0) {
    return { returnDistanceM: 0, shortestReturnDistanceM: 0 };
  }
  const { fullRoute, tree } = createReturnPlan(points);
  return { returnDistanceM: fullRoute.lengthM, shortestReturnDistanceM: tree.distancesM[0] };
}
