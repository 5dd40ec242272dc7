import { createAction } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { resolveShortcut, SHORTCUT_IDS } from 'helpers/shortcuts/resolve-shortcut';
import { keepSubscription } from 'listeners/keep-subscription';
import { selectActiveScreenName, selectIsForeground } from 'redux-modules/app';
import { appStarted } from 'redux-modules/events';
import { addFindHere } from 'redux-modules/find-editor/open-editor';
import { locationPermissionChecked, selectCurrentPosition, selectLocationStatus } from 'redux-modules/location';
import { dismissMessage, showMessage } from 'redux-modules/messages';
import { requestStop, resumeRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';

/** Limits the wait for the app to appear, and then for a position; later the user may be somewhere else. */
export const SHORTCUT_TIMEOUT_MS = 30000;

const COMMANDS = { addFindHere, requestStop, resumeRecording, startRecording };

const shortcutReceived = createAction('shortcuts/shortcutReceived');

/** A shortcut arrives before the first screen on a cold start, and before the foreground event on a warm one. */
const selectIsReady = state => selectActiveScreenName(state) !== null && selectIsForeground(state);

function selectResponse(state, shortcutId) {
  return resolveShortcut(shortcutId, {
    screenName: selectActiveScreenName(state),
    trackState: selectActiveTrack(state)?.state,
    locationStatus: selectLocationStatus(state),
    hasPosition: selectCurrentPosition(state) !== null
  });
}

/** Shows the message first, so that an error reported by the command replaces it. */
function applyResponse({ command, messageKey, shouldShowMap }, { dispatch, extra }) {
  if (shouldShowMap) {
    extra.router.selectTab(SCREENS.map);
  }
  dispatch(messageKey ? showMessage({ key: messageKey }) : dismissMessage());
  return command && dispatch(COMMANDS[command]());
}

async function handleShortcut({ payload: shortcutId }, listenerApi) {
  const { condition, dispatch, getState, pause, extra } = listenerApi;
  const waitUntil = predicate =>
    predicate(getState()) || condition((action, state) => predicate(state), SHORTCUT_TIMEOUT_MS);
  const isPending = state => selectResponse(state, shortcutId).isPending;

  listenerApi.cancelActiveListeners();
  if (!(await waitUntil(selectIsReady))) {
    return;
  }
  // The stored permission is unknown at launch, and may have changed in the background.
  dispatch(locationPermissionChecked(await pause(extra.platform.permissions.checkPermission('location'))));
  if (isPending(getState())) {
    applyResponse(selectResponse(getState(), shortcutId), listenerApi);
    await waitUntil(state => !isPending(state) || !selectIsForeground(state));
  }
  if (isPending(getState())) {
    dispatch(showMessage({ key: 'location.noPosition' }));
  } else {
    await applyResponse(selectResponse(getState(), shortcutId), listenerApi);
  }
}

export function registerShortcutListeners(startListening) {
  startListening({ actionCreator: shortcutReceived, effect: handleShortcut });

  startListening({
    actionCreator: appStarted,
    effect(action, listenerApi) {
      const unsubscribe = listenerApi.extra.platform.incoming.watchShortcuts(shortcutId => {
        if (SHORTCUT_IDS.includes(shortcutId)) {
          listenerApi.dispatch(shortcutReceived(shortcutId));
        }
      });
      return keepSubscription(listenerApi, unsubscribe);
    }
  });
}
