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
 * Reads every secret find into the store. It runs in the write queue, so no save can overtake it.
 * @throws {VaultClosedError} When protection is on and the vault is closed.
 */
export function revealSecretFinds() {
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

/** Unlocks with a private key from one of its slots. Resolves to false when the app left the foreground meanwhile. */
export function startSession(privateKey) {
  return async (dispatch, getState, { database, vault }) => {
    await vault.open({ publicKey: readProtection(database).publicKey, privateKey });
    try {
      if (!selectIsForeground(getState())) {
        vault.close();
      }
      await dispatch(revealSecretFinds());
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
