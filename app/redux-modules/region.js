import { createSlice } from '@reduxjs/toolkit';
import { isWithinBounds } from 'helpers/geo/is-within-bounds';
import { selectViewport, viewportChanged } from 'redux-modules/map';
import { reportError } from 'redux-modules/messages';
import { selectMapStyle } from 'redux-modules/settings';
import { deleteReadyRegion } from 'storage/region/region-repository';

const isCenteredOnRegion = ({ center: [lon, lat] }, region) => isWithinBounds({ lat, lon }, region.bbox);

export const regionSlice = createSlice({
  name: 'region',
  initialState: { readyRegion: null, download: null, isNoticeDismissed: false },
  reducers: {
    /** Payload: `{ readyRegion, download }`. */
    regionsLoaded: (state, { payload }) => ({ ...state, ...payload }),
    downloadStarted(state, { payload: { id, bbox } }) {
      state.download = { id, bbox, status: 'downloading', progress: 0, receivedBytes: 0 };
    },
    /** Payload: `{ progress, receivedBytes }`; `progress` is in 0..1. */
    downloadProgressed(state, { payload }) {
      Object.assign(state.download, payload);
    },
    downloadFailed(state, { payload: failureReason }) {
      Object.assign(state.download, { status: 'failed', failureReason });
    },
    downloadCompleted: (state, { payload: readyRegion }) => ({ ...state, readyRegion, download: null }),
    /** Cancels a running download, or forgets a failed one. */
    discardDownload(state) {
      state.download = null;
    },
    regionDeleted(state) {
      state.readyRegion = null;
    },
    dismissRegionNotice(state) {
      state.isNoticeDismissed = true;
    }
  },
  extraReducers: builder =>
    builder.addCase(viewportChanged, (state, { payload: viewport }) => {
      if (state.isNoticeDismissed && state.readyRegion && isCenteredOnRegion(viewport, state.readyRegion)) {
        state.isNoticeDismissed = false;
      }
    })
});

export const {
  regionsLoaded,
  downloadStarted,
  downloadProgressed,
  downloadFailed,
  downloadCompleted,
  discardDownload,
  dismissRegionNotice
} = regionSlice.actions;

/** Returns null or `{ id, bbox: [west, south, east, north], sizeBytes, downloadedAt, archives }`. */
export const selectReadyRegion = state => state.region.readyRegion;

/** Returns null or `{ id, bbox, status, … }`, where `status` is 'downloading' or 'failed'. */
export const selectDownload = state => state.region.download;
export const selectIsDownloading = state => selectDownload(state)?.status === 'downloading';

/** Returns the chosen map style, or the other one when the region has no archive for it. */
export function selectDisplayedStyle(state) {
  const archives = selectReadyRegion(state)?.archives;
  const mapStyle = selectMapStyle(state);
  return !archives || archives[mapStyle] ? mapStyle : Object.keys(archives)[0];
}

/** Returns which notice the map shows: 'downloading', 'failed', 'missing', 'outside' or null. */
export function selectRegionNotice(state) {
  const { readyRegion, download, isNoticeDismissed } = state.region;
  const viewport = selectViewport(state);
  const isOutside = readyRegion && viewport && !isCenteredOnRegion(viewport, readyRegion);
  if (isNoticeDismissed || (readyRegion && !isOutside)) {
    return null;
  }
  return download?.status ?? (readyRegion ? 'outside' : 'missing');
}

/** Starts the download of `bbox`, unless one is running. It continues in a listener when its screen closes. */
export function downloadRegion(bbox) {
  return (dispatch, getState) => {
    if (!selectIsDownloading(getState())) {
      dispatch(downloadStarted({ id: crypto.randomUUID(), bbox, style: selectDisplayedStyle(getState()) }));
    }
  };
}

/** Deletes the ready region's rows. Its files are deleted at the next launch, when no map has them open. */
export function deleteRegion() {
  return (dispatch, getState, { database }) => {
    try {
      deleteReadyRegion(database);
      dispatch(regionSlice.actions.regionDeleted());
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}
