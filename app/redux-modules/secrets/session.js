import { selectIsForeground } from 'redux-modules/app';
import { reportError } from 'redux-modules/messages';
import { VaultClosedError } from 'storage/secrets/vault';

/** Erases the private key and removes everything secret from the store. Does nothing while protection is off. */
export function lockSecrets() {
  return (dispatch, getState, { journal }) => journal.lock();
}

/**
 * Unlocks with a private key from one of its slots. Resolves to false when the app has left the foreground since the
 * user authenticated, even if it is back: iOS can suspend a passcode check and resume it for another person.
 * @param {number} lockCount The result of `journal.getLockCount` when the user authenticated.
 */
export function startSession(privateKey, lockCount) {
  return async (dispatch, getState, { journal }) => {
    if (!selectIsForeground(getState())) {
      journal.lock();
    }
    try {
      await journal.unlock(privateKey, { lockCount, onSortError: error => dispatch(reportError(error)) });
    } catch (error) {
      if (!(error instanceof VaultClosedError)) {
        throw error;
      }
    }
    return !journal.isLocked();
  };
}
