/**
 * @typedef {object} GuidanceRecord The guidance that is under way.
 * @property {'track' | 'trackStart' | 'find' | 'waypoint' | 'point'} targetType
 * @property {?string} targetId
 * @property {?number} lat
 * @property {?number} lon
 * @property {number} startedAt
 * @property {?number} lastSeq The last track point of the route; null until a position has arrived.
 * @property {boolean} isShortest
 */

/** @returns {?GuidanceRecord} */
export function readGuidanceRecord(database) {
  const row = database.queryRow('SELECT * FROM active_guidance');
  return row && { ...row, isShortest: Boolean(row.isShortest) };
}

export const writeGuidanceRecord = (database, record) => database.upsertRow('active_guidance', { ...record, id: 1 });

export const deleteGuidanceRecord = database => database.execute('DELETE FROM active_guidance');

/** Returns `{ id, lat, lon, hiddenAt }` with the `state` and `isSecret` of the track `id`, newest first. */
export const listHiddenStarts = database =>
  database.execute(
    `SELECT hidden_track_starts.*, state, isSecret FROM hidden_track_starts CROSS JOIN tracks USING (id)
    ORDER BY hiddenAt DESC`
  );

export const writeHiddenStart = (database, start) => database.upsertRow('hidden_track_starts', start);

export const deleteHiddenStart = (database, id) =>
  database.execute('DELETE FROM hidden_track_starts WHERE id = ?', [id]);

const getWarningKey = type => `walkWarning:${type}`;

/** Resolves to the id of the last walk on which the warning of `type` was raised. */
export const readWarnedWalkId = async (keyValueStorage, type) => keyValueStorage.getItem(getWarningKey(type));

export const writeWarnedWalkId = async (keyValueStorage, type, walkId) =>
  keyValueStorage.setItem(getWarningKey(type), walkId);
