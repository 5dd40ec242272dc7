import { AUDIO_CACHE_DIRECTORY } from 'config/constants';
import { STALL_TIMEOUT_MS } from 'listeners/voice-notes/wait-until-stopped';
import { secretViewCleared } from 'redux-modules/events';
import { selectMessage } from 'redux-modules/messages';
import { lockSecrets } from 'redux-modules/secrets/session';
import {
  playVoiceNote,
  recordVoiceNote,
  releaseVoiceRecorder,
  selectPlayer,
  selectVoiceRecorder,
  stopVoiceRecorder
} from 'redux-modules/voice-notes';
import { MAP_VOICE_OWNER_ID, recordVoiceWaypoint } from 'redux-modules/voice-notes/voice-waypoints';
import { deleteWaypoint } from 'redux-modules/waypoints';
import { createFind } from '../support/finds';
import { installProtection } from '../support/secrets';
import { createTestDevice, flushPromises } from '../support/test-device';

const POSITION = { lat: 53.98, lon: 26.5 };
const AUDIO_BYTES = Uint8Array.of(9, 8, 7, 6);

async function launchApp(device = createTestDevice()) {
  device.deviceState.set('microphoneBytes', AUDIO_BYTES);
  const core = await device.launchApp();
  const { store, platform, database } = core;
  return {
    ...platform,
    core,
    device,
    store,
    setDeviceValue: device.deviceState.set,
    getMessageKey: () => selectMessage(store.getState())?.key,
    listCachedFiles: () => platform.files.listFiles(AUDIO_CACHE_DIRECTORY),
    listWaypoints: () =>
      database.execute(
        'SELECT waypoints.*, filePath, durationSec FROM waypoints LEFT JOIN voice_notes ON waypointId = waypoints.id'
      )
  };
}

/** Records a waypoint for `positionMs`, calls `endRecording` and waits until the result has been stored. */
async function recordWaypoint(
  app,
  { positionMs = 4200, endRecording = () => app.store.dispatch(stopVoiceRecorder('manual')) } = {}
) {
  const completion = app.store.dispatch(recordVoiceWaypoint(POSITION));
  await flushPromises();
  app.audio.emitProgress(positionMs);
  await endRecording();
  await completion;
}

async function startPlayback(app, voiceNoteId = 'first', readBytes = async () => AUDIO_BYTES) {
  app.store.dispatch(playVoiceNote(voiceNoteId, readBytes));
  await flushPromises();
}

const INTERRUPTIONS = [
  ['background', app => app.setDeviceValue('isBackgrounded', true)],
  ['lock', app => app.store.dispatch(secretViewCleared())],
  ['stalled callbacks', () => jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)]
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('voice recording', () => {
  it('saves one waypoint on a double tap, and deletes its file with it', async () => {
    const app = await launchApp();
    await Promise.all([recordWaypoint(app), app.store.dispatch(recordVoiceWaypoint(POSITION))]);
    expect(app.listWaypoints()).toMatchObject([{ ...POSITION, kind: 'voice', durationSec: 4, isSecret: 0 }]);
    await app.store.dispatch(deleteWaypoint(app.listWaypoints()[0].id));
    expect(await app.files.listFiles('media')).toEqual([]);
  });

  it('stops and keeps the recording on background', async () => {
    const app = await launchApp();
    await recordWaypoint(app, { endRecording: () => app.setDeviceValue('isBackgrounded', true) });
    expect(await app.files.readFile(app.listWaypoints()[0].filePath)).toEqual(AUDIO_BYTES);
    expect(app.getMessageKey()).toBe('voiceNotes.stopReasons.interrupted');
    expect(app.audio.isRecording()).toBe(false);
    expect(await app.listCachedFiles()).toEqual([]);
  });

  it('continues while callbacks arrive and stops at 300 s', async () => {
    const app = await launchApp();
    async function reachLimit() {
      for (const positionMs of [100000, 299400, 301000]) {
        await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
        expect(app.audio.isRecording()).toBe(true);
        app.audio.emitProgress(positionMs);
      }
    }
    await recordWaypoint(app, { endRecording: reachLimit });
    expect(app.listWaypoints()).toMatchObject([{ durationSec: 300 }]);
    expect(app.getMessageKey()).toBe('voiceNotes.stopReasons.limit');
  });

  it.each([
    ['near a secret find, and encrypts it', POSITION, 0],
    ['elsewhere', { lat: 54, lon: 26.5 }, 1]
  ])('goes on recording after a lock %s', async (description, findPosition, plaintextCount) => {
    const app = await launchApp();
    await installProtection(app.core);
    await app.core.journal.saveFind(createFind({ ...findPosition, isSecret: true }));
    function lockAndStop() {
      app.store.dispatch(lockSecrets());
      expect(selectVoiceRecorder(app.store.getState()).stopReason).toBeNull();
      app.store.dispatch(stopVoiceRecorder('manual'));
    }
    await recordWaypoint(app, { endRecording: lockAndStop });
    expect(app.listWaypoints()).toHaveLength(plaintextCount);
    expect(await app.files.listFiles('media')).toHaveLength(1);
  });

  it('reports a recording that a kill has cut, once', async () => {
    const app = await launchApp();
    app.store.dispatch(recordVoiceWaypoint(POSITION));
    await flushPromises();
    expect((await launchApp(app.device)).getMessageKey()).toBe('voiceNotes.lost');
    expect((await launchApp(app.device)).getMessageKey()).toBeUndefined();
  });

  it('keeps neither a discarded recording nor one under half a second', async () => {
    const app = await launchApp();
    await recordWaypoint(app, { endRecording: () => app.store.dispatch(stopVoiceRecorder('discarded')) });
    await recordWaypoint(app, { positionMs: 250 });
    expect(app.getMessageKey()).toBe('voiceNotes.tooShort');
    expect(app.listWaypoints()).toEqual([]);
    expect(await app.listCachedFiles()).toEqual([]);
  });

  it.each([
    ['starts', false],
    ['does not start once its sheet has unmounted', true]
  ])('after a permission prompt that backgrounds and locks the app, %s', async (name, isUnmounted) => {
    const app = await launchApp();
    app.store.dispatch(recordVoiceWaypoint(POSITION));
    app.setDeviceValue('isBackgrounded', true);
    app.store.dispatch(secretViewCleared());
    app.store.dispatch(releaseVoiceRecorder(isUnmounted ? MAP_VOICE_OWNER_ID : 'otherOwner'));
    await flushPromises();
    expect(app.audio.isRecording()).toBe(false);
    app.setDeviceValue('isBackgrounded', false);
    await flushPromises();
    expect(app.audio.isRecording()).toBe(!isUnmounted);
  });

  it('records after a denial whose sheet unmounted during the permission prompt', async () => {
    const app = await launchApp();
    app.setDeviceValue('permission.microphone', 'denied');
    const deniedRecording = app.store.dispatch(recordVoiceNote('otherOwner'));
    app.store.dispatch(releaseVoiceRecorder('otherOwner'));
    await deniedRecording;
    app.setDeviceValue('permission.microphone', 'granted');
    await recordWaypoint(app);
    expect(app.listWaypoints()).toHaveLength(1);
  });

  it('reports a busy microphone and records on the next attempt', async () => {
    const app = await launchApp();
    app.setDeviceValue('isMicrophoneBusy', true);
    await app.store.dispatch(recordVoiceWaypoint(POSITION));
    expect(app.getMessageKey()).toBe('voiceNotes.microphoneBusy');
    app.setDeviceValue('isMicrophoneBusy', false);
    await recordWaypoint(app);
    expect(app.listWaypoints()).toHaveLength(1);
  });

  it('saves the waypoint without starting the microphone when storage is full', async () => {
    const app = await launchApp();
    app.setDeviceValue('isDiskFull', true);
    await app.store.dispatch(recordVoiceWaypoint(POSITION));
    expect(app.listWaypoints()).toMatchObject([{ filePath: null }]);
    expect(app.getMessageKey()).toBe('voiceNotes.savedWithoutAudio');
  });

  it.each(['files.writeFile', 'INSERT INTO file_deletion_queue', 'INSERT INTO voice_notes'])(
    'saves the waypoint without audio when the disk fills at %s',
    async writeKind => {
      const app = await launchApp();
      function fillDiskAndStop() {
        app.faults.setFaultSelector(kind => (kind === writeKind ? 'diskFull' : null));
        app.store.dispatch(stopVoiceRecorder('manual'));
      }
      await recordWaypoint(app, { endRecording: fillDiskAndStop });
      expect(app.listWaypoints()).toMatchObject([{ filePath: null }]);
      expect(app.getMessageKey()).toBe('voiceNotes.savedWithoutAudio');
      expect([...(await app.files.listFiles('media')), ...(await app.listCachedFiles())]).toEqual([]);
    }
  );
});

describe('voice playback', () => {
  it.each([...INTERRUPTIONS, ['its end', app => app.audio.emitPlaybackEnd()]])(
    'stops and purges the plaintext on %s',
    async (name, interrupt) => {
      const app = await launchApp();
      await startPlayback(app);
      expect(app.audio.getPlayingBytes()).toEqual(AUDIO_BYTES);
      await interrupt(app);
      await flushPromises();
      expect(app.audio.getPlayingBytes()).toBeNull();
      expect(selectPlayer(app.store.getState())).toBeNull();
      expect(await app.listCachedFiles()).toEqual([]);
    }
  );

  it('is replaced by another playback and by a recording', async () => {
    const app = await launchApp();
    await startPlayback(app);
    await startPlayback(app, 'second', async () => Uint8Array.of(2));
    expect(app.audio.getPlayingBytes()).toEqual(Uint8Array.of(2));
    await recordWaypoint(app);
    expect(app.audio.getPlayingBytes()).toBeNull();
  });

  it('does not play audio whose decryption finishes after a lock', async () => {
    const app = await launchApp();
    await startPlayback(app, 'first', async () => {
      app.store.dispatch(secretViewCleared());
      return AUDIO_BYTES;
    });
    expect(app.audio.getPlayingBytes()).toBeNull();
    expect(await app.listCachedFiles()).toEqual([]);
  });

  it('reports an unreadable file and a full disk', async () => {
    const app = await launchApp();
    await startPlayback(app, 'first', () => app.files.readFile('media/missing.m4a'));
    expect(app.getMessageKey()).toBe('voiceNotes.playFailed');
    app.setDeviceValue('isDiskFull', true);
    await startPlayback(app);
    expect(app.getMessageKey()).toBe('voiceNotes.noSpaceToPlay');
  });

  it('purges at launch the plaintext that a kill left', async () => {
    const app = await launchApp();
    await startPlayback(app);
    app.device.killApp();
    await flushPromises();
    expect(await app.listCachedFiles()).toHaveLength(1);
    expect(await (await launchApp(app.device)).listCachedFiles()).toEqual([]);
  });
});
