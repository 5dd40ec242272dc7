import { computeDistance } from 'helpers/geo/compute-distance';
import { findNearbyLevel } from 'helpers/zones/find-nearby-level';
import { getLevelRank, isWarningLevel } from 'helpers/zones/zone-levels';
import { appStarted } from 'redux-modules/events';
import { positionAccepted } from 'redux-modules/location';
import { recordingStarted } from 'redux-modules/recording';
import {
  entryWarningReset,
  entryWarningShown,
  selectEntryWarningLevel,
  selectWarnedLevel,
  selectWarningHistory,
  selectZoneStatus,
  warningHistoryLoaded,
  zoneStatusChanged
} from 'redux-modules/zones';
import { readWarningHistory, writeWarningHistory } from 'storage/zones';

/** A level counts as left only at this distance, so neither GPS noise nor a walk along its edge repeats the warning. */
const HYSTERESIS_DISTANCE_M = 300;

/** After a longer unobserved move the user is in another forest, which the last warning did not cover. */
const RELOCATION_DISTANCE_M = 5000;

function warnOfHigherLevel({ dispatch, getState, extra }) {
  const status = selectZoneStatus(getState());
  if (isWarningLevel(status) && getLevelRank(status) > getLevelRank(selectWarnedLevel(getState()))) {
    dispatch(entryWarningShown(status));
    extra.platform.vibration.vibrate();
  }
}

function resetLeftLevel(position, { dispatch, getState }) {
  const warnedRank = getLevelRank(selectWarnedLevel(getState()));
  if (getLevelRank(selectZoneStatus(getState())) < warnedRank) {
    const nearbyLevel = findNearbyLevel(position, HYSTERESIS_DISTANCE_M);
    if (getLevelRank(nearbyLevel) < warnedRank) {
      dispatch(entryWarningReset(isWarningLevel(nearbyLevel) ? nearbyLevel : null));
    }
  }
}

/** Warns on entering 'elevated' and each higher level, and on starting a walk there, with the layer hidden too. */
function registerEntryWarning(startListening) {
  let previousPosition = null;
  let isWalkWarningDue = false;

  startListening({
    actionCreator: positionAccepted,
    effect({ payload: position }, listenerApi) {
      const { dispatch, getState } = listenerApi;
      const status = selectZoneStatus(getState());
      const { lastStatus } = selectWarningHistory(getState());
      if (!previousPosition || computeDistance(previousPosition, position) > RELOCATION_DISTANCE_M) {
        // People live at this level, so opening the app there is an entry only if it was last used at another one.
        const isResident = status === 'elevated' && (lastStatus ?? status) === status && !isWalkWarningDue;
        dispatch(entryWarningReset(isResident ? status : null));
      }
      previousPosition = position;
      isWalkWarningDue = false;
      warnOfHigherLevel(listenerApi);
      resetLeftLevel(position, listenerApi);
      if (status !== lastStatus) {
        dispatch(zoneStatusChanged(status));
      }
    }
  });

  startListening({
    actionCreator: recordingStarted,
    effect(action, listenerApi) {
      if (!selectEntryWarningLevel(listenerApi.getState())) {
        isWalkWarningDue = true;
        listenerApi.dispatch(entryWarningReset(null));
        warnOfHigherLevel(listenerApi);
      }
    }
  });
}

/** A storage error is ignored: without its history the app warns as it does after installation. */
function registerHistoryPersistence(startListening) {
  startListening({
    actionCreator: appStarted,
    async effect(action, { dispatch, extra }) {
      const history = await readWarningHistory(extra.platform.keyValueStorage).catch(() => null);
      if (history) {
        dispatch(warningHistoryLoaded(history));
      }
    }
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectWarningHistory(state) !== selectWarningHistory(previousState) && !warningHistoryLoaded.match(action),
    effect: (action, { getState, extra }) =>
      writeWarningHistory(extra.platform.keyValueStorage, selectWarningHistory(getState())).catch(() => {})
  });
}

export function registerZoneListeners(startListening) {
  registerEntryWarning(startListening);
  registerHistoryPersistence(startListening);
}
