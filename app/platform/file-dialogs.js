import { createParentDirectory, getAbsolutePath } from './data-directory';

/**
 * @typedef {object} ExternalFile A file outside the data directory. Its provider declares `name` and `sizeBytes`.
 * @property {string} uri
 * @property {?string} name
 * @property {?number} sizeBytes
 */

/**
 * @typedef {object} FileDialogs The system's open and save dialogs.
 * @property {() => Promise<?ExternalFile>} pickFile Offers every file type. Resolves to null when cancelled.
 * @property {(file: ExternalFile, targetPath: string) => Promise<void>} importFile Copies `file` to `targetPath`,
 *   which must not exist. Works once per `file`.
 * @property {(path: string, mimeType: string) => Promise<boolean>} saveFile Saves a copy, proposing the base name of
 *   `path`. Resolves to false when cancelled.
 */

function ignoreCancellation(error) {
  if (error.code !== 'OPERATION_CANCELED') {
    throw error;
  }
  return [];
}

/** @returns {FileDialogs} */
export function createFileDialogsAdapter({ DocumentPicker, FileSystem, os }) {
  return {
    async pickFile() {
      // A MIME filter would disable GPX files on Android, which has no type for them.
      const [file] = await DocumentPicker.pick({ mode: 'import' }).catch(ignoreCancellation);
      return file ? { uri: file.uri, name: file.name ?? null, sizeBytes: file.size ?? null } : null;
    },

    /** iOS provides a temporary copy, and Android a `content:` URI. `keepLocalCopy` would add a copy to clean up. */
    async importFile({ uri }, targetPath) {
      await createParentDirectory(FileSystem, targetPath);
      const target = getAbsolutePath(FileSystem, targetPath);
      await (os === 'ios' ? FileSystem.moveFile(decodeURIComponent(uri), target) : FileSystem.copyFile(uri, target));
    },

    async saveFile(path, mimeType) {
      const segments = getAbsolutePath(FileSystem, path).split('/');
      const [result] = await DocumentPicker.saveDocuments({
        sourceUris: [`file://${segments.map(encodeURIComponent).join('/')}`],
        fileName: segments.at(-1),
        mimeType,
        copy: true
      }).catch(ignoreCancellation);
      if (result?.error) {
        throw new Error(`saving ${path} failed: ${result.error}`);
      }
      return result !== undefined;
    }
  };
}
