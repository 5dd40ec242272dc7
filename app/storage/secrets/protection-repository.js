const PROTECTION_ROW_ID = 1;

/** Returns the row of the `protection` table, or null while protection is off. */
export function readProtection(database) {
  return database.queryRow('SELECT * FROM protection');
}

export function insertProtection(database, row) {
  database.insertRow('protection', { id: PROTECTION_ROW_ID, ...row });
}

export function updateProtection(database, changes) {
  database.updateRow('protection', PROTECTION_ROW_ID, changes);
}

export function deleteProtection(database) {
  database.execute('DELETE FROM protection');
}
