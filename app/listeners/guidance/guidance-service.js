import { computeDistance } from 'helpers/geo/compute-distance';
import { trimToStart } from 'helpers/guidance/trim-to-start';
import { endGuidance, guidanceSuspended, selectGuidanceStatus } from 'redux-modules/guidance';
import { followPosition } from 'redux-modules/map';
import { selectActiveTrack, selectIsActiveTrackSecret, selectIsReturnNeeded } from 'redux-modules/recording';
import { createRecordStore } from './guidance-record';
import { createHiddenStarts } from './hidden-starts';
import { protectPoint, resolveTarget } from './resolve-target';
import { createRouteFollower } from './route-follower';

/** Guides to one target at a time, and decides how much of it may be shown. `api` is `{ dispatch, getState, extra }`. */
export function createGuidanceService(api) {
  const { dispatch, getState, extra } = api;
  const recordStore = createRecordStore(api);
  const { getRecord, setRecord } = recordStore;
  const hiddenStarts = createHiddenStarts(api, recordStore.runWrite);
  const follower = createRouteFollower(api, recordStore);
  // Whether the journal has been unlocked during this guidance, since the app was last in the background.
  let isAuthorized = false;
  // Points that were being decrypted when this changed are out of date.
  let syncCount = 0;

  /** Keeps as much of the way to a hidden target as a locked phone may show. */
  function concealTarget(isNew) {
    const { targetType, targetId } = getRecord();
    const destination = follower.getDestination();
    if (destination && isAuthorized) {
      return follower.setDetails(null);
    }
    const isFinishedTrack = targetType === 'track' && selectActiveTrack(getState())?.id !== targetId;
    if (isFinishedTrack && destination) {
      hiddenStarts.addStart(targetId, destination);
    }
    if (isFinishedTrack && (destination || isNew) && hiddenStarts.findStart(targetId)) {
      return startGuidance({ targetType: 'trackStart', targetId });
    }
    if (destination) {
      // The camera may hold the bounds of the track.
      dispatch(followPosition());
    }
    follower.closeRoute();
    dispatch(guidanceSuspended(targetType));
  }

  /** Brings guidance in line with its target, which may have been moved, renamed, hidden, revealed or deleted. */
  async function syncTarget({ isNew = false } = {}) {
    const syncId = ++syncCount;
    hiddenStarts.loadStarts();
    if (!getRecord()) {
      return;
    }
    setRecord(protectPoint(api, getRecord()));
    const target = resolveTarget({ ...api, hiddenStarts }, getRecord());
    if (!target || recordStore.isExpired()) {
      return dispatch(endGuidance());
    }
    if (target.isHidden) {
      return concealTarget(isNew);
    }
    isAuthorized ||= !extra.journal.isLocked();
    const destination = follower.getDestination();
    if (destination && computeDistance(target.position ?? destination, destination) === 0) {
      return follower.setDetails(target.details);
    }
    const result = target.readPoints?.();
    const points = Array.isArray(result) || !result ? result : await result;
    if (syncId === syncCount) {
      follower.openRoute(target, points, isNew);
    }
  }

  function startGuidance(request) {
    dispatch(endGuidance());
    recordStore.startRecord(request);
    return syncTarget({ isNew: true });
  }

  return {
    startGuidance,
    syncTarget,
    setShortestWay: follower.setShortestWay,
    applyRevisions: revisions => follower.applyRevisions(revisions) && syncTarget(),

    restoreGuidance() {
      recordStore.loadRecord();
      return syncTarget();
    },

    clearGuidance() {
      setRecord(null);
      follower.closeRoute();
      isAuthorized = false;
      syncCount += 1;
    },

    addPosition(position) {
      const guidedId = follower.getDestination() && getRecord().targetId;
      const hasLostStart = hiddenStarts.pruneStarts(position, guidedId);
      follower.addPosition(position);
      if (guidedId && !getRecord()) {
        hiddenStarts.removeStart(guidedId);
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
      } else if (follower.isTargetHidden()) {
        follower.closeRoute();
        return syncTarget();
      }
    }
  };
}
