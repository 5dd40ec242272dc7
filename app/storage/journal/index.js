import pLimit from 'p-limit';
import { findNearbyPosition } from 'helpers/secrets/find-nearby-position';
import { isEncryptedPath, readAttachmentBytes } from 'storage/attachments/attachment-files';
import { drainDeletionQueue } from 'storage/attachments/media-store';
import { loadDocument, loadTrackPoints } from 'storage/documents/document-repository';
import { createSecretPositions } from 'storage/secrets/secret-positions';
import { createSecretTables } from 'storage/secrets/secret-tables';
import { createVault } from 'storage/secrets/vault';
import { createDraftSession } from './draft-session';
import { createLockOperations } from './lock-operations';
import { openDatabase } from './open-database';
import { createProtectionOperations } from './protection-operations';
import { createRecordOperations } from './record-operations';

/**
 * Opens the journal: the owner of the database, the media files, the write queue and all secret plaintext. Finds,
 * finished tracks and waypoints are written through it, and read from its `database` through the `visible_*` views.
 */
export async function openJournal(platform) {
  const database = await openDatabase(platform);
  const runSerially = pLimit(1);
  const eventListeners = new Set();
  const context = {
    database,
    files: platform.files,
    vault: createVault(),
    secretPositions: createSecretPositions(platform.keychain),
    // The plaintext of the open draft's attachments, by id.
    mediaCache: new Map(),
    session: { isProtected: true, isLocked: true, unreadableRecords: [] },
    emitEvent: eventName => eventListeners.forEach(listener => listener(eventName)),
    runExclusive: operation =>
      runSerially(async () => {
        try {
          return await operation();
        } finally {
          await drainDeletionQueue(context);
        }
      })
  };
  const { mediaCache, runExclusive, secretPositions, session, vault } = context;
  const draftSession = createDraftSession(context);
  const { loadProtection, lock, unlock } = createLockOperations(context);
  createSecretTables(database);
  const [protectionResult] = await Promise.allSettled([runExclusive(loadProtection)]);

  return {
    database,
    drafts: draftSession.drafts,
    ...createRecordOperations(context, draftSession),
    ...createProtectionOperations(context, { draftSession, lock }),
    lock,
    unlock,

    /** What kept the journal from loading or upgrading its secret records, which then stay hidden; or undefined. */
    openError: protectionResult.reason,

    /** Calls `listener` with 'changed', 'locked', 'unlocked' or 'draftChanged'. Returns a function that stops it. */
    subscribe(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },

    isProtected: () => session.isProtected,
    isLocked: () => session.isLocked,
    getLockCount: vault.getCloseCount,
    runWithPrivateKey: vault.runWithPrivateKey,

    /** Returns `{ kind, id, isDamaged }` for each secret record that is damaged or has a newer format. */
    listUnreadableRecords: () => session.unreadableRecords,

    /** Is false from an upgrade, a restore or the loss of the keychain until the next unlock. */
    areSecretPositionsKnown: () => !session.isProtected || secretPositions.getPositions() !== null,

    /**
     * Tests whether the line through `points` passes a secret find with protection on; true while that is unknown.
     * While locked, pass only positions where the phone has been, or the answer reveals the secret ones.
     */
    isNearSecretFind(points) {
      const positions = secretPositions.getPositions();
      return session.isProtected && (!positions || Boolean(findNearbyPosition(points, positions)));
    },

    /** While locked, returns the species fields and `foundAt` of each secret find since `sinceMs`. */
    listHiddenFinds: sinceMs =>
      ((session.isLocked && secretPositions.getPositions()) || [])
        .filter(find => find.foundAt >= sinceMs)
        .map(({ id, lat, lon, ...fields }) => fields),

    /** Resolves to the value of a document, or to null. Rejects with VaultClosedError for a secret one while locked. */
    loadDocument: (kind, id) => loadDocument(context, kind, id),

    /** Resolves to the points of any track. Rejects with VaultClosedError for a secret one while locked. */
    readTrackPoints: id => loadTrackPoints(context, id),

    /** Resolves to the plaintext of an attachment of the find or waypoint `ownerId`. */
    readAttachment: (ownerId, attachment) => readAttachmentBytes(context, ownerId, attachment),
    hasPlaintextFile: ({ id, filePath }) => !mediaCache.has(id) && !isEncryptedPath(filePath),

    /** Runs `operation` while no write runs and no media file is deleted. It must not await a write of the journal. */
    runExclusive,

    close: () =>
      runSerially(() => {
        vault.close();
        return database.close();
      })
  };
}
