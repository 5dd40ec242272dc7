import { createAction, createSlice } from '@reduxjs/toolkit';
import { isFixAccurate } from 'helpers/geo/is-fix-accurate';
import { appBackgrounded, fixReceived } from 'redux-modules/events';

/** After this long without an accurate fix, the last position no longer counts as the current one. */
export const POSITION_TIMEOUT_MS = 30000;

export const locationSlice = createSlice({
  name: 'location',
  initialState: { permission: null, signal: 'searching', lastPosition: null, isPositionCurrent: false },
  reducers: {
    locationPermissionChecked(state, { payload: permission }) {
      state.permission = permission;
    },
    /** Payload: 'weak', 'lost' or 'disabled'. */
    signalInterrupted(state, { payload: signal }) {
      state.signal = signal;
      state.isPositionCurrent = false;
    }
  },
  extraReducers: builder =>
    builder
      .addCase(fixReceived, (state, { payload: fix }) => {
        if (isFixAccurate(fix)) {
          return { permission: state.permission, signal: 'good', lastPosition: fix, isPositionCurrent: true };
        }
        state.signal = 'weak';
        state.isPositionCurrent &&= fix.timestamp - state.lastPosition.timestamp <= POSITION_TIMEOUT_MS;
      })
      .addCase(appBackgrounded, state => {
        state.signal = 'searching';
        state.isPositionCurrent = false;
      })
});

export const { locationPermissionChecked, signalInterrupted } = locationSlice.actions;
export const locationPermissionRequested = createAction('location/locationPermissionRequested');

export const selectIsLocationDenied = state => ['denied', 'blocked'].includes(state.location.permission);

/** Returns the latest accurate fix, or null when it is out of date. */
export const selectCurrentPosition = state => (state.location.isPositionCurrent ? state.location.lastPosition : null);

/** Returns the latest accurate fix of any age, for drawing only. */
export const selectLastPosition = state => (selectIsLocationDenied(state) ? null : state.location.lastPosition);

/** Returns 'denied', 'approximate', 'disabled', 'searching', 'lost', 'weak' or 'good'. */
export function selectLocationStatus(state) {
  if (selectIsLocationDenied(state)) {
    return 'denied';
  }
  return state.location.permission === 'approximate' ? 'approximate' : state.location.signal;
}

export function requestLocationPermission() {
  return async (dispatch, getState, { platform }) => {
    const permission = await platform.permissions.requestPermission('location');
    dispatch(locationPermissionRequested());
    return permission;
  };
}

/** Prompts for precise location, and opens the system settings when a prompt cannot grant it. */
export function enableLocation() {
  return async (dispatch, getState, { platform }) => {
    if (['blocked', 'approximate'].includes(await dispatch(requestLocationPermission()))) {
      await platform.permissions.openSettings();
    }
  };
}
