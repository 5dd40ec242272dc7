const PROTECTION_ROW_ID = 1;

/** Returns the row of the `protection` table, or null while protection is off. */
export function readProtection(database) {
  return database.queryRow('SELECT * FROM protection');
}

/** Returns the key that secret records are encrypted to, or null while protection is off. */
export function readPublicKey(database) {
  return database.queryRow('SELECT publicKey FROM protection')?.publicKey ?? null;
}

export function insertProtection(database, row) {
  database.insertRow('protection', { id: PROTECTION_ROW_ID, ...row });
}

export function updateProtection(database, changes) {
  database.updateRow('protection', PROTECTION_ROW_ID, changes);
}

export function deleteProtection(database) {
  database.execute('DELETE FROM protection');
  database.execute("DELETE FROM documents WHERE kind = 'recovery-code'");
}
