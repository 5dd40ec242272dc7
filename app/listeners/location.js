import { isAnyOf } from '@reduxjs/toolkit';
import { isFixAccurate } from 'helpers/geo/is-fix-accurate';
import { selectAreTabsShown, selectIsForeground } from 'redux-modules/app';
import { appBackgrounded, appForegrounded, fixReceived, tabsShown } from 'redux-modules/events';
import {
  locationPermissionChecked,
  locationPermissionRequested,
  POSITION_TIMEOUT_MS,
  positionAccepted,
  roughPositionAccepted,
  selectCurrentPosition,
  selectIsLocationDenied,
  selectLocationStatus,
  signalInterrupted
} from 'redux-modules/location';

const SIGNAL_CHECK_INTERVAL_MS = 5000;

/** Runs one location watch. Returns when location services are off, because such a watch never recovers. */
async function runLocationWatch({ delay, dispatch, getState, extra }) {
  const { clock, location } = extra.platform;
  let lastFixTimeMs = clock.getMonotonicTimeMs();
  let lastAccurateFixTimeMs = lastFixTimeMs;
  let staleTimestamp = null;
  let isServiceDisabled = false;

  const isTimedOut = sinceMs => clock.getMonotonicTimeMs() - sinceMs >= POSITION_TIMEOUT_MS;

  const clearWatch = location.watchPosition({
    onFix(fix) {
      // A cached fix comes first, and may be repeated. Testing the age of later ones would drop them all under a wrong
      // wall clock.
      staleTimestamp ??= clock.getWallTimeMs() - fix.timestamp > POSITION_TIMEOUT_MS ? fix.timestamp : -Infinity;
      if (fix.timestamp !== staleTimestamp) {
        lastFixTimeMs = clock.getMonotonicTimeMs();
        lastAccurateFixTimeMs = isFixAccurate(fix) ? lastFixTimeMs : lastAccurateFixTimeMs;
        const position = { ...fix, receivedAt: clock.getWallTimeMs() };
        dispatch(isFixAccurate(fix) ? positionAccepted(position) : roughPositionAccepted(position));
        dispatch(fixReceived(fix));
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
      } else if (isTimedOut(lastAccurateFixTimeMs) && selectCurrentPosition(getState())) {
        dispatch(signalInterrupted('weak'));
      }
    } while (!isServiceDisabled);
  } finally {
    clearWatch();
  }
}

/** Keeps exactly one location watch while the tabs are in the foreground and permission is granted. */
export function registerLocationListeners(startListening) {
  startListening({
    matcher: isAnyOf(tabsShown, appForegrounded, appBackgrounded, locationPermissionRequested),
    async effect(action, listenerApi) {
      const { dispatch, getState, pause, extra } = listenerApi;
      listenerApi.cancelActiveListeners();
      if (!selectAreTabsShown(getState()) || !selectIsForeground(getState())) {
        return;
      }
      dispatch(locationPermissionChecked(await pause(extra.platform.permissions.checkPermission('location'))));
      while (!selectIsLocationDenied(getState())) {
        await runLocationWatch(listenerApi);
      }
    }
  });
}
