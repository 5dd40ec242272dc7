import { createSelector, createSlice } from '@reduxjs/toolkit';
import bbox from '@turf/bbox';
import { multiPoint } from '@turf/helpers';
import { clusterFinds, getExpansionTarget } from 'helpers/finds/cluster-finds';
import { mergePreviews, toSecretPreview } from 'helpers/finds/find-previews';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { secretViewCleared } from 'redux-modules/events';
import { moveCamera, openMapSheet } from 'redux-modules/map';
import { selectSecretFinds } from 'redux-modules/secrets';
import { listCellPreviews, readCellCorners } from 'storage/finds/find-cells';

const initialState = { cellRange: null, cells: [] };

export const findMarkersSlice = createSlice({
  name: 'findMarkers',
  initialState,
  reducers: {
    /** Payload: `{ cellRange, cells }`. */
    findCellsLoaded: (state, { payload }) => payload
  },
  // The range may surround a secret find that the camera was on.
  extraReducers: builder => builder.addCase(secretViewCleared, () => initialState)
});

export const { findCellsLoaded } = findMarkersSlice.actions;

export const selectCellRange = state => state.findMarkers.cellRange;

/** Returns the markers of `clusterFinds` around the viewport. */
export const selectFindMarkers = createSelector(
  [selectCellRange, state => state.findMarkers.cells, selectSecretFinds],
  (cellRange, cells, secretFinds) => (cellRange ? clusterFinds({ cellRange, cells, secretFinds }) : [])
);

/** Zooms in on a cluster. Opens the card instead for one find, or for several that no zoom separates. */
export function openFindMarker({ cells, secretFinds }) {
  return (dispatch, getState, { database }) => {
    const coordinates = [...readCellCorners(database, cells), ...secretFinds.map(toCoordinates)];
    const cameraTarget = getExpansionTarget(bbox(multiPoint(coordinates)), selectCellRange(getState()).zoom);
    if (cameraTarget) {
      dispatch(moveCamera(cameraTarget));
    } else {
      const previews = mergePreviews(listCellPreviews(database, cells), secretFinds.map(toSecretPreview), false);
      dispatch(openMapSheet({ type: 'find', previews }));
    }
  };
}
