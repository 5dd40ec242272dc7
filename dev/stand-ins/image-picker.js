import { PHOTO_MAX_SIZE_PX, PHOTO_QUALITY } from 'config/constants';
import { chooseFiles } from './file-dialogs';

/** Returns `{ bytes, width, height }`: an upright JPEG of any `createImageBitmap` source, without metadata. */
export async function encodePhoto(source) {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, PHOTO_MAX_SIZE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const canvasContext = canvas.getContext('2d', { willReadFrequently: true });
  canvasContext.imageSmoothingQuality = 'high';
  canvasContext.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width: canvas.width, height: canvas.height };
}

export function createImagePickerStandIn() {
  return {
    async pickPhotos({ source, maxCount }) {
      const attributes = source === 'camera' ? { capture: 'environment' } : { multiple: maxCount > 1 };
      const files = await chooseFiles({ accept: 'image/*', ...attributes });
      return Promise.all(files.slice(0, maxCount).map(file => encodePhoto(file).catch(() => null)));
    },
    // The browser's file picker makes no copies.
    purgeTemporaryFiles: async () => {}
  };
}
