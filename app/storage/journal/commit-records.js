import { computeTrackBounds } from 'helpers/tracks/compute-track-bounds';
import { createThumbnailPath } from 'helpers/tracks/create-thumbnail-path';
import { stageAttachments } from 'storage/attachments/attachment-files';
import { collectConcurrently, collectSerially } from 'storage/collect-results';
import { createDamagedDocument, encodeDocument } from 'storage/documents/document-codec';
import { insertDocuments } from 'storage/documents/document-repository';
import { readPublicKey, updateProtection } from 'storage/secrets/protection-repository';
import { replaceTrackPoints } from 'storage/tracks/track-points';
import { resolveTrackIds } from 'storage/tracks/track-repository';
import { computeSecretPositions } from './compute-secret-positions';
import { deleteRecords, insertRecordRows, listIds } from './record-rows';
import { sortRecords } from './sort-records';

/**
 * @typedef {object} Changes
 * @property {import('types').Find[]} finds
 * @property {import('types').Track[]} tracks Finished, each with its `points`.
 * @property {import('types').Waypoint[]} waypoints
 * @property {string[]} deletedFindIds
 * @property {string[]} damagedFindIds New secret finds that could not be decrypted. They are stored as damaged.
 * @property {boolean} [isFullSort] Also makes records ordinary again. The secret tables must be loaded.
 * @property {?Uint8Array} publicKey The key after the transaction; null with protection off.
 * @property {() => void} [writeOtherRows] Runs first in the transaction.
 */

const NO_CHANGES = { finds: [], tracks: [], waypoints: [], deletedFindIds: [], damagedFindIds: [] };

/** Returns the secret records that are unreadable after `changes`. */
function listUnreadableRecords({ session }, { finds, tracks, waypoints, deletedFindIds, damagedFindIds }) {
  const replacedIds = new Set([...listIds([...finds, ...tracks, ...waypoints]), ...deletedFindIds]);
  return [
    ...session.unreadableRecords.filter(({ id }) => !replacedIds.has(id)),
    ...damagedFindIds.map(id => ({ kind: 'find', id, isDamaged: true }))
  ];
}

/** Writes the files of finds or waypoints. Resolves to each `record` as it will be stored, with its `documents`. */
async function stageRecords(context, kind, sources, publicKey) {
  const records = await collectSerially(sources, async source => {
    const attachments = await stageAttachments(context, source, { publicKey: source.isSecret ? publicKey : null });
    return { trackId: null, ...source, attachments: attachments.map(({ isUnsaved, ...fields }) => fields) };
  });
  return collectConcurrently(records, async record => ({
    record,
    documents: record.isSecret ? [await encodeDocument(kind, record, { publicKey })] : []
  }));
}

/** Like `stageRecords`. `pointRows` replace the track's rows of `track_points`, unless they are null. */
async function stageTrack({ points, hasStoredPoints, seq, ...fields }, publicKey) {
  const record = { ...fields, state: 'finished' };
  if (points.length > 0) {
    [record.west, record.south, record.east, record.north] = computeTrackBounds(points);
    record.thumbnailPath = createThumbnailPath(points);
  }
  if (!record.isSecret) {
    return { record, documents: [], pointRows: hasStoredPoints ? null : points };
  }
  const documents = [
    await encodeDocument('track', record, { publicKey }),
    await encodeDocument('track-points', { id: record.id, points }, { publicKey })
  ];
  return { record, documents, pointRows: [] };
}

/** Replaces the stored form of `stagedRecords`, and returns their records. */
function writeRecords({ database, session }, kind, stagedRecords) {
  const records = stagedRecords.map(staged => staged.record);
  const documents = stagedRecords.flatMap(staged => staged.documents);
  const visibleRecords = records.filter(record => !(record.isSecret && session.isLocked));
  deleteRecords(database, kind, listIds(records));
  insertDocuments(database, documents);
  insertRecordRows(database, kind, resolveTrackIds(database, visibleRecords));
  return records;
}

function writeTracks(context, stagedTracks) {
  const { database } = context;
  const tracks = writeRecords(context, 'track', stagedTracks);
  const createEmptyRow = ({ id }) => ({ id, isSecret: true, name: '', state: 'finished', startedAt: 0 });
  database.upsertRows('tracks', tracks.filter(track => track.isSecret).map(createEmptyRow));
  stagedTracks.forEach(({ record, pointRows }) => pointRows && replaceTrackPoints(database, record.id, pointRows));
  return tracks;
}

/**
 * Stores records, and every track and waypoint whose secrecy changes with them, in one transaction. New files are
 * written beside the old ones first, so a kill leaves one state or the other. Resolves to the stored `{ finds, tracks,
 * waypoints }`.
 * @param {Partial<Changes>} partialChanges
 */
export async function commitRecords(context, partialChanges) {
  const { database, secretPositions, session } = context;
  const changes = { ...NO_CHANGES, publicKey: readPublicKey(database), ...partialChanges };
  const { publicKey } = changes;
  const unreadableRecords = listUnreadableRecords(context, changes);
  const secrets = computeSecretPositions(context, changes, unreadableRecords);
  const { tracks, waypoints } = await sortRecords(context, changes, secrets);

  const stagedTracks = await collectSerially(tracks, track => stageTrack(track, publicKey));
  const stagedFinds = await stageRecords(context, 'find', changes.finds, publicKey);
  const stagedWaypoints = await stageRecords(context, 'waypoint', waypoints, publicKey);
  const damagedDocuments = changes.damagedFindIds.map(id => createDamagedDocument('find', id));
  const positions = publicKey && secrets.isComplete ? secrets.positions : null;
  const encryptedPositions = secrets.isChanged && (await secretPositions.encryptPositions(positions));

  const records = database.runTransaction(() => {
    changes.writeOtherRows?.();
    deleteRecords(database, 'find', changes.deletedFindIds);
    insertDocuments(database, damagedDocuments);
    if (secrets.isChanged) {
      updateProtection(database, { secretPositions: encryptedPositions });
    }
    return {
      tracks: writeTracks(context, stagedTracks),
      finds: writeRecords(context, 'find', stagedFinds),
      waypoints: writeRecords(context, 'waypoint', stagedWaypoints)
    };
  });
  secretPositions.setPositions(positions);
  session.unreadableRecords = session.isLocked ? [] : unreadableRecords;
  return records;
}
