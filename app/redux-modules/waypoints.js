import { createSlice } from '@reduxjs/toolkit';
import { secretViewCleared } from 'redux-modules/events';
import { reportError } from 'redux-modules/messages';
import { selectActiveTrack } from 'redux-modules/recording';

export const waypointsSlice = createSlice({
  name: 'waypoints',
  initialState: { items: [] },
  reducers: { waypointsLoaded: (state, { payload: items }) => ({ items }) },
  extraReducers: builder => builder.addCase(secretViewCleared, () => ({ items: [] }))
});

export const { waypointsLoaded } = waypointsSlice.actions;

/** Returns the visible waypoints in and around the map's viewport. */
export const selectWaypoints = state => state.waypoints.items;

/** Saves a waypoint on the unfinished track, if any. `fields` are those of `journal.saveWaypoint`. */
export function createWaypoint({ position: { lat, lon }, ...fields }) {
  return (dispatch, getState, { journal, platform }) =>
    journal.saveWaypoint({
      id: crypto.randomUUID(),
      lat,
      lon,
      trackId: selectActiveTrack(getState())?.id ?? null,
      createdAt: platform.clock.getWallTimeMs(),
      ...fields
    });
}

/** Deletes a waypoint with its voice files. */
export function deleteWaypoint(waypointId) {
  return (dispatch, getState, { journal }) =>
    journal.deleteWaypoint(waypointId).catch(error => dispatch(reportError(error)));
}

export function dismissWaypoint(waypointId) {
  return (dispatch, getState, { journal }) =>
    journal.dismissWaypoint(waypointId).catch(error => dispatch(reportError(error)));
}
