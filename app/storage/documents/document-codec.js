import { Buffer } from 'buffer';
import { DamagedCiphertextError } from 'helpers/encryption/errors';
import { encryptRecord } from 'helpers/encryption/hpke';
import { readProtection } from 'storage/secrets/protection-repository';

/** Returns the key to encrypt with, or null when the content is stored as plaintext. */
export function readEncryptionKey(database, isSecret) {
  return (isSecret && readProtection(database)?.publicKey) || null;
}

export async function decryptStoredRecord({ database, vault }, recordId, record) {
  if (!vault.isOpen() && !readProtection(database)) {
    throw new DamagedCiphertextError(`record ${recordId} was already damaged when protection was turned off`);
  }
  return vault.decryptRecord(recordId, record);
}

/** Resolves to the `documents` row of `value`, a find or a draft whose attachments all have files. */
export async function encodeDocument({ kind, value, isSecret, publicKey }) {
  const plaintext = new Uint8Array(Buffer.from(JSON.stringify(value)));
  return {
    kind,
    isSecret,
    findId: value.id,
    trackId: value.trackId,
    isEncrypted: publicKey !== null,
    content: publicKey ? await encryptRecord(publicKey, `${kind}:${value.id}`, plaintext) : plaintext,
    filePaths: value.attachments.map(attachment => attachment.filePath)
  };
}

/** Resolves to the find or draft in a `documents` row. The row's `trackId` wins, because deleting a track clears it. */
export async function decodeDocument(dependencies, { kind, findId, trackId, isEncrypted, content }) {
  const plaintext = isEncrypted ? await decryptStoredRecord(dependencies, `${kind}:${findId}`, content) : content;
  return { ...JSON.parse(Buffer.from(plaintext).toString()), trackId };
}
