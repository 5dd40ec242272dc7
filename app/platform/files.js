import { createParentDirectory, getAbsolutePath } from './data-directory';

/** Every path is relative to the data directory, because iOS moves that directory on update. */
export function createFilesAdapter({ FileSystem, Base64 }) {
  const resolvePath = path => getAbsolutePath(FileSystem, path);
  return {
    getAbsolutePath: resolvePath,
    getDisplayUri: async path => `file://${resolvePath(path)}`,
    getFreeBytes: async () => (await FileSystem.getFSInfo()).freeSpace,
    readFile: async path => Base64.toByteArray(await FileSystem.readFile(resolvePath(path), 'base64')),

    async writeFile(path, bytes) {
      await createParentDirectory(FileSystem, path);
      await FileSystem.writeFile(resolvePath(path), Base64.fromByteArray(bytes), 'base64');
    },

    async deleteFile(path) {
      if (await FileSystem.exists(resolvePath(path))) {
        await FileSystem.unlink(resolvePath(path));
      }
    },

    async listFiles(directory) {
      const entries = (await FileSystem.exists(resolvePath(directory)))
        ? await FileSystem.readDir(resolvePath(directory))
        : [];
      return entries
        .filter(entry => entry.isFile())
        .map(entry => ({ path: `${directory}/${entry.name}`, sizeBytes: entry.size }));
    }
  };
}
