import { computeDistance } from 'helpers/geo/compute-distance';
import { computeBearing } from './bearings';
import { computeRemainingDistances, createNavigation } from './create-navigation';
import { createReturnPlan } from './create-return-plan';
import { findNextVertex } from './find-next-vertex';
import { matchRemainingRoute } from './match-route';
import { NO_WARNING, updateOffRouteWarning } from './update-off-route-warning';
import { CONFIRMATION_FIX_COUNT, OFF_ROUTE_DISTANCE_M, updateProgress } from './update-progress';

export const ARRIVAL_DISTANCE_M = 20;
const START_POINT = { x: 0, y: 0 };

/** Returns `session` with the route of the given mode from its current progress. */
export function setSessionMode(session, isShortest) {
  const { plan, fullRemainingM } = session;
  const fullAlongM = fullRemainingM === null ? 0 : Math.max(0, plan.fullRoute.lengthM - fullRemainingM);
  return { ...session, navigation: createNavigation(plan, isShortest, fullAlongM) };
}

/**
 * Returns the immutable state of one return along `points`.
 * @param {?number} fullRemainingM Saved progress, as the distance left along the full route; null for a new return.
 */
export function createSession(points, { isShortest = false, fullRemainingM = null } = {}) {
  return setSessionMode(
    { plan: createReturnPlan(points), fullRemainingM, warning: NO_WARNING, rerouteFixCount: 0 },
    isShortest
  );
}

function followNavigation(navigation, point) {
  const { match, progress } = updateProgress(navigation.route, navigation.progress, point);
  return { match, navigation: { ...navigation, progress } };
}

/** The route is chosen anew at the first fix, and when the user has left the shortest way for other walked ground. */
function matchPoint({ plan, navigation, fullRemainingM }, point) {
  const isFirstFix = fullRemainingM === null;
  const result = followNavigation(navigation, point);
  if (isFirstFix || (navigation.isShortest && result.match.offsetM > OFF_ROUTE_DISTANCE_M)) {
    const { alongM, offsetM } = matchRemainingRoute(plan.fullRoute, point, 0);
    if (isFirstFix || offsetM < result.match.offsetM / 2) {
      return {
        ...followNavigation(createNavigation(plan, navigation.isShortest, alongM), point),
        isRerouted: !isFirstFix
      };
    }
  }
  return result;
}

/** Returns `{ session, hasArrived, isAlertDue, guidance }` for an accurate fix at `position`. */
export function advanceSession(previous, position) {
  const { plan } = previous;
  const point = plan.projection.toPoint(position);
  const { navigation, match, isRerouted } = matchPoint(previous, point);
  const rerouteFixCount = isRerouted ? previous.rerouteFixCount + 1 : 0;
  const isConfirmed = !isRerouted || rerouteFixCount >= CONFIRMATION_FIX_COUNT;
  const { fullRemainingM, shortestRemainingM } = computeRemainingDistances(plan, navigation, match.alongM);
  const warning = updateOffRouteWarning(previous.warning, match.offsetM);
  const isOffRoute = warning.fixCount > 0;
  const target = isOffRoute ? match : findNextVertex(navigation.route, match.alongM, point);
  const startDistanceM = computeDistance(position, plan.start);
  const addApproach = remainingM => Math.max(startDistanceM, remainingM + (isOffRoute ? match.offsetM : 0));
  return {
    session: {
      plan,
      navigation: isConfirmed ? navigation : previous.navigation,
      fullRemainingM,
      warning,
      rerouteFixCount
    },
    hasArrived: startDistanceM <= ARRIVAL_DISTANCE_M,
    isAlertDue: warning.isAlertDue,
    guidance: {
      fullDistanceM: addApproach(fullRemainingM),
      shortestDistanceM: addApproach(shortestRemainingM),
      target: plan.projection.toPosition(target),
      bearingDeg: computeBearing(point, target),
      startDistanceM,
      startBearingDeg: computeBearing(point, START_POINT),
      offsetM: match.offsetM,
      isOffRoute
    }
  };
}
