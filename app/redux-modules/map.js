import { createSlice } from '@reduxjs/toolkit';
import { ZOOM_LEVELS } from 'config/map';
import { secretsLocked } from 'redux-modules/events';

const initialState = {
  // The React key of the map view. A new one discards the native view with its camera and cached sources.
  viewKey: 0,
  viewport: null,
  cameraTarget: { isFollowing: true, zoom: ZOOM_LEVELS.district },
  sheet: null
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    /** Payload: `{ center: [lon, lat], zoom, bounds: [west, south, east, north] }`. */
    viewportChanged(state, { payload }) {
      state.viewport = payload;
    },
    followPosition(state) {
      state.cameraTarget = { isFollowing: true, zoom: Math.max(state.viewport?.zoom ?? 0, ZOOM_LEVELS.walk) };
    },
    /** Payload: `{ center: [lon, lat], zoom }` or `{ bounds: [west, south, east, north] }`. */
    moveCamera(state, { payload }) {
      state.cameraTarget = payload;
    },
    releaseCamera(state) {
      state.cameraTarget = null;
    },
    /** Payload: `{ type, ...props }`; `type` selects the container in `containers/map/map-sheet`. */
    openMapSheet(state, { payload }) {
      state.sheet = payload;
    },
    closeMapSheet(state) {
      state.sheet = null;
    }
  },
  extraReducers: builder =>
    builder.addCase(secretsLocked, state => ({
      ...initialState,
      viewKey: state.viewKey + 1,
      cameraTarget: { isFollowing: true, zoom: state.viewport?.zoom ?? ZOOM_LEVELS.district }
    }))
});

export const { viewportChanged, followPosition, moveCamera, releaseCamera, openMapSheet, closeMapSheet } =
  mapSlice.actions;

export const selectMapViewKey = state => state.map.viewKey;
export const selectViewport = state => state.map.viewport;
export const selectCameraTarget = state => state.map.cameraTarget;
export const selectMapSheet = state => state.map.sheet;
