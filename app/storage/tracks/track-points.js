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

/** Returns a track's stored points, followed by any that are still waiting to be written. */
export function listRecordedPoints({ database, uncommittedPoints }, trackId) {
  const storedPoints = listTrackPoints(database, trackId);
  const lastStoredSeq = storedPoints.at(-1)?.seq ?? -1;
  return [
    ...storedPoints,
    ...uncommittedPoints.filter(point => point.trackId === trackId && point.seq > lastStoredSeq)
  ];
}
