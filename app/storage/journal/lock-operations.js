import { findNearbyPosition } from 'helpers/secrets/find-nearby-position';
import { loadDocuments } from 'storage/documents/load-documents';
import { readProtection, readPublicKey } from 'storage/secrets/protection-repository';
import { clearSecretTables } from 'storage/secrets/secret-tables';
import { VaultClosedError } from 'storage/secrets/vault';
import { listTrackPoints } from 'storage/tracks/track-points';
import { queryWaypoints } from 'storage/waypoints';
import { commitRecords } from './commit-records';
import { listMarksToDismiss } from './record-operations';
import { insertRecordRows, RECORD_KINDS } from './record-rows';

/** Returns the tracks and waypoints that the migration from format 1 marked as secret, until they are encrypted. */
export function listUnencryptedSecrets(database) {
  const tracks = database.execute(
    "SELECT * FROM tracks WHERE isSecret AND id NOT IN (SELECT id FROM documents WHERE kind = 'track')"
  );
  return {
    tracks: tracks.map(track => ({ ...track, points: listTrackPoints(database, track.id) })),
    waypoints: queryWaypoints(database, 'waypoints WHERE isSecret')
  };
}

/** Returns the provisional ones of `secretFinds`, each secret only if it lies at the position of one that is not. */
function sortProvisionalFinds(secretFinds) {
  const positions = secretFinds.filter(find => !find.isProvisional);
  return secretFinds
    .filter(find => find.isProvisional)
    .map(({ isProvisional, ...find }) => ({ ...find, isSecret: Boolean(findNearbyPosition([find], positions)) }));
}

/** The transitions between locked and unlocked, which empty and fill the secret tables. */
export function createLockOperations(context) {
  const { database, emitEvent, runExclusive, secretPositions, session, vault } = context;

  /** Erases the private key and the decrypted records. */
  function lock() {
    vault.close();
    if (session.isProtected && !session.isLocked) {
      Object.assign(session, { isLocked: true, unreadableRecords: [] });
      clearSecretTables(database);
      emitEvent('locked');
    }
  }

  /** Fills the secret tables and unlocks. Resolves to the secret finds. */
  async function loadSecretRecords() {
    const unreadableRecords = [];
    const recordsByKind = {};
    for (const kind of RECORD_KINDS) {
      const values = await loadDocuments(context, kind, record => unreadableRecords.push(record));
      recordsByKind[kind] = values.map(value => ({ ...value, isSecret: true }));
    }
    if (session.isProtected) {
      vault.assertOpen();
    }
    Object.assign(session, { isLocked: false, unreadableRecords });
    clearSecretTables(database);
    RECORD_KINDS.forEach(kind => insertRecordRows(database, kind, recordsByKind[kind]));
    emitEvent('unlocked');
    return recordsByKind.find;
  }

  /** Applies to the records that were stored while locked what needed the private key. */
  async function sortAfterUnlock(secretFinds) {
    vault.assertOpen();
    const { tracks, waypoints } = listUnencryptedSecrets(database);
    const records = await commitRecords(context, {
      finds: session.unreadableRecords.some(({ kind }) => kind === 'find') ? [] : sortProvisionalFinds(secretFinds),
      tracks,
      waypoints: [...waypoints, ...listMarksToDismiss(database, secretFinds)],
      isFullSort: true
    });
    if (Object.values(records).flat().length > 0) {
      emitEvent('changed');
    }
  }

  return {
    lock,

    /** Runs once, when the journal opens. It stays locked unless the `protection` table is read and found empty. */
    async loadProtection() {
      const protection = readProtection(database);
      session.isProtected = protection !== null;
      if (!protection) {
        await loadSecretRecords();
        return;
      }
      await secretPositions.loadPositions(protection.secretPositions);
      const { tracks = [], waypoints = [] } = protection.secretPositions ? {} : listUnencryptedSecrets(database);
      if (tracks.length + waypoints.length > 0) {
        await commitRecords(context, { tracks, waypoints });
      }
    },

    /**
     * Decrypts the secret records, then sorts what was stored while locked. A failure of that sorting leaves the journal
     * unlocked, and goes to `onSortError`.
     * @param {number} lockCount The result of `getLockCount` when the user authenticated.
     * @throws {VaultClosedError} When `lock` has been called since.
     */
    unlock: (privateKey, { lockCount, onSortError }) =>
      runExclusive(async () => {
        try {
          await vault.open({ publicKey: readPublicKey(database), privateKey }, lockCount);
          const secretFinds = await loadSecretRecords();
          await sortAfterUnlock(secretFinds).catch(error => error instanceof VaultClosedError || onSortError(error));
        } catch (error) {
          lock();
          throw error;
        }
      })
  };
}
