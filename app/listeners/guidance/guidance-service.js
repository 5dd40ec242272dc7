import { computeDistance } from 'helpers/geo/compute-distance';
import { createStraightSession, createTrackSession, START_RADIUS_M } from 'helpers/guidance/guidance-session';
import { trimToStart } from 'helpers/guidance/trim-to-start';
import { computeTrackBounds } from 'helpers/tracks/compute-track-bounds';
import {
  endGuidance,
  guidanceSuspended,
  guidanceUpdated,
  isStartTarget,
  selectGuidanceStatus,
  selectReading,
  targetReached
} from 'redux-modules/guidance';
import { selectCurrentPosition, selectLastPosition } from 'redux-modules/location';
import { followPosition, moveCamera } from 'redux-modules/map';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectActiveTrack, selectIsActiveTrackSecret, selectIsReturnNeeded } from 'redux-modules/recording';
import { deleteGuidanceRecord, readGuidanceRecord, writeGuidanceRecord } from 'storage/guidance';
import { createHiddenStarts } from './hidden-starts';
import { protectPoint, resolveTarget } from './resolve-target';

/** Older guidance was abandoned short of its target, and on the next trip its arrow would lead to the wrong forest. */
const MAX_AGE_MS = 24 * 3600000;

/** The arrival notice is withdrawn this far from where the user arrived. */
const DEPARTURE_DISTANCE_M = 50;

/** A start that moves farther than this, to where the user stands, was interference and has not been reached. */
const MAX_START_SHIFT_M = 100;

/** Guides to one target at a time. `api` is `{ dispatch, getState, extra }`. */
export function createGuidanceService(api) {
  const { dispatch, getState, extra } = api;
  const { database, journal, platform } = extra;
  const hiddenStarts = createHiddenStarts(api, runWrite);
  let record = null;
  // Both are null while guidance is suspended. `target` is the store's form of it.
  let session = null;
  let target = null;
  // Whether the journal has been unlocked during this guidance, since the app was last in the background.
  let isAuthorized = false;
  let arrivalPosition = null;
  // Points that were being decrypted when this changed are out of date.
  let syncCount = 0;
  let hasReportedWriteError = false;

  /** A failed write costs only the restart, so guidance continues and the user is told once. */
  function runWrite(write) {
    try {
      write();
    } catch (error) {
      if (!hasReportedWriteError) {
        hasReportedWriteError = true;
        dispatch(reportError(error));
      }
    }
  }

  function setRecord(nextRecord) {
    if (nextRecord !== record) {
      record = nextRecord;
      runWrite(() =>
        record && !record.isUnsorted ? writeGuidanceRecord(database, record) : deleteGuidanceRecord(database)
      );
    }
  }

  function clearGuidance() {
    setRecord(null);
    session = target = arrivalPosition = null;
    isAuthorized = false;
    syncCount += 1;
  }

  function refuseGuidance(messageKey) {
    dispatch(endGuidance());
    dispatch(showMessage({ key: messageKey }));
  }

  function publishGuidance() {
    const { isShortest } = record;
    // A reading and a known target would give away a last position that has been cleared from the store.
    const { reading, line } =
      session.hasPosition() && selectLastPosition(getState())
        ? session.getGuidance(isShortest)
        : { reading: null, line: session.traceInitialLine() };
    if (reading && !selectReading(getState())) {
      dispatch(followPosition());
    }
    dispatch(guidanceUpdated({ target, isShortest, reading, line: target.position ? line : null }));
  }

  function createSession(position, points) {
    if (record.targetType !== 'track') {
      const minRadiusM = isStartTarget(record.targetType) ? START_RADIUS_M : undefined;
      return createStraightSession(position ?? trimToStart(points)[0], minRadiusM);
    }
    if (record.lastSeq === null && selectCurrentPosition(getState())) {
      setRecord({ ...record, lastSeq: points.at(-1).seq });
    }
    return createTrackSession(points);
  }

  function openSession({ details, position }, trackPoints, isNew) {
    const points = trackPoints?.filter(({ seq }) => seq <= (record.lastSeq ?? Infinity));
    if (points?.length === 0) {
      return refuseGuidance('guidance.emptyTrack');
    }
    session = createSession(position, points);
    target = { type: record.targetType, details, position: session.destination };
    const lastPosition = selectLastPosition(getState());
    if (isNew && selectCurrentPosition(getState()) && session.isAtDestination(lastPosition)) {
      return refuseGuidance(isStartTarget(target.type) ? 'guidance.alreadyAtStart' : 'guidance.alreadyThere');
    }
    if (lastPosition) {
      session.addPosition(lastPosition);
    } else if (points) {
      dispatch(moveCamera({ bounds: computeTrackBounds(points) }));
    }
    publishGuidance();
  }

  /** Keeps as much of the way to a hidden target as a locked phone may show. */
  function concealTarget(isNew) {
    const { targetType, targetId } = record;
    if (session && isAuthorized) {
      target = { type: targetType };
      return publishGuidance();
    }
    const isFinishedTrack = targetType === 'track' && selectActiveTrack(getState())?.id !== targetId;
    if (isFinishedTrack && session) {
      hiddenStarts.addStart(targetId, session.destination);
    }
    if (isFinishedTrack && (session || isNew) && hiddenStarts.findStart(targetId)) {
      return startGuidance({ targetType: 'trackStart', targetId });
    }
    if (session) {
      // The camera may hold the bounds of the track.
      dispatch(followPosition());
    }
    session = target = null;
    dispatch(guidanceSuspended(targetType));
  }

  /** Brings guidance in line with its target, which may have been moved, renamed, hidden, revealed or deleted. */
  async function syncTarget({ isNew = false } = {}) {
    const syncId = ++syncCount;
    hiddenStarts.loadStarts();
    if (!record) {
      return;
    }
    setRecord(protectPoint(api, record));
    const resolved = resolveTarget({ ...api, hiddenStarts }, record);
    if (!resolved || platform.clock.getWallTimeMs() - record.startedAt > MAX_AGE_MS) {
      return dispatch(endGuidance());
    }
    if (resolved.isHidden) {
      return concealTarget(isNew);
    }
    isAuthorized ||= !journal.isLocked();
    if (session && !(resolved.position && computeDistance(resolved.position, session.destination) > 0)) {
      target = { type: record.targetType, details: resolved.details, position: session.destination };
      return publishGuidance();
    }
    const result = resolved.readPoints?.();
    const points = Array.isArray(result) || !result ? result : await result;
    if (syncId === syncCount) {
      openSession(resolved, points, isNew);
    }
  }

  function startGuidance(request) {
    dispatch(endGuidance());
    hasReportedWriteError = false;
    setRecord({ ...request, startedAt: platform.clock.getWallTimeMs(), lastSeq: null, isShortest: false });
    return syncTarget({ isNew: true });
  }

  const isFollowingRecording = () =>
    record?.targetType === 'track' && selectActiveTrack(getState())?.id === record.targetId;

  /** Makes the next position rebuild a route along the recording. */
  function invalidateRoute() {
    if (isFollowingRecording()) {
      setRecord({ ...record, lastSeq: null });
    }
  }

  /** The recording has grown to `position` since the route was built, or has lost positions that proved false. */
  function rebuildRoute(position) {
    const points = extra.trackRecorder.listPoints();
    const previousStart = session.destination;
    session = points.length > 0 ? createSession(null, points) : null;
    if (
      !session ||
      (session.isAtDestination(position) && computeDistance(previousStart, position) > MAX_START_SHIFT_M)
    ) {
      refuseGuidance('guidance.startLost');
    } else if (target.position) {
      target = { ...target, position: session.destination };
    }
  }

  function advanceSession(position) {
    const { hasArrived, isAlertDue, isRetracing } = session.addPosition(position);
    const { targetType, targetId } = record;
    if (hasArrived) {
      clearGuidance();
      hiddenStarts.removeStart(targetId);
      arrivalPosition = position;
      dispatch(targetReached(targetType));
    } else {
      publishGuidance();
    }
    if (hasArrived || isAlertDue) {
      platform.vibration.vibrate();
    }
    if (isRetracing) {
      invalidateRoute();
    }
  }

  return {
    startGuidance,
    clearGuidance,
    invalidateRoute,
    syncTarget,

    restoreGuidance() {
      record = readGuidanceRecord(database);
      return syncTarget();
    },

    setShortestWay(isShortest) {
      if (session) {
        setRecord({ ...record, isShortest });
        publishGuidance();
      }
    },

    addPosition(position) {
      const hasLostStart = hiddenStarts.pruneStarts(position, session && record.targetId);
      if (session && record.lastSeq === null && isFollowingRecording()) {
        rebuildRoute(position);
      }
      if (session) {
        advanceSession(position);
      } else if (arrivalPosition && computeDistance(arrivalPosition, position) > DEPARTURE_DISTANCE_M) {
        dispatch(endGuidance());
      }
      return hasLostStart && syncTarget();
    },

    /** Keeps the start of the recording that is about to be finished, if that will hide it far from the start. */
    keepRecordingStart() {
      if (selectIsActiveTrackSecret(getState()) && selectIsReturnNeeded(getState())) {
        hiddenStarts.addStart(selectActiveTrack(getState()).id, trimToStart(extra.trackRecorder.listPoints())[0]);
      }
    },

    /** Ends what may not outlast a trip to the background: the arrow to a hidden target, and the arrival notice. */
    handleBackground() {
      isAuthorized = false;
      if (selectGuidanceStatus(getState()) === 'arrived') {
        dispatch(endGuidance());
      } else if (session && !target.position) {
        session = null;
        return syncTarget();
      }
    }
  };
}
