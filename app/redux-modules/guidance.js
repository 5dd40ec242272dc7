import { createAction, createSlice } from '@reduxjs/toolkit';
import { appBackgrounded } from 'redux-modules/events';
import { selectCurrentPosition } from 'redux-modules/location';

const initialState = {
  // 'idle', 'active', 'arrived', or 'suspended' while the track is hidden with the secret finds.
  status: 'idle',
  isShortest: false,
  route: null,
  guidance: null,
  isGuidanceExpired: false,
  compassHeadingDeg: null
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    /** Payload: `{ route, isShortest }`. */
    returnRouteChanged: (state, { payload }) => ({ ...state, ...payload, status: 'active' }),
    guidanceUpdated(state, { payload: guidance }) {
      state.guidance = guidance;
      state.isGuidanceExpired = false;
    },
    guidanceExpired(state) {
      state.isGuidanceExpired = true;
    },
    /** Payload: degrees clockwise from true north, or null when the compass is off. */
    compassHeadingChanged(state, { payload: headingDeg }) {
      state.compassHeadingDeg = headingDeg;
    },
    returnSuspended: () => ({ ...initialState, status: 'suspended' }),
    /** Payload: the position of the start. */
    returnArrived: () => ({ ...initialState, status: 'arrived' }),
    endReturn: () => initialState
  },
  extraReducers: builder =>
    builder.addCase(appBackgrounded, state => (state.status === 'arrived' ? initialState : state))
});

export const {
  returnRouteChanged,
  guidanceUpdated,
  guidanceExpired,
  compassHeadingChanged,
  returnSuspended,
  returnArrived,
  endReturn
} = guidanceSlice.actions;

/** Payload: the id of a finished, paused or recording track. */
export const startReturn = createAction('guidance/startReturn');

/** Payload: true for the shortest way, false for the full reversed track. */
export const setShortestReturn = createAction('guidance/setShortestReturn');

export const selectReturnStatus = state => state.guidance.status;
export const selectIsGuidanceActive = state => state.guidance.status === 'active';
export const selectHasArrived = state => state.guidance.status === 'arrived';
export const selectIsShortestReturn = state => state.guidance.isShortest;

/** Returns null or `[{ lat, lon, isAfterLink }]` from the far end to the start. */
export const selectReturnRoute = state => state.guidance.route;

/** Returns the guidance for the latest accurate fix of any age, or null before the first one. */
export const selectGuidance = state => state.guidance.guidance;

export const selectIsGuidanceCurrent = state =>
  selectGuidance(state) !== null && !state.guidance.isGuidanceExpired && selectCurrentPosition(state) !== null;

export const selectHasCompassHeading = state => state.guidance.compassHeadingDeg !== null;

/** Returns the direction that the user faces in degrees from true north, or null when no arrow can be trusted. */
export const selectHeadingDeg = state =>
  selectIsGuidanceCurrent(state) ? (state.guidance.compassHeadingDeg ?? selectGuidance(state).courseDeg) : null;
