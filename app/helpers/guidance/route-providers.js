import { createLineTracer } from './route-line';
import { computeTotalDistance, followRoute, joinRoute } from './route-progress';
import { isLinkStep } from './track-graph';

/**
 * @typedef {object} Route What is left to walk from one position.
 * @property {import('types').Position} aim Where the arrow points. The way to it is a straight line.
 * @property {number} remainingM The length of the route after `aim`.
 * @property {{ lat: number, lon: number, isAfterLink: boolean }[][]} lineParts The route after `aim`.
 * @property {'recorded' | 'gap' | 'offTrack' | 'open'} ground What lies between the position and `aim`.
 * @property {number} offsetM The distance from the position to the track.
 *
 * @typedef {(position: import('types').Fix) => Route} RouteProvider Receives each trusted position, in order.
 */

/** Within this distance of the route, no other part of the track is considered. */
const ON_ROUTE_DISTANCE_M = 25;

const OFF_TRACK_DISTANCE_M = 50;

/** A user with this much more left than the least so far has taken a wrong turn. */
const MIN_WRONG_TURN_M = 100;

/** Under a poor signal the off-track limit is this multiple of the combined accuracy of the fix and the track. */
const OFF_TRACK_ACCURACY_RATIO = 2;

/** A warning clears, and another route wins, only by this margin, so that noise does not toggle them. */
const HYSTERESIS_M = 10;

/** Rerouting and warning need this many consecutive fixes, or one fix at an offset that noise cannot explain. */
const CONFIRMATION = { fixCount: 3, offsetM: 150 };

const isConfirmed = (fixCount, offsetM) => fixCount >= (offsetM > CONFIRMATION.offsetM ? 1 : CONFIRMATION.fixCount);

/** @returns {RouteProvider} */
export function createStraightProvider(destination) {
  const route = { aim: destination, remainingM: 0, lineParts: [], ground: 'open', offsetM: 0 };
  return () => route;
}

/** @returns {RouteProvider} The reversed track or the shortest way, depending on `tree`. */
export function createTrackProvider(graph, tree) {
  const traceLine = createLineTracer(graph, tree);
  const getTotalM = candidate => computeTotalDistance(graph, tree, candidate);
  let progress = null;
  let leastTotalM = Infinity;
  let rerouteFixCount = 0;
  let offTrackFixCount = 0;
  let isOffTrack = false;

  /** The route changes when the user leaves it for a nearer pass, takes a shortcut, or is back from a wrong turn. */
  function isBetterRoute(joined) {
    const { offsetM } = progress.match;
    if (offsetM <= ON_ROUTE_DISTANCE_M) {
      return getTotalM(joined) <= leastTotalM + OFF_TRACK_DISTANCE_M;
    }
    return (
      offsetM > Math.max(OFF_TRACK_DISTANCE_M, joined.match.offsetM + HYSTERESIS_M) ||
      getTotalM(progress) > getTotalM(joined) + HYSTERESIS_M
    );
  }

  /** Returns the distance from `point` to the track, or an upper bound of it while on the route. */
  function updateProgress(point) {
    progress = followRoute(graph, tree, progress ?? joinRoute(graph, tree, point).progress, point);
    leastTotalM = Math.min(leastTotalM, getTotalM(progress));
    const { offsetM } = progress.match;
    if (offsetM <= ON_ROUTE_DISTANCE_M && getTotalM(progress) < leastTotalM + MIN_WRONG_TURN_M) {
      rerouteFixCount = 0;
      return offsetM;
    }
    const { progress: joined, trackOffsetM } = joinRoute(graph, tree, point, offsetM);
    rerouteFixCount = isBetterRoute(joined) ? rerouteFixCount + 1 : 0;
    if (isConfirmed(rerouteFixCount, offsetM)) {
      progress = joined;
      rerouteFixCount = 0;
    }
    return trackOffsetM;
  }

  function classifyGround(point, trackOffsetM, accuracyM) {
    const errorM = Math.hypot(accuracyM, graph.vertices[progress.nextId].accuracyM);
    const limitM = Math.max(OFF_TRACK_DISTANCE_M, OFF_TRACK_ACCURACY_RATIO * errorM) - (isOffTrack ? HYSTERESIS_M : 0);
    const isBeyondLimit = trackOffsetM > limitM;
    const isInGap = isBeyondLimit && !isOffTrack && graph.isInGap(point);
    offTrackFixCount = isBeyondLimit && !isInGap ? offTrackFixCount + 1 : 0;
    isOffTrack = isBeyondLimit && (isOffTrack || isConfirmed(offTrackFixCount, trackOffsetM));
    if (isOffTrack) {
      return 'offTrack';
    }
    return isInGap || isLinkStep(graph, progress.aim.fromId, progress.aim.id) ? 'gap' : 'recorded';
  }

  return position => {
    const point = graph.projection.toPoint(position);
    const ground = classifyGround(point, updateProgress(point), position.accuracyM);
    const lineParts = traceLine(progress.aim.id);
    const { offsetM } = progress.match;
    return { aim: lineParts[0][0], remainingM: tree.remainingM[progress.aim.id], lineParts, ground, offsetM };
  };
}
