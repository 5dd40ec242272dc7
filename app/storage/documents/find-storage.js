import { stageAttachments } from 'storage/documents/attachment-files';
import { decodeDocument, encodeDocument, readEncryptionKey } from 'storage/documents/document-codec';
import { deleteDocument, readDocument, writeDocument } from 'storage/documents/document-repository';
import { deleteFind, readFind, writeFind } from 'storage/finds/find-repository';
import { VaultClosedError } from 'storage/secrets/vault';
import { listNearbyWaypointIds, setWaypointFlags } from 'storage/secrets/waypoint-flags';

// Operations on a find wherever it is stored: the `finds` table when ordinary, `documents` when secret.

function deleteFindRows({ database, vault }, findId) {
  if (readDocument(database, 'find', findId) && readEncryptionKey(database, true) && !vault.isOpen()) {
    throw new VaultClosedError(`secret find ${findId} cannot be replaced or deleted while locked`);
  }
  deleteFind(database, findId);
  deleteDocument(database, 'find', findId);
  deleteDocument(database, 'draft', findId);
}

/** Resolves to the find, or to null when there is none. */
export async function loadFind(dependencies, findId) {
  const row = readDocument(dependencies.database, 'find', findId);
  return row ? decodeDocument(dependencies, row) : readFind(dependencies.database, findId);
}

/**
 * Stores `find` in place of its earlier version and its draft, inside `mediaStore.runWrite`. Resolves to the stored
 * find, which lacks any unsaved attachment whose file could not be written.
 */
export async function storeFind(dependencies, find, writeFile) {
  const { database } = dependencies;
  const publicKey = readEncryptionKey(database, find.isSecret);
  const attachments = await stageAttachments(dependencies, { value: find, publicKey, writeFile });
  const storedFind = { ...find, attachments: attachments.map(({ isUnsaved, ...attachment }) => attachment) };
  const documentRow =
    find.isSecret && (await encodeDocument({ kind: 'find', value: storedFind, isSecret: true, publicKey }));
  database.runTransaction(() => {
    deleteFindRows(dependencies, find.id);
    if (documentRow) {
      writeDocument(database, documentRow);
      setWaypointFlags(database, listNearbyWaypointIds(database, find), true);
    } else {
      writeFind(database, storedFind);
    }
  });
  return storedFind;
}

/** Deletes a find with its draft and queues their files. */
export function deleteStoredFind(dependencies, findId) {
  dependencies.database.runTransaction(() => deleteFindRows(dependencies, findId));
}
