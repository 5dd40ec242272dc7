import { isAnyOf } from '@reduxjs/toolkit';
import { selectAreTabsShown, selectIsForeground } from 'redux-modules/app';
import { appBackgrounded, appForegrounded, fixReceived, tabsShown } from 'redux-modules/events';
import {
  locationPermissionChecked,
  locationPermissionRequested,
  POSITION_TIMEOUT_MS,
  selectIsLocationDenied,
  selectLocationStatus,
  signalInterrupted
} from 'redux-modules/location';

const SIGNAL_CHECK_INTERVAL_MS = 5000;

/** Runs one location watch. Returns when location services are off, because such a watch never recovers. */
async function runLocationWatch({ delay, dispatch, getState, extra }) {
  const { clock, location } = extra.platform;
  let lastFixTimeMs = clock.getMonotonicTimeMs();
  let isFirstFix = true;
  let isServiceDisabled = false;

  const clearWatch = location.watchPosition({
    onFix(fix) {
      // Only the first fix can be a cached one. Testing later ones would drop them all under a wrong wall clock.
      const isStale = isFirstFix && clock.getWallTimeMs() - fix.timestamp > POSITION_TIMEOUT_MS;
      isFirstFix = false;
      if (!isStale) {
        lastFixTimeMs = clock.getMonotonicTimeMs();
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
      const isTimedOut = clock.getMonotonicTimeMs() - lastFixTimeMs >= POSITION_TIMEOUT_MS;
      if (isTimedOut && !isServiceDisabled && selectLocationStatus(getState()) !== 'lost') {
        dispatch(signalInterrupted('lost'));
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
