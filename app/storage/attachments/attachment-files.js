import { DamagedCiphertextError } from 'helpers/encryption/errors';
import { encryptRecord } from 'helpers/encryption/hpke';
import { decryptStoredRecord } from 'storage/documents/document-codec';
import { MediaWriteError } from 'storage/errors';
import { createMediaFile, MEDIA_DIRECTORY } from './media-store';

const EXTENSIONS_BY_KIND = { photo: 'jpg', voice: 'm4a' };

export const isEncryptedPath = filePath => filePath.endsWith('.enc');

/** Resolves to the plaintext of an attachment of the find or waypoint `ownerId`. */
export async function readAttachmentBytes(context, ownerId, { id, filePath, readBytes }) {
  if (readBytes || context.mediaCache.has(id)) {
    return readBytes?.() ?? context.mediaCache.get(id);
  }
  const bytes = await context.files.readFile(filePath);
  return isEncryptedPath(filePath) ? decryptStoredRecord(context, `file:${ownerId}`, bytes) : bytes;
}

/** Resolves to null when the file is missing or damaged. Any other failure may be transient, and rejects. */
async function readIntactBytes(context, ownerId, attachment) {
  try {
    return await readAttachmentBytes(context, ownerId, attachment);
  } catch (error) {
    const isLost = async () =>
      error instanceof DamagedCiphertextError || (await context.files.getFileSize(attachment.filePath)) === null;
    if (attachment.readBytes || !(await isLost())) {
      throw error;
    }
    return null;
  }
}

/**
 * Resolves to the attachments of `owner`, each with a file in the media directory that is encrypted exactly when
 * `publicKey` is set. Existing media files stay untouched; a plaintext file elsewhere is moved. When a write fails, an
 * attachment that `isUnsaved` is left out; for any other the call rejects, so that a full disk never costs a record the
 * media that it already had. `onConvert(id, bytes)` receives the plaintext of each attachment that needs a new file.
 */
export async function stageAttachments(context, owner, { publicKey, onConvert }) {
  const { files } = context;

  async function stageFile(attachment) {
    const { id, kind, filePath, readBytes } = attachment;
    const extension = publicKey ? 'enc' : EXTENSIONS_BY_KIND[kind];
    if (filePath && !readBytes && isEncryptedPath(filePath) === (publicKey !== null)) {
      return filePath.startsWith(`${MEDIA_DIRECTORY}/`)
        ? filePath
        : createMediaFile(context, extension, path => files.moveFile(filePath, path));
    }
    const bytes = await readIntactBytes(context, owner.id, attachment);
    if (!bytes) {
      return filePath;
    }
    onConvert?.(id, bytes);
    const content = publicKey ? await encryptRecord(publicKey, `file:${owner.id}`, bytes) : bytes;
    return createMediaFile(context, extension, path => files.writeFile(path, content));
  }

  const attachments = [];
  for (const attachment of owner.attachments) {
    try {
      const { readBytes, ...fields } = attachment;
      attachments.push({ ...fields, filePath: await stageFile(attachment) });
    } catch (error) {
      if (!(error instanceof MediaWriteError && attachment.isUnsaved)) {
        throw error;
      }
    }
  }
  return attachments;
}
