import { splitIntoBatches } from 'storage/database';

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

/** Binds `trackId` once per statement and builds no row objects, because an import may bring 300,000 points. */
export function replaceTrackPoints(database, trackId, points) {
  database.execute('DELETE FROM track_points WHERE trackId = ?', [trackId]);
  for (const batch of splitIntoBatches(points)) {
    const parameters = [trackId];
    batch.forEach(({ seq, lat, lon, accuracyM, t, segment, isAfterGap = 0 }) =>
      parameters.push(seq, lat, lon, accuracyM, t, segment, isAfterGap)
    );
    database.execute(
      `INSERT INTO track_points (trackId, seq, lat, lon, accuracyM, t, segment, isAfterGap)
      SELECT ?, * FROM (VALUES ${Array(batch.length).fill('(?,?,?,?,?,?,?)')})`,
      parameters
    );
  }
}
