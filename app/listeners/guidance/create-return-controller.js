import { addToCourseHistory, estimateCourse } from 'helpers/guidance/estimate-course';
import { advanceSession, createSession, setSessionMode } from 'helpers/guidance/return-session';
import { listRoutePositions } from 'helpers/guidance/route-geometry';
import { computeTrackBounds } from 'helpers/tracks/compute-track-bounds';
import { selectCurrentPosition } from 'redux-modules/location';
import { followPosition, moveCamera } from 'redux-modules/map';
import { reportError, showMessage } from 'redux-modules/messages';
import {
  endReturn,
  guidanceUpdated,
  returnArrived,
  returnRouteChanged,
  returnSuspended,
  selectGuidance
} from 'redux-modules/guidance';
import { deleteActiveReturn, readActiveReturn, writeActiveReturn } from 'storage/guidance';
import { listRecordedPoints } from 'storage/tracks/track-points';

const SAVE_INTERVAL_M = 25;

/** An older return was abandoned short of the start, and on the next trip its arrow would lead to the wrong one. */
const MAX_RETURN_AGE_MS = 24 * 3600000;

/** Returns the operations on the one active return. Each takes a listener API as its last parameter. */
export function createReturnController() {
  // `record` mirrors the stored row. `session` is null while the track is hidden.
  let record = null;
  let session = null;
  let hasReportedWriteError = false;
  let courseHistory = [];

  /** A failed write costs only the restart, so guidance continues and the user is told once. */
  function saveRecord({ dispatch, extra }) {
    record = { ...record, isShortest: session.navigation.isShortest, fullRemainingM: session.fullRemainingM };
    try {
      writeActiveReturn(extra.database, record);
    } catch (error) {
      if (!hasReportedWriteError) {
        hasReportedWriteError = true;
        dispatch(reportError(error));
      }
    }
  }

  function finishReturn(startPosition, { dispatch, extra }) {
    const { fullRemainingM } = record;
    if (fullRemainingM === null) {
      dispatch(endReturn());
      dispatch(showMessage({ key: 'guidance.alreadyAtStart' }));
    } else {
      dispatch(returnArrived(startPosition));
      extra.platform.vibration.vibrate();
    }
  }

  /** Advances `nextSession` to the current position, if there is one, and publishes the result. */
  function applySession(nextSession, listenerApi) {
    const { dispatch, getState, extra } = listenerApi;
    const position = selectCurrentPosition(getState());
    const result = position ? advanceSession(nextSession, position) : { session: nextSession };
    if (result.hasArrived) {
      finishReturn(nextSession.plan.start, listenerApi);
      return;
    }
    const isRouteChanged = result.session.navigation.route !== session?.navigation.route;
    session = result.session;
    if (isRouteChanged || Math.abs(session.fullRemainingM - (record.fullRemainingM ?? Infinity)) >= SAVE_INTERVAL_M) {
      saveRecord(listenerApi);
    }
    if (isRouteChanged) {
      dispatch(returnRouteChanged({ route: listRoutePositions(session), isShortest: session.navigation.isShortest }));
    }
    if (result.guidance) {
      if (!selectGuidance(getState())) {
        dispatch(followPosition());
      }
      dispatch(guidanceUpdated({ ...result.guidance, courseDeg: estimateCourse(courseHistory) }));
    }
    if (result.isAlertDue) {
      extra.platform.vibration.vibrate();
    }
  }

  /** Loads the session when its track may be shown, and discards it when the track is hidden. */
  function syncVisibility(listenerApi) {
    const { dispatch, extra } = listenerApi;
    if (!record) {
      return;
    }
    const track = extra.database.queryRow('SELECT isSecret FROM visible_tracks WHERE id = ?', [record.trackId]);
    if (!track) {
      if (session) {
        // The camera target may hold the track's bounds.
        dispatch(followPosition());
      }
      session = null;
      dispatch(returnSuspended());
    } else if (!session) {
      const { trackId } = record;
      return track.isSecret
        ? extra.journal
            .readTrackPoints(trackId)
            .then(points => record?.trackId === trackId && loadSession(points, listenerApi))
        : loadSession(listRecordedPoints(extra, trackId), listenerApi);
    }
  }

  function loadSession(trackPoints, listenerApi) {
    const { dispatch, getState } = listenerApi;
    const points = trackPoints.filter(({ seq }) => seq <= record.lastSeq);
    if (points.length === 0) {
      dispatch(endReturn());
      dispatch(showMessage({ key: 'guidance.emptyTrack' }));
      return;
    }
    record = { ...record, lastSeq: points.at(-1).seq };
    if (!selectCurrentPosition(getState())) {
      dispatch(moveCamera({ bounds: computeTrackBounds(points) }));
    }
    applySession(createSession(points, record), listenerApi);
  }

  function resumeReturn(listenerApi) {
    if (record && listenerApi.extra.platform.clock.getWallTimeMs() - record.startedAt > MAX_RETURN_AGE_MS) {
      listenerApi.dispatch(endReturn());
    } else {
      syncVisibility(listenerApi);
    }
  }

  return {
    syncVisibility,
    resumeReturn,
    restoreReturn(listenerApi) {
      record = readActiveReturn(listenerApi.extra.database);
      resumeReturn(listenerApi);
    },
    beginReturn(trackId, listenerApi) {
      listenerApi.dispatch(endReturn());
      const startedAt = listenerApi.extra.platform.clock.getWallTimeMs();
      record = { trackId, startedAt, lastSeq: Infinity, isShortest: false, fullRemainingM: null };
      hasReportedWriteError = false;
      syncVisibility(listenerApi);
    },
    setMode(isShortest, listenerApi) {
      if (session) {
        applySession(setSessionMode(session, isShortest), listenerApi);
      }
    },
    handleFix(fix, listenerApi) {
      courseHistory = addToCourseHistory(courseHistory, fix);
      if (session) {
        applySession(session, listenerApi);
      }
    },
    handleTrackDeletion(trackId, { dispatch }) {
      if (record?.trackId === trackId) {
        dispatch(endReturn());
      }
    },
    discardReturn({ extra }) {
      if (record) {
        record = null;
        session = null;
        deleteActiveReturn(extra.database);
      }
    }
  };
}
