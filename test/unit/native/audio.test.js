import { createAudioAdapter } from 'platform/audio';
import { createLibraries } from '../../support/phone-libraries';

it('records mono audio with metering into a new directory, and plays it to its end', async () => {
  const libraries = createLibraries('android');
  const { Sound } = libraries;
  const audio = createAudioAdapter(libraries);
  const startRecorder = jest.spyOn(Sound, 'startRecorder');
  const callbacks = { onProgress: jest.fn(), onEnd: jest.fn() };

  await audio.startRecording('audio-cache/note.m4a', callbacks);
  Sound.listeners.RecordBack({ currentPosition: 1250, currentMetering: -18 });
  await audio.stopRecording();
  await audio.startPlayback('audio-cache/note.m4a', callbacks);
  Sound.listeners.PlayBack({ currentPosition: 500, duration: 900 });
  Sound.listeners.PlaybackEnd({ currentPosition: 900, duration: 900 });
  await audio.stopPlayback();

  expect(startRecorder).toHaveBeenCalledWith(expect.stringMatching(/note\.m4a$/), { AudioQuality: 'low' }, true);
  expect(callbacks.onProgress.mock.calls).toEqual([[{ positionMs: 1250, levelDb: -18 }], [{ positionMs: 500 }]]);
  expect(callbacks.onEnd).toHaveBeenCalledTimes(1);
  expect(Sound.listeners).toEqual({});
});
