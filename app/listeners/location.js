import { isAnyOf } from '@reduxjs/toolkit';
import { createPositionFilter, isFixValid, POSITION_TIMEOUT_MS } from 'helpers/location/position-filter';
import { selectAreTabsShown, selectIsForeground } from 'redux-modules/app';
import { appBackgrounded, appForegrounded, tabsShown } from 'redux-modules/events';
import {
  locationPermissionChecked,
  locationPermissionRequested,
  positionAccepted,
  positionsRevised,
  roughPositionAccepted,
  selectCurrentPosition,
  selectIsLocationDenied,
  selectLocationStatus,
  signalInterrupted
} from 'redux-modules/location';
import { readDisturbedAt, writeDisturbedAt } from 'storage/location';

const SIGNAL_CHECK_INTERVAL_MS = 5000;

/** A relaunch within `durationMs` of interference still doubts the signal. Its time is stored every `intervalMs`. */
const DISTURBANCE_MEMORY = { durationMs: 600000, intervalMs: 60000 };

/** Resolves to a position filter that continues from the earlier process. A storage error costs only that. */
async function restorePositionFilter({ platform: { clock, keyValueStorage }, trackRecorder }) {
  let disturbedAt = await readDisturbedAt(keyValueStorage).catch(() => 0);
  const getAgeMs = () => Math.abs(clock.getWallTimeMs() - disturbedAt);
  const wasDisturbed = getAgeMs() < DISTURBANCE_MEMORY.durationMs;
  const filter = createPositionFilter({ ...trackRecorder.readHistory(), wasDisturbed });
  return {
    addFix(fix, clocks) {
      const result = filter.addFix(fix, clocks);
      const isDisturbed = result.signal === 'disturbed';
      if (isDisturbed ? getAgeMs() >= DISTURBANCE_MEMORY.intervalMs : result.signal === 'good' && disturbedAt > 0) {
        disturbedAt = isDisturbed ? clocks.wallTimeMs : 0;
        writeDisturbedAt(keyValueStorage, disturbedAt).catch(() => {});
      }
      return result;
    }
  };
}

function publishFilterResult({ revisions, positions, roughPosition, signal }, { dispatch, getState }) {
  if (revisions.length > 0) {
    dispatch(positionsRevised(revisions));
  }
  positions.forEach(position => dispatch(positionAccepted(position)));
  if (roughPosition) {
    dispatch(roughPositionAccepted(roughPosition));
  } else if (positions.length === 0 && signal && signal !== selectLocationStatus(getState())) {
    dispatch(signalInterrupted(signal));
  }
}

/** Runs one location watch. Returns when location services are off, because such a watch never recovers. */
async function runLocationWatch(filter, listenerApi) {
  const { delay, dispatch, getState, extra } = listenerApi;
  const { clock, location } = extra.platform;
  let lastFixTimeMs = clock.getMonotonicTimeMs();
  let lastPositionTimeMs = lastFixTimeMs;
  let staleTimestamp = null;
  let isFirstOfWatch = true;
  let isServiceDisabled = false;

  const isTimedOut = sinceMs => clock.getMonotonicTimeMs() - sinceMs >= POSITION_TIMEOUT_MS;

  const clearWatch = location.watchPosition({
    onFix(fix) {
      if (!isFixValid(fix)) {
        return;
      }
      const wallTimeMs = clock.getWallTimeMs();
      // A cached fix comes first, and may be repeated. Testing the age of later ones would drop them all under a wrong
      // wall clock.
      staleTimestamp ??= wallTimeMs - fix.timestamp > POSITION_TIMEOUT_MS ? fix.timestamp : -Infinity;
      if (fix.timestamp !== staleTimestamp) {
        lastFixTimeMs = clock.getMonotonicTimeMs();
        const result = filter.addFix(fix, { wallTimeMs, monotonicTimeMs: lastFixTimeMs, isFirstOfWatch });
        isFirstOfWatch = false;
        lastPositionTimeMs = result.positions.length > 0 ? lastFixTimeMs : lastPositionTimeMs;
        publishFilterResult(result, listenerApi);
      }
    },
    onServiceDisabled() {
      isServiceDisabled = true;
      dispatch(signalInterrupted('disabled'));
    }
  });

  try {
    do {
      await delay(SIGNAL_CHECK_INTERVAL_MS);
      if (isTimedOut(lastFixTimeMs) && !isServiceDisabled && selectLocationStatus(getState()) !== 'lost') {
        dispatch(signalInterrupted('lost'));
      } else if (isTimedOut(lastPositionTimeMs) && selectCurrentPosition(getState())) {
        dispatch(signalInterrupted('weak'));
      }
    } while (!isServiceDisabled);
  } finally {
    clearWatch();
  }
}

/** Keeps exactly one location watch while the tabs are in the foreground and permission is granted. */
export function registerLocationListeners(startListening) {
  let filter = null;

  startListening({
    matcher: isAnyOf(tabsShown, appForegrounded, appBackgrounded, locationPermissionRequested),
    async effect(action, listenerApi) {
      const { dispatch, getState, pause, extra } = listenerApi;
      listenerApi.cancelActiveListeners();
      if (!selectAreTabsShown(getState()) || !selectIsForeground(getState())) {
        return;
      }
      dispatch(locationPermissionChecked(await pause(extra.platform.permissions.checkPermission('location'))));
      filter ??= await pause(restorePositionFilter(extra));
      while (!selectIsLocationDenied(getState())) {
        await runLocationWatch(filter, listenerApi);
      }
    }
  });
}
