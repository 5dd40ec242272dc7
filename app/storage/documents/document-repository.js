/** `kind` is 'find' or 'draft'. */
export function readDocument(database, kind, findId) {
  return database.queryRow('SELECT * FROM documents WHERE kind = ? AND findId = ?', [kind, findId]);
}

/** Returns up to `limit` secret finds' rows, in `findId` order after `afterFindId`. */
export function listFindDocuments(database, afterFindId, limit) {
  return database.execute("SELECT * FROM documents WHERE kind = 'find' AND findId > ? ORDER BY findId LIMIT ?", [
    afterFindId,
    limit
  ]);
}

/** Returns the rows of secret finds and secret drafts. */
export function listSecretDocuments(database) {
  return database.execute('SELECT * FROM documents WHERE isSecret');
}

/** Returns `{ findId, isEncrypted }` for each draft, readable ones first. */
export function listDrafts(database) {
  return database.execute("SELECT findId, isEncrypted FROM documents WHERE kind = 'draft' ORDER BY isEncrypted");
}

export function deleteDocument(database, kind, findId) {
  database.execute('DELETE FROM documents WHERE kind = ? AND findId = ?', [kind, findId]);
}

/** Inserts or replaces a row from `encodeDocument`. A `trackId` whose track has been deleted is stored as null. */
export function writeDocument(database, { kind, findId, trackId, isSecret, isEncrypted, content, filePaths }) {
  database.runTransaction(() => {
    deleteDocument(database, kind, findId);
    database.execute('INSERT INTO documents VALUES (?, ?, (SELECT id FROM tracks WHERE id = ?), ?, ?, ?)', [
      kind,
      findId,
      trackId,
      isSecret,
      isEncrypted,
      content
    ]);
    filePaths.forEach(filePath => database.insertRow('document_files', { kind, findId, filePath }));
  });
}
