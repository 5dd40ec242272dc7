/**
 * Rebuilds every index from its table in one transaction, and throws without changing anything when a table is
 * unreadable. REINDEX alone would first walk the broken index to free its pages, so each gets an empty tree instead.
 */
export function rebuildIndexes(database) {
  const listNames = type =>
    database.execute('SELECT name FROM main.sqlite_schema WHERE type = ?', [type]).map(row => row.name);

  try {
    database.runTransaction(() => {
      listNames('table').forEach(table => database.execute(`SELECT COUNT(*) FROM main."${table}" NOT INDEXED`));
      const indexNames = listNames('index');
      indexNames.forEach((name, index) =>
        database.execute(`CREATE TABLE empty_${index} (id PRIMARY KEY) WITHOUT ROWID`)
      );
      database.execute('PRAGMA writable_schema = ON');
      indexNames.forEach((name, index) => {
        database.execute(
          'UPDATE sqlite_master SET rootpage = (SELECT rootpage FROM sqlite_master WHERE name = ?) WHERE name = ?',
          [`empty_${index}`, name]
        );
        database.execute('DELETE FROM sqlite_master WHERE name = ?', [`empty_${index}`]);
      });
      database.execute('PRAGMA writable_schema = RESET');
      indexNames.forEach(name => database.execute(`REINDEX main."${name}"`));
    });
  } finally {
    database.execute('PRAGMA writable_schema = RESET');
  }
  // The old trees' pages are unreachable, so `secure_delete` would never zero the positions in them.
  database.execute('VACUUM');
}
