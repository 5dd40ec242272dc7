import { generateKeyPair } from 'helpers/encryption/hpke';
import { loadStoredDrafts, updateAttachmentFiles } from 'redux-modules/find-editor/draft';
import { showMessage } from 'redux-modules/messages';
import { protectionChanged } from 'redux-modules/secrets';
import { runBiometricPrompt } from 'redux-modules/secrets/biometric-prompt';
import { loadSecretFinds, startSession } from 'redux-modules/secrets/session';
import { convertSecretDocuments } from 'storage/documents/convert-secret-documents';
import {
  deleteProtection,
  insertProtection,
  readProtection,
  updateProtection
} from 'storage/secrets/protection-repository';
import { assertRecoverySlotStored, createRecoverySlot } from 'storage/secrets/recovery-slot';

// Except for `enableProtection`, these thunks reject with VaultClosedError unless secret finds are unlocked.

/** Resolves to whether the slot was written and read back. */
function writeBiometricSlot(privateKey) {
  return async (dispatch, getState, { keychainSlots }) => {
    const { errorCode } = await dispatch(
      runBiometricPrompt(prompt => keychainSlots.writeBiometricSlot(privateKey, prompt))
    );
    if (errorCode) {
      dispatch(showMessage({ key: 'secrets.biometricsNotEnabled' }));
    }
    return !errorCode;
  };
}

function removeUnusedSlots() {
  return (dispatch, getState, { database, keychainSlots }) => keychainSlots.removeUnusedSlots(readProtection(database));
}

/** The store and the open draft change inside the write queue, so the next write sees the converted files. */
function switchProtection({ publicKey, isBiometricsEnabled, writeProtection }) {
  return (dispatch, getState, dependencies) =>
    dependencies.mediaStore.runWrite(async writeFile => {
      dispatch(
        updateAttachmentFiles(await convertSecretDocuments(dependencies, { publicKey, writeFile, writeProtection }))
      );
      dispatch(loadStoredDrafts());
      dispatch(
        protectionChanged({
          isProtected: publicKey !== null,
          isBiometricsEnabled,
          isPasscodeMissing: false,
          lockoutEndMs: null
        })
      );
    });
}

/** Creates the key and its slots, encrypts every secret find, and unlocks. */
export function enableProtection({ passcode, recoveryCode, isBiometricsRequested }) {
  return async (dispatch, getState, { database, keychainSlots, vault }) => {
    if (readProtection(database)) {
      throw new Error('protection is already on; a new key would overwrite the slots of the current one');
    }
    const initialCloseCount = vault.getCloseCount();
    const { publicKey, privateKey } = await generateKeyPair();
    const recoverySlot = await createRecoverySlot(privateKey, recoveryCode);
    await keychainSlots.writePasscodeSlot(0, passcode, privateKey);
    const isBiometricsEnabled = isBiometricsRequested && (await dispatch(writeBiometricSlot(privateKey)));
    // The biometric prompt itself may background the app.
    const closeCount = isBiometricsRequested ? vault.getCloseCount() : initialCloseCount;
    function writeProtection() {
      insertProtection(database, { publicKey, recoverySlot, passcodeSlotIndex: 0, isBiometricsEnabled });
      assertRecoverySlotStored(database, recoverySlot);
    }
    await dispatch(switchProtection({ publicKey, isBiometricsEnabled, writeProtection }));
    await dispatch(startSession(privateKey, closeCount));
  };
}

/** Decrypts every secret find and discards the key. The finds stay marked as secret. */
export function disableProtection() {
  return async (dispatch, getState, { database, vault }) => {
    vault.assertOpen();
    const writeProtection = () => deleteProtection(database);
    await dispatch(switchProtection({ publicKey: null, isBiometricsEnabled: false, writeProtection }));
    vault.close();
    await dispatch(loadSecretFinds());
    await dispatch(removeUnusedSlots());
  };
}

export function changePasscode(passcode) {
  return (dispatch, getState, { database, keychainSlots, vault }) =>
    vault.runWithPrivateKey(async privateKey => {
      const passcodeSlotIndex = 1 - readProtection(database).passcodeSlotIndex;
      await keychainSlots.writePasscodeSlot(passcodeSlotIndex, passcode, privateKey);
      updateProtection(database, { passcodeSlotIndex });
      dispatch(protectionChanged({ isPasscodeMissing: false }));
      await dispatch(removeUnusedSlots());
    });
}

export function changeRecoveryCode(recoveryCode) {
  return (dispatch, getState, { database, vault }) =>
    vault.runWithPrivateKey(async privateKey => {
      const recoverySlot = await createRecoverySlot(privateKey, recoveryCode);
      database.runTransaction(() => {
        updateProtection(database, { recoverySlot });
        assertRecoverySlotStored(database, recoverySlot);
      });
    });
}

export function setBiometricsEnabled(isRequested) {
  return (dispatch, getState, { database, vault }) =>
    vault.runWithPrivateKey(async privateKey => {
      const isBiometricsEnabled = isRequested && (await dispatch(writeBiometricSlot(privateKey)));
      updateProtection(database, { isBiometricsEnabled });
      dispatch(protectionChanged({ isBiometricsEnabled }));
      await dispatch(removeUnusedSlots());
    });
}
