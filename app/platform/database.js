import { createParentDirectory, DATA_DIRECTORY } from './data-directory';

const toBindValue = value => (value instanceof Uint8Array ? new Uint8Array(value).buffer : (value ?? null));

function convertBlobs(row) {
  for (const column in row) {
    if (row[column] instanceof ArrayBuffer) {
      row[column] = new Uint8Array(row[column]);
    }
  }
  return row;
}

/** Uses only the synchronous API of react-native-nitro-sqlite, which throws while an asynchronous call is pending. */
export function createDatabaseAdapter({ openSqlite, FileSystem }) {
  return {
    async openDatabase(relativePath) {
      await createParentDirectory(FileSystem, relativePath);
      const pathSegments = [DATA_DIRECTORY, ...relativePath.split('/')];
      const connection = openSqlite({ name: pathSegments.pop(), location: pathSegments.join('/') });
      // SQLite finds no writable temporary directory on Android, so a large sort or statement journal would fail.
      connection.execute('PRAGMA temp_store = MEMORY');
      return {
        execute: (sql, parameters) =>
          connection.execute(sql, parameters.map(toBindValue)).rows._array.map(convertBlobs),
        close: async () => connection.close()
      };
    }
  };
}
