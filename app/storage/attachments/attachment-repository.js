import { deleteRows, getTableName } from 'storage/secrets/secret-tables';

const KINDS = {
  photo: { table: 'photos', columns: 'width, height, takenAt' },
  voice: { table: 'voice_notes', columns: 'durationSec, createdAt' }
};

/** `ownerColumn` is 'findId' or 'waypointId'. */
const listKinds = ownerColumn => (ownerColumn === 'findId' ? ['photo', 'voice'] : ['voice']);

/** @returns {import('types').Attachment[]} */
export function readAttachments(database, ownerColumn, ownerId) {
  return listKinds(ownerColumn).flatMap(kind =>
    database.execute(
      `SELECT id, '${kind}' AS kind, filePath, ${KINDS[kind].columns} FROM visible_${KINDS[kind].table}
      WHERE ${ownerColumn} = ? ORDER BY seq`,
      [ownerId]
    )
  );
}

export function insertAttachments(database, ownerColumn, { id, isSecret, attachments }) {
  attachments.forEach(attachment =>
    database.upsertRow(getTableName(KINDS[attachment.kind].table, isSecret), { ...attachment, [ownerColumn]: id })
  );
}

/** The rows of an ordinary owner are deleted by their foreign keys. */
export function deleteSecretAttachments(database, ownerColumn, ownerId) {
  listKinds(ownerColumn).forEach(kind =>
    deleteRows(database, { table: KINDS[kind].table, isSecret: true, column: ownerColumn }, ownerId)
  );
}
