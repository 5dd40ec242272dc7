import { createKeySlot, openKeySlot, RECOVERY_ITERATION_COUNT } from 'helpers/encryption/key-slot';
import { encodeDocument } from 'storage/documents/document-codec';
import { deleteDocument, writeDocument } from 'storage/documents/document-repository';
import { assertSlotKey } from 'storage/secrets/assert-slot-key';
import { readProtection, updateProtection } from 'storage/secrets/protection-repository';

/** The kind and id of the document that holds the pending code, so that it can be shown again. */
export const RECOVERY_CODE_DOCUMENT = ['recovery-code', 'pending'];

/** Resolves to a `slot` that has been proven to open with `code`, and `writeRows`, which stores both as pending. */
export async function stageRecoveryCode(database, { publicKey, privateKey }, code) {
  const slot = await createKeySlot(privateKey, code, RECOVERY_ITERATION_COUNT);
  assertSlotKey('recovery', await openKeySlot(slot, code), privateKey);
  const [kind, id] = RECOVERY_CODE_DOCUMENT;
  const document = await encodeDocument(kind, { id, code }, { publicKey });
  return {
    slot,
    writeRows() {
      writeDocument(database, document);
      updateProtection(database, { pendingRecoverySlot: slot });
      if (readProtection(database).pendingRecoverySlot !== slot) {
        throw new Error('protection.pendingRecoverySlot differs from the value that was written');
      }
    }
  };
}

/** Makes the pending code the only one. */
export function promotePendingSlot(database) {
  database.runTransaction(() => {
    database.execute(
      'UPDATE protection SET recoverySlot = IFNULL(pendingRecoverySlot, recoverySlot), pendingRecoverySlot = NULL'
    );
    deleteDocument(database, ...RECOVERY_CODE_DOCUMENT);
  });
}

/** Resolves to the private key, or to null when `recoveryCode` is neither the confirmed nor the pending code. */
export async function openRecoverySlot(database, recoveryCode) {
  const { recoverySlot, pendingRecoverySlot } = readProtection(database);
  return (
    (await openKeySlot(recoverySlot, recoveryCode)) ??
    (pendingRecoverySlot && openKeySlot(pendingRecoverySlot, recoveryCode))
  );
}
