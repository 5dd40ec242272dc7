import { getTrackDurationMs } from 'helpers/tracks/get-track-duration';
import { createStopDetector, detectDeparture, detectStop } from 'helpers/tracks/stop-detector';
import {
  addFix,
  closeSegment,
  createTrackBuilder,
  flushPendingFixes,
  isSegmentClosed
} from 'helpers/tracks/track-builder';
import { createTrackLine, extendTrackLine } from 'helpers/tracks/track-line';
import { reportError } from 'redux-modules/messages';
import { recordingChanged, selectHasUnsavedChanges } from 'redux-modules/recording';
import { selectStopMinutes } from 'redux-modules/settings';
import { createWaypoint } from 'redux-modules/waypoints';
import { insertTrackPoint, listTrackPoints } from 'storage/tracks/track-points';
import { updateTrack } from 'storage/tracks/track-repository';
import { createWriteQueue } from 'storage/tracks/write-queue';
import { readLastPromisingMark } from 'storage/waypoints';

function restoreRecorderState(database, track) {
  const points = listTrackPoints(database, track.id);
  const mark = readLastPromisingMark(database, track.id);
  return {
    builder: createTrackBuilder({ lastPoint: points.at(-1), isNewSegment: track.isSegmentClosed }),
    stopDetector: points.filter(point => point.t > mark?.createdAt).reduce(detectDeparture, createStopDetector(mark)),
    line: createTrackLine(points)
  };
}

/**
 * Records into the unfinished `storedTrack`, starting in `initialState`. A track that was recording when the process
 * died waits as paused, and then resumes in the same segment: the gap rules decide what the missing stretch counts for.
 */
export function createRecorder(storedTrack, initialState, { dispatch, getState, extra }) {
  const { database, platform, uncommittedPoints } = extra;
  const writeQueue = createWriteQueue(database);
  let { builder, stopDetector, line } = restoreRecorderState(database, storedTrack);
  const initialTrack = { ...storedTrack, state: initialState };
  let track = initialTrack;
  let movingMs = track.movingSec * 1000;

  function setState(state) {
    const nowMs = platform.clock.getWallTimeMs();
    track = { ...track, state, durationMs: getTrackDurationMs(track, nowMs), updatedAt: nowMs };
  }

  function addStep(step) {
    movingMs += step.movingMs;
    track = {
      ...track,
      distanceM: track.distanceM + step.distanceM,
      movingSec: Math.round(movingMs / 1000),
      durationMs: Math.max(0, track.durationMs - step.pausedMs)
    };
    line = extendTrackLine(line, step.point);
    stopDetector = detectDeparture(stopDetector, step.point);
    uncommittedPoints.push({ trackId: track.id, ...step.point });
    writeQueue.addWrite(() => insertTrackPoint(database, track.id, step.point));
  }

  function markStop(fix) {
    const { detector, newMark } = detectStop(stopDetector, fix, selectStopMinutes(getState()));
    stopDetector = detector;
    if (newMark) {
      dispatch(createWaypoint({ kind: 'promising', position: newMark, createdAt: fix.t })).catch(error =>
        dispatch(reportError(error))
      );
    }
    return newMark !== null;
  }

  /** Returns whether every change is on disk. A failure is reported once, and its notice stays until a write succeeds. */
  function saveChanges() {
    try {
      writeQueue.flushWrites();
      uncommittedPoints.length = 0;
      return true;
    } catch (error) {
      if (!selectHasUnsavedChanges(getState())) {
        platform.vibration.vibrate();
        dispatch(reportError(error));
      }
      return false;
    }
  }

  function commitSteps(state, steps) {
    // Assigning `state` rewrites its index, which would add a page to every point's commit.
    const stateColumn = state === track.state ? {} : { state };
    setState(state);
    steps.forEach(addStep);
    const { id, distanceM, movingSec, durationMs, updatedAt } = track;
    const row = { id, distanceM, movingSec, durationMs, updatedAt, isSegmentClosed: isSegmentClosed(builder) };
    writeQueue.addWrite(() => updateTrack(database, { ...row, ...stateColumn }));
    const isSaved = saveChanges();
    dispatch(recordingChanged({ track, line, hasUnsavedChanges: !isSaved }));
  }

  function endSegment(state) {
    const result = closeSegment(builder);
    builder = result.builder;
    stopDetector = createStopDetector(stopDetector.mark);
    commitSteps(state, result.steps);
  }

  dispatch(recordingChanged({ track, line }));

  return {
    recordFix(fix) {
      const result = addFix(builder, fix);
      builder = result.builder;
      const markCount = result.acceptedFixes.filter(markStop).length;
      if (result.steps.length > 0 || markCount > 0) {
        commitSteps('recording', result.steps);
      }
    },
    /** Commits what exists only in memory: unconfirmed fixes, and writes that a full disk has delayed. */
    flushChanges() {
      const result = flushPendingFixes(builder);
      builder = result.builder;
      if (result.steps.length > 0 || selectHasUnsavedChanges(getState())) {
        commitSteps(track.state, result.steps);
      }
    },
    pauseTrack: () => endSegment('paused'),
    resumeTrack() {
      // The time since a kill is no pause, so it is counted from the stored state.
      if (track === initialTrack) {
        track = storedTrack;
      }
      commitSteps('recording', []);
    },
    /** Throws when the track cannot be saved, and recording then goes on. */
    finishTrack(name) {
      endSegment(track.state);
      writeQueue.flushWrites();
      return extra.journal.finishTrack({ name, endedAt: track.updatedAt });
    }
  };
}
