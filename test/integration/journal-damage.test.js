import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DATABASE_PATH } from 'config/constants';
import { SCREENS } from 'config/screens';
import { NewerFormatError } from 'helpers/encryption/errors';
import { selectIsLocked } from 'redux-modules/secrets';
import { disableProtection } from 'redux-modules/secrets/protection';
import { unlockWithBiometrics, unlockWithRecoveryCode } from 'redux-modules/secrets/unlock';
import { countUnreadableRecords, deleteDamagedRecords } from 'redux-modules/secrets/unreadable-records';
import { JournalDamagedError } from 'storage/errors';
import { createFind } from '../support/finds';
import { describeJournal } from '../support/journal-contents';
import { expectJournalIntegrity } from '../support/journal-integrity';
import { createAttachment } from '../support/records';
import { createFormat1Device } from '../support/released-journal';
import { RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';

const PAGE_SIZE = 4096;

let device;
let app;

const getDatabasePath = () => path.join(device.directory, DATABASE_PATH);
const listMediaAndKeys = () => [readdirSync(path.join(device.directory, 'media')), device.deviceState.get('keychain')];
const isDamageShown = () => app.router.openScreens.some(({ name }) => name === SCREENS.damagedJournal);

/** Zeroes the root page of a table or an index. */
function zeroRootPage(name) {
  const { rootpage } = app.database.queryRow('SELECT rootpage FROM sqlite_schema WHERE name = ?', [name]);
  device.killApp();
  const bytes = readFileSync(getDatabasePath()).fill(0, (rootpage - 1) * PAGE_SIZE, rootpage * PAGE_SIZE);
  writeFileSync(getDatabasePath(), bytes);
}

beforeEach(async () => {
  device = createFormat1Device();
  app = await device.launchApp();
  await app.store.dispatch(unlockWithBiometrics());
  app = await device.launchApp();
});

describe('a damaged database', () => {
  it.each([
    ['it is empty beside media', () => ''],
    ['its header is zeroed', bytes => bytes.fill(0, 0, PAGE_SIZE)],
    ['its last pages are missing', bytes => bytes.subarray(0, -2 * PAGE_SIZE)],
    ['its last page is incomplete', bytes => bytes.subarray(0, -100)]
  ])('is refused when %s, and nothing is deleted', async (description, damageBytes) => {
    const expectedMediaAndKeys = listMediaAndKeys();
    device.killApp();
    writeFileSync(getDatabasePath(), damageBytes(readFileSync(getDatabasePath())));
    await expect(device.launchApp()).rejects.toBeInstanceOf(JournalDamagedError);
    await expect(device.launchApp()).rejects.toBeInstanceOf(JournalDamagedError);
    expect(listMediaAndKeys()).toEqual(expectedMediaAndKeys);
  });

  it('is refused when it is empty after use without media', async () => {
    device = createTestDevice();
    await device.launchApp();
    device.killApp();
    writeFileSync(getDatabasePath(), '');
    await expect(device.launchApp()).rejects.toBeInstanceOf(JournalDamagedError);
  });

  it.each(['photos_by_find', 'sqlite_autoindex_finds_1', 'sqlite_autoindex_documents_1'])(
    'has its index %s rebuilt',
    async indexName => {
      const expectedContents = await describeJournal(app);
      zeroRootPage(indexName);
      app = await device.launchApp();
      expect(await describeJournal(app)).toEqual(expectedContents);
      expect(isDamageShown()).toBe(false);
      await expectJournalIntegrity(app);
    }
  );

  it('is reported when a table is unreadable, and nothing is deleted', async () => {
    const expectedMediaAndKeys = listMediaAndKeys();
    zeroRootPage('finds');
    app = await device.launchApp();
    expect(isDamageShown()).toBe(true);
    expect(listMediaAndKeys()).toEqual(expectedMediaAndKeys);
    expect(app.database.execute('SELECT id FROM tracks')).toHaveLength(4);
  });

  it('is not taken for a full disk when a photo is saved', async () => {
    zeroRootPage('file_deletion_queue');
    app = await device.launchApp();
    const find = createFind({ attachments: [{ ...createAttachment('photo', 'photo'), isUnsaved: true }] });
    await expect(app.journal.saveFind(find)).rejects.toBeInstanceOf(JournalDamagedError);
  });

  it('stays locked and keeps its key slots when the protection table is unreadable', async () => {
    const [expectedContents, expectedKeychain] = [await describeJournal(app), device.deviceState.get('keychain')];
    zeroRootPage('protection');
    app = await device.launchApp();
    await expect(app.store.dispatch(unlockWithBiometrics())).rejects.toBeInstanceOf(JournalDamagedError);
    expect(selectIsLocked(app.store.getState())).toBe(true);
    expect(isDamageShown()).toBe(true);
    expect(await describeJournal(app)).toEqual(expectedContents);
    expect(device.deviceState.get('keychain')).toEqual(expectedKeychain);
  });
});

describe('an unreadable secret record', () => {
  it('is not damage when its format is newer, and keeps its key and its tracks', async () => {
    const { database, store } = app;
    const { id, content } = database.queryRow("SELECT * FROM documents WHERE kind = 'find'");
    database.execute('UPDATE documents SET content = ? WHERE id = ?', [content.with(0, 2), id]);
    await store.dispatch(unlockWithBiometrics());
    await store.dispatch(deleteDamagedRecords());
    expect(store.dispatch(countUnreadableRecords())).toEqual({ damagedCount: 0, newerCount: 1 });
    await expect(store.dispatch(disableProtection())).rejects.toBeInstanceOf(NewerFormatError);
    expect(database.execute('SELECT id FROM tracks WHERE isSecret')).toHaveLength(2);
  });

  it('is not damage when the query fails', async () => {
    const { execute } = app.database;
    app.database.execute = (sql, parameters) => execute(sql.replace('FROM documents', 'FROM missing'), parameters);
    await expect(app.store.dispatch(unlockWithBiometrics())).rejects.toThrow('no such table');
    expect(app.store.dispatch(countUnreadableRecords()).damagedCount).toBe(0);
    expect(selectIsLocked(app.store.getState())).toBe(true);
  });

  it('is refused with its cause when its key slot has a newer format', async () => {
    app.database.execute("UPDATE protection SET recoverySlot = json_set(recoverySlot, '$.version', 2)");
    await expect(app.store.dispatch(unlockWithRecoveryCode(RECOVERY_CODE))).rejects.toBeInstanceOf(NewerFormatError);
  });
});
