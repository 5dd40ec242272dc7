const ZIP_OPTIONS = { useWebWorkers: false };

const createZipError = (code, message) => Object.assign(new Error(message), { code });

/**
 * The subset of react-native-zip-archive that the archives adapter uses. `loadZipJs` resolves to @zip.js/zip.js.
 * `disk` takes absolute paths: `listSources(path)` resolves to `[{ path, entryPath }]`, `openBlob(path)` to a Blob, and
 * `writeStream(path, write)` creates a file from what `write(writableStream)` writes.
 */
export function createZipArchiveStandIn({ disk, loadZipJs }) {
  const listeners = new Set();
  let isCancelled = false;

  const reportProgress = progress => listeners.forEach(listener => listener({ progress }));

  function assertNotCancelled() {
    if (isCancelled) {
      throw createZipError('ERR_CANCELLED', 'Operation cancelled');
    }
  }

  /** Keeps one entry in memory at a time. */
  async function visitEntries(archivePath, visitEntry) {
    const { BlobReader, ZipReader } = await loadZipJs();
    const reader = new ZipReader(new BlobReader(await disk.openBlob(archivePath)), ZIP_OPTIONS);
    const entries = reader.getEntriesGenerator({
      filenameValidation: 'tolerant',
      onprogress: (entryCount, totalCount) => reportProgress(entryCount / totalCount)
    });
    for await (const entry of entries) {
      assertNotCancelled();
      await visitEntry(entry);
    }
  }

  return {
    NO_COMPRESSION: 0,

    subscribe(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    async cancel() {
      isCancelled = true;
    },

    async zip(sourcePaths, archivePath, level) {
      isCancelled = false;
      const { BlobReader, ZipWriter } = await loadZipJs();
      const sources = (await Promise.all(sourcePaths.map(disk.listSources))).flat();
      await disk.writeStream(archivePath, async writable => {
        const writer = new ZipWriter(writable, { ...ZIP_OPTIONS, level, extendedTimestamp: false });
        for (const [index, { path, entryPath }] of sources.entries()) {
          assertNotCancelled();
          await writer.add(entryPath, new BlobReader(await disk.openBlob(path)));
          reportProgress((index + 1) / sources.length);
        }
        await writer.close();
      });
    },

    async listContents(archivePath) {
      isCancelled = false;
      const entries = [];
      await visitEntries(archivePath, ({ filename, uncompressedSize, directory }) =>
        entries.push({ path: filename, size: uncompressedSize, isDirectory: directory })
      );
      return entries;
    },

    async unzip(archivePath, directory, { entries: entryPaths }) {
      isCancelled = false;
      await visitEntries(archivePath, async entry => {
        if (entryPaths && !entryPaths.includes(entry.filename)) {
          return;
        }
        if (entry.filename.split(/[/\\]/).includes('..')) {
          throw createZipError('ERR_UNSAFE_PATH', `entry path leaves the target directory: ${entry.filename}`);
        }
        if (!entry.directory) {
          await disk.writeStream(`${directory}/${entry.filename}`, writable =>
            entry.getData(writable, { checkCrc32: true })
          );
        }
      });
    }
  };
}
