import { JSON_LIST } from 'storage/database';
import { upsertBySecrecy } from 'storage/secrets/secret-tables';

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

export function insertAttachments(database, ownerColumn, owners) {
  const rows = owners.flatMap(({ id, isSecret, attachments }) =>
    attachments.map(attachment => ({ ...attachment, [ownerColumn]: id, isSecret }))
  );
  for (const kind of listKinds(ownerColumn)) {
    upsertBySecrecy(
      database,
      KINDS[kind].table,
      rows.filter(row => row.kind === kind)
    );
  }
}

/** The rows of an ordinary owner are deleted by their foreign keys. */
export function deleteSecretAttachments(database, ownerColumn, ownerIds) {
  for (const kind of listKinds(ownerColumn)) {
    const sql = `DELETE FROM temp.secret_${KINDS[kind].table} WHERE ${ownerColumn} IN ${JSON_LIST}`;
    database.execute(sql, [JSON.stringify(ownerIds)]);
  }
}
