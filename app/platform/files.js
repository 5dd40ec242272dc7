import { createParentDirectory, getAbsolutePath } from './data-directory';

/**
 * @typedef {object} Files Every path is relative to the data directory, because iOS moves that directory on update.
 *   Each write creates the parent directory of its target. A failed write may leave a partial file.
 * @property {(path: string) => string} getAbsolutePath
 * @property {(path: string) => Promise<string>} getDisplayUri
 * @property {() => Promise<number>} getFreeBytes
 * @property {(path: string) => Promise<?number>} getFileSize In bytes; null for a missing file.
 * @property {(directory: string) => Promise<{ path: string, sizeBytes: number }[]>} listFiles Not recursive.
 * @property {(path: string) => Promise<Uint8Array>} readFile
 * @property {(path: string, offset: number, length: number) => Promise<Uint8Array>} readFileRange `offset + length`
 *   must not exceed the file's size, or 2 GiB.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeFile
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} appendFile The file must exist.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} moveFile Deletes the target, then renames.
 * @property {(directory: string) => Promise<void>} createDirectory
 * @property {(path: string) => Promise<void>} deleteFile Ignores a missing file.
 * @property {(directory: string) => Promise<void>} deleteDirectory Recursive; ignores a missing directory.
 */

/** @returns {Files} */
export function createFilesAdapter({ FileSystem, Base64 }) {
  const resolvePath = path => getAbsolutePath(FileSystem, path);
  const isPresent = path => FileSystem.exists(resolvePath(path));

  async function deletePath(path) {
    if (await isPresent(path)) {
      await FileSystem.unlink(resolvePath(path));
    }
  }

  /** iOS rejects an existing target. `stat` rejects a missing source before the target is deleted. */
  async function moveFile(sourcePath, targetPath) {
    await FileSystem.stat(resolvePath(sourcePath));
    await createParentDirectory(FileSystem, targetPath);
    await deletePath(targetPath);
    await FileSystem.moveFile(resolvePath(sourcePath), resolvePath(targetPath));
  }

  return {
    getAbsolutePath: resolvePath,
    getDisplayUri: async path => `file://${resolvePath(path)}`,
    getFreeBytes: async () => (await FileSystem.getFSInfo()).freeSpace,
    getFileSize: async path => ((await isPresent(path)) ? (await FileSystem.stat(resolvePath(path))).size : null),

    async listFiles(directory) {
      const entries = (await isPresent(directory)) ? await FileSystem.readDir(resolvePath(directory)) : [];
      return entries
        .filter(entry => entry.isFile())
        .map(entry => ({ path: `${directory}/${entry.name}`, sizeBytes: entry.size }));
    },

    readFile: async path => Base64.toByteArray(await FileSystem.readFile(resolvePath(path), 'base64')),
    readFileRange: async (path, offset, length) =>
      Base64.toByteArray(await FileSystem.read(resolvePath(path), length, offset, 'base64')),

    async writeFile(path, bytes) {
      await createParentDirectory(FileSystem, path);
      await FileSystem.writeFile(resolvePath(path), Base64.fromByteArray(bytes), 'base64');
    },

    appendFile: (path, bytes) => FileSystem.appendFile(resolvePath(path), Base64.fromByteArray(bytes), 'base64'),
    moveFile,
    createDirectory: directory => createParentDirectory(FileSystem, `${directory}/`),
    deleteFile: deletePath,
    deleteDirectory: deletePath
  };
}
