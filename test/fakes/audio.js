/** Audio whose callbacks fire only when told to. A recording's content is the device value `microphoneBytes`. */
export function createFakeAudio({ deviceState, files }) {
  let recording = null;
  let playback = null;

  return {
    isRecording: () => recording !== null,
    /** Returns the content of the file being played, or null. */
    getPlayingBytes: () => playback?.bytes ?? null,
    emitProgress: positionMs => (recording ?? playback).onProgress({ positionMs, levelDb: -20 }),
    emitPlaybackEnd: () => playback.onEnd(),

    async startRecording(path, { onProgress }) {
      if (deviceState.get('isMicrophoneBusy')) {
        throw new Error('the microphone is in use by another app');
      }
      await files.writeFile(path, new Uint8Array(0));
      recording = { path, onProgress };
    },

    async stopRecording() {
      const { path } = recording;
      recording = null;
      await files.writeFile(path, deviceState.get('microphoneBytes', Uint8Array.of(1, 2, 3, 4)));
    },

    async startPlayback(path, callbacks) {
      playback = { bytes: await files.readFile(path), ...callbacks };
    },

    async stopPlayback() {
      playback = null;
    }
  };
}
