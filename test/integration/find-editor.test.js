import { selectDraft, selectEditor, selectIsEditorOpen } from 'redux-modules/find-editor';
import { pickPhotos, removeAttachment } from 'redux-modules/find-editor/attachments';
import { discardDraft, editDraft, persistDraft } from 'redux-modules/find-editor/draft';
import { deleteEditedFind, saveDraft } from 'redux-modules/find-editor/save';
import { scanSpecies } from 'redux-modules/find-editor/species';
import { viewportChanged } from 'redux-modules/map';
import { selectMessage } from 'redux-modules/messages';
import { finishRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';
import { disableProtection } from 'redux-modules/secrets/protection';
import { lockSecrets } from 'redux-modules/secrets/session';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { openTrack } from 'redux-modules/tracks';
import {
  attachPhoto,
  createPhoto,
  openNewFind,
  openSavedFind,
  readStoredFind,
  saveNewFind,
  waitForEditor
} from '../support/finds';
import { expectJournalIntegrity } from '../support/journal-integrity';
import { backgroundAndReturn, installProtection, protectSecrets, readDiskBytes } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { feedSections, recordTrack, TRACK_START } from '../support/tracks';
import { createViewport } from '../support/viewports';
import { waitForState } from '../support/wait-for-state';

/** Takes a photo as Android does: the app goes to the background while the camera is open. */
function takePhotoInBackground(app, content, durationMs = 5000) {
  app.platform.imagePicker.pickPhotos = async () => {
    backgroundAndReturn(app);
    app.platform.clock.advanceWallTime(durationMs);
    return [createPhoto(content)];
  };
  return app.store.dispatch(pickPhotos('camera'));
}

describe('find editor', () => {
  it('saves once on a double tap, linked to the track being recorded', async () => {
    const app = await createTestDevice().launchApp();
    await app.store.dispatch(startRecording());
    app.platform.location.jumpTo({ lat: 53.9, lon: 27.5 });
    openNewFind(app);
    app.store.dispatch(
      editDraft({ customSpeciesName: "'); DROP TABLE finds; --", texts: { weight: '1,2 кг', lat: '53.9, 27.5' } })
    );
    expect(await Promise.all([app.store.dispatch(saveDraft()), app.store.dispatch(saveDraft())])).toEqual([
      true,
      false
    ]);
    expect(selectMessage(app.store.getState()).key).toBe('editor.saved');
    expect(app.database.execute('SELECT * FROM finds')).toMatchObject([
      {
        customSpeciesName: "'); DROP TABLE finds; --",
        weightGrams: 1200,
        lat: 53.9,
        lon: 27.5,
        trackId: selectActiveTrack(app.store.getState()).id
      }
    ]);
  });

  it('reopens an unsaved find after a kill behind the camera', async () => {
    const device = createTestDevice();
    let app = await device.launchApp();
    const findId = openNewFind(app);
    app.store.dispatch(editDraft({ speciesId: 'suillus_luteus', texts: { weight: '12 ведер' } }));
    await attachPhoto(app, 'first');
    app = await device.launchApp();
    await waitForEditor(app);
    expect(selectDraft(app.store.getState()).texts.weight).toBe('12 ведер');
    app.store.dispatch(editDraft({ texts: { weight: '12' } }));
    await app.store.dispatch(saveDraft());
    expect(await readStoredFind(app, findId)).toMatchObject({ speciesId: 'suillus_luteus', contents: ['first'] });
    expect((await device.launchApp()).router.openScreens).toEqual([]);
  });

  it('loses at most a second of steady typing to a kill', async () => {
    jest.useFakeTimers();
    const device = createTestDevice();
    let app = await device.launchApp();
    openNewFind(app);
    for (let length = 1; length <= 110; length += 1) {
      app.store.dispatch(editDraft({ notes: 'x'.repeat(length) }));
      await jest.advanceTimersByTimeAsync(200);
    }
    app = await device.launchApp();
    await waitForEditor(app);
    jest.useRealTimers();
    expect(selectDraft(app.store.getState()).notes.length).toBeGreaterThanOrEqual(105);
  });

  it('reports a photo that a full disk could not keep, at once and after a kill', async () => {
    const device = createTestDevice();
    let app = await device.launchApp();
    openNewFind(app);
    device.deviceState.set('isDiskFull', true);
    await attachPhoto(app, 'photo');
    expect(selectMessage(app.store.getState()).key).toBe('editor.attachmentNotStored');
    app = await device.launchApp();
    await waitForEditor(app);
    expect(selectMessage(app.store.getState()).key).toBe('editor.attachmentLost');
  });

  it('keeps the readable photos of a pick', async () => {
    const app = await createTestDevice().launchApp();
    openNewFind(app);
    app.deviceState.set('pickedPhotos', [createPhoto('first'), null, createPhoto('third')]);
    await app.store.dispatch(pickPhotos('gallery'));
    expect(selectDraft(app.store.getState()).attachments).toHaveLength(2);
    expect(selectMessage(app.store.getState()).key).toBe('editor.somePhotosFailed');
  });

  it('accepts at most five photos', async () => {
    const app = await createTestDevice().launchApp();
    openNewFind(app);
    await attachPhoto(app, 'first');
    app.deviceState.set('pickedPhotos', [...'abcdef'].map(createPhoto));
    await app.store.dispatch(pickPhotos('gallery'));
    expect(selectDraft(app.store.getState()).attachments).toHaveLength(5);
  });

  it('saves the find without its new media when storage is full, and says so', async () => {
    const app = await createTestDevice().launchApp();
    const findId = await saveNewFind(app, { photo: 'old' });
    app.deviceState.set('isDiskFull', true);
    await openSavedFind(app, findId);
    app.store.dispatch(editDraft({ notes: 'edited' }));
    await attachPhoto(app, 'new');
    await app.store.dispatch(saveDraft());
    expect(await readStoredFind(app, findId)).toMatchObject({ notes: 'edited', contents: ['old'] });
    expect(selectMessage(app.store.getState()).key).toBe('editor.savedWithoutMedia');
    await expectJournalIntegrity(app);
  });

  it('leaves the saved find whole on discard, and removes its files on delete', async () => {
    const app = await createTestDevice().launchApp();
    const findId = await saveNewFind(app, { photo: 'photo', voiceNote: 'voice' });
    await openSavedFind(app, findId);
    app.store.dispatch(removeAttachment(selectDraft(app.store.getState()).attachments[0].id));
    await attachPhoto(app, 'discarded');
    await app.store.dispatch(discardDraft());
    expect((await readStoredFind(app, findId)).contents).toEqual(['photo', 'voice']);
    await expectJournalIntegrity(app);
    await openSavedFind(app, findId);
    await app.store.dispatch(deleteEditedFind());
    expect(await app.platform.files.listFiles('media')).toEqual([]);
  });
});

describe('editor of a secret find', () => {
  let device;
  let app;

  beforeEach(async () => {
    device = createTestDevice();
    app = await device.launchApp();
    await installProtection(app);
  });

  it.each([false, true])(
    'is locked behind the camera, and keeps every edit and the photo (isKilled: %s)',
    async isKilled => {
      const findId = await saveNewFind(app, { isSecret: true, photo: 'old' });
      await openSavedFind(app, findId);
      app.store.dispatch(editDraft({ notes: 'MARKER-NOTES', isSecret: false }));
      await takePhotoInBackground(app, 'MARKER-PHOTO');
      if (isKilled) {
        app = await device.launchApp();
        expect(app.router.openScreens).toEqual([]);
        await openSavedFind(app, findId);
      }
      expect(selectEditor(app.store.getState())).toMatchObject({ isDraftLocked: true, draft: null });
      expect(readDiskBytes(device).includes('MARKER')).toBe(false);

      await app.store.dispatch(discardDraft());
      expect(await app.store.dispatch(deleteEditedFind())).toBe(false);
      await app.store.dispatch(unlockWithBiometrics());
      await openSavedFind(app, findId);
      await app.store.dispatch(saveDraft());
      expect(await readStoredFind(app, findId)).toMatchObject({
        isSecret: false,
        notes: 'MARKER-NOTES',
        contents: ['old', 'MARKER-PHOTO']
      });
    }
  );

  it('returns from the picker and saves a new find without an unlock', async () => {
    app.store.dispatch(lockSecrets());
    const findId = openNewFind(app);
    app.store.dispatch(editDraft({ isSecret: true, speciesId: 'lepista_nuda' }));
    await takePhotoInBackground(app, 'photo');
    expect(await app.store.dispatch(saveDraft())).toBe(true);
    expect(selectMessage(app.store.getState()).key).toBe('editor.savedHidden');
    await app.store.dispatch(unlockWithBiometrics());
    expect((await readStoredFind(app, findId)).contents).toEqual(['photo']);
  });

  it.each([
    ['backgrounding', () => backgroundAndReturn(app)],
    ['an hour in the camera', () => takePhotoInBackground(app, 'photo', 3600000)]
  ])('locks a new find after %s', async (description, leaveApp) => {
    app.store.dispatch(lockSecrets());
    openNewFind(app);
    app.store.dispatch(editDraft({ isSecret: true }));
    await leaveApp();
    expect(selectEditor(app.store.getState())).toMatchObject({ isDraftLocked: true, draft: null });
    await app.store.dispatch(persistDraft());
  });

  it('locks a new find on returning to a scanner that was left open for an hour', async () => {
    openNewFind(app);
    app.store.dispatch(editDraft({ isSecret: true }));
    app.store.dispatch(scanSpecies());
    app.deviceState.set('isBackgrounded', true);
    await app.journal.runExclusive(() => {});
    app.platform.clock.advanceWallTime(3600000);
    app.deviceState.set('isBackgrounded', false);
    expect(selectEditor(app.store.getState())).toMatchObject({ isDraftLocked: true, draft: null });
  });

  it('moves the map off a draft that was written and hidden while locked', async () => {
    const position = { lat: 54.30137, lon: 26.90173 };
    app.store.dispatch(lockSecrets());
    app.store.dispatch(viewportChanged(createViewport(position, 17)));
    openNewFind(app, position);
    app.store.dispatch(editDraft({ isSecret: true }));
    backgroundAndReturn(app);
    await app.journal.runExclusive(() => {});
    expect(JSON.stringify(app.store.getState()).includes('54.30137')).toBe(false);
  });

  it('does not attach a late photo to the next find', async () => {
    let resolvePicker;
    app.deviceState.set('pickedPhotos', new Promise(resolve => (resolvePicker = resolve)));
    openNewFind(app);
    app.store.dispatch(editDraft({ isSecret: true, speciesId: 'lepista_nuda' }));
    const picking = app.store.dispatch(pickPhotos('gallery'));
    await app.store.dispatch(saveDraft());
    openNewFind(app, TRACK_START);
    resolvePicker([createPhoto('MARKER-PHOTO')]);
    await picking;
    expect(selectDraft(app.store.getState()).attachments).toEqual([]);
    expect(readDiskBytes(device).includes('MARKER')).toBe(false);
  });

  it('saves an ordinary find whose secret switch was turned on and off while locked', async () => {
    const findId = await saveNewFind(app, { photo: 'photo' });
    app.store.dispatch(lockSecrets());
    await openSavedFind(app, findId);
    for (const isSecret of [true, false]) {
      app.store.dispatch(editDraft({ isSecret }));
      await app.journal.runExclusive(() => {});
    }
    expect(await app.store.dispatch(saveDraft())).toBe(true);
    expect(await readStoredFind(app, findId)).toMatchObject({ isSecret: false, contents: ['photo'] });
    await expectJournalIntegrity(app);
  });

  it('keeps the track of a locked draft that is saved during the next recording', async () => {
    app.store.dispatch(startRecording());
    const trackId = selectActiveTrack(app.store.getState()).id;
    const findId = openNewFind(app, feedSections(app, TRACK_START, { northM: 60 }));
    app.store.dispatch(editDraft({ isSecret: true, speciesId: 'lepista_nuda' }));
    backgroundAndReturn(app);
    app.router.openScreens[0].close();
    await waitForState(app.store, state => !selectIsEditorOpen(state));
    app.store.dispatch(finishRecording());
    app.store.dispatch(startRecording());
    await app.store.dispatch(unlockWithBiometrics());
    await openSavedFind(app, findId);
    await app.store.dispatch(saveDraft());
    expect((await readStoredFind(app, findId)).trackId).toBe(trackId);
  });

  it('hides the open track with a find marked on it afterwards, but not with one far from it', async () => {
    const trackId = await recordTrack(app, { northM: 60 });
    await app.journal.runExclusive(() => {});
    app.store.dispatch(lockSecrets());
    for (const position of [{ ...TRACK_START, lat: 54.31 }, TRACK_START]) {
      expect(await app.store.dispatch(openTrack(trackId))).toBe(true);
      await saveNewFind(app, { isSecret: true, position });
    }
    expect(await app.store.dispatch(openTrack(trackId))).toBe(false);
  });

  it('leaves no stored draft after a cancelled camera and Back on the locked editor', async () => {
    await openSavedFind(app, await saveNewFind(app, { isSecret: true }));
    await app.store.dispatch(pickPhotos('camera'));
    backgroundAndReturn(app);
    await app.store.dispatch(discardDraft());
    expect((await device.launchApp()).router.openScreens).toEqual([]);
  });

  it('hides a promising mark that appears at a find saved while locked', async () => {
    app.store.dispatch(lockSecrets());
    await saveNewFind(app, { isSecret: true, position: TRACK_START });
    app.platform.clock.advanceWallTime(86400000);
    app.store.dispatch(startRecording());
    feedSections(app, TRACK_START, { durationSec: 660 });
    await app.journal.runExclusive(() => {});
    expect(app.database.execute('SELECT id FROM waypoints')).toEqual([]);
    expect(app.database.execute("SELECT id FROM documents WHERE kind = 'waypoint'")).toHaveLength(1);
  });

  it('keeps the media of the open find when protection is turned on from its editor', async () => {
    const findId = await saveNewFind(app, { isSecret: true, photo: 'photo' });
    await app.store.dispatch(disableProtection());
    await openSavedFind(app, findId);
    await protectSecrets(app);
    await app.store.dispatch(saveDraft());
    expect((await readStoredFind(app, findId)).contents).toEqual(['photo']);
    await expectJournalIntegrity(app);
  });

  it('replaces the plaintext draft as soon as the secret switch is turned on', async () => {
    openNewFind(app);
    app.store.dispatch(editDraft({ notes: 'MARKER-NOTES' }));
    await attachPhoto(app, 'MARKER-PHOTO');
    expect(readDiskBytes(device).includes('MARKER')).toBe(true);
    app.store.dispatch(editDraft({ isSecret: true }));
    await app.journal.runExclusive(() => {});
    expect(readDiskBytes(device).includes('MARKER')).toBe(false);
  });
});
