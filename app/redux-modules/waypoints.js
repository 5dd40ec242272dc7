import { createSlice } from '@reduxjs/toolkit';
import { secretsLocked, waypointsChanged } from 'redux-modules/events';
import { reportError } from 'redux-modules/messages';
import { selectActiveTrack } from 'redux-modules/recording';
import { checkWaypointSecrecy } from 'redux-modules/secrets';
import { deleteWaypointRow, insertWaypoint, markWaypointDismissed } from 'storage/waypoints';

export const waypointsSlice = createSlice({
  name: 'waypoints',
  initialState: { items: [] },
  reducers: { waypointsLoaded: (state, { payload: items }) => ({ items }) },
  extraReducers: builder => builder.addCase(secretsLocked, () => ({ items: [] }))
});

export const { waypointsLoaded } = waypointsSlice.actions;

/** Returns the visible waypoints in and around the map's viewport. */
export const selectWaypoints = state => state.waypoints.items;

/** Inserts and returns a waypoint, synchronously, so it can join a transaction. The caller dispatches `waypointsChanged`. */
export function createWaypoint({ kind, position: { lat, lon }, createdAt, isNearSecretFind }) {
  return (dispatch, getState, { database, platform }) => {
    const waypoint = {
      id: crypto.randomUUID(),
      lat,
      lon,
      kind,
      trackId: selectActiveTrack(getState())?.id ?? null,
      createdAt: createdAt ?? platform.clock.getWallTimeMs(),
      isNearSecretFind: isNearSecretFind || dispatch(checkWaypointSecrecy({ lat, lon }))
    };
    insertWaypoint(database, waypoint);
    return waypoint;
  };
}

function changeWaypoint(writeChange, waypointId) {
  return async (dispatch, getState, { database, mediaStore }) => {
    try {
      writeChange(database, waypointId);
      dispatch(waypointsChanged());
      await mediaStore.drainDeletionQueue();
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}

/** Deletes a waypoint with its voice files. */
export const deleteWaypoint = waypointId => changeWaypoint(deleteWaypointRow, waypointId);

/** Hides a promising mark. Its row stays, so the same stop creates no second mark after a restart. */
export const dismissWaypoint = waypointId => changeWaypoint(markWaypointDismissed, waypointId);
