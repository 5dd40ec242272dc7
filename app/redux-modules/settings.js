import { createSlice } from '@reduxjs/toolkit';
import { reportError } from 'redux-modules/messages';
import { readSettings, writeSetting } from 'storage/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: null, stopMinutes: 10, mapStyle: 'scheme', zonesVisible: true },
  reducers: { settingsChanged: (state, { payload }) => ({ ...state, ...payload }) }
});

export const { settingsChanged } = settingsSlice.actions;

export const selectLanguage = state => state.settings.language;
export const selectStopMinutes = state => state.settings.stopMinutes;
export const selectMapStyle = state => state.settings.mapStyle;
export const selectAreZonesVisible = state => state.settings.zonesVisible;

export function loadSettings() {
  return (dispatch, getState, { database, i18n }) =>
    dispatch(settingsChanged({ language: i18n.language, ...readSettings(database) }));
}

export function updateSetting(name, value) {
  return (dispatch, getState, { database }) => {
    try {
      writeSetting(database, name, value);
      dispatch(settingsChanged({ [name]: value }));
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}
