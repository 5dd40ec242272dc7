import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  createDamageError,
  MANIFEST_NAME,
  parseBackupValue
} from 'helpers/transfer/backup-format';
import { assertNotCancelled, TransferError } from 'helpers/transfer/transfer-error';
import { decodeJson } from 'storage/documents/document-codec';
import { assertSupportedVersion, readSnapshotRows, runWithSnapshot } from './read-snapshot';
import { assertFreeSpace, listArchiveEntries, runWithStaging, stageExternalFile, sumSizes } from './staging';

/**
 * @typedef {object} StagedBackup An extracted and checked backup. It holds no record, so it may be a screen's prop.
 * @property {string} stagingDirectory To be discarded by the holder.
 * @property {string} directory Holds the manifest.
 * @property {number} createdAt
 * @property {?{ publicKey: string, recoverySlots: object[] }} key
 * @property {{ findCount, trackCount, waypointCount, mediaCount, encryptedCount }} counts Secret records included.
 */

/** Enough for 300,000 media files. */
const MAX_MANIFEST_BYTES = 16 * 1024 ** 2;

const createForeignError = reason => new TransferError('notBackup', `the file is not a Baravik backup: ${reason}`);

async function inspectBackup(platform, directory) {
  const { files } = platform;
  const json = decodeJson(await files.readFile(`${directory}/${MANIFEST_NAME}`));
  if (json?.format !== BACKUP_FORMAT) {
    throw createForeignError(`format must be ${BACKUP_FORMAT}`);
  }
  assertSupportedVersion('version', json.version, BACKUP_VERSION);
  const { createdAt, key, fileSizes } = parseBackupValue('manifest', json);
  const sizesByPath = new Map((await files.listFiles(directory)).map(file => [file.path, file.sizeBytes]));
  const names = Object.keys(fileSizes);
  const wrongName = names.find(name => sizesByPath.get(`${directory}/${name}`) !== fileSizes[name]);
  if (wrongName !== undefined) {
    throw createDamageError(`${wrongName} is missing or does not have ${fileSizes[wrongName]} bytes`);
  }
  const rowsByKind = await runWithSnapshot(platform, directory, snapshot => {
    const { quick_check: checkResult } = snapshot.queryRow('PRAGMA quick_check(1)');
    if (checkResult !== 'ok') {
      throw createDamageError(checkResult);
    }
    return readSnapshotRows(snapshot);
  });
  const counts = { mediaCount: names.length - 1, encryptedCount: 0 };
  for (const [kind, { records, documents }] of Object.entries(rowsByKind)) {
    counts[`${kind}Count`] = records.length + documents.length;
    counts.encryptedCount += documents.filter(document => document.isEncrypted).length;
  }
  return { directory, createdAt, key, counts };
}

/** Extracts an archive into `directory`, and checks its checksums, its manifest and its ordinary records. */
export async function extractBackup(platform, { archivePath, directory }, options) {
  const entries = await listArchiveEntries(platform, archivePath);
  // A backup that was unpacked and packed again on a computer lies in a directory of its own.
  const manifestEntry = entries?.find(entry => entry.path.split('/').at(-1) === MANIFEST_NAME);
  if (!manifestEntry || manifestEntry.sizeBytes > MAX_MANIFEST_BYTES) {
    throw createForeignError(entries ? `it has no usable ${MANIFEST_NAME}` : 'it is no ZIP archive');
  }
  await assertFreeSpace(platform.files, sumSizes(entries));
  await platform.archives.extractArchive(archivePath, directory, options);
  const rootDirectory = [directory, ...manifestEntry.path.split('/').slice(0, -1)].join('/');
  const backup = await inspectBackup(platform, rootDirectory).catch(error => {
    throw error instanceof TransferError ? error : createDamageError(error.message, error);
  });
  assertNotCancelled(options.signal);
  return backup;
}

/**
 * Needs no journal, so it also works when the journal cannot be opened.
 * @param {import('./staging').TaskOptions} options
 * @returns {Promise<StagedBackup>}
 */
export function stageBackup(platform, file, options = {}) {
  async function stageFile(stagingDirectory) {
    const archivePath = `${stagingDirectory}/source`;
    await stageExternalFile(platform, file, archivePath);
    const backup = await extractBackup(platform, { archivePath, directory: `${stagingDirectory}/entries` }, options);
    await platform.files.deleteFile(archivePath);
    return { ...backup, stagingDirectory };
  }

  return runWithStaging(platform.files, stageFile, { isKept: true });
}
