import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DATABASE_PATH } from 'config/constants';
import { NewerFormatError } from 'helpers/encryption/errors';
import { selectStopMinutes, updateSetting } from 'redux-modules/settings';
import { isStorageFullError } from 'storage/errors';
import { writeSetting } from 'storage/settings';
import { createTestDevice } from '../support/test-device';

describe('journal database', () => {
  it('keeps a setting across a restart', async () => {
    const device = createTestDevice();
    (await device.launchApp()).store.dispatch(updateSetting('stopMinutes', 25));
    expect(selectStopMinutes((await device.launchApp()).store.getState())).toBe(25);
  });

  it('refuses a newer user_version and leaves the file unchanged', async () => {
    const device = createTestDevice();
    (await device.launchApp()).database.execute('PRAGMA user_version = 999');
    const databasePath = path.join(device.directory, DATABASE_PATH);
    const expectedBytes = readFileSync(databasePath);
    await expect(device.launchApp()).rejects.toBeInstanceOf(NewerFormatError);
    expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
  });

  it('does not delete a file that fails to open', async () => {
    const device = createTestDevice();
    const databasePath = path.join(device.directory, DATABASE_PATH);
    const content = 'corrupt'.repeat(1000);
    writeFileSync(databasePath, content);
    await expect(device.launchApp()).rejects.toThrow('not a database');
    expect(readFileSync(databasePath, 'utf8')).toBe(content);
  });

  it('rolls a transaction back and reports the original error when SQLite runs out of pages', async () => {
    const { database } = await createTestDevice().launchApp();
    database.execute('PRAGMA max_page_count = 1');
    const error = await (async () =>
      database.runTransaction(() => {
        writeSetting(database, 'first', 1);
        writeSetting(database, 'second', 'x'.repeat(100000));
      }))().catch(cause => cause);
    expect(isStorageFullError(error)).toBe(true);
    expect(database.execute("SELECT * FROM settings WHERE name = 'first'")).toEqual([]);
  });
});
