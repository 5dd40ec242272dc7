import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createPlatform } from 'platform/create-platform';
import { createFakePlatform } from '../../fakes';
import { createLibraries } from '../../support/phone-libraries';
import { createTestDevice } from '../../support/test-device';

const BYTES = Uint8Array.of(1, 2, 3, 4);

describe.each(['android', 'ios', 'node'])('storage members on %s', os => {
  const createTestPlatform = () =>
    os === 'node' ? createFakePlatform(createTestDevice()) : createPlatform(createLibraries(os));

  it('replaces a target by a move, and deletes a directory', async () => {
    const { files } = createTestPlatform();
    await files.writeFile('a', BYTES);
    await files.writeFile('staging/nested/b', BYTES);
    await files.appendFile('a', Uint8Array.of(5, 6));
    await files.moveFile('a', 'staging/nested/b');
    await expect(files.moveFile('a', 'staging/nested/b')).rejects.toThrow('ENOENT');
    expect(await files.getFileSize('staging/nested/b')).toBe(6);
    expect(await files.readFileRange('staging/nested/b', 3, 2)).toEqual(Uint8Array.of(4, 5));
    await files.deleteDirectory('staging');
    await files.deleteDirectory('staging');
    expect(await files.getFileSize('staging/nested/b')).toBeNull();
  });

  it('opens a snapshot beside a database of the same base name', async () => {
    const { files, databaseDriver } = createTestPlatform();
    const database = await databaseDriver.openDatabase('journal.db');
    database.execute('CREATE TABLE items AS SELECT 7 AS id', []);
    await files.createDirectory('staging');
    database.execute('VACUUM INTO ?', [files.getAbsolutePath('staging/journal.db')]);
    const snapshot = await databaseDriver.openDatabase('staging/journal.db');
    expect(snapshot.execute('SELECT id FROM items', [])).toEqual([{ id: 7 }]);
    await Promise.all([database.close(), snapshot.close()]);
  });
});

it('reopens a database that an earlier runtime left open, and refuses a second connection of its own', async () => {
  const libraries = createLibraries('android');
  await createPlatform(libraries).databaseDriver.openDatabase('journal.db');
  const { databaseDriver } = createPlatform(libraries);
  const database = await databaseDriver.openDatabase('journal.db');
  await expect(databaseDriver.openDatabase('journal.db')).rejects.toThrow('already open');
  expect(database.execute('SELECT 1 AS value', [])).toEqual([{ value: 1 }]);
  await database.close();
});

describe.each(['android', 'ios'])('file dialogs on %s', os => {
  const FILE_NAME = 'Лес #2 (100%).gpx';

  it('saves and imports a file whose name needs percent-encoding', async () => {
    const { directory } = createTestDevice();
    const pickedFilePath = path.join(directory, FILE_NAME);
    const { files, fileDialogs } = createPlatform(
      createLibraries(os, { pickedFilePath, saveDirectoryPath: directory })
    );
    await files.writeFile(FILE_NAME, BYTES);
    expect(await fileDialogs.saveFile(FILE_NAME, 'application/gpx+xml')).toBe(true);
    expect(await files.getFileSize(FILE_NAME)).toBe(4);

    const file = await fileDialogs.pickFile();
    expect(file).toMatchObject({ name: FILE_NAME, sizeBytes: 4 });
    await fileDialogs.importFile(file, 'staging/input');
    expect(await files.readFile('staging/input')).toEqual(BYTES);
    expect(readFileSync(pickedFilePath)).toHaveLength(4);
  });

  it('resolves to null and false when cancelled', async () => {
    const { fileDialogs } = createPlatform(createLibraries(os));
    expect(await fileDialogs.pickFile()).toBeNull();
    expect(await fileDialogs.saveFile(FILE_NAME, 'application/gpx+xml')).toBe(false);
  });
});

it('rejects a save that resolves with an error', async () => {
  const deviceValues = { saveDirectoryPath: createTestDevice().directory, saveError: 'No data was copied' };
  const { files, fileDialogs } = createPlatform(createLibraries('android', deviceValues));
  await files.writeFile('backup.zip', BYTES);
  await expect(fileDialogs.saveFile('backup.zip', 'application/zip')).rejects.toThrow('No data was copied');
});
