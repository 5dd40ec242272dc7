import { ignoreDamagedCiphertext } from 'helpers/encryption/errors';
import { computeSecretBounds, findNearbyPosition } from 'helpers/secrets/find-nearby-position';
import { collectSerially } from 'storage/collect-results';
import { loadTrackPoints } from 'storage/documents/document-repository';
import { queryWaypoints } from 'storage/waypoints';
import { listIds } from './record-rows';

// The parameter of both is a JSON array of `[west, south, east, north]`.
const TRACKS_IN_BOUNDS = `tracks WHERE rowid IN (SELECT tracks.rowid FROM json_each(?) CROSS JOIN tracks
  ON east >= value ->> 0 AND north >= value ->> 1 AND west <= value ->> 2 AND south <= value ->> 3)`;
const WAYPOINTS_IN_BOUNDS = `waypoints WHERE rowid IN (SELECT waypoints.rowid FROM json_each(?) CROSS JOIN waypoints
  ON lon >= value ->> 0 AND lat >= value ->> 1 AND lon <= value ->> 2 AND lat <= value ->> 3)`;

const encodeBounds = positions => JSON.stringify(positions.map(position => computeSecretBounds([position])));

const getPositionKey = ({ lat, lon }) => `${lat},${lon}`;

/** Returns `storedRecords` without repeats, and without those that `newRecords` replace. */
function listRemaining(storedRecords, newRecords) {
  const seenIds = new Set(listIds(newRecords));
  return storedRecords.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** Tests whether `record` must be secret wherever it lies, because some secret position is unknown. */
const isSecretByDefault = (record, { isComplete, hasUnreadableFind }) =>
  !isComplete || (hasUnreadableFind && Boolean(record.isSecret));

/** Returns the secret tracks, without points, and the secret waypoints that may become ordinary. */
function listRevealCandidates(database, { isFullSort }, { positions, hasUnreadableFind }) {
  if (!isFullSort || hasUnreadableFind) {
    return { tracks: [], waypoints: [] };
  }
  const positionKeys = new Set(positions.map(getPositionKey));
  return {
    tracks: database.execute('SELECT * FROM secret_tracks').filter(row => !positionKeys.has(row.secretPositionKey)),
    waypoints: queryWaypoints(database, 'visible_waypoints WHERE isSecret')
  };
}

async function sortTracks(context, changes, secrets, secretTracks) {
  const { positions, newPositions } = secrets;
  const nearbyTracks =
    newPositions.length > 0
      ? context.database.execute(`SELECT * FROM ${TRACKS_IN_BOUNDS}`, [encodeBounds(newPositions)])
      : [];

  function sortTrack(track, isAlwaysSecret) {
    const position = findNearbyPosition(track.points, positions);
    const secretPositionKey = position ? getPositionKey(position) : null;
    return { ...track, secretPositionKey, isSecret: Boolean(position) || isAlwaysSecret };
  }

  /** Resolves to null for a track that stays ordinary, or whose points are damaged. */
  async function sortStoredTrack(track) {
    const points = await loadTrackPoints(context, track.id).catch(ignoreDamagedCiphertext);
    const sortedTrack = points && sortTrack({ ...track, points }, false);
    return track.isSecret || sortedTrack.isSecret ? sortedTrack : null;
  }

  const candidates = listRemaining([...secretTracks, ...nearbyTracks], changes.tracks);
  const storedTracks = await collectSerially(candidates, sortStoredTrack);
  return [...changes.tracks.map(track => sortTrack(track, isSecretByDefault(track, secrets))), ...storedTracks];
}

function sortWaypoints(database, changes, secrets, { secretWaypoints, tracks }) {
  // A stored waypoint may be at a point pressed while locked, so only an unlock compares it with earlier positions.
  const comparedPositions = changes.isFullSort ? secrets.positions : secrets.newPositions;
  const nearbyWaypoints =
    comparedPositions.length > 0
      ? queryWaypoints(database, WAYPOINTS_IN_BOUNDS, [encodeBounds(comparedPositions)])
      : [];
  const trackWaypoints = tracks
    .filter(track => track.isSecret)
    .flatMap(({ id }) => queryWaypoints(database, 'waypoints WHERE trackId = ?', [id]));
  const tracksById = new Map(tracks.map(track => [track.id, track]));

  function sortWaypoint(waypoint, isAlwaysSecret) {
    const { trackId } = waypoint;
    const readTrack = () =>
      tracksById.get(trackId) ?? database.queryRow('SELECT * FROM tracks WHERE id = ?', [trackId]);
    return { ...waypoint, isSecret: Boolean(changes.publicKey && (isAlwaysSecret || readTrack()?.isSecret)) };
  }

  const storedWaypoints = listRemaining([...secretWaypoints, ...nearbyWaypoints, ...trackWaypoints], changes.waypoints);
  return [
    ...changes.waypoints.map(({ isAtSecretPosition, ...waypoint }) => {
      const isNearFind = isAtSecretPosition ?? findNearbyPosition([waypoint], secrets.positions);
      return sortWaypoint(waypoint, isNearFind || isSecretByDefault(waypoint, secrets));
    }),
    ...storedWaypoints.flatMap(waypoint => {
      const sortedWaypoint = sortWaypoint(waypoint, findNearbyPosition([waypoint], comparedPositions));
      return sortedWaypoint.isSecret === Boolean(waypoint.isSecret) ? [] : sortedWaypoint;
    })
  ];
}

/**
 * Applies the rule that, with protection on, a finished track or a waypoint is secret when it lies within
 * `SECRET_FIND_RADIUS_M` of a secret find, and a waypoint also when its track is secret. Resolves to `{ tracks,
 * waypoints }`: the records of `changes`, then each stored one that must be written again.
 * @param {import('./commit-records').Changes} changes
 * @param {import('./compute-secret-positions').SecretPositions} secrets
 */
export async function sortRecords(context, changes, secrets) {
  // Read before the first await, because a lock empties the secret tables.
  const { tracks: secretTracks, waypoints: secretWaypoints } = listRevealCandidates(context.database, changes, secrets);
  const tracks = await sortTracks(context, changes, secrets, secretTracks);
  return { tracks, waypoints: sortWaypoints(context.database, changes, secrets, { secretWaypoints, tracks }) };
}
