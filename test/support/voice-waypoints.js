import { selectIsVoiceRecording, stopVoiceRecorder } from 'redux-modules/voice-notes';
import { recordVoiceWaypoint } from 'redux-modules/voice-notes/voice-waypoints';
import { waitForState } from './wait-for-state';

/** Records `content` as a voice note on a new waypoint at `position`. */
export async function saveVoiceWaypoint({ deviceState, platform, store }, position, content) {
  deviceState.set('microphoneBytes', new Uint8Array(Buffer.from(content)));
  const completion = store.dispatch(recordVoiceWaypoint(position));
  await Promise.race([completion, waitForState(store, selectIsVoiceRecording)]);
  if (selectIsVoiceRecording(store.getState())) {
    platform.audio.emitProgress(3000);
    store.dispatch(stopVoiceRecorder('manual'));
  }
  await completion;
}
