import { createSlice } from '@reduxjs/toolkit';
import { ZOOM_LEVELS } from 'config/map';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { clamp } from 'helpers/numbers/clamp';
import { secretViewCleared } from 'redux-modules/events';

const initialState = {
  // The React key of the map view. A new one discards the native view with its camera and cached sources.
  viewKey: 0,
  viewport: null,
  // Null, `{ bounds }`, `{ center, zoom }`, or `{ isFollowing, zoom, bearing }`; with `bearing` it needs no position.
  cameraTarget: { isFollowing: true, zoom: ZOOM_LEVELS.district },
  sheet: null
};

/** Changes the zoom or the bearing around the map's centre. A camera that follows the position goes on doing so. */
function adjustCamera(state, { zoomStep = 0, bearing = state.viewport?.bearing ?? 0 }) {
  const zoom = clamp((state.viewport?.zoom ?? ZOOM_LEVELS.min) + zoomStep, ZOOM_LEVELS.min, ZOOM_LEVELS.max);
  state.cameraTarget = { isFollowing: Boolean(state.cameraTarget?.isFollowing), zoom, bearing };
}

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    /** Payload: `{ center: [lon, lat], zoom, bearing, bounds: [west, south, east, north] }`. */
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
    /** Payload: the number of zoom levels to add. */
    zoomCamera: (state, { payload: zoomStep }) => adjustCamera(state, { zoomStep }),
    resetBearing: state => adjustCamera(state, { bearing: 0 }),
    releaseCamera(state) {
      state.cameraTarget = null;
    },
    /** Payload: `{ type, key, ...props }`; `type` selects the container in `containers/map/map-sheet`. */
    openMapSheet(state, { payload }) {
      state.sheet = payload;
    },
    /** Payload: the `{ lat, lon }` that the open sheet is now about, or undefined. */
    showSheetPosition(state, { payload: position }) {
      state.sheet &&= { ...state.sheet, position };
      if (state.sheet && position) {
        state.cameraTarget = { center: toCoordinates(position), zoom: ZOOM_LEVELS.forest };
      }
    },
    closeMapSheet(state) {
      state.sheet = null;
    }
  },
  extraReducers: builder =>
    builder.addCase(secretViewCleared, state => ({
      ...initialState,
      viewKey: state.viewKey + 1,
      // The user may have left to copy a position. The sheet stays, without its text.
      sheet: state.sheet?.type === 'coordinates' ? { type: 'coordinates' } : null,
      cameraTarget: {
        isFollowing: true,
        zoom: state.viewport?.zoom ?? state.cameraTarget?.zoom ?? ZOOM_LEVELS.district
      }
    }))
});

export const {
  viewportChanged,
  followPosition,
  moveCamera,
  zoomCamera,
  resetBearing,
  releaseCamera,
  openMapSheet,
  showSheetPosition,
  closeMapSheet
} = mapSlice.actions;

export const selectMapViewKey = state => state.map.viewKey;
export const selectViewport = state => state.map.viewport;
export const selectCameraTarget = state => state.map.cameraTarget;
export const selectIsCameraFollowing = state => Boolean(state.map.cameraTarget?.isFollowing);
export const selectMapSheet = state => state.map.sheet;
