import { selectIsForeground } from 'redux-modules/app';
import { findsChanged, secretsLocked, secretsUnlocked } from 'redux-modules/events';
import { reportError } from 'redux-modules/messages';
import { secretFindsLoaded, selectIsLocked, selectIsProtected } from 'redux-modules/secrets';
import { readSecretFinds } from 'storage/documents/read-secret-finds';
import { readProtection } from 'storage/secrets/protection-repository';
import { VaultClosedError } from 'storage/secrets/vault';
import { synchronizeWaypointFlags } from 'storage/secrets/waypoint-flags';

/** Erases the private key and removes everything secret from the store. Does nothing while protection is off. */
export function lockSecrets() {
  return (dispatch, getState, { vault }) => {
    vault.close();
    if (selectIsProtected(getState()) && !selectIsLocked(getState())) {
      dispatch(secretsLocked());
    }
  };
}

/**
 * Reads every secret find into the store. It runs in the write queue, so no save runs concurrently.
 * @throws {VaultClosedError} When protection is on and the vault is closed.
 */
export function loadSecretFinds() {
  return (dispatch, getState, dependencies) =>
    dependencies.mediaStore.runWrite(async () => {
      const { finds, damagedFindIds, nearbyWaypointIds } = await readSecretFinds(dependencies);
      if (selectIsProtected(getState()) && !dependencies.vault.isOpen()) {
        throw new VaultClosedError('the vault closed while secret finds were loading');
      }
      try {
        synchronizeWaypointFlags(dependencies.database, nearbyWaypointIds, damagedFindIds.length === 0);
      } catch (error) {
        dispatch(reportError(error));
      }
      dispatch(secretFindsLoaded({ finds, damagedFindIds }));
      dispatch(secretsUnlocked());
      dispatch(findsChanged());
    });
}

/**
 * Unlocks with a private key from one of its slots. Resolves to false when the app has left the foreground since the
 * user authenticated, even if it is back: iOS can suspend a passcode check and resume it for another person.
 * @param {number} closeCount The result of `vault.getCloseCount` when the user authenticated.
 */
export function startSession(privateKey, closeCount) {
  return async (dispatch, getState, { database, vault }) => {
    try {
      await vault.open({ publicKey: readProtection(database).publicKey, privateKey });
      if (!selectIsForeground(getState()) || vault.getCloseCount() !== closeCount) {
        vault.close();
      }
      await dispatch(loadSecretFinds());
      return true;
    } catch (error) {
      dispatch(lockSecrets());
      if (error instanceof VaultClosedError) {
        return false;
      }
      throw error;
    }
  };
}
