import path from 'node:path';
import { createAudioAdapter } from 'platform/audio';

const ABSOLUTE_PATH = '/documents/journal/audio-cache/note.m4a';

/** Like the library, the fake holds one listener of each kind and records only to a plain path in an existing directory. */
function createAdapterWithFakes() {
  const directories = new Set();
  const listeners = {};
  const Sound = {
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(async filePath => {
      if (!directories.has(path.dirname(filePath))) {
        throw new Error(`the directory of ${filePath} does not exist`);
      }
    }),
    stopRecorder: jest.fn(),
    startPlayer: jest.fn(),
    stopPlayer: jest.fn()
  };
  for (const kind of ['RecordBack', 'PlayBack', 'PlaybackEnd']) {
    Sound[`add${kind}Listener`] = listener => (listeners[kind] = listener);
    Sound[`remove${kind}Listener`] = () => delete listeners[kind];
  }
  const FileSystem = { DocumentDirectoryPath: '/documents', mkdir: async directory => directories.add(directory) };
  return { audio: createAudioAdapter({ Sound, FileSystem }), Sound, listeners };
}

describe('audio adapter', () => {
  it('records mono audio with metering into a directory that it creates', async () => {
    const { audio, Sound, listeners } = createAdapterWithFakes();
    const onProgress = jest.fn();
    await audio.startRecording('audio-cache/note.m4a', { onProgress });
    listeners.RecordBack({ currentPosition: 1250, currentMetering: -18 });
    await audio.stopRecording();
    expect(Sound.startRecorder).toHaveBeenCalledWith(ABSOLUTE_PATH, { AudioQuality: 'low' }, true);
    expect(onProgress).toHaveBeenCalledWith({ positionMs: 1250, levelDb: -18 });
    expect(Sound.stopRecorder).toHaveBeenCalledTimes(1);
    expect(listeners).toEqual({});
  });

  it('reports the progress and the end of a playback', async () => {
    const { audio, Sound, listeners } = createAdapterWithFakes();
    const callbacks = { onProgress: jest.fn(), onEnd: jest.fn() };
    await audio.startPlayback('audio-cache/note.m4a', callbacks);
    listeners.PlayBack({ currentPosition: 500, duration: 900 });
    listeners.PlaybackEnd({ currentPosition: 900, duration: 900 });
    await audio.stopPlayback();
    expect(Sound.startPlayer).toHaveBeenCalledWith(ABSOLUTE_PATH);
    expect(callbacks.onProgress).toHaveBeenCalledWith({ positionMs: 500 });
    expect(callbacks.onEnd).toHaveBeenCalledTimes(1);
    expect(listeners).toEqual({});
  });
});
