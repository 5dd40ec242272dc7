import { createDamageError, parseBackupValue, SNAPSHOT_NAME, SNAPSHOT_TABLES } from 'helpers/transfer/backup-format';
import { TransferError } from 'helpers/transfer/transfer-error';
import { createDatabase } from 'storage/database';
import { MIGRATIONS } from 'storage/migrations';

/** Resolves to `operation(database)` on a database other than the journal's. */
export async function runWithDatabase({ databaseDriver }, path, operation) {
  const database = createDatabase(await databaseDriver.openDatabase(path));
  try {
    return await operation(database);
  } finally {
    await database.close();
  }
}

export function assertSupportedVersion(name, version, maxVersion) {
  if (version > maxVersion) {
    const message = `the backup is from a newer release: ${name} must be at most ${maxVersion}, got ${version}`;
    throw new TransferError('newerBackup', message);
  }
}

/** The snapshot is only read, and only from plain tables, so none of its triggers or views ever runs. */
export function runWithSnapshot(platform, directory, operation) {
  return runWithDatabase(platform, `${directory}/${SNAPSHOT_NAME}`, snapshot => {
    snapshot.execute('PRAGMA trusted_schema = OFF');
    snapshot.execute('PRAGMA query_only = ON');
    assertSupportedVersion('user_version', snapshot.queryRow('PRAGMA user_version').user_version, MIGRATIONS.length);
    const tables = snapshot.execute('PRAGMA main.table_list').filter(({ type }) => type === 'table');
    const missingTable = SNAPSHOT_TABLES.find(table => !tables.some(({ name }) => name === table));
    if (missingTable) {
      throw createDamageError(`table ${missingTable} is missing`);
    }
    return operation(snapshot);
  });
}

/** Returns a function that lists the attachments whose `ownerColumn` is an id. */
function indexAttachments(attachments, ownerColumn) {
  const attachmentsByOwner = new Map(attachments.map(attachment => [attachment[ownerColumn], []]));
  attachments.forEach(attachment => attachmentsByOwner.get(attachment[ownerColumn]).push(attachment));
  return id => attachmentsByOwner.get(id) ?? [];
}

/** Returns, by kind, the validated ordinary `records`, and the `documents` that hold the secret ones. */
export function readSnapshotRows(snapshot) {
  const attachments = [
    ...snapshot.execute("SELECT *, 'photo' AS kind FROM photos ORDER BY rowid"),
    ...snapshot.execute("SELECT *, 'voice' AS kind FROM voice_notes ORDER BY rowid")
  ];

  function readKind(kind, source) {
    const listAttachments = indexAttachments(attachments, `${kind}Id`);
    return {
      records: snapshot
        .execute(`SELECT * FROM ${source}`)
        .map(row => parseBackupValue(kind, { ...row, isSecret: false, attachments: listAttachments(row.id) })),
      documents: snapshot
        .execute('SELECT * FROM documents WHERE kind = ?', [kind])
        .map(row => ({ ...parseBackupValue('document', row), kind }))
    };
  }

  return {
    find: readKind('find', 'finds'),
    track: readKind('track', "tracks WHERE NOT isSecret AND state = 'finished'"),
    waypoint: readKind('waypoint', 'waypoints')
  };
}
