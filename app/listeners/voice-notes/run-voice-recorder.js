import { selectIsForeground } from 'redux-modules/app';
import { appForegrounded } from 'redux-modules/events';
import { showMessage } from 'redux-modules/messages';
import {
  microphoneDenied,
  voiceRecorderClosed,
  voiceRecorderProgressed,
  voiceRecorderStarted,
  selectVoiceRecorder,
  stopVoiceRecorder
} from 'redux-modules/voice-notes';
import { assertRecordingSpace, createAudioCachePath, readRecordedAudio } from 'storage/voice-notes/audio-cache';
import { waitUntilStopped } from './wait-until-stopped';

/** Android delivers a permission result just before it resumes the activity. */
const FOREGROUND_TIMEOUT_MS = 2000;

const selectIsStopped = state => selectVoiceRecorder(state).stopReason !== null;

async function startVoiceRecorder({ dispatch, extra }, path) {
  dispatch(voiceRecorderStarted());
  try {
    await extra.platform.audio.startRecording(path, {
      onProgress: progress => dispatch(voiceRecorderProgressed(progress))
    });
    return true;
  } catch {
    dispatch(showMessage({ key: 'voiceNotes.microphoneBusy' }));
    return false;
  }
}

async function finishRecording({ dispatch, getState, extra }, path) {
  const { audio, files } = extra.platform;
  const { durationSec, stopReason } = selectVoiceRecorder(getState());
  if (stopReason === 'discarded' || durationSec === 0) {
    // Android rejects when it has encoded nothing yet, and releases the microphone either way.
    await Promise.allSettled([audio.stopRecording()]);
    if (stopReason !== 'discarded') {
      dispatch(showMessage({ key: 'voiceNotes.tooShort' }));
    }
    return null;
  }
  await audio.stopRecording();
  const bytes = await readRecordedAudio(files, path);
  if (stopReason !== 'manual') {
    dispatch(showMessage({ key: `voiceNotes.stopReasons.${stopReason}` }));
  }
  return { bytes, durationSec, stopReason };
}

async function captureAudio(listenerApi) {
  const { condition, dispatch, getState, extra } = listenerApi;
  await assertRecordingSpace(extra.platform.files);
  const isForeground =
    selectIsForeground(getState()) || (await condition(appForegrounded.match, FOREGROUND_TIMEOUT_MS));
  const path = createAudioCachePath('recording');
  if (!isForeground || selectIsStopped(getState()) || !(await startVoiceRecorder(listenerApi, path))) {
    return null;
  }
  await waitUntilStopped(listenerApi, { selectIsStopped, progressAction: voiceRecorderProgressed });
  // Takes effect only after a stall, which leaves `stopReason` unset.
  dispatch(stopVoiceRecorder('interrupted'));
  return finishRecording(listenerApi, path);
}

/** Requests the microphone and records. Resolves to the result of `recordVoiceNote`. */
export async function runVoiceRecorder(listenerApi, runWithAudioCache) {
  const { dispatch, extra } = listenerApi;
  let isDenied = false;
  try {
    isDenied = (await extra.platform.permissions.requestPermission('microphone')) !== 'granted';
    return isDenied ? null : await runWithAudioCache(listenerApi, () => captureAudio(listenerApi));
  } finally {
    dispatch(isDenied ? microphoneDenied() : voiceRecorderClosed());
  }
}
