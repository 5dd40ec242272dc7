import { JSON_LIST } from 'storage/database';
import { listTrackPoints } from 'storage/tracks/track-points';
import { resolveTrackIds } from 'storage/tracks/track-repository';
import { decodeDocument } from './document-codec';

export function hasDocument(database, kind, id) {
  return database.queryRow('SELECT 1 FROM documents WHERE kind = ? AND id = ?', [kind, id]) !== null;
}

/** Returns those of `ids` that have a document of `kind`. */
export function filterDocumentIds(database, kind, ids) {
  const sql = `SELECT id FROM documents WHERE kind = ? AND id IN ${JSON_LIST}`;
  return ids.length > 0 ? database.execute(sql, [kind, JSON.stringify(ids)]).map(row => row.id) : [];
}

/** Resolves to the value of a document, or to null when there is none. */
export async function loadDocument(context, kind, id) {
  const row = context.database.queryRow('SELECT * FROM documents WHERE kind = ? AND id = ?', [kind, id]);
  return row && decodeDocument(context, row);
}

/** Resolves to the points of a track, from its document if it is secret. */
export async function loadTrackPoints(context, id) {
  return (await loadDocument(context, 'track-points', id))?.points ?? listTrackPoints(context.database, id);
}

/** Queues the document's files for deletion. */
export function deleteDocument(database, kind, id) {
  database.execute('DELETE FROM documents WHERE kind = ? AND id = ?', [kind, id]);
}

/** Inserts rows from `encodeDocument`. */
export function insertDocuments(database, rows) {
  const fileRows = rows.flatMap(({ kind, id, filePaths }) => filePaths.map(filePath => ({ kind, id, filePath })));
  database.insertRows('documents', resolveTrackIds(database, rows));
  database.insertRows('document_files', fileRows);
}

/** Inserts or replaces a row from `encodeDocument`. */
export function writeDocument(database, row) {
  database.runTransaction(() => {
    deleteDocument(database, row.kind, row.id);
    insertDocuments(database, [row]);
  });
}
