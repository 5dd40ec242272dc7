import { createStopDetector, isAtStop } from 'helpers/recording/stop-detector';
import { hasSecretFind, listFindPositions, listPromisingMarks } from 'storage/recording';

/** The longest stop that Settings offers. */
const MAX_STOP_MINUTES = 30;

function restoreStopDetector(points, lastStopTimestamp) {
  const detector = createStopDetector(points.findLast(point => point.t <= lastStopTimestamp));
  for (const point of points.filter(({ t }) => t > lastStopTimestamp)) {
    detector.addPoint(point);
    if (point.segment === points.at(-1).segment) {
      detector.restoreFix({ ...point, timestamp: point.t }, MAX_STOP_MINUTES);
    }
  }
  return detector;
}

/** Keeps one promising mark at each long stop of the unfinished `track` at which no find was saved. */
export function createPromisingMarks({ track, points, journal, onError }) {
  const { database } = journal;
  let detector = restoreStopDetector(points, track.lastStopTimestamp);
  let marks = listPromisingMarks(database, track.id);
  let unsavedMarks = [];

  const hasVisibleFind = stop => listFindPositions(database, track.id).some(find => isAtStop(stop, find));

  const hasHiddenFind = stop =>
    journal.isLocked() &&
    journal.areSecretPositionsKnown() &&
    journal.isNearSecretFind([stop]) &&
    hasSecretFind(database, track.id);

  /** The points' commit reports a full disk, and `saveUnsavedMarks` follows the next one that succeeds. */
  const saveMark = mark => journal.saveWaypoint(mark).catch(() => unsavedMarks.push(mark));

  function removeMarks(removedMarks, writeRemoval) {
    marks = marks.filter(mark => !removedMarks.includes(mark));
    unsavedMarks = unsavedMarks.filter(mark => marks.includes(mark));
    removedMarks.forEach(mark => writeRemoval(mark.id).catch(onError));
  }

  return {
    addPoint: point => detector.addPoint(point),
    restartCount: () => detector.restartCount(),
    saveUnsavedMarks: () => unsavedMarks.splice(0).forEach(saveMark),

    /** Returns whether `position` completes a stop. */
    addPosition(position, stopMinutes) {
      const stop = detector.addFix(position, stopMinutes);
      if (stop && !hasVisibleFind(stop) && !hasHiddenFind(stop)) {
        marks.push({
          ...stop,
          id: crypto.randomUUID(),
          kind: 'promising',
          trackId: track.id,
          createdAt: position.receivedAt
        });
        saveMark(marks.at(-1));
      }
      return stop !== null;
    },

    dismissMarksAtFinds: () => removeMarks(marks.filter(hasVisibleFind), journal.dismissWaypoint),

    /** Deletes the marks that lay on retracted points. */
    keepMarksAlong(keptPoints) {
      const isOnTrack = mark => keptPoints.some(point => isAtStop(mark, point));
      detector = createStopDetector(marks.findLast(isOnTrack));
      removeMarks(
        marks.filter(mark => !isOnTrack(mark)),
        journal.deleteWaypoint
      );
    }
  };
}
