import { PHOTO_MAX_SIZE_PX, PHOTO_QUALITY } from 'config/constants';

function chooseFiles(attributes) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', ...attributes });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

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
      const files = await chooseFiles(source === 'camera' ? { capture: 'environment' } : { multiple: maxCount > 1 });
      return Promise.all(files.slice(0, maxCount).map(encodePhoto));
    },
    // The browser's file picker makes no copies.
    purgeTemporaryFiles: async () => {}
  };
}
