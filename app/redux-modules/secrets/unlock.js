import { computeLockoutDurationMs } from 'helpers/secrets/passcode';
import { normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from 'helpers/secrets/recovery-code';
import { reportError } from 'redux-modules/messages';
import { protectionChanged, selectLockoutEndMs } from 'redux-modules/secrets';
import { runBiometricPrompt } from 'redux-modules/secrets/biometric-prompt';
import { startSession } from 'redux-modules/secrets/session';
import { readProtection, updateProtection } from 'storage/secrets/protection-repository';
import { openRecoverySlot } from 'storage/secrets/recovery-slot';

// Each unlock thunk resolves to 'unlocked', 'cancelled' or the reason for the refusal.

function finishUnlock(privateKey, closeCount) {
  return async (dispatch, getState, { database }) => {
    try {
      if (readProtection(database).failedAttemptCount > 0) {
        updateProtection(database, { failedAttemptCount: 0, lockoutDurationMs: 0 });
      }
    } catch (error) {
      dispatch(reportError(error));
    }
    dispatch(protectionChanged({ lockoutEndMs: null }));
    return (await dispatch(startSession(privateKey, closeCount))) ? 'unlocked' : 'cancelled';
  };
}

/** Reads the passcode slot from the keychain, and records whether it is missing. */
export function checkPasscodeSlot() {
  return async (dispatch, getState, { database, keychainSlots }) => {
    const hasSlot = await keychainSlots.loadPasscodeSlot(readProtection(database).passcodeSlotIndex);
    dispatch(protectionChanged({ isPasscodeMissing: !hasSlot }));
  };
}

export function startLockout(durationMs) {
  return (dispatch, getState, { platform }) =>
    dispatch(
      protectionChanged({ lockoutEndMs: durationMs > 0 ? platform.clock.getMonotonicTimeMs() + durationMs : null })
    );
}

export function unlockWithPasscode(passcode) {
  return async (dispatch, getState, { database, keychainSlots, vault }) => {
    if (selectLockoutEndMs(getState()) !== null) {
      return 'lockedOut';
    }
    // The attempt counts as failed before the check, so killing the app during the check gains nothing.
    const protection = readProtection(database);
    const failedAttemptCount = protection.failedAttemptCount + 1;
    const lockoutDurationMs = computeLockoutDurationMs(failedAttemptCount);
    updateProtection(database, { failedAttemptCount, lockoutDurationMs });
    dispatch(startLockout(lockoutDurationMs));
    const closeCount = vault.getCloseCount();
    const privateKey = await keychainSlots.openPasscodeSlot(protection.passcodeSlotIndex, passcode);
    if (privateKey) {
      return dispatch(finishUnlock(privateKey, closeCount));
    }
    // Restarted, so that the time spent on the check does not shorten it.
    dispatch(startLockout(readProtection(database).lockoutDurationMs));
    return 'wrongPasscode';
  };
}

export function unlockWithBiometrics() {
  return async (dispatch, getState, { database, keychainSlots, vault }) => {
    const { value: privateKey, errorCode } = await dispatch(runBiometricPrompt(keychainSlots.openBiometricSlot));
    if (privateKey) {
      return dispatch(finishUnlock(privateKey, vault.getCloseCount()));
    }
    if (errorCode && errorCode !== 'invalidated') {
      return errorCode === 'cancelled' ? 'cancelled' : 'biometricsUnavailable';
    }
    updateProtection(database, { isBiometricsEnabled: false });
    dispatch(protectionChanged({ isBiometricsEnabled: false }));
    return 'biometricsInvalidated';
  };
}

export function unlockWithRecoveryCode(text) {
  return async (dispatch, getState, { database, vault }) => {
    const recoveryCode = normalizeRecoveryCode(text);
    if (recoveryCode.length !== RECOVERY_CODE_LENGTH) {
      return 'wrongRecoveryLength';
    }
    const closeCount = vault.getCloseCount();
    const privateKey = await openRecoverySlot(database, recoveryCode);
    return privateKey ? dispatch(finishUnlock(privateKey, closeCount)) : 'wrongRecoveryCode';
  };
}
