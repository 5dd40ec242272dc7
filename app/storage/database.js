/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

/** A list for `IN` whose one parameter is a JSON array, so that it may have any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export const createPlaceholders = values => `(${values.map(() => '?')})`;

export const splitIntoBatches = (values, batchSize = INSERT_BATCH_SIZE) =>
  Array.from({ length: Math.ceil(values.length / batchSize) }, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize)
  );

function createUpsertClause(columns) {
  const assignments = columns.filter(column => column !== 'id').map(column => `${column} = excluded.${column}`);
  return `ON CONFLICT (id) DO UPDATE SET ${assignments}`;
}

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
  const defaultRowsByTable = new Map();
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

  /** Returns the default value of each column of `table`. */
  function getDefaultRow(table) {
    if (!defaultRowsByTable.has(table)) {
      const columns = execute(`PRAGMA table_info(${table.split('.').at(-1)})`);
      const [row] = execute(`SELECT ${columns.map(({ name, dflt_value }) => `${dflt_value} AS ${name}`)}`);
      defaultRowsByTable.set(table, row);
    }
    return defaultRowsByTable.get(table);
  }

  /** Stores the members of `records` that are columns of `table`. The other columns get their defaults. */
  function insertRows(table, records, createConflictClause = () => '') {
    for (const batch of splitIntoBatches(records)) {
      const defaultRow = getDefaultRow(table);
      const columns = Object.keys(defaultRow);
      const parameters = [];
      batch.forEach(record => columns.forEach(column => parameters.push(record[column] ?? defaultRow[column])));
      const tuples = Array(batch.length).fill(createPlaceholders(columns));
      execute(`INSERT INTO ${table} VALUES ${tuples} ${createConflictClause(columns)}`, parameters);
    }
  }

  /** Replaces each row by its `id`. Unlike INSERT OR REPLACE, it does not cascade to the rows that reference it. */
  const upsertRows = (table, records) => insertRows(table, records, createUpsertClause);

  return {
    execute,
    insertRows,
    upsertRows,
    insertRow: (table, record) => insertRows(table, [record]),
    upsertRow: (table, record) => upsertRows(table, [record]),
    close: () => connection.close(),
    queryRow: (sql, parameters) => execute(sql, parameters)[0] ?? null,

    /** Sets the columns in `changes` on the row with `id`. */
    updateRow(table, id, changes) {
      const assignments = Object.keys(changes).map(column => `${column} = ?`);
      execute(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...Object.values(changes), id]);
    },

    /** Runs the synchronous `operation` atomically. A nested call joins the outer transaction. */
    runTransaction: operation => (isInTransaction ? operation() : runWithRecovery(() => runOuterTransaction(operation)))
  };
}
