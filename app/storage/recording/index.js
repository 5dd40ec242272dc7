/** Returns every stored point of the unfinished track, retracted ones included. */
export function listRecordedPoints(database, trackId) {
  return database.execute(
    `SELECT seq, lat, lon, accuracyM, t, segment, isAfterGap, isRetracted FROM track_points
    WHERE trackId = ? ORDER BY seq`,
    [trackId]
  );
}

export function reviseRecordedPoints(database, trackId, { startTimestamp, endTimestamp, isRetracted }) {
  const sql = 'UPDATE track_points SET isRetracted = ? WHERE trackId = ? AND t BETWEEN ? AND ?';
  database.execute(sql, [isRetracted, trackId, startTimestamp, endTimestamp]);
}

export function deleteRetractedPoints(database, trackId) {
  database.execute('DELETE FROM track_points WHERE trackId = ? AND isRetracted', [trackId]);
}

/** Returns the track's visible promising marks that are not dismissed. */
export function listPromisingMarks(database, trackId) {
  const sql = `SELECT id, lat, lon FROM visible_waypoints WHERE trackId = ? AND kind = 'promising' AND NOT dismissed`;
  return database.execute(sql, [trackId]);
}

export function listFindPositions(database, trackId) {
  return database.execute('SELECT lat, lon, accuracyM FROM visible_finds WHERE trackId = ?', [trackId]);
}

/** Also answers while locked. */
export function hasSecretFind(database, trackId) {
  return database.queryRow(`SELECT 1 FROM documents WHERE trackId = ? AND kind = 'find'`, [trackId]) !== null;
}

/** Keeps the voice notes at pressed points when their track, which has no points, is removed. */
export function detachWaypoints(database, trackId) {
  database.execute('UPDATE waypoints SET trackId = NULL WHERE trackId = ?', [trackId]);
  database.execute('UPDATE temp.secret_waypoints SET trackId = NULL WHERE trackId = ?', [trackId]);
}
