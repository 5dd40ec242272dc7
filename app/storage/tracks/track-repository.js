import { IS_TRACK_SECRET_SQL } from './track-visibility';

/** Parameters: wall time, `isLocked`. */
const VISIBLE_TRACKS_SQL = `
  SELECT *, ${IS_TRACK_SECRET_SQL} AS isHiddenWhenLocked FROM tracks
  WHERE state = 'finished' AND NOT (? AND isHiddenWhenLocked)`;

export function insertTrack(database, track) {
  database.insertRow('tracks', track);
}

/** The keys of `fields` are column names from the source code. */
export function updateTrack(database, { id, ...fields }) {
  database.updateRow('tracks', id, fields);
}

/** Foreign keys unlink the track's finds and remove its points and waypoints. */
export function deleteTrackRow(database, trackId) {
  database.execute('DELETE FROM tracks WHERE id = ?', [trackId]);
}

/** Returns the one recording or paused track, or null. */
export function readActiveTrack(database) {
  return database.queryRow(`SELECT * FROM tracks WHERE state != 'finished'`);
}

/** Returns null for a track that is hidden, unfinished or missing. */
export function readFinishedTrack(database, trackId, { isLocked, nowMs }) {
  return database.queryRow(`${VISIBLE_TRACKS_SQL} AND id = ?`, [nowMs, isLocked, trackId]);
}

/** Returns up to `limit` visible finished tracks, newest first, starting after the track `cursor`. */
export function listFinishedTracks(database, { isLocked, nowMs, limit, cursor }) {
  const { startedAt = Number.MAX_SAFE_INTEGER, id = '' } = cursor ?? {};
  return database.execute(
    `${VISIBLE_TRACKS_SQL} AND (startedAt, id) < (?, ?) ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [nowMs, isLocked, startedAt, id, limit]
  );
}
