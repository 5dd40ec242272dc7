/** How long a track that was stopped away from its start stays visible while secret finds are locked. */
export const RETURN_WINDOW_MS = 12 * 3600000;

/** True for a row of `tracks` that must be hidden while locked. Its one parameter is the wall time. */
export const IS_TRACK_SECRET_SQL = `(
  tracks.state = 'finished'
  AND NOT (tracks.isAwaitingReturn AND ? < tracks.endedAt + ${RETURN_WINDOW_MS})
  AND EXISTS (SELECT 1 FROM documents WHERE documents.trackId = tracks.id AND documents.isSecret = 1))`;

/** Returns false for a hidden track and for one that does not exist. */
export function isTrackVisible(database, trackId, { isLocked, nowMs }) {
  const sql = `SELECT 1 FROM tracks WHERE id = ? AND NOT (? AND ${IS_TRACK_SECRET_SQL})`;
  return database.queryRow(sql, [trackId, isLocked, nowMs]) !== null;
}

/** Returns `{ id, expiresAt, lat, lon }` of each track whose start the user has yet to reach. */
export function listTracksAwaitingReturn(database) {
  return database.execute(
    `SELECT id, endedAt + ? AS expiresAt, lat, lon
    FROM tracks CROSS JOIN track_points ON trackId = id AND seq = 0 WHERE isAwaitingReturn`,
    [RETURN_WINDOW_MS]
  );
}

export function clearAwaitingReturn(database, trackId) {
  database.execute('UPDATE tracks SET isAwaitingReturn = 0 WHERE id = ? AND isAwaitingReturn', [trackId]);
}
