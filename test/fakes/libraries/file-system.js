import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** @dr.pogodin/react-native-fs on real files below `directory`. `unlink` and `readDir` reject a missing path. */
export function createFakeFileSystem(directory) {
  const [documentsPath, temporaryPath] = ['Documents', 'tmp'].map(name => path.join(directory, name));
  [documentsPath, temporaryPath].forEach(directoryPath => mkdirSync(directoryPath, { recursive: true }));
  return {
    DocumentDirectoryPath: documentsPath,
    TemporaryDirectoryPath: temporaryPath,
    exists: async filePath => existsSync(filePath),
    getFSInfo: async () => ({ freeSpace: 8 * 1024 ** 3 }),
    mkdir: async directoryPath => mkdirSync(directoryPath, { recursive: true }),
    readFile: async (filePath, encoding) => readFileSync(filePath, encoding),
    writeFile: async (filePath, content, encoding) => writeFileSync(filePath, content, encoding),
    unlink: async filePath => rmSync(filePath, { recursive: true }),
    readDir: async directoryPath =>
      readdirSync(directoryPath).map(name => {
        const stats = statSync(path.join(directoryPath, name));
        return { name, path: path.join(directoryPath, name), size: stats.size, isFile: () => stats.isFile() };
      })
  };
}
