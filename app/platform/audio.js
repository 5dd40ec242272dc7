import { createParentDirectory, getAbsolutePath } from './data-directory';

const PROGRESS_INTERVAL_SEC = 0.25;

/** Mono AAC at 64 kbit/s in an MPEG-4 container. */
const AUDIO_SETTINGS = { AudioQuality: 'low' };

/** `Sound` is react-native-nitro-sound's instance. Each `path` is relative to the data directory. */
export function createAudioAdapter({ Sound, FileSystem }) {
  return {
    /** `onProgress` receives `{ positionMs, levelDb }`. On iOS an interruption ends these calls without an error. */
    async startRecording(path, { onProgress }) {
      await createParentDirectory(FileSystem, path);
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      Sound.addRecordBackListener(event =>
        onProgress({ positionMs: event.currentPosition, levelDb: event.currentMetering })
      );
      await Sound.startRecorder(getAbsolutePath(FileSystem, path), AUDIO_SETTINGS, true);
    },

    /** Resolves when the file is complete. Rejects on Android when no audio has been written. */
    async stopRecording() {
      Sound.removeRecordBackListener();
      await Sound.stopRecorder();
    },

    /** `onProgress` receives `{ positionMs }`. On Android a decoding error ends these calls without `onEnd`. */
    async startPlayback(path, { onProgress, onEnd }) {
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      Sound.addPlayBackListener(event => onProgress({ positionMs: event.currentPosition }));
      Sound.addPlaybackEndListener(() => onEnd());
      await Sound.startPlayer(getAbsolutePath(FileSystem, path));
    },

    async stopPlayback() {
      Sound.removePlayBackListener();
      Sound.removePlaybackEndListener();
      await Sound.stopPlayer();
    }
  };
}
