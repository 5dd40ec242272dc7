import { createSlice } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { getTrackZoneStatus } from 'helpers/trip/get-track-zone-status';
import { expandBounds } from 'helpers/geo/expand-bounds';
import { computeTrackBounds } from 'helpers/tracks/compute-track-bounds';
import { createTrackLine } from 'helpers/tracks/track-line';
import { secretViewCleared } from 'redux-modules/events';
import { closeMapSheet, followPosition, moveCamera } from 'redux-modules/map';
import { reportError } from 'redux-modules/messages';
import { countTrackFinds } from 'storage/finds/find-totals';
import { listFinishedTracks, readFinishedTrack } from 'storage/tracks/track-repository';

export const TRACK_PAGE_SIZE = 20;

/** About 30 m, so that a very short track is not fitted at the maximum zoom. */
const CAMERA_MARGIN_DEG = 0.0003;

export const tracksSlice = createSlice({
  name: 'tracks',
  // `list` is null until the Tracks tab opens; `selection` is `{ track, line, zoneStatus }`.
  initialState: { list: null, hasNextPage: false, selection: null },
  reducers: {
    trackListLoaded: (state, { payload: { list, hasNextPage } }) => ({ ...state, list, hasNextPage }),
    trackSelected: (state, { payload: selection }) => ({ ...state, selection }),
    closeTrack: state => ({ ...state, selection: null })
  },
  extraReducers: builder =>
    builder.addCase(secretViewCleared, state => {
      state.list &&= state.list.filter(track => !track.isSecret);
      state.selection = state.selection?.track.isSecret ? null : state.selection;
    })
});

const { trackListLoaded, trackSelected } = tracksSlice.actions;
export const { closeTrack } = tracksSlice.actions;

export const selectTrackList = state => state.tracks.list;
/** Returns the finished track that is open on the map, or null. */
export const selectSelectedTrack = state => state.tracks.selection?.track ?? null;
export const selectSelectedTrackLine = state => state.tracks.selection?.line ?? null;
export const selectTrackZoneStatus = ({ tracks: { selection } }, trackId) =>
  selection?.track.id === trackId ? selection.zoneStatus : 'unknown';

/** Sets the list to `precedingTracks` and up to `count` tracks that follow them. */
export function loadTrackList({ precedingTracks = [], count = TRACK_PAGE_SIZE } = {}) {
  return (dispatch, getState, { database }) => {
    const tracks = listFinishedTracks(database, { cursor: precedingTracks.at(-1), limit: count + 1 });
    const findCounts = countTrackFinds(
      database,
      tracks.map(track => track.id)
    );
    const page = tracks.slice(0, count).map(track => ({ ...track, findCount: findCounts[track.id] ?? 0 }));
    const list = [...precedingTracks, ...page];
    dispatch(trackListLoaded({ list, hasNextPage: tracks.length > count }));
  };
}

export function loadNextTrackPage() {
  return (dispatch, getState) => {
    const { list, hasNextPage } = getState().tracks;
    if (hasNextPage) {
      dispatch(loadTrackList({ precedingTracks: list }));
    }
  };
}

/** Reads the loaded pages and the selected track again. */
export function refreshTracks() {
  return (dispatch, getState, { database }) => {
    const { list, selection } = getState().tracks;
    if (selection) {
      const track = readFinishedTrack(database, selection.track.id);
      // The camera and an open waypoint would still show where a track that has become hidden lies.
      const actions = track
        ? [trackSelected({ ...selection, track })]
        : [closeTrack(), closeMapSheet(), followPosition()];
      actions.forEach(action => dispatch(action));
    }
    if (list) {
      dispatch(loadTrackList({ count: Math.max(list.length, TRACK_PAGE_SIZE) }));
    }
  };
}

/** Shows a finished track on the map. Resolves to false when it is hidden. */
export function openTrack(trackId) {
  return async (dispatch, getState, { database, journal, router }) => {
    const points =
      readFinishedTrack(database, trackId) &&
      (await journal.readTrackPoints(trackId).catch(error => dispatch(reportError(error))));
    // Read again, because a lock may have hidden the track while its points were decrypted.
    const track = readFinishedTrack(database, trackId);
    if (!track || !points) {
      return false;
    }
    dispatch(trackSelected({ track, line: createTrackLine(points), zoneStatus: getTrackZoneStatus(points) }));
    if (points.length > 0) {
      dispatch(moveCamera({ bounds: expandBounds(computeTrackBounds(points), CAMERA_MARGIN_DEG) }));
    }
    router.selectTab(SCREENS.map);
    return true;
  };
}

/** Deletes a track with its waypoints and their voice files; its finds are unlinked. */
export function deleteTrack(trackId) {
  return async (dispatch, getState, { journal }) => {
    try {
      await journal.deleteTrack(trackId);
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}
