import { getDefaultTrackName } from 'helpers/tracks/get-default-track-name';
import { appBackgrounded, appForegrounded, appStarted, fixReceived } from 'redux-modules/events';
import { selectCurrentPosition, selectIsLocationDenied } from 'redux-modules/location';
import { followPosition } from 'redux-modules/map';
import { showMessage } from 'redux-modules/messages';
import {
  dismissRestoreOffer,
  finishRecording,
  pauseRecording,
  recordingChanged,
  recordingEnded,
  resumeRecording,
  selectActiveTrack,
  selectIsRecording,
  startRecording
} from 'redux-modules/recording';
import { closeTrack, openTrack, trackDeleted } from 'redux-modules/tracks';
import { insertTrack, readActiveTrack } from 'storage/tracks/track-repository';
import { createRecorder } from './create-recorder';

/** Keeps one recorder while a track is unfinished, and hands it the fixes and the user's commands. */
export function registerCommandListeners(startListening) {
  let recorder = null;
  let isFinishing = false;

  startListening({
    actionCreator: appStarted,
    effect(action, listenerApi) {
      const { database, platform } = listenerApi.extra;
      const track = readActiveTrack(database);
      if (track) {
        recorder = createRecorder(track, 'paused', listenerApi);
        const interruptionSec =
          track.state === 'recording' ? Math.max(0, platform.clock.getWallTimeMs() - track.updatedAt) / 1000 : null;
        listenerApi.dispatch(recordingChanged({ restoreOffer: { interruptionSec } }));
      }
    }
  });

  startListening({
    actionCreator: startRecording,
    effect(action, listenerApi) {
      const { dispatch, getState, extra } = listenerApi;
      if (selectIsLocationDenied(getState())) {
        dispatch(showMessage({ key: 'location.notices.denied' }));
      } else if (!recorder) {
        const nowMs = extra.platform.clock.getWallTimeMs();
        const id = crypto.randomUUID();
        insertTrack(extra.database, { id, name: '', state: 'recording', startedAt: nowMs, updatedAt: nowMs });
        dispatch(closeTrack());
        recorder = createRecorder(readActiveTrack(extra.database), 'recording', listenerApi);
        dispatch(followPosition());
      }
    }
  });

  startListening({
    actionCreator: fixReceived,
    effect: ({ payload: fix }, { getState }) => selectIsRecording(getState()) && !isFinishing && recorder.recordFix(fix)
  });

  // The system may kill the app in the background, where no fix arrives to confirm the pending ones.
  startListening({
    actionCreator: appBackgrounded,
    effect(action, { getOriginalState, getState }) {
      // A phone that is locked right after Record has no later fix to start the track with.
      const position = selectCurrentPosition(getOriginalState());
      if (position && selectIsRecording(getState())) {
        recorder.recordFix(position);
      }
      recorder?.flushChanges();
    }
  });

  // The user may have left the app to free up space.
  startListening({ actionCreator: appForegrounded, effect: () => recorder?.flushChanges() });

  startListening({
    actionCreator: pauseRecording,
    effect: (action, { getState }) => selectIsRecording(getState()) && recorder.pauseTrack()
  });

  startListening({
    actionCreator: resumeRecording,
    effect(action, { dispatch, getState }) {
      if (selectActiveTrack(getState())?.state === 'paused') {
        recorder.resumeTrack();
        dispatch(dismissRestoreOffer());
        dispatch(followPosition());
      }
    }
  });

  startListening({
    actionCreator: finishRecording,
    async effect({ payload: name }, { dispatch, getState, extra }) {
      const track = selectActiveTrack(getState());
      if (track && !isFinishing) {
        isFinishing = true;
        try {
          await recorder.finishTrack(name?.trim() || getDefaultTrackName(track, extra.i18n.t));
        } finally {
          isFinishing = false;
        }
        recorder = null;
        dispatch(recordingEnded(track.id));
        const isVisible = await dispatch(openTrack(track.id));
        dispatch(showMessage({ key: isVisible ? 'recording.saved' : 'recording.savedAndHidden' }));
      }
    }
  });

  startListening({
    actionCreator: trackDeleted,
    effect({ payload: trackId }, { dispatch, getState }) {
      if (trackId === selectActiveTrack(getState())?.id) {
        recorder = null;
        dispatch(recordingEnded(trackId));
      }
    }
  });
}
