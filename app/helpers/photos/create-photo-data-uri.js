import { Buffer } from 'buffer';

/** Returns a URI with which `Image` shows the JPEG `bytes` without a file on disk. */
export function createPhotoDataUri(bytes) {
  return `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
}
