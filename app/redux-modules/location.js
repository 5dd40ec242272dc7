import { createAction, createSlice } from '@reduxjs/toolkit';
import { POSITION_TIMEOUT_MS } from 'helpers/location/position-filter';
import { appBackgrounded } from 'redux-modules/events';

export const locationSlice = createSlice({
  name: 'location',
  initialState: {
    permission: null,
    signal: 'searching',
    lastPosition: null,
    isPositionCurrent: false,
    roughPosition: null
  },
  reducers: {
    locationPermissionChecked(state, { payload: permission }) {
      state.permission = permission;
    },
    /** Payload: a fix that the filter trusts, with the phone's wall time in `receivedAt`. */
    positionAccepted: ({ permission }, { payload: position }) => ({
      permission,
      signal: 'good',
      lastPosition: position,
      isPositionCurrent: true,
      roughPosition: null
    }),
    /** Payload: a plausible fix that is too inaccurate to be trusted. */
    roughPositionAccepted(state, { payload: position }) {
      state.signal = 'weak';
      state.roughPosition = position;
      state.isPositionCurrent &&= position.timestamp - state.lastPosition.timestamp <= POSITION_TIMEOUT_MS;
    },
    /** Payload: 'searching', 'weak', 'disturbed', 'lost' or 'disabled'. */
    signalInterrupted(state, { payload: signal }) {
      state.signal = signal;
      state.isPositionCurrent = false;
      state.roughPosition = signal === 'weak' ? state.roughPosition : null;
    },
    /** Removes the last position from the store, unless it is current. */
    lastPositionCleared(state) {
      state.lastPosition = state.isPositionCurrent ? state.lastPosition : null;
    }
  },
  extraReducers: builder =>
    builder.addCase(appBackgrounded, state => {
      state.signal = 'searching';
      state.isPositionCurrent = false;
      state.roughPosition = null;
    })
});

export const {
  locationPermissionChecked,
  positionAccepted,
  roughPositionAccepted,
  signalInterrupted,
  lastPositionCleared
} = locationSlice.actions;
export const locationPermissionRequested = createAction('location/locationPermissionRequested');

/** Payload: the `revisions` of a filter result. Accepted positions have proved to be interference, or real after all. */
export const positionsRevised = createAction('location/positionsRevised');

export const selectIsLocationDenied = state => ['denied', 'blocked'].includes(state.location.permission);

/** Returns the latest trusted fix, or null when it is out of date or in doubt. */
export const selectCurrentPosition = state => (state.location.isPositionCurrent ? state.location.lastPosition : null);

/** Returns the current position, or else a current and plausible fix of any accuracy, or null. */
export const selectRoughPosition = state => selectCurrentPosition(state) ?? state.location.roughPosition;

/** Returns the latest trusted fix of any age, or null. Its `receivedAt` is the phone's wall time. */
export const selectLastPosition = state => (selectIsLocationDenied(state) ? null : state.location.lastPosition);

/** Returns 'denied', 'approximate', 'disabled', 'searching', 'lost', 'weak', 'disturbed' or 'good'. */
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

/** Prompts for precise location, and opens the system settings when location is off or a prompt cannot grant it. */
export function enableLocation() {
  return async (dispatch, getState, { platform }) => {
    if (selectLocationStatus(getState()) === 'disabled') {
      await platform.permissions.openLocationSettings();
    } else if (['blocked', 'approximate'].includes(await dispatch(requestLocationPermission()))) {
      await platform.permissions.openSettings();
    }
  };
}
