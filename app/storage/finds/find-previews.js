import { matchFinds } from './find-conditions';

const PREVIEW_COLUMNS = `id, speciesId, customSpeciesName, scannerConfidence, weightGrams, foundAt, utcOffsetMinutes,
  lat, lon, accuracyM, isSecret, seq`;

const ORDER_SQL = 'ORDER BY foundAt DESC, seq DESC, isSecret DESC';

/**
 * Returns what a row or a card shows of the finds that meet `criteria`, newest first: up to `limit` of them, starting
 * after the preview `after`.
 */
export function listFindPreviews(database, criteria, { after, limit = -1 } = {}) {
  const { sql, parameters } = matchFinds(criteria);
  const cursor = after ? [after.foundAt, after.seq, after.isSecret] : [];
  const rows = database.execute(
    `SELECT *, (SELECT filePath FROM visible_photos WHERE findId = page.id LIMIT 1) AS photoPath FROM (
      SELECT ${PREVIEW_COLUMNS} ${sql} ${after ? 'AND (foundAt, seq, isSecret) < (?, ?, ?)' : ''} ${ORDER_SQL} LIMIT ?
    ) AS page ${ORDER_SQL}`,
    [...parameters, ...cursor, limit]
  );
  return rows.map(row => ({ ...row, isSecret: Boolean(row.isSecret) }));
}
