import { computeLockoutDurationMs } from 'helpers/secrets/passcode';
import { normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from 'helpers/secrets/recovery-code';
import { reportError } from 'redux-modules/messages';
import {
  loadProtection,
  lockoutEnded,
  lockoutStarted,
  passcodeSlotChecked,
  selectLockoutEndMs
} from 'redux-modules/secrets';
import { runBiometricPrompt } from 'redux-modules/secrets/biometric-prompt';
import { startSession } from 'redux-modules/secrets/session';
import { readProtection, updateProtection } from 'storage/secrets/protection-repository';
import { openRecoverySlot } from 'storage/secrets/recovery-slot';

// Each unlock thunk resolves to 'unlocked', 'cancelled' or an error code.

function finishUnlock(privateKey, lockCount) {
  return async (dispatch, getState, { database }) => {
    try {
      if (readProtection(database).failedAttemptCount > 0) {
        updateProtection(database, { failedAttemptCount: 0, lockoutDurationMs: 0 });
      }
    } catch (error) {
      dispatch(reportError(error));
    }
    dispatch(lockoutEnded());
    return (await dispatch(startSession(privateKey, lockCount))) ? 'unlocked' : 'cancelled';
  };
}

/** Reads the passcode slot from the keychain, and records whether it is missing. */
export function checkPasscodeSlot() {
  return async (dispatch, getState, { database, keychainSlots }) => {
    const hasSlot = await keychainSlots.loadPasscodeSlot(readProtection(database).passcodeSlotIndex);
    dispatch(passcodeSlotChecked(hasSlot));
  };
}

export function startLockout(durationMs) {
  return (dispatch, getState, { platform }) =>
    dispatch(durationMs > 0 ? lockoutStarted(platform.clock.getMonotonicTimeMs() + durationMs) : lockoutEnded());
}

export function unlockWithPasscode(passcode) {
  return async (dispatch, getState, { database, journal, keychainSlots }) => {
    if (selectLockoutEndMs(getState()) !== null) {
      return 'lockedOut';
    }
    // The attempt counts as failed before the check, so killing the app during the check gains nothing.
    const protection = readProtection(database);
    const failedAttemptCount = protection.failedAttemptCount + 1;
    const lockoutDurationMs = computeLockoutDurationMs(failedAttemptCount);
    updateProtection(database, { failedAttemptCount, lockoutDurationMs });
    dispatch(startLockout(lockoutDurationMs));
    const lockCount = journal.getLockCount();
    const privateKey = await keychainSlots.openPasscodeSlot(protection.passcodeSlotIndex, passcode);
    if (privateKey) {
      return dispatch(finishUnlock(privateKey, lockCount));
    }
    // Restarted, so that the time spent on the check does not shorten it.
    dispatch(startLockout(readProtection(database).lockoutDurationMs));
    return 'wrongPasscode';
  };
}

export function unlockWithBiometrics() {
  return async (dispatch, getState, { database, journal, keychainSlots }) => {
    const { value: privateKey, errorCode } = await dispatch(runBiometricPrompt(keychainSlots.openBiometricSlot));
    if (privateKey) {
      return dispatch(finishUnlock(privateKey, journal.getLockCount()));
    }
    if (errorCode && errorCode !== 'invalidated') {
      return errorCode === 'cancelled' ? 'cancelled' : 'biometricsUnavailable';
    }
    updateProtection(database, { isBiometricsEnabled: false });
    dispatch(loadProtection());
    return 'biometricsInvalidated';
  };
}

export function unlockWithRecoveryCode(text) {
  return async (dispatch, getState, { database, journal }) => {
    const recoveryCode = normalizeRecoveryCode(text);
    if (recoveryCode.length !== RECOVERY_CODE_LENGTH) {
      return 'wrongRecoveryLength';
    }
    const lockCount = journal.getLockCount();
    const privateKey = await openRecoverySlot(database, recoveryCode);
    return privateKey ? dispatch(finishUnlock(privateKey, lockCount)) : 'wrongRecoveryCode';
  };
}
