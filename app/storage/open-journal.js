import { DATABASE_PATH } from 'config/constants';
import { createDatabase } from 'storage/database';
import { NewerSchemaError } from 'storage/errors';
import { MIGRATIONS } from 'storage/migrations';

function applyMigrations(database) {
  const schemaVersion = database.queryRow('PRAGMA user_version').user_version;
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(`user_version must be at most ${MIGRATIONS.length}, got ${schemaVersion}`);
  }
  for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
    database.runTransaction(() => {
      MIGRATIONS[index].forEach(statement => database.execute(statement));
      database.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Opens and migrates the journal. On failure the file is closed and left as it was. */
export async function openJournal(databaseDriver) {
  const database = createDatabase(await databaseDriver.openDatabase(DATABASE_PATH));
  try {
    database.execute('PRAGMA foreign_keys = ON');
    // Zeroes freed cells, so a find that becomes secret leaves no plaintext in the file.
    database.execute('PRAGMA secure_delete = ON');
    applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
