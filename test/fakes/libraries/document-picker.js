import { copyFileSync, renameSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { CONTENT_URI_PREFIX } from './file-system';
import { showSystemDialog } from './system-dialog';

/** Returns the URI under which the system hands `filePath` to the app: a provider's, or on iOS a temporary copy's. */
export function provideFile({ os, temporaryPath }, filePath) {
  if (os === 'android') {
    return CONTENT_URI_PREFIX + encodeURIComponent(filePath);
  }
  const copyPath = path.join(temporaryPath, path.basename(filePath));
  copyFileSync(filePath, copyPath);
  return pathToFileURL(copyPath).href;
}

/**
 * @react-native-documents/picker. The device values `pickedFilePath` and `saveDirectoryPath` answer the dialogs, and
 * null cancels. Android resolves with `saveError` rather than rejecting.
 */
export function createFakeDocumentPicker(context) {
  const { deviceState, os } = context;

  async function showDialog(valueName) {
    const response = await showSystemDialog(context, deviceState.get(valueName));
    if (!response) {
      throw Object.assign(new Error('user canceled the document picker'), { code: 'OPERATION_CANCELED' });
    }
    return response;
  }

  return {
    async pick() {
      const filePath = await showDialog('pickedFilePath');
      return [{ uri: provideFile(context, filePath), name: path.basename(filePath), size: statSync(filePath).size }];
    },

    async saveDocuments({ sourceUris, fileName, copy }) {
      const directoryPath = await showDialog('saveDirectoryPath');
      const sourcePath = fileURLToPath(sourceUris[0]);
      const name = os === 'ios' ? path.basename(sourcePath) : fileName;
      (os === 'ios' && !copy ? renameSync : copyFileSync)(sourcePath, path.join(directoryPath, name));
      return [{ name, error: deviceState.get('saveError') }];
    }
  };
}
