import { accessSync, writeFileSync } from 'node:fs';

/**
 * react-native-nitro-sound. It holds one listener of each kind, records only to a plain path in an existing directory,
 * and rejects `stopRecorder` when idle. A recording's content is the device value `microphoneBytes`.
 */
export function createFakeSound({ deviceState }) {
  let recordingPath = null;
  const Sound = {
    listeners: {},
    isRecording: () => recordingPath !== null,
    setSubscriptionDuration() {},
    startPlayer: async filePath => accessSync(filePath),
    stopPlayer: async () => {},

    async startRecorder(filePath) {
      if (deviceState.get('isMicrophoneBusy')) {
        throw new Error('start failed');
      }
      writeFileSync(filePath, '');
      recordingPath = filePath;
    },

    async stopRecorder() {
      if (!recordingPath) {
        throw new Error('Recorder not started');
      }
      writeFileSync(recordingPath, deviceState.get('microphoneBytes', Uint8Array.of(1, 2, 3, 4)));
      recordingPath = null;
    }
  };
  for (const kind of ['RecordBack', 'PlayBack', 'PlaybackEnd']) {
    Sound[`add${kind}Listener`] = listener => (Sound.listeners[kind] = listener);
    Sound[`remove${kind}Listener`] = () => delete Sound.listeners[kind];
  }
  return Sound;
}
