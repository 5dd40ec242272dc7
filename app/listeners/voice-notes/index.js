import pLimit from 'p-limit';
import { appStarted, secretViewCleared } from 'redux-modules/events';
import { showMessage } from 'redux-modules/messages';
import { playerRequested, voiceRecorderRequested } from 'redux-modules/voice-notes';
import { hasUnfinishedRecording, purgeAudioCache } from 'storage/voice-notes/audio-cache';
import { runPlayer } from './run-player';
import { runVoiceRecorder } from './run-voice-recorder';

export function registerVoiceNoteListeners(startListening) {
  const runExclusive = pLimit(1);

  /** Runs `operation` alone and then purges the cache, so a purge never deletes a recording before it has been read. */
  const runWithAudioCache = ({ extra }, operation) =>
    runExclusive(async () => {
      try {
        return await operation?.();
      } finally {
        // A failure must not lose the recording that `operation` returned; the next lock or launch purges again.
        await Promise.allSettled([purgeAudioCache(extra.platform.files)]);
      }
    });

  startListening({
    actionCreator: appStarted,
    effect: (action, listenerApi) =>
      runWithAudioCache(listenerApi, async () => {
        if (await hasUnfinishedRecording(listenerApi.extra.platform.files)) {
          listenerApi.dispatch(showMessage({ key: 'voiceNotes.lost' }));
        }
      })
  });

  startListening({
    actionCreator: secretViewCleared,
    effect: (action, listenerApi) => runWithAudioCache(listenerApi)
  });

  startListening({
    actionCreator: voiceRecorderRequested,
    async effect({ payload: { resolve, reject } }, listenerApi) {
      try {
        resolve(await runVoiceRecorder(listenerApi, runWithAudioCache));
      } catch (error) {
        listenerApi.throwIfCancelled();
        reject(error);
      }
    }
  });

  startListening({
    actionCreator: playerRequested,
    effect: ({ payload }, listenerApi) => runWithAudioCache(listenerApi, () => runPlayer(listenerApi, payload))
  });
}
