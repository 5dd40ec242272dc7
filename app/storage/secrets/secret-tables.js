// Each of these tables has an in-memory twin, `temp.secret_<table>`, that holds the secret records while unlocked, and
// a view `visible_<table>` over both. Queries read the views, so a lock only has to empty the twins.
const TABLES = ['finds', 'photos', 'voice_notes', 'tracks', 'waypoints'];

export const getTableName = (table, isSecret) => (isSecret ? `temp.secret_${table}` : table);

/** A twin has its table's columns and indexes. Each view also has `isSecret`, and `seq`, the rowid within either table. */
export function createSecretTables(database) {
  const indexes = database.execute("SELECT tbl_name, sql FROM sqlite_schema WHERE sql LIKE 'CREATE INDEX %'");
  for (const table of TABLES) {
    const columns = database.execute(`PRAGMA table_info(${table})`);
    const definitions = columns.map(({ name, type, dflt_value }) => `${name} ${type} DEFAULT ${dflt_value}`);
    const names = columns.map(column => column.name).filter(name => name !== 'isSecret');
    const ordinaryCondition = names.length < columns.length ? 'WHERE NOT isSecret' : '';
    // secretPositionKey names the secret position that a track passes, so that sorting need not decrypt its points.
    database.execute(`CREATE TABLE temp.secret_${table} (${definitions}, secretPositionKey TEXT, PRIMARY KEY (id))`);
    database.execute(
      `CREATE VIEW temp.visible_${table} AS
      SELECT ${names}, 0 AS isSecret, rowid AS seq FROM main.${table} ${ordinaryCondition}
      UNION ALL SELECT ${names}, 1, rowid FROM secret_${table}`
    );
    indexes
      .filter(index => index.tbl_name === table)
      .forEach(({ sql }) =>
        database.execute(sql.replace(/INDEX (\w+)\s+ON "?(\w+)"?/, 'INDEX temp.secret_$1 ON secret_$2'))
      );
  }
  database.execute('PRAGMA temp.secure_delete = ON');
}

export function clearSecretTables(database) {
  TABLES.forEach(table => database.execute(`DELETE FROM ${getTableName(table, true)}`));
}

/** Stores each of `rows` in `table` or in its twin, by its `isSecret`. */
export function upsertBySecrecy(database, table, rows) {
  for (const isSecret of [false, true]) {
    database.upsertRows(
      getTableName(table, isSecret),
      rows.filter(row => Boolean(row.isSecret) === isSecret)
    );
  }
}
