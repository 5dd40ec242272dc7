import { createAction } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { resolveShortcut, SHORTCUT_IDS } from 'helpers/shortcuts/resolve-shortcut';
import { UNKNOWN_SPECIES } from 'helpers/species/find-species';
import { keepSubscription } from 'listeners/keep-subscription';
import { selectActiveScreenName, selectIsDisclaimerAccepted, selectIsForeground } from 'redux-modules/app';
import { appStarted } from 'redux-modules/events';
import { locationPermissionChecked, selectCurrentPosition, selectLocationStatus } from 'redux-modules/location';
import { showMessage } from 'redux-modules/messages';
import { saveQuickFind } from 'redux-modules/quick-find';
import {
  finishRecording,
  resumeRecording,
  selectActiveTrack,
  selectAutoFinish,
  selectIsRecording,
  startRecording
} from 'redux-modules/recording';

/** Limits the wait for the app to appear, and then for a position; later the user may be somewhere else. */
export const SHORTCUT_TIMEOUT_MS = 30000;

const TAB_SCREENS = [SCREENS.map, SCREENS.finds, SCREENS.tracks, SCREENS.settings];

const shortcutReceived = createAction('shortcuts/shortcutReceived');

/** Each resolves to whether it succeeded, and shows the message of its own failure. */
const COMMANDS = {
  async startTrack({ dispatch, getState, extra }) {
    // Resuming a track that has timed out finishes it instead.
    dispatch(resumeRecording());
    await extra.trackRecorder.waitForWrites();
    dispatch(startRecording());
    return selectIsRecording(getState());
  },
  stopTrack: ({ dispatch }) => dispatch(finishRecording()),
  markFind: ({ dispatch }) => dispatch(saveQuickFind(UNKNOWN_SPECIES))
};

/** A shortcut arrives before the first screen on a cold start, and before the foreground event on a warm one. */
const selectIsReady = state => selectActiveScreenName(state) !== null && selectIsForeground(state);

function selectResponse(state, shortcutId) {
  return resolveShortcut(shortcutId, {
    isOnboarded: selectIsDisclaimerAccepted(state) && selectActiveScreenName(state) !== SCREENS.onboarding,
    trackState: selectActiveTrack(state)?.state,
    locationStatus: selectLocationStatus(state),
    hasPosition: selectCurrentPosition(state) !== null
  });
}

/** A first position far from the continued track finishes it, after the user has been told that recording is on. */
async function restartTrackAfterRelocation({ condition, dispatch, getState, pause, extra }) {
  await condition((action, state) => selectCurrentPosition(state) !== null || !selectIsForeground(state));
  await pause(extra.trackRecorder.waitForWrites());
  if (selectAutoFinish(getState()) && selectIsForeground(getState())) {
    dispatch(startRecording());
  }
}

async function handleShortcut(shortcutId, listenerApi) {
  const { condition, dispatch, getState, pause, extra } = listenerApi;
  const { permissions, vibration } = extra.platform;
  const waitUntil = predicate =>
    predicate(getState()) || condition((action, state) => predicate(state), SHORTCUT_TIMEOUT_MS);

  listenerApi.cancelActiveListeners();
  if (!(await waitUntil(selectIsReady))) {
    return;
  }
  // The stored permission is unknown at launch, and may have changed in the background.
  dispatch(locationPermissionChecked(await pause(permissions.checkPermission('location'))));
  // Appearing finishes a track that has timed out, which stays in the store until it is written.
  await pause(extra.trackRecorder.waitForWrites());
  if (TAB_SCREENS.includes(selectActiveScreenName(getState()))) {
    extra.router.selectTab(SCREENS.map);
  }

  let response = selectResponse(getState(), shortcutId);
  if (response.outcome === 'pending') {
    dispatch(showMessage({ key: response.messageKey }));
    await waitUntil(state => selectResponse(state, shortcutId).outcome !== 'pending' || !selectIsForeground(state));
    response = selectResponse(getState(), shortcutId);
  }
  // The message comes first, so that an error reported by the command replaces it.
  if (response.messageKey) {
    dispatch(showMessage({ key: response.outcome === 'pending' ? 'shortcuts.findNotMarked' : response.messageKey }));
  }
  if (response.outcome !== 'accepted' || !(await COMMANDS[shortcutId](listenerApi))) {
    vibration.vibrate('warning');
    return;
  }
  // `saveQuickFind` vibrates by itself.
  if (shortcutId !== 'markFind') {
    vibration.vibrate('confirmation');
  }
  if (shortcutId === 'startTrack' && !selectCurrentPosition(getState())) {
    await restartTrackAfterRelocation(listenerApi);
  }
}

export function registerShortcutListeners(startListening) {
  // One listener per shortcut, so that a repeated shortcut replaces only its own pending run.
  for (const shortcutId of SHORTCUT_IDS) {
    startListening({
      predicate: action => shortcutReceived.match(action) && action.payload === shortcutId,
      effect: (action, listenerApi) => handleShortcut(shortcutId, listenerApi)
    });
  }

  startListening({
    actionCreator: appStarted,
    effect(action, listenerApi) {
      const { dispatch, extra } = listenerApi;
      const unsubscribe = extra.platform.incoming.watchShortcuts(shortcutId => dispatch(shortcutReceived(shortcutId)));
      return keepSubscription(listenerApi, unsubscribe);
    }
  });
}
