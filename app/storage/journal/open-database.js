import { DATABASE_PATH } from 'config/constants';
import { NewerFormatError } from 'helpers/encryption/errors';
import { MEDIA_DIRECTORY } from 'storage/attachments/media-store';
import { createDatabase } from 'storage/database';
import { isCorruptionError, JournalDamagedError } from 'storage/errors';
import { DISCLAIMER_FLAG, readFlag } from 'storage/flags';
import { MIGRATIONS } from 'storage/migrations';
import { ARCHIVE_DIRECTORY } from 'storage/region/archive-files';
import { rebuildIndexes } from './rebuild-indexes';

const readSchemaVersion = database => database.queryRow('PRAGMA user_version').user_version;

const createDamageError = (reason, cause) =>
  new JournalDamagedError(`${DATABASE_PATH} is damaged: ${reason}`, { cause });

/**
 * Applies each missing element of `migrations` in a transaction of its own, and leaves foreign keys on.
 * @throws {NewerFormatError}
 */
export function applyMigrations(database, migrations = MIGRATIONS) {
  const schemaVersion = readSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new NewerFormatError(`user_version must be at most ${migrations.length}, got ${schemaVersion}`);
  }
  // With foreign keys on, dropping a table in order to rebuild it would cascade to its children.
  database.execute('PRAGMA foreign_keys = OFF');
  for (let index = schemaVersion; index < migrations.length; index += 1) {
    database.runTransaction(() => {
      migrations[index].forEach(statement => database.execute(statement));
      const [violation] = database.execute('PRAGMA foreign_key_check');
      if (violation) {
        throw new JournalDamagedError(
          `migration ${index + 1} left a row of ${violation.table} without its row of ${violation.parent}`
        );
      }
      database.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
  database.execute('PRAGMA foreign_keys = ON');
}

/** Returns the `recoverFromError` of `createDatabase`, which repairs a broken index and reports any other corruption. */
function createCorruptionHandler(connection) {
  let damageError = null;
  return error => {
    if (!isCorruptionError(error)) {
      throw error;
    }
    try {
      damageError || rebuildIndexes(createDatabase(connection));
    } catch (cause) {
      if (!isCorruptionError(cause)) {
        throw cause;
      }
      damageError = createDamageError(cause.message, cause);
    }
    if (damageError) {
      throw damageError;
    }
  };
}

/** Throws when an empty database cannot be a new journal. A phone's backup can restore the flag without any file. */
async function assertJournalIsNew({ files, keyValueStorage }, isFilePresent) {
  const otherFiles = (await Promise.all([MEDIA_DIRECTORY, ARCHIVE_DIRECTORY].map(files.listFiles))).flat();
  if (otherFiles.length > 0 || (isFilePresent && (await readFlag(keyValueStorage, DISCLAIMER_FLAG)))) {
    throw createDamageError(`it is empty, beside ${otherFiles.length} other files`);
  }
}

/** SQLite reads the missing end of a last page as zeros, with no error. */
async function assertWholePages(files, database) {
  const sizeBytes = await files.getFileSize(DATABASE_PATH);
  if (sizeBytes % database.queryRow('PRAGMA page_size').page_size > 0) {
    throw createDamageError(`it is truncated at ${sizeBytes} bytes`);
  }
}

/** Opens and migrates the journal's database. On failure the file is closed, and nothing is deleted. */
export async function openDatabase(platform) {
  const isFilePresent = (await platform.files.getFileSize(DATABASE_PATH)) !== null;
  const connection = await platform.databaseDriver.openDatabase(DATABASE_PATH).catch(error => {
    throw isCorruptionError(error) ? createDamageError(error.message, error) : error;
  });
  const database = createDatabase(connection, createCorruptionHandler(connection));
  try {
    // Zeroes freed cells, so a record that becomes secret leaves no plaintext in the file.
    database.execute('PRAGMA secure_delete = ON');
    // Decrypted records live in temporary tables, which must never spill into a file.
    database.execute('PRAGMA temp_store = MEMORY');
    if (readSchemaVersion(database) === 0) {
      await assertJournalIsNew(platform, isFilePresent);
    }
    await assertWholePages(platform.files, database);
    applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
