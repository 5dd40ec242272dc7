import { DamagedCiphertextError } from 'helpers/encryption/errors';
import { computeSecretBounds, findNearbyPosition } from 'helpers/secrets/find-nearby-position';
import { loadDocument } from 'storage/documents/document-repository';
import { listTrackPoints } from 'storage/tracks/track-points';
import { queryWaypoints } from 'storage/waypoints';

const UNSAVED_SECRET_DRAFTS_SQL =
  "SELECT id FROM documents WHERE kind = 'draft' AND isSecret AND id NOT IN (SELECT id FROM secret_finds)";

/** Also keeps what another find of the same species needs in order to become secret while locked. */
function toSecretPosition({ id, lat, lon, foundAt, speciesId, customSpeciesName, scannerConfidence }) {
  return { id, lat, lon, foundAt, speciesId, customSpeciesName, scannerConfidence };
}

const getPositionKey = ({ lat, lon }) => `${lat},${lon}`;

/** Keeps the last record of each `id`. */
const listDistinct = records => [...new Map(records.map(record => [record.id, record])).values()];

/** Returns the secret positions after `changes`: all of them if `isComplete`, and those that are not stored yet. */
function computePositions({ database, secretPositions }, { finds, deletedFindIds, isFullSort, unreadableFindIds }) {
  const storedPositions = secretPositions.getPositions();
  const draftIds = isFullSort ? database.execute(UNSAVED_SECRET_DRAFTS_SQL).map(({ id }) => id) : [];
  const previousPositions = isFullSort
    ? [
        ...database.execute('SELECT * FROM secret_finds').map(toSecretPosition),
        ...(storedPositions ?? []).filter(({ id }) => unreadableFindIds.includes(id) || draftIds.includes(id))
      ]
    : storedPositions;
  const changedIds = new Set([...finds.map(find => find.id), ...deletedFindIds]);
  const positions = [
    ...(previousPositions ?? []).filter(({ id }) => !changedIds.has(id)),
    ...finds.filter(find => find.isSecret).map(toSecretPosition)
  ];
  const storedById = new Map(storedPositions?.map(position => [position.id, position]));
  const newPositions = positions.filter(position => {
    const storedPosition = storedById.get(position.id);
    return position !== storedPosition && JSON.stringify(position) !== JSON.stringify(storedPosition);
  });
  return {
    positions,
    newPositions,
    isComplete: previousPositions !== null,
    isChanged: newPositions.length > 0 || positions.length !== storedPositions?.length
  };
}

/** Returns the stored records, without track points, whose secrecy may change. */
function listAffectedRecords(database, { positions, newPositions }, { isFullSort, unreadableFindIds, publicKey }) {
  const queryAround = (centers, runQuery) =>
    publicKey ? centers.flatMap(center => runQuery(computeSecretBounds([center]))) : [];
  const tracks = queryAround(newPositions, bounds =>
    database.execute('SELECT * FROM tracks WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?', bounds)
  );
  // A waypoint at a point pressed while locked has never been compared with the older positions.
  const waypoints = queryAround(isFullSort ? positions : newPositions, bounds =>
    queryWaypoints(database, 'waypoints WHERE lon >= ? AND lat >= ? AND lon <= ? AND lat <= ?', bounds)
  );
  // An unreadable find may lie anywhere, so nothing becomes ordinary while there is one.
  if (isFullSort && (!publicKey || unreadableFindIds.length === 0)) {
    const keys = new Set(publicKey ? positions.map(getPositionKey) : []);
    tracks.push(...database.execute('SELECT * FROM secret_tracks').filter(row => !keys.has(row.secretPositionKey)));
    waypoints.push(...queryWaypoints(database, 'visible_waypoints WHERE isSecret'));
  }
  return { tracks: listDistinct(tracks), waypoints };
}

/** Resolves to null when the points are damaged, which leaves the track as it is. */
async function loadPoints(context, track) {
  try {
    const document = track.isSecret && (await loadDocument(context, 'track-points', track.id));
    return document ? document.points : listTrackPoints(context.database, track.id);
  } catch (error) {
    if (error instanceof DamagedCiphertextError) {
      return null;
    }
    throw error;
  }
}

/**
 * Applies the rule that, with protection on, a finished track or a waypoint is secret when it lies within
 * `SECRET_FIND_RADIUS_M` of a secret find, and a waypoint also when its track is secret. While the secret positions are
 * unknown, the tracks and waypoints of `changes` are secret.
 *
 * Resolves to `{ tracks, waypoints, positions }`: the records of `changes` and each stored one whose `isSecret`
 * changes, and the secret positions to store, which are null if unknown and undefined if unchanged.
 */
export async function sortRecords(context, changes) {
  const { database } = context;
  const { publicKey } = changes;
  const secrecy = computePositions(context, changes);
  // Read before the first await, because a lock empties the secret tables.
  const affected = listAffectedRecords(database, secrecy, changes);
  const givenRecords = new Set([...changes.tracks, ...changes.waypoints]);
  const findSecretPosition = points => (publicKey ? findNearbyPosition(points, secrecy.positions) : undefined);
  const isUnsorted = record => publicKey !== null && !secrecy.isComplete && givenRecords.has(record);

  const tracks = [];
  for (const track of listDistinct([...affected.tracks, ...changes.tracks])) {
    const points = track.points ?? (await loadPoints(context, track));
    const position = points && findSecretPosition(points);
    if (points && (position || track.isSecret || givenRecords.has(track))) {
      const secretPositionKey = position ? getPositionKey(position) : null;
      tracks.push({ ...track, points, secretPositionKey, isSecret: Boolean(position) || isUnsorted(track) });
    }
  }

  const isTrackSecret = trackId =>
    (
      tracks.find(({ id }) => id === trackId) ??
      database.queryRow('SELECT isSecret FROM tracks WHERE id = ?', [trackId])
    )?.isSecret;
  const trackWaypoints = tracks.flatMap(({ id, isSecret }) =>
    isSecret ? queryWaypoints(database, 'waypoints WHERE trackId = ?', [id]) : []
  );
  const waypoints = listDistinct([...affected.waypoints, ...trackWaypoints, ...changes.waypoints]).flatMap(record => {
    const { isAtSecretPosition = findSecretPosition([record]), ...waypoint } = record;
    const isSecret = Boolean(publicKey && (isAtSecretPosition || isUnsorted(record) || isTrackSecret(record.trackId)));
    return givenRecords.has(record) || isSecret !== Boolean(record.isSecret) ? { ...waypoint, isSecret } : [];
  });

  const positions = publicKey && secrecy.isComplete ? secrecy.positions : null;
  return { tracks, waypoints, positions: !publicKey || secrecy.isChanged ? positions : undefined };
}
