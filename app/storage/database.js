/**
 * Wraps a platform connection, whose `execute(sql, parameters)` synchronously returns rows.
 * Parameters are null, booleans, numbers, strings and Uint8Arrays; booleans are read back as 0 and 1.
 */
export function createDatabase(connection) {
  let isInTransaction = false;

  const execute = (sql, parameters = []) => connection.execute(sql, parameters);

  return {
    execute,
    close: () => connection.close(),
    queryRow: (sql, parameters) => execute(sql, parameters)[0] ?? null,

    /** `table` and the keys of `row` are identifiers from the source code, never user input. */
    insertRow(table, row) {
      const columns = Object.keys(row);
      execute(`INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`, Object.values(row));
    },

    /** Sets the columns in `changes` on the row with `id`. The identifiers are restricted as in `insertRow`. */
    updateRow(table, id, changes) {
      const assignments = Object.keys(changes).map(column => `${column} = ?`);
      execute(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...Object.values(changes), id]);
    },

    /** Runs the synchronous `operation` atomically. A nested call joins the outer transaction. */
    runTransaction(operation) {
      if (isInTransaction) {
        return operation();
      }
      execute('BEGIN IMMEDIATE');
      isInTransaction = true;
      try {
        const result = operation();
        execute('COMMIT');
        return result;
      } catch (error) {
        try {
          execute('ROLLBACK');
        } catch {
          // SQLite has already rolled back after SQLITE_FULL; `error` is the one to report.
        }
        throw error;
      } finally {
        isInTransaction = false;
      }
    }
  };
}
