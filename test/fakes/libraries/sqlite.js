import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';

function toSqliteValue(value) {
  if (value instanceof ArrayBuffer) {
    return new Uint8Array(value);
  }
  if (value !== null && !['boolean', 'number', 'string'].includes(typeof value)) {
    throw new TypeError(`a parameter must be null, a boolean, a number, a string or an ArrayBuffer, got ${value}`);
  }
  return value;
}

const toResultEntry = ([column, value]) => [column, ArrayBuffer.isView(value) ? new Uint8Array(value).buffer : value];

/** `open` of react-native-nitro-sqlite on real SQLite. Blobs are ArrayBuffers, and a name opens once at a time. */
export function createFakeOpenSqlite(documentsPath) {
  const openNames = new Set();
  return ({ name, location }) => {
    if (openNames.has(name)) {
      throw new Error(`Database ${name} is already open`);
    }
    const sqlite = new Database(path.join(documentsPath, location, name));
    sqlite.exec('PRAGMA synchronous = OFF');
    openNames.add(name);
    return {
      execute(sql, parameters = []) {
        const rows = sqlite.all(sql, parameters.map(toSqliteValue));
        return { rows: { _array: rows.map(row => Object.fromEntries(Object.entries(row).map(toResultEntry))) } };
      },
      close() {
        openNames.delete(name);
        sqlite.close();
      }
    };
  };
}
