import { createParentDirectory, DATA_DIRECTORY } from './data-directory';

/**
 * @typedef {object} DatabaseDriver
 * @property {(path: string) => Promise<{ execute: (sql: string, parameters: any[]) => object[], close: Function }>}
 *   openDatabase Opens or creates a database in the data directory; each path has one connection at a time. For a
 *   snapshot, execute `VACUUM INTO ?` with the absolute path of a new file in an existing directory.
 */

const toBindValue = value => (value instanceof Uint8Array ? new Uint8Array(value).buffer : (value ?? null));

function convertBlobs(row) {
  for (const column in row) {
    if (row[column] instanceof ArrayBuffer) {
      row[column] = new Uint8Array(row[column]);
    }
  }
  return row;
}

/**
 * Uses only the synchronous API of react-native-nitro-sqlite, which throws while an asynchronous call is pending.
 * @returns {DatabaseDriver}
 */
export function createDatabaseAdapter({ NitroSQLite, FileSystem }) {
  const openPaths = new Set();

  function openConnection(path) {
    // The library identifies a connection by `name` alone, so it holds the whole path.
    const options = { name: path, location: DATA_DIRECTORY };
    try {
      return NitroSQLite.open(options);
    } catch (error) {
      if (openPaths.has(path) || !error.message.includes('is already open')) {
        throw error;
      }
      // A native connection outlives the JavaScript runtime that opened it, as on a reload.
      NitroSQLite.native.close(path);
      return NitroSQLite.open(options);
    }
  }

  return {
    async openDatabase(path) {
      await createParentDirectory(FileSystem, path);
      const connection = openConnection(path);
      openPaths.add(path);
      // SQLite finds no writable temporary directory on Android, so a large sort would fail in any database.
      connection.execute('PRAGMA temp_store = MEMORY');
      return {
        execute: (sql, parameters) =>
          connection.execute(sql, parameters.map(toBindValue)).rows._array.map(convertBlobs),
        close: async () => openPaths.delete(path) && connection.close()
      };
    }
  };
}
