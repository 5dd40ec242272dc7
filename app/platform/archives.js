/**
 * @typedef {object} ArchiveOptions
 * @property {(fraction: number) => void} [onProgress] Receives a value in 0..1 after each entry.
 * @property {AbortSignal} [signal]
 */

/**
 * @typedef {object} Archives ZIP files in the data directory, one operation at a time. An operation rejects once it
 *   has stopped writing, with `code` 'cancelled', 'diskFull', 'unsafePath', 'corrupt' or 'failed'. The caller deletes
 *   partial output.
 * @property {(archivePath: string, sourcePaths: string[], options?: ArchiveOptions) => Promise<void>} createArchive
 *   Stores each file, and the contents of each directory, at the root without compression. Every source must exist.
 *   Android measures progress against the sources reached so far, so the largest directory belongs first.
 * @property {(archivePath: string) => Promise<{ path: string, sizeBytes: number }[]>} listArchive The file entries,
 *   with their declared uncompressed sizes.
 * @property {(archivePath: string, directory: string, options?: ArchiveOptions & { entryPaths?: string[] }) =>
 *   Promise<void>} extractArchive Verifies the CRC-32 of each extracted entry.
 */

const ERROR_CODES = { ERR_CANCELLED: 'cancelled', ERR_UNSAFE_PATH: 'unsafePath' };

/** The library has no code for a full disk. It passes on the system's message, or on iOS its own. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full|failed to write/i;

/** @returns {Archives} */
export function createArchivesAdapter({ ZipArchive, files }) {
  /** The library's own `signal` option rejects while native code is still writing, so this calls `cancel`. */
  async function runOperation(operation, defaultErrorCode, { onProgress, signal } = {}) {
    const subscription = ZipArchive.subscribe(({ progress }) => onProgress?.(progress));
    const cancelOperation = () => ZipArchive.cancel();
    signal?.addEventListener('abort', cancelOperation);
    try {
      const result = signal?.aborted ? null : await operation();
      if (signal?.aborted) {
        throw Object.assign(new Error('signal is aborted'), { code: 'ERR_CANCELLED' });
      }
      return result;
    } catch (cause) {
      const code = ERROR_CODES[cause.code] ?? (DISK_FULL_PATTERN.test(cause.message) ? 'diskFull' : defaultErrorCode);
      throw Object.assign(new Error(`ZIP operation failed with ${code}: ${cause.message}`, { cause }), { code });
    } finally {
      signal?.removeEventListener('abort', cancelOperation);
      subscription.remove();
    }
  }

  return {
    async createArchive(archivePath, sourcePaths, options) {
      await files.createDirectory(archivePath.split('/').slice(0, -1).join('/'));
      // Android appends to an existing archive.
      await files.deleteFile(archivePath);
      const [target, ...sources] = [archivePath, ...sourcePaths].map(files.getAbsolutePath);
      await runOperation(() => ZipArchive.zip(sources, target, ZipArchive.NO_COMPRESSION), 'failed', options);
    },

    async listArchive(archivePath) {
      const entries = await runOperation(() => ZipArchive.listContents(files.getAbsolutePath(archivePath)), 'corrupt');
      return entries.filter(entry => !entry.isDirectory).map(({ path, size }) => ({ path, sizeBytes: size }));
    },

    async extractArchive(archivePath, directory, options) {
      const [source, target] = [archivePath, directory].map(files.getAbsolutePath);
      await runOperation(() => ZipArchive.unzip(source, target, { entries: options?.entryPaths }), 'corrupt', options);
    }
  };
}
