import { showMessage } from 'redux-modules/messages';
import { playerProgressed, selectPlayer, stopPlayer } from 'redux-modules/voice-notes';
import { isStorageFullError } from 'storage/errors';
import { createAudioCachePath, writeCachedAudio } from 'storage/voice-notes/audio-cache';
import { waitUntilStopped } from './wait-until-stopped';

/** Plays one voice note from the audio cache until it ends, stalls, or `requestId` is no longer the store's player. */
export async function runPlayer(listenerApi, { requestId, voiceNoteId, readBytes }) {
  const { dispatch, getState, extra } = listenerApi;
  const { audio, files } = extra.platform;
  const selectIsStopped = state => selectPlayer(state)?.requestId !== requestId;
  const isActive = () => !selectIsStopped(getState());
  const finishPlayback = () => isActive() && dispatch(stopPlayer(voiceNoteId));
  const path = createAudioCachePath('playback');

  try {
    const bytes = await readBytes();
    if (isActive()) {
      await writeCachedAudio(files, path, bytes);
    }
    if (isActive()) {
      await audio.startPlayback(path, {
        onProgress: ({ positionMs }) => dispatch(playerProgressed({ requestId, positionMs })),
        onEnd: finishPlayback
      });
      await waitUntilStopped(listenerApi, { selectIsStopped, progressAction: playerProgressed });
    }
  } catch (error) {
    // After a lock, `readBytes` of a secret find is expected to reject.
    if (isActive()) {
      dispatch(showMessage({ key: isStorageFullError(error) ? 'voiceNotes.noSpaceToPlay' : 'voiceNotes.playFailed' }));
    }
  } finally {
    finishPlayback();
    await audio.stopPlayback();
  }
}
