import { createAction } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { resolveShortcut, SHORTCUT_IDS } from 'helpers/shortcuts/resolve-shortcut';
import { keepSubscription } from 'listeners/keep-subscription';
import { selectActiveScreenName, selectIsForeground } from 'redux-modules/app';
import { appStarted } from 'redux-modules/events';
import { addFindHere } from 'redux-modules/find-editor/open-editor';
import { selectCurrentPosition, selectLocationStatus } from 'redux-modules/location';
import { dismissMessage, showMessage } from 'redux-modules/messages';
import { requestStop, resumeRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';

/** Limits the wait for the app to appear, and then for a position; later the user may be somewhere else. */
export const SHORTCUT_TIMEOUT_MS = 30000;

const COMMANDS = { addFindHere, requestStop, resumeRecording, startRecording };

const shortcutReceived = createAction('shortcuts/shortcutReceived');

/** On a cold start the shortcut arrives before the first screen and before the location permission is known. */
function selectIsReady(state) {
  const screenName = selectActiveScreenName(state);
  const isLoaded = screenName === SCREENS.onboarding || (screenName !== null && state.location.permission !== null);
  return isLoaded && selectIsForeground(state);
}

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
  const { condition, dispatch, getState } = listenerApi;
  const waitUntil = predicate =>
    predicate(getState()) || condition((action, state) => predicate(state), SHORTCUT_TIMEOUT_MS);
  const isPending = state => selectResponse(state, shortcutId).isPending;

  listenerApi.cancelActiveListeners();
  if (!(await waitUntil(selectIsReady))) {
    return;
  }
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
      const unsubscribe = listenerApi.extra.platform.shortcuts.watchShortcuts(shortcutId => {
        if (SHORTCUT_IDS.includes(shortcutId)) {
          listenerApi.dispatch(shortcutReceived(shortcutId));
        }
      });
      return keepSubscription(listenerApi, unsubscribe);
    }
  });
}
