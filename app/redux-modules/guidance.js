import { createAction, createSlice } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { positionAccepted, selectCurrentPosition } from 'redux-modules/location';
import { closeMapSheet } from 'redux-modules/map';

const IDLE_STATE = {
  // 'idle', 'active', 'arrived', or 'suspended' while the target is hidden with the secret finds.
  status: 'idle',
  target: null,
  isShortest: false,
  reading: null,
  line: null,
  isReadingExpired: false
};

/** Mirrors the service in `listeners/guidance`, which handles the commands below. */
export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState: { ...IDLE_STATE, hiddenStarts: [] },
  reducers: {
    guidanceUpdated(state, { payload: { target, isShortest, reading, line } }) {
      Object.assign(state, { status: 'active', target, isShortest, reading, line });
    },
    readingExpired(state) {
      state.isReadingExpired = true;
    },
    /** Payload, here and on arrival: the target's type. */
    guidanceSuspended: (state, { payload: type }) => ({
      ...state,
      ...IDLE_STATE,
      status: 'suspended',
      target: { type }
    }),
    targetReached: (state, { payload: type }) => ({ ...state, ...IDLE_STATE, status: 'arrived', target: { type } }),
    endGuidance: state => ({ ...state, ...IDLE_STATE }),
    hiddenStartsLoaded(state, { payload: hiddenStarts }) {
      state.hiddenStarts = hiddenStarts;
    }
  },
  extraReducers: builder =>
    builder.addCase(positionAccepted, state => {
      state.isReadingExpired = false;
    })
});

export const { guidanceUpdated, readingExpired, guidanceSuspended, targetReached, endGuidance, hiddenStartsLoaded } =
  guidanceSlice.actions;

/** Payload: `{ targetType, targetId }`, or `{ targetType: 'point', lat, lon }`. It replaces any other guidance. */
export const startGuidance = createAction('guidance/startGuidance');

/** Payload: true for the shortest way, false for the full reversed track. */
export const setShortestWay = createAction('guidance/setShortestWay');

/** Guides back along a finished, paused or recording track. */
export const startReturn = trackId => startGuidance({ targetType: 'track', targetId: trackId });

/** Guides in a straight line to a find, a waypoint, a track's start or else `{ lat, lon }`, and shows the map. */
export function goToTarget({ findId, waypointId, trackId, lat, lon }) {
  return (dispatch, getState, { router }) => {
    const idsByType = { find: findId, waypoint: waypointId, trackStart: trackId };
    const [targetType, targetId] = Object.entries(idsByType).find(([, id]) => id) ?? [];
    dispatch(closeMapSheet());
    dispatch(startGuidance(targetId ? { targetType, targetId } : { targetType: 'point', lat, lon }));
    router.selectTab(SCREENS.map);
  };
}

export const isStartTarget = targetType => targetType === 'track' || targetType === 'trackStart';

export const selectGuidanceStatus = state => state.guidance.status;
export const selectIsGuidanceActive = state => state.guidance.status === 'active';
export const selectIsShortestWay = state => state.guidance.isShortest;

/** Returns null or `{ type }`, with `position` and the `details` that name it unless it is hidden. */
export const selectGuidanceTarget = state => state.guidance.target;

export const selectIsReturning = state => selectIsGuidanceActive(state) && isStartTarget(state.guidance.target.type);

/** Returns null, or the route left to walk as consecutive parts of `{ lat, lon, isAfterLink }`. */
export const selectGuideLine = state => state.guidance.line;

/** Returns the `Reading` at the last trusted position of any age, or null. */
export const selectReading = state => state.guidance.reading;

/** Returns the reading while its direction can be trusted, or null. */
export const selectCurrentReading = state =>
  !state.guidance.isReadingExpired && selectCurrentPosition(state) ? selectReading(state) : null;

/** Returns `{ trackId, hiddenAt }` for each hidden track whose start can still be reached by a straight arrow. */
export const selectHiddenStarts = state => state.guidance.hiddenStarts;
