/** Keeps a statement of 9 columns under SQLite's historical limit of 999 parameters. */
const INSERT_BATCH_SIZE = 100;

export const createPlaceholders = values => `(${values.map(() => '?')})`;

function rethrowError(error) {
  throw error;
}

/**
 * Wraps a platform connection, whose `execute(sql, parameters)` synchronously returns rows.
 * Parameters are null, booleans, numbers, strings and Uint8Arrays; booleans are read back as 0 and 1.
 * Table names and the keys of rows are identifiers from the source code, never user input.
 * @param {(error: Error) => void} recoverFromError Receives the error of a statement or of a rolled-back transaction.
 *   If it returns, that statement or transaction runs once more.
 */
export function createDatabase(connection, recoverFromError = rethrowError) {
  const columnNamesByTable = new Map();
  let isInTransaction = false;

  function runWithRecovery(operation) {
    try {
      return operation();
    } catch (error) {
      recoverFromError(error);
      return operation();
    }
  }

  function execute(sql, parameters = []) {
    return isInTransaction
      ? connection.execute(sql, parameters)
      : runWithRecovery(() => connection.execute(sql, parameters));
  }

  function runOuterTransaction(operation) {
    connection.execute('BEGIN IMMEDIATE', []);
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

  function listColumnNames(table) {
    if (!columnNamesByTable.has(table)) {
      const columns = execute('SELECT name FROM pragma_table_info(?)', [table.split('.').at(-1)]);
      columnNamesByTable.set(
        table,
        columns.map(column => column.name)
      );
    }
    return columnNamesByTable.get(table);
  }

  /** Every row has the keys of the first. */
  function insertRows(table, rows, conflictClause = '') {
    const columns = Object.keys(rows[0] ?? {});
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      const batch = rows.slice(start, start + INSERT_BATCH_SIZE);
      execute(
        `INSERT INTO ${table} (${columns}) VALUES ${batch.map(() => createPlaceholders(columns))} ${conflictClause}`,
        batch.flatMap(row => columns.map(column => row[column]))
      );
    }
  }

  return {
    execute,
    insertRows,
    insertRow: (table, row) => insertRows(table, [row]),
    close: () => connection.close(),
    queryRow: (sql, parameters) => execute(sql, parameters)[0] ?? null,

    /** Sets the columns in `changes` on the row with `id`. */
    updateRow(table, id, changes) {
      const assignments = Object.keys(changes).map(column => `${column} = ?`);
      execute(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...Object.values(changes), id]);
    },

    /**
     * Stores the members of `record` that are columns of `table` as the row with its `id`. The other columns get their
     * defaults. Unlike INSERT OR REPLACE, it does not cascade to the rows that reference this one.
     */
    upsertRow(table, record) {
      const columns = listColumnNames(table);
      const entries = columns.filter(column => record[column] !== undefined).map(column => [column, record[column]]);
      const assignments = columns.filter(column => column !== 'id').map(column => `${column} = excluded.${column}`);
      insertRows(table, [Object.fromEntries(entries)], `ON CONFLICT (id) DO UPDATE SET ${assignments}`);
    },

    /** Runs the synchronous `operation` atomically. A nested call joins the outer transaction. */
    runTransaction: operation => (isInTransaction ? operation() : runWithRecovery(() => runOuterTransaction(operation)))
  };
}
