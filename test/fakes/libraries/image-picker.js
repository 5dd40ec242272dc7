import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { showSystemDialog } from './system-dialog';

/**
 * react-native-image-picker in its worst case: it returns the original bytes and ignores `selectionLimit`. The device
 * value `pickerResponse` is `{ files }`, `{ didCancel }` or `{ errorCode }`, or a promise of one. The iOS camera
 * cancels keep-awake.
 */
export function createFakeImagePicker(context) {
  const { deviceState, os, temporaryPath } = context;

  function writeTemporaryFile(bytes) {
    const name = os === 'ios' ? randomUUID().toUpperCase() : `rn_image_picker_lib_temp_${randomUUID()}`;
    const filePath = path.join(temporaryPath, `${name}.jpg`);
    writeFileSync(filePath, bytes);
    return pathToFileURL(filePath).href;
  }

  async function launchPicker() {
    // Android creates a file that it does not report: the camera's target, or a copy of the gallery image.
    writeTemporaryFile('');
    const { files, ...response } = await showSystemDialog(context, deviceState.get('pickerResponse'));
    return files ? { assets: files.map(bytes => ({ uri: writeTemporaryFile(bytes) })) } : response;
  }

  async function launchCamera() {
    const response = await launchPicker();
    if (os === 'ios') {
      deviceState.set('isKeptAwake', false);
    }
    return response;
  }

  return { launchCamera, launchImageLibrary: launchPicker };
}
