import { generateKeyPair } from 'helpers/encryption/hpke';
import { selectIsForeground } from 'redux-modules/app';
import { showMessage } from 'redux-modules/messages';
import { loadProtection, passcodeSlotChecked } from 'redux-modules/secrets';
import { runBiometricPrompt } from 'redux-modules/secrets/biometric-prompt';
import { readProtection, updateProtection } from 'storage/secrets/protection-repository';
import { stageRecoveryCode } from 'storage/secrets/recovery-slot';

// Except for `enableProtection` and `adoptKeyPair`, these thunks reject with VaultClosedError while locked.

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

/** Brings the store and the keychain in line with the `protection` row. */
function applyProtection() {
  return (dispatch, getState, { keychainSlots }) => keychainSlots.removeUnusedSlots(dispatch(loadProtection()));
}

/**
 * Turns protection on with an existing key pair and its recovery slot, encrypts everything secret, and unlocks.
 * With a null `passcode`, the next unlock needs the recovery code. `options` are those of `journal.enableProtection`.
 */
export function adoptKeyPair({ publicKey, privateKey, recoverySlot, passcode, isBiometricsRequested, ...options }) {
  return async (dispatch, getState, { database, journal, keychainSlots }) => {
    if (readProtection(database)) {
      throw new Error('protection is already on; a new key would overwrite the slots of the current one');
    }
    const initialLockCount = options.lockCount ?? journal.getLockCount();
    if (passcode !== null) {
      await keychainSlots.writePasscodeSlot(0, passcode, privateKey);
    }
    const isBiometricsEnabled = Boolean(isBiometricsRequested) && (await dispatch(writeBiometricSlot(privateKey)));
    await journal.enableProtection({
      ...options,
      privateKey,
      protection: { publicKey, recoverySlot, passcodeSlotIndex: 0, isBiometricsEnabled },
      // The biometric prompt itself may background the app.
      lockCount: isBiometricsRequested ? journal.getLockCount() : initialLockCount
    });
    if (!selectIsForeground(getState())) {
      journal.lock();
    }
    dispatch(passcodeSlotChecked(passcode !== null));
    await dispatch(applyProtection());
  };
}

/** Turns protection on with a new key pair. `recoveryCode` works at once, and is pending until it is confirmed. */
export function enableProtection({ recoveryCode, ...credentials }) {
  return async (dispatch, getState, { database, journal }) => {
    const lockCount = journal.getLockCount();
    const keyPair = await generateKeyPair();
    const { slot, writeRows } = await stageRecoveryCode(database, keyPair, recoveryCode);
    await dispatch(
      adoptKeyPair({ ...keyPair, ...credentials, lockCount, recoverySlot: slot, writeOtherRows: writeRows })
    );
  };
}

export function disableProtection() {
  return async (dispatch, getState, { journal }) => {
    await journal.disableProtection();
    await dispatch(applyProtection());
  };
}

export function changePasscode(passcode) {
  return (dispatch, getState, { database, journal, keychainSlots }) =>
    journal.runWithPrivateKey(async privateKey => {
      const passcodeSlotIndex = 1 - readProtection(database).passcodeSlotIndex;
      await keychainSlots.writePasscodeSlot(passcodeSlotIndex, passcode, privateKey);
      updateProtection(database, { passcodeSlotIndex });
      dispatch(passcodeSlotChecked(true));
      await dispatch(applyProtection());
    });
}

export function setBiometricsEnabled(isRequested) {
  return (dispatch, getState, { database, journal }) =>
    journal.runWithPrivateKey(async privateKey => {
      const isBiometricsEnabled = isRequested && (await dispatch(writeBiometricSlot(privateKey)));
      updateProtection(database, { isBiometricsEnabled });
      await dispatch(applyProtection());
    });
}
