import { createStore, del, get, keys, set } from 'idb-keyval';

const FREE_BYTES = 8 * 1024 ** 3;

/** The simulated disk: an IndexedDB store of Uint8Arrays by relative path. */
export const diskStore = createStore('disk', 'files');

export const listPathsBelow = async directory =>
  (await keys(diskStore)).filter(path => path.startsWith(`${directory}/`));

export function createFilesStandIn({ deviceState }) {
  const objectUrlsByPath = new Map();
  // IndexedDB returns only whole values, so consecutive ranges of one file share a read.
  let rangeSource = null;

  async function readFile(path) {
    const bytes = await get(path, diskStore);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  async function writeFile(path, bytes) {
    if (deviceState.get('isDiskFull')) {
      throw new Error(`ENOSPC: no space left on device: ${path}`);
    }
    rangeSource = null;
    await set(path, new Uint8Array(bytes), diskStore);
  }

  async function deleteFile(path) {
    URL.revokeObjectURL(objectUrlsByPath.get(path));
    objectUrlsByPath.delete(path);
    rangeSource = null;
    await del(path, diskStore);
  }

  const getFileSize = async path => (await get(path, diskStore))?.length ?? null;

  return {
    readFile,
    writeFile,
    deleteFile,
    getFileSize,
    getAbsolutePath: path => `/${path}`,
    getFreeBytes: async () => (deviceState.get('isDiskFull') ? 0 : FREE_BYTES),
    appendFile: async (path, bytes) => writeFile(path, await new Blob([await readFile(path), bytes]).arrayBuffer()),
    // A directory exists only as a prefix of its files' paths.
    createDirectory: async () => {},
    deleteDirectory: async directory => void (await Promise.all((await listPathsBelow(directory)).map(deleteFile))),

    async readFileRange(path, offset, length) {
      rangeSource = rangeSource?.path === path ? rangeSource : { path, bytes: await readFile(path) };
      return rangeSource.bytes.slice(offset, offset + length);
    },

    async moveFile(sourcePath, targetPath) {
      await set(targetPath, await readFile(sourcePath), diskStore);
      await deleteFile(sourcePath);
    },

    async getDisplayUri(path) {
      if (!objectUrlsByPath.has(path)) {
        objectUrlsByPath.set(path, URL.createObjectURL(new Blob([await readFile(path)])));
      }
      return objectUrlsByPath.get(path);
    },

    async listFiles(directory) {
      const paths = (await listPathsBelow(directory)).filter(path => !path.includes('/', directory.length + 1));
      return Promise.all(paths.map(async path => ({ path, sizeBytes: (await getFileSize(path)) ?? 0 })));
    }
  };
}
