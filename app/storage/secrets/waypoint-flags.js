import { SECRET_FIND_RADIUS_M } from 'config/constants';
import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { isWithinSecretRadius } from 'helpers/secrets/is-within-secret-radius';

/** Returns the identifiers of the waypoints within `SECRET_FIND_RADIUS_M` of `position`. */
export function listNearbyWaypointIds(database, position) {
  const { toPosition } = createLocalProjection(position);
  const [southWest, northEast] = [-1, 1].map(sign =>
    toPosition({ x: sign * (SECRET_FIND_RADIUS_M + 1), y: sign * (SECRET_FIND_RADIUS_M + 1) })
  );
  return database
    .execute('SELECT id, lat, lon FROM waypoints WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?', [
      southWest.lat,
      northEast.lat,
      southWest.lon,
      northEast.lon
    ])
    .filter(waypoint => isWithinSecretRadius(waypoint, [position]))
    .map(waypoint => waypoint.id);
}

function listFlaggedWaypointIds(database) {
  return database.execute('SELECT id FROM waypoints WHERE isNearSecretFind').map(waypoint => waypoint.id);
}

export function setWaypointFlags(database, waypointIds, isNearSecretFind) {
  waypointIds.forEach(id =>
    database.execute('UPDATE waypoints SET isNearSecretFind = ? WHERE id = ?', [isNearSecretFind, id])
  );
}

/** Flags `nearbyIds`. With `isComplete`, which means that every secret find was read, it also clears the other flags. */
export function synchronizeWaypointFlags(database, nearbyIds, isComplete) {
  const flaggedIds = new Set(listFlaggedWaypointIds(database));
  const addedIds = [...nearbyIds].filter(id => !flaggedIds.has(id));
  const removedIds = isComplete ? [...flaggedIds].filter(id => !nearbyIds.has(id)) : [];
  if (addedIds.length + removedIds.length > 0) {
    database.runTransaction(() => {
      setWaypointFlags(database, addedIds, true);
      setWaypointFlags(database, removedIds, false);
    });
  }
}
