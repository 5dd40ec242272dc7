import { computeTrackBounds } from 'helpers/tracks/compute-track-bounds';
import { createThumbnailPath } from 'helpers/tracks/create-thumbnail-path';
import { stageAttachments } from 'storage/attachments/attachment-files';
import { encodeDocument } from 'storage/documents/document-codec';
import { deleteDocument, hasDocument, writeDocument } from 'storage/documents/document-repository';
import { deleteFindRows, insertFindRows } from 'storage/finds/find-repository';
import { readPublicKey, updateProtection } from 'storage/secrets/protection-repository';
import { deleteRows, getTableName } from 'storage/secrets/secret-tables';
import { replaceTrackPoints } from 'storage/tracks/track-points';
import { resolveTrackId } from 'storage/tracks/track-repository';
import { deleteWaypointRows, insertWaypointRows } from 'storage/waypoints';
import { sortRecords } from './sort-records';

/** How each kind of record is written to its ordinary or secret tables, by the kind of its document. */
export const RECORD_KINDS = {
  find: { insertRows: insertFindRows, deleteRows: deleteFindRows },
  waypoint: { insertRows: insertWaypointRows, deleteRows: deleteWaypointRows },
  track: {
    insertRows: (database, track) => database.upsertRow(getTableName('tracks', track.isSecret), track),
    deleteRows(database, { id, isSecret }) {
      // The row of `tracks` is only ever updated, because finds and waypoints reference it.
      if (isSecret) {
        deleteRows(database, { table: 'tracks', isSecret }, id);
        deleteDocument(database, 'track-points', id);
      }
    }
  }
};

/** Deletes a record in whichever form it is stored, and queues its files. */
export function deleteRecord(database, kind, id) {
  const isSecret = hasDocument(database, kind, id);
  RECORD_KINDS[kind].deleteRows(database, { id, isSecret });
  if (isSecret) {
    deleteDocument(database, kind, id);
  }
}

/** Writes the files of `record` and encrypts it. Resolves to a function that replaces its rows. */
async function stageRecord(context, kind, record, publicKey) {
  const { database, session } = context;
  const value = { ...record, trackId: record.trackId ?? null };
  if (record.attachments) {
    const attachments = await stageAttachments(context, record, { publicKey: record.isSecret ? publicKey : null });
    value.attachments = attachments.map(({ isUnsaved, ...attachment }) => attachment);
  }
  const document = record.isSecret && (await encodeDocument(kind, value, { publicKey }));
  return () => {
    deleteRecord(database, kind, value.id);
    if (document) {
      writeDocument(database, document);
    }
    if (!document || !session.isLocked) {
      RECORD_KINDS[kind].insertRows(database, { ...value, trackId: resolveTrackId(database, value.trackId) });
    }
    return value;
  };
}

async function stageTrack(context, { points, hasStoredPoints, seq, ...fields }, publicKey) {
  const { database } = context;
  const track = { ...fields, state: 'finished' };
  if (points.length > 0) {
    [track.west, track.south, track.east, track.north] = computeTrackBounds(points);
    track.thumbnailPath = createThumbnailPath(points);
  }
  const { id, isSecret } = track;
  const writeRows = await stageRecord(context, 'track', track, publicKey);
  const pointsDocument = isSecret && (await encodeDocument('track-points', { id, points }, { publicKey }));
  return () => {
    writeRows();
    if (isSecret) {
      database.upsertRow('tracks', { id, isSecret, name: '', state: 'finished', startedAt: 0 });
      writeDocument(database, pointsDocument);
    }
    if (isSecret || !hasStoredPoints) {
      replaceTrackPoints(database, id, isSecret ? [] : points);
    }
    return track;
  };
}

/**
 * Stores records, and every track and waypoint whose secrecy changes with them, in one transaction. New files are
 * written beside the old ones first, so a kill leaves one state or the other. Resolves to the stored `{ finds, tracks,
 * waypoints }`.
 * @param {object} changes `finds`, `waypoints`, finished `tracks` with their `points`, and `deletedFindIds`.
 * @param {boolean} [changes.isFullSort] Also makes records ordinary again. The secret tables must be loaded.
 * @param {?Uint8Array} [changes.publicKey] The key after the transaction, when `writeOtherRows` changes it.
 * @param {() => void} [changes.writeOtherRows] Runs first in the transaction.
 */
export async function commitRecords(context, changes) {
  const { database, secretPositions, session } = context;
  const { finds = [], deletedFindIds = [], publicKey = readPublicKey(database), writeOtherRows } = changes;
  const givenIds = new Set([finds, changes.tracks ?? [], changes.waypoints ?? []].flat().map(({ id }) => id));
  const unreadableRecords = session.unreadableRecords.filter(
    ({ id }) => !givenIds.has(id) && !deletedFindIds.includes(id)
  );
  const unreadableFindIds = unreadableRecords.filter(({ kind }) => kind === 'find').map(({ id }) => id);
  const { tracks, waypoints, positions } = await sortRecords(context, {
    tracks: [],
    waypoints: [],
    ...changes,
    ...{ finds, deletedFindIds, unreadableFindIds, publicKey }
  });

  async function stageEach(records, stage) {
    const writes = [];
    for (const record of records) {
      writes.push(await stage(record));
    }
    return () => writes.map(write => write());
  }

  const writeTracks = await stageEach(tracks, track => stageTrack(context, track, publicKey));
  const writeFinds = await stageEach(finds, find => stageRecord(context, 'find', find, publicKey));
  const writeWaypoints = await stageEach(waypoints, record => stageRecord(context, 'waypoint', record, publicKey));
  const arePositionsChanged = positions !== undefined;
  const positionsRecord = arePositionsChanged && (await secretPositions.encryptPositions(positions));
  const records = database.runTransaction(() => {
    writeOtherRows?.();
    deletedFindIds.forEach(id => deleteRecord(database, 'find', id));
    if (arePositionsChanged && publicKey) {
      updateProtection(database, { secretPositions: positionsRecord });
    }
    return { tracks: writeTracks(), finds: writeFinds(), waypoints: writeWaypoints() };
  });
  if (arePositionsChanged) {
    secretPositions.setPositions(positions);
  }
  session.unreadableRecords = session.isLocked ? [] : unreadableRecords;
  return records;
}
