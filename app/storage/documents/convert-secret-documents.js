import { DamagedCiphertextError } from 'helpers/encryption/errors';
import { stageAttachments } from 'storage/documents/attachment-files';
import { decodeDocument, encodeDocument } from 'storage/documents/document-codec';
import { listSecretDocuments, writeDocument } from 'storage/documents/document-repository';
import { MediaWriteError } from 'storage/errors';

async function convertDocument(dependencies, row, { publicKey, writeFile }) {
  const value = await decodeDocument(dependencies, row);
  const attachments = await stageAttachments(dependencies, { value, publicKey, writeFile });
  if (attachments.length < value.attachments.length) {
    throw new MediaWriteError(`cannot convert the attachments of draft ${row.findId}`);
  }
  const convertedRow = await encodeDocument({
    kind: row.kind,
    value: { ...value, attachments },
    isSecret: true,
    publicKey
  });
  return { convertedRow, attachments };
}

/**
 * Encrypts every secret find and draft to `publicKey`, or decrypts them when it is null, inside `mediaStore.runWrite`.
 * New files are written beside the old ones, and one transaction swaps every row and runs `writeProtection`, so a kill
 * leaves one state or the other. A damaged document stays as it is. Resolves to the converted attachments.
 */
export async function convertSecretDocuments(dependencies, { publicKey, writeFile, writeProtection }) {
  const { database } = dependencies;
  const conversions = [];
  for (const row of listSecretDocuments(database)) {
    try {
      conversions.push(await convertDocument(dependencies, row, { publicKey, writeFile }));
    } catch (error) {
      if (!(error instanceof DamagedCiphertextError)) {
        throw error;
      }
    }
  }
  database.runTransaction(() => {
    writeProtection();
    conversions.forEach(({ convertedRow }) => writeDocument(database, convertedRow));
  });
  return conversions.flatMap(({ attachments }) => attachments);
}
