import { SECRET_FIND_RADIUS_M } from 'config/constants';
import { computeDistance } from 'helpers/geo/compute-distance';
import { findNearbyPosition } from 'helpers/secrets/find-nearby-position';
import { selectCurrentPosition } from 'redux-modules/location';
import { selectActiveTrack, selectIsActiveTrackHidden } from 'redux-modules/recording';
import { hasDocument } from 'storage/documents/document-repository';
import { listTrackPoints } from 'storage/tracks/track-points';

/**
 * @typedef {object} Target What a guidance record refers to now. A deleted target resolves to null.
 * @property {boolean} [isHidden] It exists, but nothing else about it can be read until the next unlock.
 * @property {object} [details] The fields that name it.
 * @property {import('types').Position} [position]
 * @property {() => object[] | Promise<object[]>} [readPoints] In place of `position`, the points of its track.
 */
const HIDDEN_TARGET = { isHidden: true };

/** Returns `createTarget(row)` for the visible row of a find, waypoint or track. */
function resolveRow({ extra: { database, journal } }, kind, id, createTarget) {
  const row = database.queryRow(`SELECT * FROM visible_${kind}s WHERE id = ?`, [id]);
  if (row) {
    return createTarget(row);
  }
  return journal.isLocked() && hasDocument(database, kind, id) ? HIDDEN_TARGET : null;
}

function resolveTrack(context, { targetId }) {
  const { database, journal, trackRecorder } = context.extra;
  if (selectActiveTrack(context.getState())?.id === targetId) {
    return selectIsActiveTrackHidden(context.getState())
      ? HIDDEN_TARGET
      : { details: { isRecording: true }, readPoints: trackRecorder.listPoints };
  }
  return resolveRow(context, 'track', targetId, ({ name, isSecret }) => ({
    details: { name, trackId: targetId },
    readPoints: () => (isSecret ? journal.readTrackPoints(targetId) : listTrackPoints(database, targetId))
  }));
}

const RESOLVERS = {
  track: resolveTrack,
  trackStart(context, record) {
    const position = context.hiddenStarts.findStart(record.targetId);
    return position ? { details: {}, position } : resolveTrack(context, record);
  },
  find: (context, { targetId }) =>
    resolveRow(context, 'find', targetId, ({ lat, lon, speciesId, customSpeciesName, scannerConfidence }) => ({
      details: { speciesId, customSpeciesName, scannerConfidence },
      position: { lat, lon }
    })),
  waypoint: (context, { targetId }) =>
    resolveRow(context, 'waypoint', targetId, ({ lat, lon, kind, dismissed }) =>
      dismissed ? null : { details: { kind }, position: { lat, lon } }
    ),
  point(context, { targetId, lat, lon, isUnsorted }) {
    const createTarget = origin => ({ details: {}, position: { lat: origin.lat + lat, lon: origin.lon + lon } });
    if (targetId) {
      return resolveRow(context, 'find', targetId, createTarget);
    }
    return isUnsorted ? HIDDEN_TARGET : createTarget({ lat: 0, lon: 0 });
  }
};

/** @returns {?Target} */
export const resolveTarget = (context, record) => RESOLVERS[record.targetType](context, record);

/**
 * Returns the record of a point that may lie at a secret find in a form that can be kept, or else `record` itself.
 * While unlocked, such a point becomes an offset from the find. While locked, only the phone's own position may be
 * compared with the secret ones, so a point near it is marked `isUnsorted`: hidden and not stored until an unlock.
 */
export function protectPoint({ getState, extra: { database, journal } }, record) {
  if (record.targetType !== 'point' || record.targetId) {
    return record;
  }
  if (journal.isLocked()) {
    const position = selectCurrentPosition(getState());
    const isUnsorted =
      position !== null &&
      computeDistance(position, record) <= 2 * SECRET_FIND_RADIUS_M &&
      journal.areSecretPositionsKnown() &&
      journal.isNearSecretFind([position]);
    return isUnsorted && !record.isUnsorted ? { ...record, isUnsorted } : record;
  }
  const find =
    journal.isNearSecretFind([record]) &&
    findNearbyPosition([record], database.execute('SELECT id, lat, lon FROM visible_finds WHERE isSecret'));
  const offset = find && { targetId: find.id, lat: record.lat - find.lat, lon: record.lon - find.lon };
  return offset || record.isUnsorted ? { ...record, ...offset, isUnsorted: false } : record;
}
