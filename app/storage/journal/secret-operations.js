import { NewerFormatError } from 'helpers/encryption/errors';
import { findNearbyPosition } from 'helpers/secrets/find-nearby-position';
import { deleteDocument } from 'storage/documents/document-repository';
import { loadDocuments } from 'storage/documents/load-documents';
import { deleteProtection, insertProtection, readProtection } from 'storage/secrets/protection-repository';
import { clearSecretTables } from 'storage/secrets/secret-tables';
import { VaultClosedError } from 'storage/secrets/vault';
import { listTrackPoints } from 'storage/tracks/track-points';
import { queryWaypoints } from 'storage/waypoints';
import { commitRecords, deleteRecord, RECORD_KINDS } from './commit-records';
import { listMarksToDismiss } from './record-operations';

/** Returns the tracks and waypoints that the migration from format 1 marked as secret, until they are encrypted. */
function listUnencryptedSecrets(database) {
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

/** Locking, unlocking, and turning protection on and off. */
export function createSecretOperations(context, draftSession) {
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

  async function openVault(keyPair, lockCount) {
    await vault.open(keyPair);
    if (vault.getCloseCount() !== lockCount) {
      vault.close();
    }
  }

  /** Fills the secret tables and unlocks. Resolves to the secret finds. */
  async function loadSecretRecords() {
    const unreadableRecords = [];
    const recordsByKind = {};
    for (const kind of Object.keys(RECORD_KINDS)) {
      recordsByKind[kind] = await loadDocuments(context, kind, record => unreadableRecords.push(record));
    }
    if (session.isProtected) {
      vault.assertOpen();
    }
    Object.assign(session, { isLocked: false, unreadableRecords });
    clearSecretTables(database);
    Object.entries(recordsByKind).forEach(([kind, records]) =>
      records.forEach(record => RECORD_KINDS[kind].insertRows(database, { ...record, isSecret: true }))
    );
    emitEvent('unlocked');
    return recordsByKind.find;
  }

  /** Converts every secret record and draft to `publicKey`, in the transaction of `writeProtection`. */
  async function switchKey(publicKey, { records, writeProtection }) {
    const drafts = await draftSession.stageSecretDrafts(publicKey);
    const secretFinds = await loadDocuments(context, 'find');
    const newFinds = records?.finds ?? [];
    await commitRecords(context, {
      ...(publicKey ? records : listUnencryptedSecrets(database)),
      finds: [...secretFinds.filter(find => !newFinds.some(({ id }) => id === find.id)), ...newFinds],
      publicKey,
      isFullSort: true,
      writeOtherRows() {
        writeProtection();
        drafts.writeRows();
      }
    });
    session.isProtected = publicKey !== null;
    drafts.updateOpenDraft();
  }

  return {
    lock,

    /** Stays locked unless the `protection` table is read and found empty. */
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
        const secretFinds = await openVault({ publicKey: readProtection(database).publicKey, privateKey }, lockCount)
          .then(loadSecretRecords)
          .catch(error => {
            lock();
            throw error;
          });
        try {
          vault.assertOpen();
          const { tracks, waypoints } = listUnencryptedSecrets(database);
          const records = await commitRecords(context, {
            finds: session.unreadableRecords.length > 0 ? [] : sortProvisionalFinds(secretFinds),
            tracks,
            waypoints: [...waypoints, ...listMarksToDismiss(database, secretFinds)],
            isFullSort: true
          });
          if (Object.values(records).flat().length > 0) {
            emitEvent('changed');
          }
        } catch (error) {
          if (!(error instanceof VaultClosedError)) {
            onSortError(error);
          }
        }
      }),

    /**
     * Inserts the row `protection` and encrypts everything secret. The journal stays unlocked unless `lock` has been
     * called since `lockCount`. `records` are saved in the same transaction, as by `saveRecords`.
     */
    enableProtection: ({ protection, privateKey, lockCount, records, writeOtherRows }) =>
      runExclusive(async () => {
        await secretPositions.loadPositions(null);
        await switchKey(protection.publicKey, {
          records,
          writeProtection() {
            insertProtection(database, protection);
            writeOtherRows?.();
          }
        });
        try {
          await openVault({ publicKey: protection.publicKey, privateKey }, lockCount);
        } finally {
          vault.isOpen() ? emitEvent('unlocked') : lock();
        }
      }),

    /** Decrypts everything and discards the key. Finds stay marked as secret, and a damaged record stays as it is. */
    disableProtection: () =>
      runExclusive(async () => {
        vault.assertOpen();
        const newerRecord = session.unreadableRecords.find(record => !record.isDamaged);
        if (newerRecord) {
          throw new NewerFormatError(`${newerRecord.kind} ${newerRecord.id} has a newer format and needs the key`);
        }
        await switchKey(null, {
          writeProtection() {
            // A lock meanwhile has emptied the secret tables, so some tracks may not have been decrypted.
            vault.assertOpen();
            deleteProtection(database);
          }
        });
        vault.close();
        emitEvent('unlocked');
      }),

    deleteDamagedRecords: () =>
      runExclusive(async () => {
        const damagedRecords = session.unreadableRecords.filter(record => record.isDamaged);
        await commitRecords(context, {
          deletedFindIds: damagedRecords.filter(({ kind }) => kind === 'find').map(({ id }) => id),
          isFullSort: !session.isLocked,
          writeOtherRows: () =>
            damagedRecords.forEach(({ kind, id }) => {
              deleteRecord(database, kind, id);
              deleteDocument(database, 'draft', id);
              database.execute('DELETE FROM tracks WHERE id = ?', [id]);
            })
        });
        session.unreadableRecords = session.unreadableRecords.filter(record => !record.isDamaged);
        emitEvent('changed');
      })
  };
}
