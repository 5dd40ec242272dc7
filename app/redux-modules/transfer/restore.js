import { decodeBase64 } from 'helpers/encryption/base64';
import { openKeySlot } from 'helpers/encryption/key-slot';
import { normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from 'helpers/secrets/recovery-code';
import { TransferError } from 'helpers/transfer/transfer-error';
import { adoptKeyPair } from 'redux-modules/secrets/protection';
import { createTask, selectIsTransferRunning, unlockOrCancel } from 'redux-modules/transfer';
import { readEncodedPublicKey } from 'storage/transfer/backup-status';
import { planRestore } from 'storage/transfer/plan-restore';
import { stageBackup } from 'storage/transfer/stage-backup';
import { discardStaging } from 'storage/transfer/staging';

/** Resolves to the staged backup in `file`, which the caller passes to `restoreBackup` or `discardBackup`. */
export function openBackup(file, options) {
  return createTask((dispatch, getState, { platform }) => stageBackup(platform, file, options));
}

/** Does nothing while a restore runs, which needs the staged files and discards them itself. */
export function discardBackup(backup) {
  return (dispatch, getState, { platform }) =>
    selectIsTransferRunning(getState()) || discardStaging(platform.files, backup.stagingDirectory);
}

/** Returns whether `backup` holds encrypted records that the journal's own key does not open. */
export function checkIsCodeNeeded({ key, counts }) {
  return (dispatch, getState, { database }) =>
    key !== null && counts.encryptedCount > 0 && key.publicKey !== readEncodedPublicKey(database);
}

/** Resolves to `{ privateKey, recoverySlot }`, or rejects when `text` is not a recovery code of `backup`. */
export async function openBackupKey(backup, text) {
  const recoveryCode = normalizeRecoveryCode(text);
  if (recoveryCode.length !== RECOVERY_CODE_LENGTH) {
    throw new TransferError('wrongCodeLength', `wrong recovery code: it must have ${RECOVERY_CODE_LENGTH} digits`);
  }
  for (const recoverySlot of backup.key.recoverySlots.map(slot => JSON.stringify(slot))) {
    const privateKey = await openKeySlot(recoverySlot, recoveryCode);
    if (privateKey) {
      return { privateKey, recoverySlot };
    }
  }
  throw new TransferError('wrongCode', 'wrong recovery code: it does not open this backup');
}

/**
 * Merges `backup` into the journal in one transaction. Its staged files are used up, even on failure.
 * Resolves to `{ findCount, trackCount, waypointCount, omittedSecretCount, unreadableCount }`.
 * @param {string} [credentials.recoveryCode] Opens a backup with another key, which a journal without one adopts.
 * @param {?string} [credentials.passcode] For the adopted key.
 */
export function restoreBackup(backup, { recoveryCode, passcode = null } = {}) {
  return createTask(async (dispatch, getState, { database, journal, platform }) => {
    const { key } = backup;
    const lockCount = journal.getLockCount();
    const waitForUnlock = () => dispatch(unlockOrCancel());

    async function mergeBackup({ privateKey, recoverySlot }) {
      const keyPair = privateKey ? { publicKey: decodeBase64(key.publicKey), privateKey } : null;
      const { records, omissions } = await planRestore({ journal, platform, waitForUnlock }, backup, keyPair);
      await (keyPair && !journal.isProtected()
        ? dispatch(adoptKeyPair({ ...keyPair, recoverySlot, passcode, records, lockCount }))
        : journal.saveRecords(records));
      const { finds, tracks, waypoints } = records;
      return { findCount: finds.length, trackCount: tracks.length, waypointCount: waypoints.length, ...omissions };
    }

    try {
      await waitForUnlock();
      if (key && key.publicKey === readEncodedPublicKey(database)) {
        return await journal.runWithPrivateKey(privateKey => mergeBackup({ privateKey }));
      }
      return await mergeBackup(key && recoveryCode !== undefined ? await openBackupKey(backup, recoveryCode) : {});
    } finally {
      await discardStaging(platform.files, backup.stagingDirectory);
    }
  });
}
