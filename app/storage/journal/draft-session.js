import { DamagedCiphertextError } from 'helpers/encryption/errors';
import { isDraftSecret } from 'helpers/find-editor/draft';
import { stageAttachments } from 'storage/attachments/attachment-files';
import { encodeDocument } from 'storage/documents/document-codec';
import { deleteDocument, hasDocument, loadDocument, writeDocument } from 'storage/documents/document-repository';
import { loadDocuments } from 'storage/documents/load-documents';
import { MediaWriteError } from 'storage/errors';
import { readPublicKey, updateProtection } from 'storage/secrets/protection-repository';

/**
 * Owns the editor's open draft and the plaintext of its attachments, whether locked or not. The store only mirrors the
 * draft while it is on screen. `drafts` is the interface for the editor; the other members run inside a journal write.
 */
export function createDraftSession(context) {
  const { database, mediaCache, runExclusive, secretPositions } = context;
  let draft = null;

  function setDraft(nextDraft) {
    draft = nextDraft;
    context.emitEvent('draftChanged');
  }

  /** Returns `owner` with each attachment replaced by the one of `attachments` that has its id. */
  const replaceAttachments = (owner, attachments) => ({
    ...owner,
    attachments: owner.attachments.map(own => attachments.find(({ id }) => id === own.id) ?? own)
  });

  function releaseDraft(findId) {
    if (draft?.id === findId) {
      mediaCache.clear();
      setDraft(null);
    }
  }

  async function stageDraft(value, { publicKey, onConvert }) {
    const attachments = await stageAttachments(context, value, { publicKey, onConvert });
    const unstoredAttachmentCount = value.attachments.length - attachments.length;
    const storedDraft = { ...value, attachments, unstoredAttachmentCount };
    const row = await encodeDocument('draft', storedDraft, { publicKey, isSecret: isDraftSecret(value) });
    return { row, attachments, unstoredAttachmentCount };
  }

  /** Counts a draft with its secret switch on as a secret find for whatever is recorded before it is saved. */
  async function storeDraftPosition({ id, lat, lon, isSecret }) {
    const positions = secretPositions.getPositions();
    const storedPosition = positions?.find(position => position.id === id);
    const isCurrent = isSecret ? storedPosition?.lat === lat && storedPosition.lon === lon : !storedPosition;
    if (positions && !isCurrent && !hasDocument(database, 'find', id)) {
      const nextPositions = positions.filter(position => position.id !== id).concat(isSecret ? { id, lat, lon } : []);
      updateProtection(database, { secretPositions: await secretPositions.encryptPositions(nextPositions) });
      secretPositions.setPositions(nextPositions);
    }
  }

  async function storeOpenDraft() {
    const value = draft;
    const publicKey = isDraftSecret(value) ? readPublicKey(database) : null;
    // While locked, an encrypted file cannot be read back when the secret switch is turned off again.
    const staged = await stageDraft(value, { publicKey, onConvert: (id, bytes) => mediaCache.set(id, bytes) });
    writeDocument(database, staged.row);
    const withoutFiles = value.attachments.map(attachment => ({ ...attachment, filePath: null }));
    setDraft(replaceAttachments(draft, [...staged.attachments, ...withoutFiles]));
    await storeDraftPosition(value);
    return staged.unstoredAttachmentCount;
  }

  const drafts = {
    getDraft: () => draft,
    setDraft,

    /** Returns `{ findId, isEncrypted }` for each stored draft, readable ones first. */
    listStoredDrafts: () =>
      database.execute("SELECT id AS findId, isEncrypted FROM documents WHERE kind = 'draft' ORDER BY isEncrypted"),

    /** Returns an unsaved attachment whose `bytes` stay in memory until the draft closes. */
    createAttachment({ bytes, ...fields }) {
      const attachment = { ...fields, id: crypto.randomUUID(), filePath: null, isUnsaved: true };
      mediaCache.set(attachment.id, bytes);
      return attachment;
    },

    /** Resolves to the stored draft of a find, or to null. A damaged one is deleted, or it would block the editor. */
    loadDraft: findId =>
      loadDocument(context, 'draft', findId).catch(error => {
        if (error instanceof DamagedCiphertextError) {
          deleteDocument(database, 'draft', findId);
        }
        throw error;
      }),

    /** Writes the open draft, if any. Resolves to the number of its attachments that exist only in memory. */
    storeDraft: () => runExclusive(() => (draft ? storeOpenDraft() : 0)),

    /** Drops the open draft from memory once earlier writes are done; with `isDiscarded`, from the disk too. */
    closeDraft: ({ isDiscarded }) =>
      runExclusive(async () => {
        const id = draft?.id;
        if (id && isDiscarded) {
          deleteDocument(database, 'draft', id);
          await storeDraftPosition({ id, isSecret: false });
        }
        releaseDraft(id);
      })
  };

  return {
    drafts,
    releaseDraft,

    /** Returns `find` with the current files of its draft, which an earlier write in the queue may have replaced. */
    resolveFiles: find => (draft?.id === find.id ? replaceAttachments(find, draft.attachments) : find),

    /** Converts the stored secret drafts to `publicKey`. Call `writeRows` in a transaction, then `updateOpenDraft`. */
    async stageSecretDrafts(publicKey) {
      const stagedDrafts = [];
      for (const value of (await loadDocuments(context, 'draft')).filter(isDraftSecret)) {
        const staged = await stageDraft(value, { publicKey });
        if (staged.unstoredAttachmentCount > 0) {
          throw new MediaWriteError(`cannot convert the attachments of draft ${value.id}`);
        }
        stagedDrafts.push(staged);
      }
      const attachments = stagedDrafts.flatMap(staged => staged.attachments);
      return {
        writeRows: () => stagedDrafts.forEach(({ row }) => writeDocument(database, row)),
        updateOpenDraft: () => draft && setDraft(replaceAttachments(draft, attachments))
      };
    }
  };
}
