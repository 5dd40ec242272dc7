import { encodeBase64 } from 'helpers/encryption/base64';

/** Returns a URI with which `Image` shows the JPEG `bytes` without a file on disk. */
export function createPhotoDataUri(bytes) {
  return `data:image/jpeg;base64,${encodeBase64(bytes)}`;
}
