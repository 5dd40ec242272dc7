import { readAttachments } from 'storage/attachments/attachment-repository';

/** Returns the waypoints of `SELECT * FROM <source>`, each with its attachments. */
export function queryWaypoints(database, source, parameters) {
  return database
    .execute(`SELECT * FROM ${source}`, parameters)
    .map(({ seq, ...row }) => ({ ...row, attachments: readAttachments(database, 'waypointId', row.id) }));
}

/** @returns {?import('types').Waypoint} Null for a secret waypoint while locked. */
export function readWaypoint(database, id) {
  return queryWaypoints(database, 'visible_waypoints WHERE id = ?', [id])[0] ?? null;
}

/** Returns the newest `limit` visible waypoints within `bounds` that are not dismissed. */
export function listVisibleWaypoints(database, { bounds: [west, south, east, north], limit }) {
  return database.execute(
    `SELECT id, lat, lon, kind, trackId, createdAt, isSecret FROM visible_waypoints
    WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ? AND NOT dismissed ORDER BY createdAt DESC LIMIT ?`,
    [south, north, west, east, limit]
  );
}
