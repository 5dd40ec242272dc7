import { BYTES_PER_MEGABYTE } from 'helpers/tiles/plan-download';
import { TransferError } from 'helpers/transfer/transfer-error';
import { isStorageFullError } from 'storage/errors';

/**
 * @typedef {object} TaskOptions
 * @property {(fraction: number) => void} [onProgress] Receives values in 0..1.
 * @property {AbortSignal} [signal]
 */

export const STAGING_DIRECTORY = 'transfer-staging';

const purgesByFiles = new WeakMap();

/** Deletes what a killed process has left. Runs once per process, so a staged backup outlives a restart of the core. */
export function purgeStaging(files) {
  if (!purgesByFiles.has(files)) {
    purgesByFiles.set(files, discardStaging(files, STAGING_DIRECTORY));
  }
  return purgesByFiles.get(files);
}

/** Never rejects; the next launch tries again. */
export const discardStaging = (files, directory) => Promise.allSettled([files.deleteDirectory(directory)]);

/** Returns the TransferError for an error of the archives or a full disk, and any other error as it is. */
export function convertError(cause) {
  if (cause instanceof TransferError) {
    return cause;
  }
  if (cause.code === 'diskFull' || isStorageFullError(cause)) {
    return new TransferError('diskFull', `the disk is full: ${cause.message}`, { cause });
  }
  if (cause.code === 'corrupt') {
    return new TransferError('damagedArchive', `the archive is truncated or damaged: ${cause.message}`, { cause });
  }
  return ['cancelled', 'unsafePath'].includes(cause.code) ? new TransferError(cause.code, cause.message) : cause;
}

/** Resolves to `operation(directory)` on a new directory, which is then deleted, unless `isKept` and it succeeds. */
export async function runWithStaging(files, operation, { isKept = false } = {}) {
  const directory = `${STAGING_DIRECTORY}/${crypto.randomUUID()}`;
  try {
    await purgeStaging(files);
    await files.createDirectory(directory);
    const result = await operation(directory);
    if (!isKept) {
      await discardStaging(files, directory);
    }
    return result;
  } catch (error) {
    await discardStaging(files, directory);
    throw convertError(error);
  }
}

export async function assertFreeSpace(files, requiredBytes) {
  const freeBytes = await files.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new TransferError('noSpace', `not enough free space: ${requiredBytes} bytes needed, ${freeBytes} free`, {
      values: { megabytes: Math.ceil((requiredBytes - freeBytes) / BYTES_PER_MEGABYTE) }
    });
  }
}

export const sumSizes = entries => entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);

/** Returns the options of the step that spans `startFraction..endFraction` of a task. */
export function scaleProgress({ onProgress, signal }, startFraction, endFraction) {
  return { signal, onProgress: fraction => onProgress?.(startFraction + fraction * (endFraction - startFraction)) };
}

/** Copies a file from outside the data directory to `path`. */
export async function stageExternalFile({ fileDialogs, files }, file, path) {
  await assertFreeSpace(files, file.sizeBytes);
  await fileDialogs.importFile(file, path).catch(cause => {
    throw isStorageFullError(cause) ? cause : new TransferError('unreadable', cause.message, { cause });
  });
}

/** Resolves to the entries of a ZIP archive, or to null for a file of another type. */
export async function listArchiveEntries({ archives, files }, path) {
  const signature = (await files.getFileSize(path)) >= 2 ? await files.readFileRange(path, 0, 2) : [];
  if (String.fromCharCode(...signature) !== 'PK') {
    return null;
  }
  const entries = await archives.listArchive(path);
  const unsafeEntry = entries.find(entry => /^([/\\]|\w:)|(^|[/\\])\.\.([/\\]|$)/.test(entry.path));
  if (unsafeEntry) {
    throw new TransferError('unsafePath', `an entry's path leaves the staging directory: ${unsafeEntry.path}`);
  }
  return entries;
}
