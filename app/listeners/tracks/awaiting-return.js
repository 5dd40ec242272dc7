import { isAnyOf } from '@reduxjs/toolkit';
import { computeDistance } from 'helpers/geo/compute-distance';
import { ARRIVAL_DISTANCE_M } from 'helpers/guidance/return-session';
import { appForegrounded, appStarted, fixReceived } from 'redux-modules/events';
import { selectCurrentPosition } from 'redux-modules/location';
import { recordingEnded } from 'redux-modules/recording';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { markTrackReturned, trackDeleted } from 'redux-modules/tracks';
import { listTracksAwaitingReturn } from 'storage/tracks/track-visibility';

const EXPIRY_CHECK_INTERVAL_MS = 60000;

/** Ends a track's time as the way back when the user reaches its start, or at its deadline. Both are permanent. */
export function registerAwaitingReturnListeners(startListening) {
  let awaitingTracks = [];

  function releaseTracks(dispatch, isReleased) {
    const releasedTracks = awaitingTracks.filter(isReleased);
    awaitingTracks = awaitingTracks.filter(track => !releasedTracks.includes(track));
    releasedTracks.forEach(track => dispatch(markTrackReturned(track.id)));
  }

  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, recordingEnded, trackDeleted),
    async effect(action, { cancelActiveListeners, delay, dispatch, extra }) {
      cancelActiveListeners();
      awaitingTracks = listTracksAwaitingReturn(extra.database);
      while (awaitingTracks.length > 0) {
        releaseTracks(dispatch, track => extra.platform.clock.getWallTimeMs() >= track.expiresAt);
        await delay(EXPIRY_CHECK_INTERVAL_MS);
      }
    }
  });

  // Return guidance reports its own arrival, and must not lose its track a fix earlier.
  startListening({
    predicate: (action, state) =>
      fixReceived.match(action) && awaitingTracks.length > 0 && !selectIsGuidanceActive(state),
    effect(action, { dispatch, getState }) {
      const position = selectCurrentPosition(getState());
      releaseTracks(dispatch, start => position && computeDistance(start, position) <= ARRIVAL_DISTANCE_M);
    }
  });
}
