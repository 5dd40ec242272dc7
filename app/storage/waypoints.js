import { IS_TRACK_SECRET_SQL } from 'storage/tracks/track-visibility';

export function insertWaypoint(database, waypoint) {
  database.insertRow('waypoints', waypoint);
}

export function deleteWaypointRow(database, waypointId) {
  database.execute('DELETE FROM waypoints WHERE id = ?', [waypointId]);
}

export function markWaypointDismissed(database, waypointId) {
  database.execute('UPDATE waypoints SET dismissed = 1 WHERE id = ?', [waypointId]);
}

/** Returns the track's newest promising mark, dismissed or not, or null. */
export function readLastPromisingMark(database, trackId) {
  return database.queryRow(
    `SELECT * FROM waypoints WHERE trackId = ? AND kind = 'promising' ORDER BY rowid DESC LIMIT 1`,
    [trackId]
  );
}

/** Returns the newest `limit` waypoints within `bounds` that are neither dismissed nor hidden. */
export function listVisibleWaypoints(database, { bounds: [west, south, east, north], limit, isLocked, nowMs }) {
  return database.execute(
    `SELECT id, lat, lon, kind, trackId, createdAt FROM waypoints
    WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ? AND NOT dismissed AND NOT (? AND (
      isNearSecretFind OR EXISTS (SELECT 1 FROM tracks WHERE tracks.id = waypoints.trackId AND ${IS_TRACK_SECRET_SQL})))
    ORDER BY createdAt DESC LIMIT ?`,
    [south, north, west, east, isLocked, nowMs, limit]
  );
}
