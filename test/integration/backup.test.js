import fs from 'node:fs';
import { editDraft } from 'redux-modules/find-editor/draft';
import { unlockWithPasscode, unlockWithRecoveryCode } from 'redux-modules/secrets/unlock';
import {
  checkIsFirstProtectedBackup,
  countNewerFinds,
  saveBackup,
  selectLastBackup
} from 'redux-modules/transfer/backup';
import { readFind } from 'storage/finds/find-repository';
import { replaceTrackPoints } from 'storage/tracks/track-points';
import { insertTrack, readActiveTrack } from 'storage/tracks/track-repository';
import { listJournal } from '../../tools/journal/list-journal';
import { attachPhoto, createFind, openNewFind, readStoredFind } from '../support/finds';
import { describeJournal } from '../support/journal-contents';
import { expectJournalIntegrity } from '../support/journal-integrity';
import { createAttachment, createTrack, createVoiceWaypoint } from '../support/records';
import { installProtection, PASSCODE, protectSecrets, readDiskBytes, RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import {
  createHostFile,
  createZip,
  editBackup,
  listStagedFiles,
  readEntries,
  restoreFile,
  saveToHostFile
} from '../support/transfer';

const ORDINARY_POSITION = { lat: 53.98, lon: 26.5 };
const SECRET_POSITION = { lat: 54.312345, lon: 27.912345 };
const CREDENTIALS = { recoveryCode: RECOVERY_CODE };

const launchApp = () => createTestDevice().launchApp();

function createRecords(position, text, isSecret) {
  const track = createTrack(position, { name: `${text} track`, lengthM: 200 });
  const attachments = [createAttachment('photo', `${text} photo`), createAttachment('voice', `${text} voice`)];
  return {
    tracks: [track],
    finds: [createFind({ ...position, notes: `${text} notes`, trackId: track.id, isSecret, attachments })],
    waypoints: [createVoiceWaypoint(position, { content: `${text} mark`, trackId: track.id })]
  };
}

/** Resolves to a phone with one ordinary and one secret find, track and waypoint, and to its backup. */
async function createSource({ isProtected = true } = {}) {
  const app = await launchApp();
  if (isProtected) {
    await installProtection(app);
  }
  const ordinary = await app.journal.saveRecords(createRecords(ORDINARY_POSITION, 'ordinary', false));
  const secret = await app.journal.saveRecords(createRecords(SECRET_POSITION, 'SECRET', true));
  return { app, ordinary, secret, archivePath: await saveToHostFile(app) };
}

/** Tests for the secret texts, and for the secret longitude as text and as SQLite stores it. */
function containsSecret(bytes) {
  const storedLon = Buffer.alloc(8);
  storedLon.writeDoubleBE(SECRET_POSITION.lon);
  return ['SECRET', String(SECRET_POSITION.lon), storedLon].some(value => bytes.includes(value));
}

describe('backup', () => {
  it('holds no secret plaintext, draft, unfinished track or device secret', async () => {
    const { app } = await createSource();
    insertTrack(app.database, { id: 'active', name: '', state: 'paused', startedAt: 1 });
    replaceTrackPoints(app.database, 'active', createTrack(SECRET_POSITION).points);
    openNewFind(app);
    app.store.dispatch(editDraft({ notes: 'DRAFT notes' }));
    await attachPhoto(app, 'DRAFT photo');
    const archivePath = await saveToHostFile(app);
    const bytes = fs.readFileSync(archivePath);
    expect(containsSecret(fs.readFileSync(app.platform.files.getAbsolutePath('journal.db')))).toBe(true);
    expect([containsSecret(bytes), bytes.includes('DRAFT'), bytes.includes('ordinary notes')]).toEqual([
      false,
      false,
      true
    ]);
    const { secretPositions, recoverySlot } = app.database.queryRow('SELECT * FROM protection');
    expect(bytes.includes(secretPositions)).toBe(false);
    const manifest = JSON.parse(Buffer.from(readEntries(archivePath)['manifest.json']));
    expect(manifest).toMatchObject({ version: 1, key: { recoverySlots: [JSON.parse(recoverySlot)] } });
    expect(listStagedFiles(app)).toEqual([]);
  });

  it('records its date, and asks for the recovery code once per key', async () => {
    const { app } = await createSource({ isProtected: false });
    await app.journal.saveFind(createFind({ updatedAt: app.platform.clock.getWallTimeMs() + 1 }));
    expect(app.store.dispatch(countNewerFinds(selectLastBackup(app.store.getState())))).toBe(1);
    await installProtection(app);
    expect(app.store.dispatch(checkIsFirstProtectedBackup())).toBe(true);
    await saveToHostFile(app);
    expect(app.store.dispatch(checkIsFirstProtectedBackup())).toBe(false);
  });

  it.each([
    ['noSpace', ({ deviceState }) => deviceState.set('freeBytes', 1000)],
    ['cancelled', ({ deviceState }) => deviceState.set('saveTargetPath', null)],
    ['cancelled', (app, controller) => controller.abort()],
    [
      'notVerified',
      ({ platform: { archives } }) => {
        const { createArchive } = archives;
        archives.createArchive = (archivePath, sourcePaths) => createArchive(archivePath, sourcePaths.slice(1));
      }
    ]
  ])('is not called saved after %s', async (code, injectFault) => {
    const app = await launchApp();
    await app.journal.saveRecords(createRecords(ORDINARY_POSITION, 'ordinary', false));
    const controller = new AbortController();
    app.deviceState.set('saveTargetPath', createHostFile());
    injectFault(app, controller);
    await expect(app.store.dispatch(saveBackup({ signal: controller.signal }))).rejects.toMatchObject({ code });
    expect([selectLastBackup(app.store.getState()), listStagedFiles(app)]).toEqual([undefined, []]);
  });
});

describe('restore', () => {
  it('adopts the key on a phone without protection, and changes nothing the second time', async () => {
    const { app: source, archivePath, secret } = await createSource();
    const device = createTestDevice();
    await restoreFile(await device.launchApp(), archivePath, { ...CREDENTIALS, passcode: PASSCODE });
    const app = await device.launchApp();
    expect((await listJournal(app)).finds).toHaveLength(1);
    expect(containsSecret(readDiskBytes(device))).toBe(false);
    expect(await app.store.dispatch(unlockWithPasscode(PASSCODE))).toBe('unlocked');
    expect(await restoreFile(app, archivePath)).toMatchObject({ findCount: 0, trackCount: 0, waypointCount: 0 });
    expect(await listJournal(app)).toEqual(await listJournal(source));
    const { attachments, ...fields } = readFind(source.database, secret.finds[0].id);
    expect(readFind(app.database, fields.id)).toMatchObject(fields);
    await expectJournalIntegrity(app);
  });

  it.each([true, false])('encrypts to the key of a protected phone when isProtected was %s', async isProtected => {
    const { app: source, archivePath } = await createSource({ isProtected });
    const device = createTestDevice();
    const app = await device.launchApp();
    const recoveryCode = '1'.repeat(32);
    await protectSecrets(app, { recoveryCode });
    await restoreFile(app, archivePath, CREDENTIALS);
    expect(containsSecret(readDiskBytes(device))).toBe(false);
    app.journal.lock();
    await app.store.dispatch(unlockWithRecoveryCode(recoveryCode));
    expect(await listJournal(app)).toEqual(await listJournal(source));
  });

  it('restores the ordinary part without the code, and the rest with it later', async () => {
    const { app: source, secret } = await createSource();
    const linkedFind = await source.journal.saveFind(createFind({ trackId: secret.tracks[0].id }));
    const archivePath = await saveToHostFile(source);
    const app = await launchApp();
    await expect(restoreFile(app, archivePath, { recoveryCode: '1'.repeat(32) })).rejects.toMatchObject({
      code: 'wrongCode'
    });
    expect(await restoreFile(app, archivePath)).toMatchObject({ findCount: 2, trackCount: 1, omittedSecretCount: 3 });
    expect(app.journal.isProtected()).toBe(false);
    await restoreFile(app, archivePath, CREDENTIALS);
    expect(await listJournal(app)).toEqual(await listJournal(source));
    expect(readFind(app.database, linkedFind.id).trackId).toBe(secret.tracks[0].id);
  });

  it('keeps the newer version of each record, its secrecy included, and every stored photo', async () => {
    const { app: source, ordinary, archivePath: oldArchivePath } = await createSource();
    const app = await launchApp();
    await restoreFile(app, oldArchivePath, CREDENTIALS);
    const [{ id, updatedAt }] = ordinary.finds;
    const storedFind = readFind(app.database, id);
    const attachments = [...storedFind.attachments, createAttachment('photo', 'added photo')];
    await app.journal.saveFind({ ...storedFind, attachments, updatedAt: updatedAt + 1 });
    await source.journal.saveFind({ ...ordinary.finds[0], notes: 'newer', isSecret: true, updatedAt: updatedAt + 2 });
    await source.journal.dismissWaypoint(ordinary.waypoints[0].id);
    await restoreFile(app, await saveToHostFile(source));
    await restoreFile(app, oldArchivePath);
    expect(await readStoredFind(app, id)).toMatchObject({
      notes: 'newer',
      contents: ['ordinary photo', 'added photo', 'ordinary voice']
    });
    expect((await listJournal(app)).waypoints).toHaveLength(1);
    app.journal.lock();
    expect(await listJournal(app)).toEqual({ finds: [], tracks: [], waypoints: [] });
    await expectJournalIntegrity(app);
  });

  it('replaces a damaged secret find, and skips one that is damaged in the backup', async () => {
    const { app, archivePath } = await createSource();
    const expectedJournal = await listJournal(app);
    app.database.execute("UPDATE documents SET content = SUBSTR(content, 1, 99) WHERE kind = 'find'");
    app.journal.lock();
    await app.store.dispatch(unlockWithRecoveryCode(RECOVERY_CODE));
    expect(await restoreFile(app, await saveToHostFile(app))).toMatchObject({ findCount: 0, unreadableCount: 1 });
    await restoreFile(app, archivePath);
    expect([await listJournal(app), app.journal.listUnreadableRecords()]).toEqual([expectedJournal, []]);
  });

  it('keeps the track and waypoint of a find that is damaged in the backup secret, until that find is deleted', async () => {
    const { archivePath } = await createSource();
    const sql = "UPDATE documents SET content = SUBSTR(content, 1, 99) WHERE kind = 'find'";
    const device = createTestDevice();
    await restoreFile(await device.launchApp(), editBackup(archivePath, { sql }), CREDENTIALS);
    const app = await device.launchApp();
    await app.store.dispatch(unlockWithRecoveryCode(RECOVERY_CODE));
    expect(containsSecret(readDiskBytes(device))).toBe(false);
    expect(await describeJournal(app)).toMatchObject({
      tracks: ['SECRET track: 21 points', 'ordinary track: 21 points'],
      waypoints: ['voice, SECRET mark', 'voice, ordinary mark']
    });
    await app.journal.deleteDamagedRecords();
    expect(containsSecret(readDiskBytes(device))).toBe(true);
  });

  it('brings back lost media files and damaged track points, and keeps later edits', async () => {
    const { app, ordinary, archivePath } = await createSource();
    const [find] = ordinary.finds;
    await app.journal.saveFind({ ...find, notes: 'newer', updatedAt: find.updatedAt + 1 });
    const expectedJournal = await listJournal(app);
    await app.platform.files.deleteDirectory('media');
    app.database.execute("UPDATE documents SET content = SUBSTR(content, 1, 99) WHERE kind = 'track-points'");
    await restoreFile(app, archivePath);
    expect(await listJournal(app)).toEqual(expectedJournal);
    await expectJournalIntegrity(app);
  });

  it('leaves the unfinished track and the photos of other finds alone when ids collide', async () => {
    const { ordinary, archivePath } = await createSource();
    const app = await launchApp();
    insertTrack(app.database, { id: ordinary.tracks[0].id, name: '', state: 'paused', startedAt: 1 });
    const photo = { ...createAttachment('photo', 'own photo'), id: ordinary.finds[0].attachments[0].id };
    const { id } = await app.journal.saveFind(createFind({ attachments: [photo] }));
    await restoreFile(app, archivePath);
    expect(readActiveTrack(app.database).state).toBe('paused');
    expect((await readStoredFind(app, id)).contents).toEqual(['own photo']);
    expect((await readStoredFind(app, ordinary.finds[0].id)).contents).toEqual(['ordinary photo', 'ordinary voice']);
  });

  it('refuses each kind of bad file with its cause, and writes nothing', async () => {
    const { archivePath } = await createSource();
    const bytes = fs.readFileSync(archivePath);
    const photoName = Object.keys(readEntries(archivePath)).find(name => name.endsWith('.jpg'));
    const editFile = changes => editBackup(archivePath, changes);
    const cases = [
      ['notBackup', createHostFile('')],
      ['notBackup', createHostFile('<gpx/>')],
      ['notBackup', createHostFile(createZip({ 'manifest.json': '{"version":1}' }))],
      ['damagedArchive', createHostFile(bytes.subarray(0, bytes.length / 2))],
      [
        'damagedArchive',
        createHostFile(Buffer.from(bytes).fill('x', bytes.indexOf('ary photo'), bytes.indexOf('y photo')))
      ],
      ['newerBackup', editFile({ manifest: { version: 2 } })],
      ['newerBackup', editFile({ sql: 'PRAGMA user_version = 99' })],
      ['unsafePath', editFile({ editEntries: entries => (entries['../../../journal.db'] = 'x') })],
      ['unsafePath', editFile({ sql: "UPDATE photos SET filePath = 'media/../journal.db'" })],
      ['damagedBackup', editFile({ editEntries: entries => delete entries[photoName] })],
      ['damagedBackup', editFile({ sql: "UPDATE finds SET foundAt = 'soon'" })],
      ['damagedBackup', editFile({ sql: 'UPDATE track_points SET lat = 100' })],
      ['damagedBackup', editFile({ sql: 'ALTER TABLE finds RENAME TO old; CREATE VIEW finds AS SELECT * FROM old' })]
    ];
    const app = await launchApp();
    const codes = [];
    for (const [, filePath] of cases) {
      codes.push(await restoreFile(app, filePath).catch(error => error.code ?? error));
    }
    expect(codes).toEqual(cases.map(([code]) => code));
    app.deviceState.set('freeBytes', 1000);
    await expect(restoreFile(app, archivePath)).rejects.toMatchObject({ code: 'noSpace' });
    expect([await listJournal(app), listStagedFiles(app)]).toEqual([{ finds: [], tracks: [], waypoints: [] }, []]);
  });

  it.each(['kill', 'diskFull'])('leaves the journal as it was or fully merged after a %s at any write', async fault => {
    const { app: source, archivePath } = await createSource();
    const outcomes = [{ finds: [], tracks: [], waypoints: [] }, await listJournal(source)];
    let device = createTestDevice();
    for (let faultIndex = 0, isFaultInjected = true; isFaultInjected; faultIndex += 1) {
      let app = await device.launchApp();
      let writeCount = 0;
      app.platform.faults.setFaultSelector(() => (writeCount++ === faultIndex ? fault : null));
      const [{ status }] = await Promise.allSettled([restoreFile(app, archivePath, CREDENTIALS)]);
      isFaultInjected = writeCount > faultIndex;
      app = await device.launchApp();
      const isMerged = app.journal.isProtected();
      if (isMerged) {
        await app.store.dispatch(unlockWithRecoveryCode(RECOVERY_CODE));
        device = createTestDevice();
      } else {
        expect([status, isFaultInjected]).toEqual(['rejected', true]);
      }
      expect([await listJournal(app), listStagedFiles(app)]).toEqual([outcomes[Number(isMerged)], []]);
      await expectJournalIntegrity(app);
    }
  });
});
