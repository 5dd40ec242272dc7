import { isDraftSecret } from 'helpers/find-editor/draft';
import { stageAttachments } from 'storage/documents/attachment-files';
import { decodeDocument, encodeDocument, readEncryptionKey } from 'storage/documents/document-codec';
import { readDocument, writeDocument } from 'storage/documents/document-repository';

/** The editor's state that must stay out of the store: plaintext by attachment id, and the draft while covered. */
export function createDraftSession() {
  return { mediaCache: new Map(), coveredDraft: null };
}

/** Resolves to the stored draft of a find, or to null. */
export async function loadDraft(dependencies, findId) {
  const row = readDocument(dependencies.database, 'draft', findId);
  return row && decodeDocument(dependencies, row);
}

/** Stores `draft` inside `mediaStore.runWrite`. Resolves to the attachments that have a file. */
export async function storeDraft(dependencies, draft, writeFile) {
  const isSecret = isDraftSecret(draft);
  const publicKey = readEncryptionKey(dependencies.database, isSecret);
  // While locked, an encrypted file cannot be read back when the secret switch is turned off again.
  const onConvert = (id, bytes) => dependencies.draftSession.mediaCache.set(id, bytes);
  const attachments = await stageAttachments(dependencies, { value: draft, publicKey, writeFile, onConvert });
  writeDocument(
    dependencies.database,
    await encodeDocument({ kind: 'draft', value: { ...draft, attachments }, isSecret, publicKey })
  );
  return attachments;
}
