import { computeDistance } from 'helpers/geo/compute-distance';
import { createStraightSession, createTrackSession, START_RADIUS_M } from 'helpers/guidance/guidance-session';
import { trimToStart } from 'helpers/guidance/trim-to-start';
import { isRetractedBy } from 'helpers/location/position-filter';
import { computeTrackBounds } from 'helpers/tracks/compute-track-bounds';
import {
  endGuidance,
  guidanceUpdated,
  isStartTarget,
  selectGuidanceStatus,
  selectReading,
  targetReached
} from 'redux-modules/guidance';
import { selectCurrentPosition, selectLastPosition } from 'redux-modules/location';
import { followPosition, moveCamera } from 'redux-modules/map';
import { showMessage } from 'redux-modules/messages';
import { selectActiveTrack } from 'redux-modules/recording';

/** The arrival notice is withdrawn this far from where the user arrived. */
const DEPARTURE_DISTANCE_M = 50;

/** A start that moves farther than this, to where the user stands, was interference and has not been reached. */
const MAX_START_SHIFT_M = 100;

/** Follows the route of the record in `recordStore` through trusted positions, and publishes it to the store. */
export function createRouteFollower({ dispatch, getState, extra: { platform, trackRecorder } }, recordStore) {
  const { getRecord, setRecord, updateRecord } = recordStore;
  let session = null;
  // The fields that name the target; null while it is hidden.
  let details = null;
  // `{ position, record }` of guidance that a position has ended.
  let completion = null;

  const isFollowingRecording = () =>
    getRecord()?.targetType === 'track' && selectActiveTrack(getState())?.id === getRecord().targetId;

  function refuseGuidance(messageKey) {
    dispatch(endGuidance());
    dispatch(showMessage({ key: messageKey }));
  }

  function publishGuidance() {
    const { targetType: type, isShortest } = getRecord();
    // A reading and a known target would give away a last position that has been cleared from the store.
    const { reading, line } =
      session.hasPosition() && selectLastPosition(getState())
        ? session.getGuidance(isShortest)
        : { reading: null, line: session.traceInitialLine() };
    if (reading && !selectReading(getState())) {
      dispatch(followPosition());
    }
    const target = details ? { type, details, position: session.destination } : { type };
    dispatch(guidanceUpdated({ target, isShortest, reading, line: details && line }));
  }

  function createSession(position, points) {
    const { targetType, lastSeq } = getRecord();
    if (targetType !== 'track') {
      const minRadiusM = isStartTarget(targetType) ? START_RADIUS_M : undefined;
      return createStraightSession(position ?? trimToStart(points)[0], minRadiusM);
    }
    if (lastSeq === null && selectCurrentPosition(getState())) {
      updateRecord({ lastSeq: points.at(-1).seq });
    }
    return createTrackSession(points);
  }

  /** The recording has grown to `position` since the route was built, or has lost positions that proved false. */
  function rebuildRoute(position) {
    const points = trackRecorder.listPoints();
    const previousStart = session.destination;
    session = points.length > 0 ? createSession(null, points) : null;
    if (
      !session ||
      (session.isAtDestination(position) && computeDistance(previousStart, position) > MAX_START_SHIFT_M)
    ) {
      refuseGuidance('guidance.startLost');
    }
  }

  /** Makes the next position rebuild a route along the recording. */
  function invalidateRoute() {
    if (isFollowingRecording()) {
      updateRecord({ lastSeq: null });
    }
  }

  function advanceSession(position) {
    const { hasArrived, hasDrivenOff, isAlertDue, isRetracing } = session.addPosition(position);
    // The next walk of the same recording has its own start, and no Record ends this return before it.
    const isComplete = hasArrived || (hasDrivenOff && isFollowingRecording());
    if (isComplete) {
      completion = { position, record: getRecord() };
      session = null;
      setRecord(null);
      dispatch(hasArrived ? targetReached(completion.record.targetType) : endGuidance());
    } else {
      publishGuidance();
    }
    if (hasArrived || (isAlertDue && !isComplete)) {
      platform.vibration.vibrate();
    }
    if (isRetracing) {
      invalidateRoute();
    }
  }

  return {
    /** Returns undefined while no route is open. */
    getDestination: () => session?.destination,
    isTargetHidden: () => session !== null && details === null,

    /** Leads to the `position` of `target`, or else to the start of `trackPoints`. */
    openRoute(target, trackPoints, isNew) {
      const { targetType, lastSeq } = getRecord();
      const points = trackPoints?.filter(({ seq }) => seq <= (lastSeq ?? Infinity));
      if (points?.length === 0) {
        return refuseGuidance('guidance.emptyTrack');
      }
      session = createSession(target.position, points);
      details = target.details;
      const lastPosition = selectLastPosition(getState());
      if (isNew && selectCurrentPosition(getState()) && session.isAtDestination(lastPosition)) {
        return refuseGuidance(isStartTarget(targetType) ? 'guidance.alreadyAtStart' : 'guidance.alreadyThere');
      }
      completion = null;
      if (lastPosition) {
        session.addPosition(lastPosition);
      } else if (points) {
        dispatch(moveCamera({ bounds: computeTrackBounds(points) }));
      }
      publishGuidance();
    },

    closeRoute() {
      session = details = null;
    },

    /** Null leaves only the arrow and the distance. */
    setDetails(nextDetails) {
      details = nextDetails;
      publishGuidance();
    },

    setShortestWay(isShortest) {
      if (session) {
        updateRecord({ isShortest });
        publishGuidance();
      }
    },

    addPosition(position) {
      if (session && getRecord().lastSeq === null && isFollowingRecording()) {
        rebuildRoute(position);
      }
      if (session) {
        advanceSession(position);
      } else if (
        selectGuidanceStatus(getState()) === 'arrived' &&
        computeDistance(completion.position, position) > DEPARTURE_DISTANCE_M
      ) {
        dispatch(endGuidance());
      }
    },

    /**
     * Returns whether the position that ended guidance has proved false, which restores its record. A record with
     * coordinates is not restored, since they may have become secret.
     */
    applyRevisions(revisions) {
      const isRestored =
        Boolean(completion?.record.targetId) && !getRecord() && isRetractedBy(revisions, completion.position.timestamp);
      if (isRestored) {
        setRecord(completion.record);
      }
      invalidateRoute();
      return isRestored;
    }
  };
}
