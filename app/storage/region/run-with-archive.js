import { createDatabase } from 'storage/database';

/** Opens or creates the SQLite file at `filePath`, runs `operation(archive)` and closes the file. */
export async function runWithArchive(databaseDriver, filePath, operation) {
  const archive = createDatabase(await databaseDriver.openDatabase(filePath));
  try {
    return await operation(archive);
  } finally {
    await archive.close();
  }
}
