import { createFindSubquery } from './find-conditions';

const PREVIEW_COLUMNS = `id, speciesId, customSpeciesName, scannerConfidence, weightGrams, foundAt, utcOffsetMinutes,
  lat, lon, accuracyM, isSecret, seq`;

/** The criterion `after` continues this order from a preview. */
const NEWEST_FIRST = 'foundAt DESC, seq DESC, isSecret DESC';

/** Returns what a row or a card shows of the newest `limit` finds that meet `criteria`, or of all of them. */
export function listFindPreviews(database, criteria, limit) {
  const { sql, parameters } = createFindSubquery(PREVIEW_COLUMNS, criteria, { order: NEWEST_FIRST, limit });
  // `photos_by_find` yields a find's photos in the order in which they were added.
  const rows = database.execute(
    `SELECT *, (SELECT filePath FROM visible_photos WHERE findId = page.id LIMIT 1) AS photoPath
      FROM ${sql} AS page ORDER BY ${NEWEST_FIRST}`,
    parameters
  );
  return rows.map(row => ({ ...row, isSecret: Boolean(row.isSecret) }));
}
