import { createSlice } from '@reduxjs/toolkit';
import { BELARUS_BOUNDS, ZOOM_LEVELS } from 'config/map';
import { SCREENS } from 'config/screens';
import { clusterFinds, getExpansionTarget } from 'helpers/finds/cluster-finds';
import { getCellRange } from 'helpers/finds/marker-grid';
import { expandBounds } from 'helpers/geo/expand-bounds';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { secretViewCleared } from 'redux-modules/events';
import { getFilterCriteria } from 'redux-modules/find-list';
import { closeMapSheet, moveCamera, openMapSheet, selectViewport } from 'redux-modules/map';
import { showMessage } from 'redux-modules/messages';
import { selectSelectedTrack } from 'redux-modules/tracks';
import { listFindCells, readFindBounds } from 'storage/finds/find-cells';
import { listFindPreviews } from 'storage/finds/find-previews';

/** What the map shows until it reports a viewport. */
const COUNTRY_VIEWPORT = { zoom: ZOOM_LEVELS.min, bounds: BELARUS_BOUNDS };

/** Loaded beyond each edge of the viewport, so following a walk rarely needs a query. */
const MARGIN_CELL_COUNT = 2;

/** About 200 m, so that a single find is not framed at the maximum zoom. */
const FRAME_MARGIN_DEG = 0.002;

const initialState = { cellRange: null, markers: [] };

export const findMarkersSlice = createSlice({
  name: 'findMarkers',
  initialState,
  reducers: {
    /** Payload: `{ cellRange, markers }`. Immer does not traverse a frozen value. */
    findMarkersLoaded: (state, { payload }) => Object.freeze(payload)
  },
  // The range may surround a secret find that the camera was on.
  extraReducers: builder => builder.addCase(secretViewCleared, () => initialState)
});

export const { findMarkersLoaded } = findMarkersSlice.actions;

export const selectCellRange = state => state.findMarkers.cellRange;

/** Returns the markers of the filtered finds around the viewport; see `clusterFinds`. */
export const selectFindMarkers = state => state.findMarkers.markers;

/** Returns the markers around `viewport` of the visible finds that meet `criteria`, and stores nothing. */
export function queryFindMarkers(viewport, criteria = {}) {
  return (dispatch, getState, { database }) => {
    const cellRange = getCellRange(viewport, MARGIN_CELL_COUNT);
    return clusterFinds(listFindCells(database, cellRange, criteria), cellRange);
  };
}

const createSingleMarker = ({ id, lat, lon, speciesId, scannerConfidence, isSecret }) => ({
  ...{ lat, lon, speciesId, scannerConfidence },
  findCount: 1,
  hasSecretFind: isSecret,
  criteria: { id }
});

/** Loads the markers of the map. Each find of the opened track has its own. */
export function loadFindMarkers() {
  return (dispatch, getState, { database }) => {
    const viewport = selectViewport(getState()) ?? COUNTRY_VIEWPORT;
    const trackId = selectSelectedTrack(getState())?.id;
    const criteria = dispatch(getFilterCriteria());
    const trackPreviews = trackId ? listFindPreviews(database, { ...criteria, trackId }) : [];
    const clusters = dispatch(queryFindMarkers(viewport, { ...criteria, excludedTrackId: trackId }));
    dispatch(
      findMarkersLoaded({
        cellRange: getCellRange(viewport, MARGIN_CELL_COUNT),
        markers: clusters.concat(trackPreviews.map(createSingleMarker))
      })
    );
  };
}

/** Zooms in on a cluster. Opens the card instead for one find, or for several that no zoom separates. */
export function openFindMarker(marker) {
  return (dispatch, getState, { database }) => {
    const { cellGroup } = marker.criteria;
    const excludedTrackId = cellGroup && selectSelectedTrack(getState())?.id;
    const criteria = { ...dispatch(getFilterCriteria()), ...marker.criteria, excludedTrackId };
    const bounds = readFindBounds(database, criteria);
    const cameraTarget = bounds && cellGroup && getExpansionTarget(bounds, cellGroup.zoom);
    dispatch(closeMapSheet());
    if (cameraTarget) {
      dispatch(moveCamera(cameraTarget));
    } else if (bounds) {
      dispatch(openMapSheet({ type: 'find', previews: listFindPreviews(database, criteria) }));
    }
  };
}

/** Centres the map on a visible find and opens its card. */
export function showFindOnMap(findId) {
  return (dispatch, getState, { database, router }) => {
    const previews = listFindPreviews(database, { id: findId });
    if (previews.length > 0) {
      dispatch(moveCamera({ center: toCoordinates(previews[0]), zoom: ZOOM_LEVELS.walk }));
      dispatch(openMapSheet({ type: 'find', previews }));
      router.selectTab(SCREENS.map);
    }
  };
}

/** Fits the map to the filtered finds. */
export function frameFilteredFinds() {
  return (dispatch, getState, { database, router }) => {
    const bounds = readFindBounds(database, dispatch(getFilterCriteria()));
    if (bounds) {
      dispatch(closeMapSheet());
      dispatch(moveCamera({ bounds: expandBounds(bounds, FRAME_MARGIN_DEG) }));
      router.selectTab(SCREENS.map);
    } else {
      dispatch(showMessage({ key: 'finds.noMatches' }));
    }
  };
}
