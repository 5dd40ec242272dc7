import { isDraftSecret } from 'helpers/find-form/draft';
import { stageAttachments } from 'storage/documents/attachment-files';
import { decodeDocument, encodeDocument, readEncryptionKey } from 'storage/documents/document-codec';
import { readDocument, writeDocument } from 'storage/documents/document-repository';

/** The open editor's state that must stay out of the store: media bytes, and the draft while a lock covers it. */
export function createDraftSession() {
  return { unsavedMedia: new Map(), coveredDraft: null };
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
  const attachments = await stageAttachments(dependencies, { value: draft, publicKey, writeFile });
  writeDocument(
    dependencies.database,
    await encodeDocument({ kind: 'draft', value: { ...draft, attachments }, isSecret, publicKey })
  );
  return attachments;
}
