import { encodeDocument } from 'storage/documents/document-codec';
import { deleteDocument, filterDocumentIds, loadDocument, writeDocument } from 'storage/documents/document-repository';
import { readFind } from 'storage/finds/find-repository';
import { readPublicKey } from 'storage/secrets/protection-repository';
import { getTableName } from 'storage/secrets/secret-tables';
import { VaultClosedError } from 'storage/secrets/vault';
import { listTrackPoints } from 'storage/tracks/track-points';
import { readActiveTrack } from 'storage/tracks/track-repository';
import { readWaypoint } from 'storage/waypoints';
import { commitRecords } from './commit-records';
import { deleteRecords, listIds } from './record-rows';

/** Returns the visible marks that `finds` were made from, as dismissed. */
export function listMarksToDismiss(database, finds) {
  return finds
    .map(({ markId }) => markId && readWaypoint(database, markId))
    .filter(mark => mark && !mark.dismissed)
    .map(mark => ({ ...mark, dismissed: 1 }));
}

/** The journal's writes. Each rejects with VaultClosedError if it would change a secret record while locked. */
export function createRecordOperations(context, draftSession) {
  const { database, secretPositions, session } = context;

  const defineWrite =
    operation =>
    (...args) =>
      context.runExclusive(async () => {
        const result = await operation(...args);
        context.emitEvent('changed');
        return result;
      });

  /** Returns whether any of the stored records is secret. */
  function assertWritable(kind, ids) {
    const [secretId] = filterDocumentIds(database, kind, ids);
    if (secretId && session.isLocked) {
      throw new VaultClosedError(`secret ${kind} ${secretId} cannot be replaced or deleted while locked`);
    }
    return Boolean(secretId);
  }

  function saveRecords({ finds = [], tracks = [], waypoints = [], ...otherChanges }) {
    assertWritable('track', listIds(tracks));
    assertWritable('waypoint', listIds(waypoints));
    return commitRecords(context, {
      ...otherChanges,
      finds,
      tracks,
      waypoints: [...waypoints, ...listMarksToDismiss(database, finds)],
      isFullSort: assertWritable('find', listIds(finds))
    });
  }

  return {
    /** Inserts or replaces `{ finds, waypoints, tracks }`, all or nothing. Each track is finished and has `points`. */
    saveRecords: defineWrite(saveRecords),

    /**
     * Stores a find in place of its earlier version and its draft. Resolves to the stored find, which lacks any unsaved
     * attachment whose file could not be written.
     */
    saveFind: defineWrite(async find => {
      const isProvisional =
        !find.isSecret && session.isLocked && !secretPositions.getPositions() && !readFind(database, find.id);
      const { finds } = await saveRecords({
        finds: [{ ...draftSession.resolveFiles(find), isProvisional, isSecret: find.isSecret || isProvisional }],
        writeOtherRows: () => deleteDocument(database, 'draft', find.id)
      });
      draftSession.releaseDraft(find.id);
      return finds[0];
    }),

    deleteFind: defineWrite(async id => {
      await commitRecords(context, {
        deletedFindIds: [id],
        isFullSort: assertWritable('find', [id]),
        writeOtherRows: () => deleteDocument(database, 'draft', id)
      });
      draftSession.releaseDraft(id);
    }),

    /**
     * Resolves to the stored waypoint. Its `isAtSecretPosition` replaces the comparison with the secret positions, and
     * must be set for a pressed point, whose disappearance would otherwise reveal a secret find.
     */
    saveWaypoint: defineWrite(
      async waypoint => (await saveRecords({ waypoints: [{ attachments: [], ...waypoint }] })).waypoints[0]
    ),

    /** Its record stays, so that the same stop creates no second mark. */
    dismissWaypoint: defineWrite(async markId => {
      assertWritable('waypoint', [markId]);
      await saveRecords({ waypoints: listMarksToDismiss(database, [{ markId }]) });
    }),

    deleteWaypoint: defineWrite(id => {
      assertWritable('waypoint', [id]);
      database.runTransaction(() => deleteRecords(database, 'waypoint', [id]));
    }),

    /** Finishes the unfinished track with its stored points and the columns in `fields`. Resolves to the track. */
    finishTrack: defineWrite(async fields => {
      const track = { ...readActiveTrack(database), ...fields, hasStoredPoints: true };
      return (await saveRecords({ tracks: [{ ...track, points: listTrackPoints(database, track.id) }] })).tracks[0];
    }),

    /** Sets columns, such as `name` and `updatedAt`, of a finished track. */
    updateTrack: defineWrite(async (id, fields) => {
      const isSecret = assertWritable('track', [id]);
      if (isSecret) {
        const track = { ...(await loadDocument(context, 'track', id)), ...fields };
        writeDocument(database, await encodeDocument('track', track, { publicKey: readPublicKey(database) }));
      }
      database.updateRow(getTableName('tracks', isSecret), id, fields);
    }),

    /** Deletes a track with its visible waypoints. Its finds and its hidden waypoints are only unlinked. */
    deleteTrack: defineWrite(id => {
      assertWritable('track', [id]);
      database.runTransaction(() => {
        const secretWaypoints = database.execute('SELECT id FROM secret_waypoints WHERE trackId = ?', [id]);
        deleteRecords(database, 'waypoint', listIds(secretWaypoints));
        database.execute('UPDATE waypoints SET trackId = NULL WHERE trackId = ? AND isSecret', [id]);
        database.execute('UPDATE temp.secret_finds SET trackId = NULL WHERE trackId = ?', [id]);
        deleteRecords(database, 'track', [id]);
        database.execute('DELETE FROM tracks WHERE id = ?', [id]);
      });
    }),

    deleteDamagedRecords: defineWrite(async () => {
      const damagedRecords = session.unreadableRecords.filter(record => record.isDamaged);
      await commitRecords(context, {
        deletedFindIds: listIds(damagedRecords.filter(({ kind }) => kind === 'find')),
        isFullSort: !session.isLocked,
        writeOtherRows: () =>
          damagedRecords.forEach(({ kind, id }) => {
            deleteRecords(database, kind, [id]);
            deleteDocument(database, 'draft', id);
            database.execute('DELETE FROM tracks WHERE id = ?', [id]);
          })
      });
      session.unreadableRecords = session.unreadableRecords.filter(record => !record.isDamaged);
    })
  };
}
