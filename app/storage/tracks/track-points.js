/** Returns the points of an ordinary or unfinished track in recording order; see also `journal.readTrackPoints`. */
export function listTrackPoints(database, trackId) {
  return database.execute(
    `SELECT seq, lat, lon, accuracyM, t, segment, isAfterGap FROM track_points
    WHERE trackId = ? AND NOT isRetracted ORDER BY seq`,
    [trackId]
  );
}

export function insertTrackPoint(database, trackId, point) {
  database.insertRow('track_points', { trackId, ...point });
}

export function replaceTrackPoints(database, trackId, points) {
  database.execute('DELETE FROM track_points WHERE trackId = ?', [trackId]);
  database.insertRows(
    'track_points',
    points.map(point => ({ trackId, ...point }))
  );
}
