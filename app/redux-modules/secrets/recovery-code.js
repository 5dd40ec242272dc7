import { loadProtection } from 'redux-modules/secrets';
import { readPublicKey } from 'storage/secrets/protection-repository';
import { promotePendingSlot, RECOVERY_CODE_DOCUMENT, stageRecoveryCode } from 'storage/secrets/recovery-slot';

// A new code works before it is shown, and the previous one works until the new one is confirmed, so no interruption
// voids a code on paper. These thunks reject with VaultClosedError while locked.

/** Resolves to the code that awaits its confirmation, or to null. */
export function loadPendingRecoveryCode() {
  return async (dispatch, getState, { journal }) =>
    (await journal.loadDocument(...RECOVERY_CODE_DOCUMENT))?.code ?? null;
}

/** Makes `recoveryCode` the pending code, unless there is one, which the user may have written down. */
export function issueRecoveryCode(recoveryCode) {
  return (dispatch, getState, { database, journal }) =>
    journal.runWithPrivateKey(async privateKey => {
      if (!(await dispatch(loadPendingRecoveryCode()))) {
        const keyPair = { publicKey: readPublicKey(database), privateKey };
        database.runTransaction((await stageRecoveryCode(database, keyPair, recoveryCode)).writeRows);
        dispatch(loadProtection());
      }
    });
}

export function confirmRecoveryCode() {
  return (dispatch, getState, { database, journal }) =>
    journal.runWithPrivateKey(() => {
      promotePendingSlot(database);
      dispatch(loadProtection());
    });
}
