import { createTrackSession } from './guidance-session';

/** Returns the two distances that the panel shows when Return is pressed at `position` on a track of `points`. */
export function computeReturnDistances(points, position = points.at(-1)) {
  if (points.length === 0) {
    return { returnDistanceM: 0, shortestReturnDistanceM: 0 };
  }
  const session = createTrackSession(points);
  session.addPosition(position);
  const { fullDistanceM, shortestDistanceM } = session.getGuidance(false).reading.alternatives;
  return { returnDistanceM: fullDistanceM, shortestReturnDistanceM: shortestDistanceM };
}
