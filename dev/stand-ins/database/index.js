import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { DATABASE_PATH } from 'config/constants';
import { diskStore } from '../files';
import { createDurableConnection } from './durable-connection';

function executeStatement(sqlite, sql, parameters) {
  const statement = sqlite.prepare(sql);
  try {
    statement.bind(parameters.map(value => value ?? null));
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js has its own file system, so the target is an empty database there, which is then copied to the disk. */
function executeVacuumInto(sqlite, Database, absolutePath) {
  const target = new Database(new Uint8Array(0));
  executeStatement(sqlite, 'VACUUM INTO ?', [`/${target.filename}`]);
  // IndexedDB runs requests in order, so any later read finds the file.
  set(absolutePath.slice(1), target.export(), diskStore);
  target.close();
  return [];
}

/**
 * SQLite in memory over the simulated disk. The journal is durable at each commit; any other database, such as a tile
 * archive, is written when it is closed. A full disk leaves room for the journal's small writes.
 */
export function createDatabaseStandIn({ deviceState }) {
  const sqlJsPromise = initSqlJs({ locateFile: () => wasmUrl });
  return {
    async openDatabase(path) {
      const { Database } = await sqlJsPromise;
      const sqlite = new Database(await get(path, diskStore));
      const execute = (sql, parameters = []) =>
        sql === 'VACUUM INTO ?'
          ? executeVacuumInto(sqlite, Database, parameters[0])
          : executeStatement(sqlite, sql, parameters);
      const writeSnapshot = () => set(path, sqlite.export(), diskStore);
      if (path === DATABASE_PATH) {
        return createDurableConnection({ execute, writeSnapshot });
      }
      return {
        execute(sql, parameters) {
          if (deviceState.get('isDiskFull') && /^\s*INSERT/i.test(sql)) {
            throw new Error('database or disk is full');
          }
          return execute(sql, parameters);
        },
        async close() {
          if (execute('SELECT total_changes() AS changeCount')[0].changeCount > 0) {
            await writeSnapshot();
          }
          sqlite.close();
        }
      };
    }
  };
}
