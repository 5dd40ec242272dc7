import { isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded, appForegrounded, appStarted, tabsShown } from 'redux-modules/events';
import { positionAccepted, positionsRevised } from 'redux-modules/location';
import { followPosition } from 'redux-modules/map';
import { reportError, showMessage } from 'redux-modules/messages';
import {
  recordingEnded,
  recordingFinishing,
  recordingStarted,
  selectActiveTrack,
  selectHasUnsavedChanges,
  selectIsActiveTrackSecret,
  selectIsRecording,
  trackAutoFinished,
  trackRecorderUpdated,
  trackRestored
} from 'redux-modules/recording';
import { selectStopMinutes } from 'redux-modules/settings';
import { closeTrack } from 'redux-modules/tracks';
import { registerNoticeListeners } from './notices';

/** How often a secret track is checked for having to be hidden while no position arrives. */
const VISIBILITY_CHECK_INTERVAL_MS = 10000;

function publishEvent({ type, state, track, reason, error }, { dispatch, getState, extra }) {
  if (type === 'updated') {
    // A failure is reported once, and its notice stays until a write succeeds.
    if (state.writeError && !selectHasUnsavedChanges(getState())) {
      extra.platform.vibration.vibrate();
      dispatch(reportError(state.writeError));
    }
    dispatch(trackRecorderUpdated(state));
  } else if (type === 'finishing') {
    dispatch(recordingFinishing());
  } else if (type === 'ended') {
    dispatch(recordingEnded());
    if (reason === 'empty') {
      dispatch(showMessage({ key: 'recording.empty' }));
    } else if (reason) {
      dispatch(trackAutoFinished({ trackId: track.id, reason }));
    }
  } else {
    dispatch(reportError(error));
  }
}

/** Connects `services/recording` to the store. */
export function registerRecordingListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect(action, listenerApi) {
      const { platform, trackRecorder } = listenerApi.extra;
      trackRecorder.subscribe(event => publishEvent(event, listenerApi));
      const track = trackRecorder.restoreTrack();
      if (track) {
        const interruptionSec =
          track.state === 'recording' ? Math.max(0, platform.clock.getWallTimeMs() - track.updatedAt) / 1000 : null;
        listenerApi.dispatch(trackRestored({ interruptionSec }));
      }
    }
  });

  startListening({
    actionCreator: positionAccepted,
    effect: ({ payload }, { getState, extra }) =>
      extra.trackRecorder.addPosition(payload, selectStopMinutes(getState()))
  });

  startListening({
    actionCreator: positionsRevised,
    effect: ({ payload }, { extra }) => extra.trackRecorder.applyRevisions(payload)
  });

  startListening({
    matcher: isAnyOf(tabsShown, appBackgrounded, appForegrounded),
    effect: (action, { extra }) => extra.trackRecorder.refreshTrack()
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectIsActiveTrackSecret(state) !== selectIsActiveTrackSecret(previousState),
    async effect(action, { cancelActiveListeners, delay, getState, extra }) {
      cancelActiveListeners();
      while (selectIsActiveTrackSecret(getState())) {
        await delay(VISIBILITY_CHECK_INTERVAL_MS);
        extra.trackRecorder.refreshTrack();
      }
    }
  });

  startListening({ actionCreator: recordingStarted, effect: (action, { dispatch }) => dispatch(closeTrack()) });

  startListening({
    predicate: (action, state, previousState) =>
      closeTrack.match(action)
        ? selectActiveTrack(state) !== null
        : selectIsRecording(state) && !selectIsRecording(previousState),
    effect: (action, { dispatch }) => dispatch(followPosition())
  });

  registerNoticeListeners(startListening);
}
