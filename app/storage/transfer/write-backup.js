import { DATABASE_PATH } from 'config/constants';
import { encodeBase64 } from 'helpers/encryption/base64';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MANIFEST_NAME,
  SNAPSHOT_NAME,
  SNAPSHOT_TABLES
} from 'helpers/transfer/backup-format';
import { TransferError } from 'helpers/transfer/transfer-error';
import { MEDIA_DIRECTORY } from 'storage/attachments/media-store';
import { encodeJson } from 'storage/documents/document-codec';
import { readProtection } from 'storage/secrets/protection-repository';
import { runWithDatabase } from './read-snapshot';
import { extractBackup } from './stage-backup';
import { assertFreeSpace, scaleProgress, sumSizes } from './staging';

const RECORD_KINDS_SQL = "('find', 'track', 'track-points', 'waypoint')";

/** Rows that the upgrade from journal format 1 has marked as secret, and a full disk has kept it from encrypting. */
const UNENCRYPTED_SECRET_SQL = `SELECT 1 FROM waypoints WHERE isSecret UNION ALL
  SELECT 1 FROM tracks WHERE isSecret AND EXISTS (SELECT 1 FROM track_points WHERE trackId = tracks.id)`;

/** Writes the saved records alone to `path`, and resolves to the set of their media paths. */
async function writeSnapshot(platform, database, path) {
  const { files } = platform;
  if (database.queryRow(UNENCRYPTED_SECRET_SQL)) {
    throw new TransferError('diskFull', 'secret records of journal format 1 are not encrypted yet');
  }
  const copyPath = `${path}-copy`;
  database.execute('VACUUM INTO ?', [files.getAbsolutePath(copyPath)]);
  const mediaPaths = await runWithDatabase(platform, copyPath, copy => {
    const mediaRows = copy.execute(
      `SELECT filePath FROM photos UNION ALL SELECT filePath FROM voice_notes
      UNION ALL SELECT filePath FROM document_files WHERE kind IN ${RECORD_KINDS_SQL}`
    );
    copy.execute('PRAGMA foreign_keys = OFF');
    copy.runTransaction(() => {
      copy
        .execute('SELECT type, name FROM sqlite_schema WHERE sql IS NOT NULL')
        .filter(({ name }) => !SNAPSHOT_TABLES.includes(name))
        .forEach(({ type, name }) => copy.execute(`DROP ${type} IF EXISTS "${name}"`));
      copy.execute(`DELETE FROM documents WHERE kind NOT IN ${RECORD_KINDS_SQL}`);
      // The unfinished track is plaintext, wherever it has been.
      copy.execute("DELETE FROM track_points WHERE trackId IN (SELECT id FROM tracks WHERE state != 'finished')");
      copy.execute("DELETE FROM tracks WHERE state != 'finished'");
    });
    // A second copy, because the deleted rows are still in the free pages of the first.
    copy.execute('VACUUM INTO ?', [files.getAbsolutePath(path)]);
    return new Set(mediaRows.map(row => row.filePath));
  });
  await files.deleteFile(copyPath);
  return mediaPaths;
}

/** A pending code is one that the user has seen, and may be the one on paper. */
function describeKey({ publicKey, recoverySlot, pendingRecoverySlot }) {
  const slots = [...new Set([recoverySlot, pendingRecoverySlot ?? recoverySlot])];
  return { publicKey: encodeBase64(publicKey), recoverySlots: slots.map(slot => JSON.parse(slot)) };
}

async function writeArchive({ database, platform }, { archivePath, directory, createdAt }, options) {
  const { archives, files } = platform;
  const [snapshotPath, manifestPath] = [SNAPSHOT_NAME, MANIFEST_NAME].map(name => `${directory}/${name}`);
  const storedFiles = await files.listFiles(MEDIA_DIRECTORY);
  // The archive lies beside its extracted copy, and then beside the copy that the user saves.
  await assertFreeSpace(files, 2 * (sumSizes(storedFiles) + (await files.getFileSize(DATABASE_PATH))));
  await files.createDirectory(directory);
  const mediaPaths = await writeSnapshot(platform, database, snapshotPath);
  const mediaFiles = storedFiles.filter(file => mediaPaths.has(file.path));
  const sourceFiles = [{ path: snapshotPath, sizeBytes: await files.getFileSize(snapshotPath) }, ...mediaFiles];
  const protection = readProtection(database);
  const manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    key: protection && describeKey(protection),
    fileSizes: Object.fromEntries(sourceFiles.map(file => [file.path.split('/').at(-1), file.sizeBytes]))
  };
  await files.writeFile(manifestPath, encodeJson(manifest));
  // Android reports even progress only within a directory, which is usable unless it holds a draft's files.
  const isDirectoryUsable = mediaFiles.length > 0 && mediaFiles.length === storedFiles.length;
  const mediaSources = isDirectoryUsable ? [MEDIA_DIRECTORY] : mediaFiles.map(file => file.path);
  await archives.createArchive(archivePath, [...mediaSources, snapshotPath, manifestPath], options);
  await files.deleteDirectory(directory);
}

/**
 * Writes a backup to `archivePath`, in a staging directory, and verifies it as a restore would. Resolves to its counts.
 * @param {import('./staging').TaskOptions} options
 */
export async function writeBackup({ journal, platform }, { archivePath, createdAt }, options) {
  const target = { archivePath, createdAt, directory: `${archivePath}-entries` };
  await journal.runExclusive(() =>
    writeArchive({ database: journal.database, platform }, target, scaleProgress(options, 0, 0.5))
  );
  const { counts } = await extractBackup(platform, target, scaleProgress(options, 0.5, 1)).catch(cause => {
    const isInterrupted = ['cancelled', 'diskFull', 'noSpace'].includes(cause.code);
    throw isInterrupted ? cause : new TransferError('notVerified', `verification failed: ${cause.message}`, { cause });
  });
  await platform.files.deleteDirectory(target.directory);
  return counts;
}
