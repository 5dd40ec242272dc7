import { createAction, nanoid } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { keepSubscription } from 'listeners/keep-subscription';
import { selectActiveScreenName, selectAreTabsShown, selectIsForeground } from 'redux-modules/app';
import { appStarted } from 'redux-modules/events';
import { openMapSheet } from 'redux-modules/map';
import { showMessage } from 'redux-modules/messages';

const TAB_SCREEN_NAMES = [SCREENS.map, SCREENS.finds, SCREENS.tracks, SCREENS.settings];

const sharedTextReceived = createAction('coordinates/sharedTextReceived');

const selectIsTabOnTop = state => TAB_SCREEN_NAMES.includes(selectActiveScreenName(state));
const selectCanShowMap = state => selectIsForeground(state) && selectIsTabOnTop(state);

/** Opens "Go to coordinates" for a `geo:` link or a text from another app. An open screen, such as the editor, stays. */
export function registerCoordinatesListeners(startListening) {
  startListening({
    actionCreator: sharedTextReceived,
    async effect({ payload: sharedText }, { cancelActiveListeners, condition, dispatch, getState, extra }) {
      cancelActiveListeners();
      if (selectAreTabsShown(getState()) && !selectIsTabOnTop(getState())) {
        dispatch(showMessage({ key: 'coordinates.deferred' }));
      }
      if (!selectCanShowMap(getState())) {
        await condition((action, state) => selectCanShowMap(state));
      }
      extra.router.selectTab(SCREENS.map);
      dispatch(openMapSheet({ type: 'coordinates', key: nanoid(), sharedText }));
    }
  });

  startListening({
    actionCreator: appStarted,
    effect: (action, listenerApi) =>
      keepSubscription(
        listenerApi,
        listenerApi.extra.platform.incoming.watchTexts(text => listenerApi.dispatch(sharedTextReceived(text)))
      )
  });
}
