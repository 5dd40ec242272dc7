import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';

/** Captures the kind of a write, such as `INSERT INTO finds` or `COMMIT`. Temporary tables are in memory. */
const WRITE_PATTERN = /^\s*(COMMIT|VACUUM INTO|(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM) (?!temp\.)\w+)/;

/** Real SQLite on real files below `directory`. */
export function createFakeDatabaseDriver({ directory, faults }) {
  return {
    async openDatabase(relativePath) {
      faults.assertAlive();
      const filePath = path.join(directory, relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      const sqlite = new Database(filePath);
      const closeSqlite = () => sqlite.isOpen && sqlite.close();
      faults.addExitHandler(closeSqlite);
      try {
        // node-sqlite3-wasm locks by creating a directory, which would dominate the time of every query.
        sqlite.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE');
        // A killed process loses nothing that it has handed to the OS, so fsync would only cost time here.
        sqlite.exec('PRAGMA synchronous = OFF');
      } catch (error) {
        closeSqlite();
        throw error;
      }
      return {
        execute(sql, parameters) {
          const writeKind = WRITE_PATTERN.exec(sql)?.[1];
          writeKind ? faults.beginWrite(writeKind) : faults.assertAlive();
          return sqlite.all(
            sql,
            parameters.map(value => value ?? null)
          );
        },
        close: async () => closeSqlite()
      };
    }
  };
}
