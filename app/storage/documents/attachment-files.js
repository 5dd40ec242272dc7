import { DamagedCiphertextError } from 'helpers/encryption/errors';
import { encryptRecord } from 'helpers/encryption/hpke';
import { decryptStoredRecord } from 'storage/documents/document-codec';
import { MediaWriteError } from 'storage/errors';
import { MEDIA_DIRECTORY } from 'storage/media-store';

const EXTENSIONS_BY_KIND = { photo: 'jpg', voice: 'm4a' };

export const isEncryptedPath = filePath => filePath.endsWith('.enc');

/** Resolves to the plaintext of a photo or voice file of the find `findId`. */
export async function readAttachmentFile(dependencies, findId, filePath) {
  const bytes = await dependencies.platform.files.readFile(filePath);
  return isEncryptedPath(filePath) ? decryptStoredRecord(dependencies, `file:${findId}`, bytes) : bytes;
}

/** Resolves to null when the file is missing or damaged. Any other failure may be transient, and rejects. */
async function readIntactFile(dependencies, findId, filePath) {
  try {
    return await readAttachmentFile(dependencies, findId, filePath);
  } catch (error) {
    const mediaFiles = await dependencies.platform.files.listFiles(MEDIA_DIRECTORY);
    if (error instanceof DamagedCiphertextError || !mediaFiles.some(file => file.path === filePath)) {
      return null;
    }
    throw error;
  }
}

/**
 * Resolves to the attachments of a find or draft, each with a file that is encrypted exactly when `publicKey` is set.
 * Existing files stay untouched. When a write fails, an attachment that `isUnsaved` is left out; for a saved one the
 * call rejects, so that a full disk never costs a find the media that it already had. `onConvert(id, bytes)` receives
 * the plaintext of each attachment that needs a new file.
 */
export async function stageAttachments(dependencies, { value, publicKey, writeFile, onConvert }) {
  async function stageFile({ id, kind, filePath }) {
    if (filePath && isEncryptedPath(filePath) === (publicKey !== null)) {
      return filePath;
    }
    const bytes =
      dependencies.draftSession.mediaCache.get(id) ?? (await readIntactFile(dependencies, value.id, filePath));
    if (!bytes) {
      return filePath;
    }
    onConvert?.(id, bytes);
    return publicKey
      ? writeFile(await encryptRecord(publicKey, `file:${value.id}`, bytes), 'enc')
      : writeFile(bytes, EXTENSIONS_BY_KIND[kind]);
  }

  const attachments = [];
  for (const attachment of value.attachments) {
    try {
      attachments.push({ ...attachment, filePath: await stageFile(attachment) });
    } catch (error) {
      if (!(error instanceof MediaWriteError && attachment.isUnsaved)) {
        throw error;
      }
    }
  }
  return attachments;
}
