import { isAnyOf } from '@reduxjs/toolkit';
import { findsChanged, secretsLocked, secretsUnlocked } from 'redux-modules/events';
import { recordingEnded } from 'redux-modules/recording';
import { refreshTracks, trackVisibilityChanged } from 'redux-modules/tracks';
import { registerAwaitingReturnListeners } from './awaiting-return';

export function registerTrackListeners(startListening) {
  registerAwaitingReturnListeners(startListening);

  startListening({
    matcher: isAnyOf(findsChanged, secretsLocked, secretsUnlocked, trackVisibilityChanged, recordingEnded),
    effect: (action, { dispatch }) => dispatch(refreshTracks())
  });
}
