import { deleteSecretAttachments, insertAttachments } from 'storage/attachments/attachment-repository';
import { JSON_LIST } from 'storage/database';
import { filterDocumentIds } from 'storage/documents/document-repository';
import { createFindRows } from 'storage/finds/find-repository';
import { upsertBySecrecy } from 'storage/secrets/secret-tables';

// Each function takes many records, because preparing a statement costs more than running it.

/** Each is a kind of document, and names the table `<kind>s`. */
export const RECORD_KINDS = ['find', 'waypoint', 'track'];

export const listIds = records => records.map(record => record.id);

/** Writes the rows that the `visible_*` views show. A find or waypoint must have none yet. */
export function insertRecordRows(database, kind, records) {
  upsertBySecrecy(database, `${kind}s`, kind === 'find' ? createFindRows(database, records) : records);
  if (kind !== 'track') {
    insertAttachments(database, `${kind}Id`, records);
  }
}

/**
 * Deletes records in whichever form they are stored, and queues their files. A row of `tracks` stays, because finds and
 * waypoints reference it.
 */
export function deleteRecords(database, kind, ids) {
  const secretIds = filterDocumentIds(database, kind, ids);
  const deleteRows = (table, condition = 'TRUE') =>
    database.execute(`DELETE FROM ${table} WHERE ${condition} AND id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  if (secretIds.length < ids.length && kind !== 'track') {
    deleteRows(`${kind}s`);
  }
  if (secretIds.length > 0) {
    deleteRows('documents', `kind = '${kind}'`);
    deleteRows(`temp.secret_${kind}s`);
    if (kind === 'track') {
      deleteRows('documents', "kind = 'track-points'");
    } else {
      deleteSecretAttachments(database, `${kind}Id`, secretIds);
    }
  }
}
