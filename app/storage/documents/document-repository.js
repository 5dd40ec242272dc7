import { resolveTrackId } from 'storage/tracks/track-repository';
import { decodeDocument } from './document-codec';

export function hasDocument(database, kind, id) {
  return database.queryRow('SELECT 1 FROM documents WHERE kind = ? AND id = ?', [kind, id]) !== null;
}

/** Resolves to the value of a document, or to null when there is none. */
export async function loadDocument(context, kind, id) {
  const row = context.database.queryRow('SELECT * FROM documents WHERE kind = ? AND id = ?', [kind, id]);
  return row && decodeDocument(context, row);
}

/** Returns up to `limit` rows of `kind`, in `id` order after `afterId`. */
export function listDocuments(database, kind, { afterId = '', limit = -1 } = {}) {
  return database.execute('SELECT * FROM documents WHERE kind = ? AND id > ? ORDER BY id LIMIT ?', [
    kind,
    afterId,
    limit
  ]);
}

/** Queues the document's files for deletion. */
export function deleteDocument(database, kind, id) {
  database.execute('DELETE FROM documents WHERE kind = ? AND id = ?', [kind, id]);
}

/** Inserts or replaces a row from `encodeDocument`. */
export function writeDocument(database, { filePaths, ...row }) {
  const { kind, id } = row;
  database.runTransaction(() => {
    deleteDocument(database, kind, id);
    database.insertRow('documents', { ...row, trackId: resolveTrackId(database, row.trackId) });
    filePaths.forEach(filePath => database.insertRow('document_files', { kind, id, filePath }));
  });
}
