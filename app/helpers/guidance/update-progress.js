import { computePlanarDistance } from './compute-planar-distance';
import { LOOKAHEAD_M } from './find-next-vertex';
import { matchRemainingRoute, matchWithinRange } from './match-route';

export const OFF_ROUTE_DISTANCE_M = 50;

/** A change is accepted after this many consecutive fixes, so that an outlier has no lasting effect. */
export const CONFIRMATION_FIX_COUNT = 3;

const ON_ROUTE_DISTANCE_M = 25;
const FORWARD_WINDOW_M = 60;
const BACKWARD_WINDOW_M = 100;

/** Noise moves the progress only forwards, so it runs up to this far ahead of the user. */
const OVERSHOOT_M = 20;

/** Another part of the route replaces the expected one only when it is nearer by this much. */
const REMATCH_MARGIN_M = 15;

/** After a longer move between two fixes, the previous progress no longer tells where the user is. */
const MAX_STEP_M = 50;

/** Returns the progress of a user who was last known `alongM` along a route, and may be anywhere now. */
export function createProgress(alongM) {
  return { alongM, lastPoint: null, isContinuous: false, rematchFixCount: 0 };
}

/** Skips the vertices within `LOOKAHEAD_M` of `point`, so that the arrow never turns back into a tight loop. */
function skipNearbyVertices({ vertices, alongM }, match, point) {
  let progressM = match.alongM;
  for (let index = match.edgeIndex + 1; index < vertices.length; index += 1) {
    const distanceM = computePlanarDistance(point, vertices[index]);
    if (distanceM >= LOOKAHEAD_M) {
      break;
    }
    progressM = Math.max(progressM, alongM[index] - distanceM);
  }
  return progressM;
}

/**
 * Looks for a shortcut ahead and for steps back. Older passes count only after an unobserved move: matching one at a
 * crossing would lead around its loop again.
 */
function findAlternativeMatch(route, point, expectedMatch, { alongM, isContinuous }) {
  const preferNearer = (match, other) => (other.offsetM + REMATCH_MARGIN_M < match.offsetM ? other : match);
  const aheadMatch = preferNearer(expectedMatch, matchRemainingRoute(route, point, alongM));
  const behindMatch =
    isContinuous || aheadMatch.offsetM <= OFF_ROUTE_DISTANCE_M
      ? matchWithinRange(route, point, alongM - BACKWARD_WINDOW_M, alongM)
      : matchRemainingRoute(route, point, 0);
  return preferNearer(aheadMatch, behindMatch);
}

/** Returns the `match` to guide by for a fix at `point`, and the `progress` to match the next fix from. */
export function updateProgress(route, previous, point) {
  const isContinuous = previous.isContinuous && computePlanarDistance(previous.lastPoint, point) <= MAX_STEP_M;
  const progress = { alongM: previous.alongM, lastPoint: point, isContinuous, rematchFixCount: 0 };
  const acceptMatch = match => {
    const alongM = skipNearbyVertices(route, match, point);
    return { match: { ...match, alongM }, progress: { ...progress, alongM, isContinuous: true } };
  };

  const forwardMatch = matchWithinRange(route, point, previous.alongM, previous.alongM + FORWARD_WINDOW_M);
  if (forwardMatch.offsetM <= ON_ROUTE_DISTANCE_M) {
    return acceptMatch(forwardMatch);
  }
  const trailingMatch = matchWithinRange(route, point, previous.alongM - OVERSHOOT_M, previous.alongM);
  const expectedMatch =
    trailingMatch.offsetM < forwardMatch.offsetM ? { ...trailingMatch, alongM: previous.alongM } : forwardMatch;
  if (expectedMatch.offsetM <= ON_ROUTE_DISTANCE_M) {
    return { match: expectedMatch, progress };
  }
  const match = findAlternativeMatch(route, point, expectedMatch, progress);
  const rematchFixCount = match.offsetM <= ON_ROUTE_DISTANCE_M ? previous.rematchFixCount + 1 : 0;
  if (rematchFixCount >= CONFIRMATION_FIX_COUNT) {
    return acceptMatch(match);
  }
  return {
    match: isContinuous && expectedMatch.offsetM <= OFF_ROUTE_DISTANCE_M ? expectedMatch : match,
    progress: { ...progress, rematchFixCount }
  };
}
