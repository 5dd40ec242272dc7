import { createAction, createSlice } from '@reduxjs/toolkit';
import { isWithinBounds } from 'helpers/geo/is-within-bounds';
import { selectViewport, viewportChanged } from 'redux-modules/map';
import { reportError } from 'redux-modules/messages';
import { selectMapStyle } from 'redux-modules/settings';
import { deleteReadyRegion } from 'storage/region/region-repository';

const isCenteredOnRegion = ({ center: [lon, lat] }, region) => isWithinBounds({ lat, lon }, region.bbox);

export const regionSlice = createSlice({
  name: 'region',
  initialState: { isLoaded: false, readyRegion: null, download: null, dismissedNotice: null },
  reducers: {
    regionsLoaded(state, { payload: { readyRegion, download } }) {
      state.isLoaded = true;
      state.readyRegion = readyRegion;
      state.download ??= download;
    },
    downloadStarted(state, { payload: { id, bbox } }) {
      state.download = { id, bbox, status: 'downloading', progress: 0, receivedBytes: 0 };
    },
    /** Payload: `{ progress, receivedBytes }`; `progress` is in 0..1. */
    downloadProgressed(state, { payload }) {
      Object.assign(state.download, payload);
    },
    /** `partialResult` is null, or `{ gaps: [{ style, percent }], isSchemeOnly }` when the user may keep what arrived. */
    downloadFailed(state, { payload: { failureReason, partialResult } }) {
      Object.assign(state.download, { status: 'failed', failureReason, partialResult });
    },
    /** A partial result needs a decision, so seeing it is not enough. */
    failureSeen({ download }) {
      if (download?.status === 'failed' && !download.partialResult) {
        download.isSeen = true;
      }
    },
    downloadCompleted: (state, { payload: readyRegion }) => ({ ...state, readyRegion, download: null }),
    /** Cancels a running download, or forgets a failed one. */
    discardDownload(state) {
      state.download = null;
    },
    regionDeleted(state) {
      state.readyRegion = null;
    },
    noticeDismissed(state, { payload: notice }) {
      state.dismissedNotice = notice;
    }
  },
  extraReducers: builder =>
    builder.addCase(viewportChanged, (state, { payload: viewport }) => {
      if (state.readyRegion && isCenteredOnRegion(viewport, state.readyRegion)) {
        state.dismissedNotice = null;
      }
    })
});

export const {
  regionsLoaded,
  downloadStarted,
  downloadProgressed,
  downloadFailed,
  downloadCompleted,
  failureSeen,
  discardDownload
} = regionSlice.actions;

/** Makes the partial result of a failed download the ready region. */
export const acceptPartialDownload = createAction('region/acceptPartialDownload');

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

function getFailureNotice({ failureReason, partialResult }) {
  if (partialResult) {
    return 'partial';
  }
  return failureReason === 'damaged' ? 'damaged' : 'failed';
}

/** Returns 'failed', 'partial' or 'damaged' for a failure that the user has not seen or decided on, or null. */
export function selectFailureNotice(state) {
  const download = selectDownload(state);
  return download?.status === 'failed' && !download.isSeen ? getFailureNotice(download) : null;
}

function selectCoverageNotice(state) {
  const region = selectReadyRegion(state);
  if (!region) {
    return selectIsDownloading(state) ? 'downloading' : 'missing';
  }
  const viewport = selectViewport(state);
  return viewport && !isCenteredOnRegion(viewport, region) ? 'outside' : null;
}

/** Returns which notice the map shows: that of `selectFailureNotice`, 'downloading', 'missing', 'outside' or null. */
export function selectRegionNotice(state) {
  const notice = selectFailureNotice(state) ?? selectCoverageNotice(state);
  return state.region.isLoaded && notice !== state.region.dismissedNotice ? notice : null;
}

export function dismissRegionNotice() {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      selectFailureNotice(state) ? failureSeen() : regionSlice.actions.noticeDismissed(selectRegionNotice(state))
    );
  };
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
