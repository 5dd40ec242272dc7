/** Returns a track's points in recording order. `isAfterGap` (0 or 1) marks the end of a link that was not observed. */
export function listTrackPoints(database, trackId) {
  return database.execute(
    'SELECT seq, lat, lon, accuracyM, t, segment, isAfterGap FROM track_points WHERE trackId = ? ORDER BY seq',
    [trackId]
  );
}

export function insertTrackPoint(database, trackId, point) {
  database.insertRow('track_points', { trackId, ...point });
}
