import fs from 'node:fs';
import path from 'node:path';
import { createArchivesAdapter } from '../../app/platform/archives';
import { createFakeZipArchive } from './libraries/zip-archive';

/** Returns the `ExternalFile` of a file on the host's disk. */
export function toExternalFile(filePath) {
  return { uri: filePath, name: path.basename(filePath), sizeBytes: fs.statSync(filePath).size };
}

/**
 * Returns the `files`, `archives` and `fileDialogs` platform members, on real files below `directory`. A failed write
 * leaves a partial file, as on Android. The device values `pickedFilePath` and `saveTargetPath`, or promises of them,
 * answer the dialogs; null cancels.
 */
export function createFileFakes({ directory, deviceState, faults }) {
  const getAbsolutePath = relativePath => path.join(directory, relativePath);
  const getFileSize = relativePath => fs.statSync(getAbsolutePath(relativePath), { throwIfNoEntry: false })?.size;

  function beginWrite(kind) {
    faults.beginWrite(kind);
    if (deviceState.get('isDiskFull')) {
      throw new Error(`ENOSPC: no space left on device: ${kind}`);
    }
  }

  function prepareTarget(relativePath) {
    faults.assertAlive();
    fs.mkdirSync(path.dirname(getAbsolutePath(relativePath)), { recursive: true });
    return getAbsolutePath(relativePath);
  }

  function copyFile(kind, sourcePath, targetPath) {
    fs.accessSync(sourcePath);
    fs.writeFileSync(targetPath, '');
    beginWrite(kind);
    fs.copyFileSync(sourcePath, targetPath);
    fs.chmodSync(targetPath, 0o644);
  }

  const files = {
    getAbsolutePath,
    getDisplayUri: async relativePath => `file://${getAbsolutePath(relativePath)}`,
    getFreeBytes: async () => (deviceState.get('isDiskFull') ? 0 : deviceState.get('freeBytes', 8 * 1024 ** 3)),
    getFileSize: async relativePath => getFileSize(relativePath) ?? null,

    async listFiles(relativeDirectory) {
      const absolutePath = getAbsolutePath(relativeDirectory);
      const entries = fs.existsSync(absolutePath) ? fs.readdirSync(absolutePath, { withFileTypes: true }) : [];
      const filePaths = entries.filter(entry => entry.isFile()).map(({ name }) => `${relativeDirectory}/${name}`);
      return filePaths.map(filePath => ({ path: filePath, sizeBytes: getFileSize(filePath) }));
    },

    readFile: async relativePath => new Uint8Array(fs.readFileSync(getAbsolutePath(relativePath))),

    async readFileRange(relativePath, offset, length) {
      const bytes = new Uint8Array(length);
      const descriptor = fs.openSync(getAbsolutePath(relativePath));
      const byteCount = fs.readSync(descriptor, bytes, 0, length, offset);
      fs.closeSync(descriptor);
      return bytes.subarray(0, byteCount);
    },

    async writeFile(relativePath, bytes) {
      const filePath = prepareTarget(relativePath);
      fs.writeFileSync(filePath, bytes.subarray(0, bytes.length / 2));
      beginWrite('files.writeFile');
      fs.writeFileSync(filePath, bytes);
    },

    async appendFile(relativePath, bytes) {
      beginWrite('files.appendFile');
      fs.appendFileSync(getAbsolutePath(relativePath), bytes);
    },

    async moveFile(sourcePath, targetPath) {
      faults.beginWrite('files.moveFile');
      fs.renameSync(getAbsolutePath(sourcePath), prepareTarget(targetPath));
    },

    async createDirectory(relativeDirectory) {
      faults.beginWrite('files.createDirectory');
      fs.mkdirSync(getAbsolutePath(relativeDirectory), { recursive: true });
    },

    async deleteFile(relativePath) {
      faults.beginWrite('files.deleteFile');
      fs.rmSync(getAbsolutePath(relativePath), { force: true });
    },

    async deleteDirectory(relativeDirectory) {
      faults.beginWrite('files.deleteDirectory');
      fs.rmSync(getAbsolutePath(relativeDirectory), { force: true, recursive: true });
    }
  };

  const fileDialogs = {
    async pickFile() {
      const filePath = await deviceState.get('pickedFilePath');
      return filePath && toExternalFile(filePath);
    },
    importFile: async ({ uri }, targetPath) => copyFile('fileDialogs.importFile', uri, prepareTarget(targetPath)),
    async saveFile(relativePath) {
      const targetPath = await deviceState.get('saveTargetPath');
      faults.assertAlive();
      if (targetPath) {
        copyFile('fileDialogs.saveFile', getAbsolutePath(relativePath), targetPath);
      }
      return Boolean(targetPath);
    }
  };

  const ZipArchive = createFakeZipArchive(() => beginWrite('archives.writeFile'));
  return { files, fileDialogs, archives: createArchivesAdapter({ ZipArchive, files }) };
}
