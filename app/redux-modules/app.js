import { createSlice } from '@reduxjs/toolkit';
import { appBackgrounded, appForegrounded, tabsShown } from 'redux-modules/events';
import { reportError } from 'redux-modules/messages';
import { DISCLAIMER_FLAG, readFlag, writeFlag } from 'storage/flags';

export const appSlice = createSlice({
  name: 'app',
  initialState: { isForeground: true, isDisclaimerAccepted: false, areTabsShown: false, activeScreenName: null },
  reducers: {
    disclaimerAccepted(state) {
      state.isDisclaimerAccepted = true;
    },
    screenAppeared(state, { payload: screenName }) {
      state.activeScreenName = screenName;
    }
  },
  extraReducers: builder =>
    builder
      .addCase(appBackgrounded, state => ({ ...state, isForeground: false }))
      .addCase(appForegrounded, state => ({ ...state, isForeground: true }))
      .addCase(tabsShown, state => ({ ...state, areTabsShown: true }))
});

export const { disclaimerAccepted, screenAppeared } = appSlice.actions;

export const selectIsForeground = state => state.app.isForeground;
export const selectIsDisclaimerAccepted = state => state.app.isDisclaimerAccepted;
export const selectAreTabsShown = state => state.app.areTabsShown;
export const selectActiveScreenName = state => state.app.activeScreenName;

export function loadDisclaimerFlag() {
  return async (dispatch, getState, { platform }) => {
    if (await readFlag(platform.keyValueStorage, DISCLAIMER_FLAG)) {
      dispatch(disclaimerAccepted());
    }
  };
}

export function acceptDisclaimer() {
  return async (dispatch, getState, { platform }) => {
    await writeFlag(platform.keyValueStorage, DISCLAIMER_FLAG).catch(error => dispatch(reportError(error)));
    dispatch(disclaimerAccepted());
  };
}

export function showTabs() {
  return async (dispatch, getState, { router }) => {
    await router.showTabs();
    dispatch(tabsShown());
  };
}
