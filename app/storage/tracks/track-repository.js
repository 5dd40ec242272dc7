const FINISHED_TRACKS_SQL = "SELECT * FROM visible_tracks WHERE state = 'finished'";

/** For an unfinished track; `journal.finishTrack` and `journal.saveRecords` store finished ones. */
export function insertTrack(database, track) {
  database.insertRow('tracks', track);
}

/** For the unfinished track. The keys of `fields` are column names from the source code. */
export function updateTrack(database, { id, ...fields }) {
  database.updateRow('tracks', id, fields);
}

/** Returns `trackId`, or null when that track has been deleted. */
export function resolveTrackId(database, trackId) {
  return (trackId && database.queryRow('SELECT id FROM tracks WHERE id = ?', [trackId])?.id) ?? null;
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
