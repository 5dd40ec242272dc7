import fs from 'node:fs';
import path from 'node:path';

/** The `content:` URI of a file is this prefix and its encoded path. */
export const CONTENT_URI_PREFIX = 'content://documents/';

/** The library removes `file://` without decoding the rest. */
const resolveSource = source =>
  source.startsWith(CONTENT_URI_PREFIX)
    ? decodeURIComponent(source.slice(CONTENT_URI_PREFIX.length))
    : source.replace('file://', '');

/**
 * @dr.pogodin/react-native-fs on real files below `directory`. `unlink`, `stat` and `readDir` reject a missing path.
 * On iOS, `copyFile` and `moveFile` reject an existing target.
 */
export function createFakeFileSystem(directory, os) {
  const [documentsPath, temporaryPath] = ['Documents', 'tmp'].map(name => path.join(directory, name));
  [documentsPath, temporaryPath].forEach(directoryPath => fs.mkdirSync(directoryPath, { recursive: true }));

  async function transferFile(operation, source, targetPath) {
    if (os === 'ios' && fs.existsSync(targetPath)) {
      throw new Error(`an item with the same name already exists: ${targetPath}`);
    }
    operation(resolveSource(source), targetPath);
  }

  return {
    DocumentDirectoryPath: documentsPath,
    TemporaryDirectoryPath: temporaryPath,
    exists: async filePath => fs.existsSync(filePath),
    stat: async filePath => fs.statSync(filePath),
    getFSInfo: async () => ({ freeSpace: 8 * 1024 ** 3 }),
    mkdir: async directoryPath => fs.mkdirSync(directoryPath, { recursive: true }),
    read: async (filePath, length, position, encoding) =>
      fs.readFileSync(filePath).toString(encoding, position, position + length),
    readFile: async (filePath, encoding) => fs.readFileSync(filePath, encoding),
    writeFile: async (filePath, content, encoding) => fs.writeFileSync(filePath, content, encoding),
    appendFile: async (filePath, content, encoding) => fs.appendFileSync(filePath, content, encoding),
    copyFile: (source, targetPath) => transferFile(fs.copyFileSync, source, targetPath),
    moveFile: (source, targetPath) => transferFile(fs.renameSync, source, targetPath),
    unlink: async filePath => fs.rmSync(filePath, { recursive: true }),
    readDir: async directoryPath =>
      fs.readdirSync(directoryPath).map(name => {
        const stats = fs.statSync(path.join(directoryPath, name));
        return { name, path: path.join(directoryPath, name), size: stats.size, isFile: () => stats.isFile() };
      })
  };
}
