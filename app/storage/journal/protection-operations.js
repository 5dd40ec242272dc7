import { NewerFormatError } from 'helpers/encryption/errors';
import { loadDocuments } from 'storage/documents/load-documents';
import { deleteProtection, insertProtection } from 'storage/secrets/protection-repository';
import { commitRecords } from './commit-records';
import { listUnencryptedSecrets } from './lock-operations';
import { listIds } from './record-rows';

/** Turning protection on and off. */
export function createProtectionOperations(context, { draftSession, lock }) {
  const { database, emitEvent, runExclusive, secretPositions, session, vault } = context;

  /** Commits `changes`, and converts every secret record and draft to `publicKey` in the same transaction. */
  async function switchKey(publicKey, { finds = [], writeOtherRows, ...changes }) {
    const drafts = await draftSession.stageSecretDrafts(publicKey);
    const replacedIds = new Set(listIds(finds));
    const secretFinds = (await loadDocuments(context, 'find')).filter(({ id }) => !replacedIds.has(id));
    await commitRecords(context, {
      ...changes,
      finds: [...secretFinds, ...finds],
      publicKey,
      isFullSort: true,
      writeOtherRows() {
        writeOtherRows();
        drafts.writeRows();
      }
    });
    session.isProtected = publicKey !== null;
    drafts.updateOpenDraft();
  }

  return {
    /**
     * Inserts the row `protection` and encrypts everything secret. The journal stays unlocked unless `lock` has been
     * called since `lockCount`. `records` are saved in the same transaction, as by `saveRecords`.
     */
    enableProtection: ({ protection, privateKey, lockCount, records, writeOtherRows }) =>
      runExclusive(async () => {
        const { publicKey } = protection;
        await secretPositions.loadPositions(null);
        await switchKey(publicKey, {
          ...records,
          writeOtherRows() {
            insertProtection(database, protection);
            writeOtherRows?.();
          }
        });
        await vault
          .open({ publicKey, privateKey }, lockCount)
          .finally(() => (vault.isOpen() ? emitEvent('unlocked') : lock()));
      }),

    /** Decrypts everything and discards the key. Finds stay marked as secret, and a damaged record stays as it is. */
    disableProtection: () =>
      runExclusive(async () => {
        vault.assertOpen();
        const newerRecord = session.unreadableRecords.find(record => !record.isDamaged);
        if (newerRecord) {
          throw new NewerFormatError(`${newerRecord.kind} ${newerRecord.id} has a newer format and needs the key`);
        }
        await switchKey(null, {
          ...listUnencryptedSecrets(database),
          writeOtherRows() {
            // A lock meanwhile has emptied the secret tables, so some tracks may not have been decrypted.
            vault.assertOpen();
            deleteProtection(database);
          }
        });
        vault.close();
        emitEvent('unlocked');
      })
  };
}
