import { createStore, del, get, keys, set } from 'idb-keyval';

const FREE_BYTES = 8 * 1024 ** 3;

/** The simulated disk: an IndexedDB store of Uint8Arrays by relative path. */
export const diskStore = createStore('disk', 'files');

export function createFilesStandIn({ deviceState }) {
  const objectUrlsByPath = new Map();

  async function readFile(path) {
    const bytes = await get(path, diskStore);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  return {
    readFile,
    getAbsolutePath: path => `/${path}`,
    getFreeBytes: async () => (deviceState.get('isDiskFull') ? 0 : FREE_BYTES),

    async getDisplayUri(path) {
      if (!objectUrlsByPath.has(path)) {
        objectUrlsByPath.set(path, URL.createObjectURL(new Blob([await readFile(path)])));
      }
      return objectUrlsByPath.get(path);
    },

    async writeFile(path, bytes) {
      if (deviceState.get('isDiskFull')) {
        throw new Error(`ENOSPC: no space left on device: ${path}`);
      }
      await set(path, new Uint8Array(bytes), diskStore);
    },

    async deleteFile(path) {
      URL.revokeObjectURL(objectUrlsByPath.get(path));
      objectUrlsByPath.delete(path);
      await del(path, diskStore);
    },

    async listFiles(directory) {
      const paths = (await keys(diskStore)).filter(path => path.startsWith(`${directory}/`));
      return Promise.all(paths.map(async path => ({ path, sizeBytes: (await get(path, diskStore))?.length ?? 0 })));
    }
  };
}
