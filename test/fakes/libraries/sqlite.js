import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';

function toSqliteValue(value) {
  if (value instanceof ArrayBuffer) {
    return new Uint8Array(value);
  }
  if (value !== null && !['boolean', 'number', 'string'].includes(typeof value)) {
    throw new TypeError(`a parameter must be null, a boolean, a number, a string or an ArrayBuffer, got ${value}`);
  }
  // The library binds every whole number as INTEGER; node-sqlite3-wasm binds one beyond 32 bits as REAL.
  return Number.isSafeInteger(value) ? BigInt(value) : value;
}

const toResultEntry = ([column, value]) => [column, ArrayBuffer.isView(value) ? new Uint8Array(value).buffer : value];

/**
 * `NitroSQLite` of react-native-nitro-sqlite on real SQLite. Blobs are ArrayBuffers. A `name` opens once at a time,
 * whatever its `location`, and stays open when the platform object is replaced, as it does across a reload.
 */
export function createFakeNitroSqlite(documentsPath) {
  const databasesByName = new Map();
  let processFaults = null;

  function closeDatabase(name) {
    databasesByName.get(name).close();
    databasesByName.delete(name);
  }

  return {
    native: { close: closeDatabase },
    /** Ties the connections to the process of the fault injector `faults`. */
    attachProcess(faults) {
      processFaults = faults;
      faults.addExitHandler(() => [...databasesByName.keys()].forEach(closeDatabase));
    },
    open({ name, location }) {
      if (databasesByName.has(name)) {
        throw new Error(`Database ${name} is already open. There is already a connection to the database.`);
      }
      const sqlite = new Database(path.join(documentsPath, location, name));
      sqlite.exec('PRAGMA synchronous = OFF');
      databasesByName.set(name, sqlite);
      return {
        execute(sql, parameters = []) {
          processFaults?.assertAlive();
          const rows = sqlite.all(sql, parameters.map(toSqliteValue));
          return { rows: { _array: rows.map(row => Object.fromEntries(Object.entries(row).map(toResultEntry))) } };
        },
        close: () => closeDatabase(name)
      };
    }
  };
}
