import { computeDistance } from 'helpers/geo/compute-distance';
import { trimToStart } from 'helpers/guidance/trim-to-start';
import { addPointToWalks, findLastWalk } from 'helpers/recording/get-last-walk';
import { createTrackLine, extendTrackLine } from 'helpers/tracks/track-line';

/** While locked, a walk that passed a secret find is shown if the phone has been this near to it this recently. */
const VICINITY = { distanceM: 5000, durationMs: 600000 };

/** The distance to a walk is measured to points this far apart. */
const SAMPLE_SPACING_M = 200;

/** A track that ends farther than this from its start is still needed as the way back. */
const RETURN_NEEDED_DISTANCE_M = 100;

/** The start of a walk is among its first this many points. */
const START_POINT_COUNT = 20;

/** Derives what may be shown of the unfinished track, which starts with `initialPoints`. */
export function createTrackView({ initialPoints, journal, clock }) {
  let walks;
  let shownWalks;
  let line;
  // `{ position, monotonicTimeMs }` of the latest trusted position.
  let lastVisit = null;

  function recordVisit(walk) {
    const isNear = sample => computeDistance(sample, lastVisit.position) <= VICINITY.distanceM;
    if (walk.isSecret && lastVisit && walk.samples.findLast(isNear)) {
      walk.visit = lastVisit;
    }
  }

  /** Both clocks must agree, because the wall clock can be set back and the monotonic one stops during sleep. */
  function isRecent({ position, monotonicTimeMs }) {
    return [clock.getWallTimeMs() - position.receivedAt, clock.getMonotonicTimeMs() - monotonicTimeMs].every(
      ageMs => Math.abs(ageMs) <= VICINITY.durationMs
    );
  }

  const isShown = walk => !walk.isSecret || !journal.isLocked() || Boolean(walk.visit && isRecent(walk.visit));

  function extendWalks(point) {
    const walk = addPointToWalks(walks, point).at(-1);
    walk.start = walk.points.length <= START_POINT_COUNT ? trimToStart(walk.points)[0] : walk.start;
    walk.samples ??= [point];
    if (computeDistance(walk.samples.at(-1), point) >= SAMPLE_SPACING_M) {
      walk.samples.push(point);
    }
    return walk;
  }

  function updateSecrecy() {
    for (const walk of walks) {
      walk.isSecret = journal.isNearSecretFind(walk.points);
      recordVisit(walk);
    }
  }

  function setPoints(points) {
    walks = [];
    shownWalks = null;
    points.forEach(extendWalks);
    updateSecrecy();
  }

  setPoints(initialPoints);

  return {
    setPoints,
    updateSecrecy,

    addPoint(point) {
      const walk = extendWalks(point);
      walk.isSecret ||= journal.isNearSecretFind(walk.points.slice(-2));
      recordVisit(walk);
      if (walk === shownWalks?.at(-1)) {
        line = extendTrackLine(line, point);
      }
    },

    addPosition(position) {
      lastVisit = { position, monotonicTimeMs: clock.getMonotonicTimeMs() };
      walks.forEach(recordVisit);
    },

    getState() {
      const nextWalks = walks.filter(isShown);
      if (nextWalks.length !== shownWalks?.length || nextWalks.some((walk, index) => walk !== shownWalks[index])) {
        shownWalks = nextWalks;
        line = createTrackLine(shownWalks.flatMap(walk => walk.points));
      }
      const lastWalk = findLastWalk(walks);
      const isHidden = Boolean(lastWalk) && !shownWalks.includes(lastWalk);
      const walkStart = lastWalk && !isHidden ? lastWalk.start : null;
      const isReturnNeeded =
        Boolean(lastWalk) && computeDistance(lastWalk.start, walks.at(-1).points.at(-1)) > RETURN_NEEDED_DISTANCE_M;
      return { line, walkStart, isReturnNeeded, isHidden, isSecret: walks.some(walk => walk.isSecret) };
    }
  };
}
