import { startOfDay } from 'date-fns/startOfDay';
import { createEmptyFind } from 'helpers/find-editor/draft';
import { findNearbyPosition } from 'helpers/secrets/find-nearby-position';
import { selectCurrentPosition } from 'redux-modules/location';
import { selectActiveTrack, selectIsRecording } from 'redux-modules/recording';
import { checkSecrecy } from 'redux-modules/secrets';
import { selectSelectedTrack } from 'redux-modules/tracks';

/** Returns when this walk began: the start of the unfinished track, or else of today. */
export function getWalkStartMs() {
  return (dispatch, getState, { platform }) =>
    selectActiveTrack(getState())?.startedAt ?? startOfDay(platform.clock.getWallTimeMs()).getTime();
}

/** Returns a find with no species at `position`, found now, which is secret at a known secret position. */
export function createNewFind(position) {
  return (dispatch, getState, { journal, platform }) => ({
    ...createEmptyFind(position, platform.clock.getWallTimeMs()),
    trackId: selectActiveTrack(getState())?.id ?? null,
    isSecret: journal.areSecretPositionsKnown() && dispatch(checkSecrecy(position))
  });
}

/**
 * Resolves to the track of a new find, or to null: its mark's, or else the first that passes within 100 m among the
 * track that was unfinished when it was created, the unfinished one and the one open on the map.
 */
export function findOwningTrackId(find) {
  return async (dispatch, getState, { journal }) => {
    const state = getState();
    const activeTrackId = selectActiveTrack(state)?.id;
    const position = selectIsRecording(state) && selectCurrentPosition(state);
    const passesFind = points => findNearbyPosition(points, [find]);
    if (find.markId || (find.trackId === activeTrackId && position && passesFind([position]))) {
      return find.trackId;
    }
    for (const trackId of new Set([find.trackId, activeTrackId, selectSelectedTrack(state)?.id].filter(Boolean))) {
      // The points of a track that has become secret are unreadable while locked.
      if (passesFind(await journal.readTrackPoints(trackId).catch(() => [find]))) {
        return trackId;
      }
    }
    return null;
  };
}
