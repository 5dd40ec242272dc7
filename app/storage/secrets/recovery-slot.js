import { createKeySlot, openKeySlot, RECOVERY_ITERATION_COUNT } from 'helpers/encryption/key-slot';
import { assertSlotKey } from 'storage/secrets/assert-slot-key';
import { readProtection } from 'storage/secrets/protection-repository';

/** Resolves to a slot that has been proven to open with `recoveryCode`. */
export async function createRecoverySlot(privateKey, recoveryCode) {
  const slot = await createKeySlot(privateKey, recoveryCode, RECOVERY_ITERATION_COUNT);
  assertSlotKey('recovery', await openKeySlot(slot, recoveryCode), privateKey);
  return slot;
}

/** Reads the slot back inside the transaction that wrote it, and throws when it differs. */
export function assertRecoverySlotStored(database, expectedSlot) {
  if (readProtection(database).recoverySlot !== expectedSlot) {
    throw new Error('protection.recoverySlot differs from the value that was written');
  }
}

/** Resolves to the private key, or to null when `recoveryCode` is wrong. */
export function openRecoverySlot(database, recoveryCode) {
  return openKeySlot(readProtection(database).recoverySlot, recoveryCode);
}
