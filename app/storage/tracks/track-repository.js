import { JSON_LIST } from 'storage/database';

const FINISHED_TRACKS_SQL = "SELECT * FROM visible_tracks WHERE state = 'finished'";

/** For an unfinished track; `journal.finishTrack` and `journal.saveRecords` store finished ones. */
export function insertTrack(database, track) {
  database.insertRow('tracks', track);
}

/** For the unfinished track. The keys of `fields` are column names from the source code. */
export function updateTrack(database, { id, ...fields }) {
  database.updateRow('tracks', id, fields);
}

/** Returns `records`, with a null `trackId` where that track has been deleted. */
export function resolveTrackIds(database, records) {
  const trackIds = [...new Set(records.map(record => record.trackId).filter(Boolean))];
  const sql = `SELECT id FROM tracks WHERE id IN ${JSON_LIST}`;
  const storedIds = new Set(
    trackIds.length > 0 ? database.execute(sql, [JSON.stringify(trackIds)]).map(row => row.id) : []
  );
  return records.map(record =>
    !record.trackId || storedIds.has(record.trackId) ? record : { ...record, trackId: null }
  );
}

/** @returns {?import('types').Track} The one recording or paused track. */
export function readActiveTrack(database) {
  return database.queryRow(`SELECT * FROM tracks WHERE state != 'finished'`);
}

/** Returns null for a track that is hidden, unfinished or missing. */
export function readFinishedTrack(database, trackId) {
  return database.queryRow(`${FINISHED_TRACKS_SQL} AND id = ?`, [trackId]);
}

/** Returns up to `limit` visible finished tracks, newest first, starting after the track `cursor`. */
export function listFinishedTracks(database, { limit, cursor }) {
  const { startedAt = Number.MAX_SAFE_INTEGER, id = '' } = cursor ?? {};
  return database.execute(
    `${FINISHED_TRACKS_SQL} AND (startedAt, id) < (?, ?) ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [startedAt, id, limit]
  );
}
