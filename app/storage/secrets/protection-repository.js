/** Returns the row of the `protection` table, or null while protection is off. */
export function readProtection(database) {
  return database.queryRow('SELECT * FROM protection');
}

export function insertProtection(database, row) {
  database.insertRow('protection', { id: 1, ...row });
}

export function updateProtection(database, changes) {
  database.execute(
    `UPDATE protection SET ${Object.keys(changes).map(column => `${column} = ?`)}`,
    Object.values(changes)
  );
}

export function deleteProtection(database) {
  database.execute('DELETE FROM protection');
}
