import { DOWNLOADED_AREA, SEASONS } from 'helpers/finds/find-filters';
import { PREVIEW_FIELDS } from 'helpers/finds/find-previews';

const SPECIES_VALUE_SQL = "IFNULL(speciesId, 'custom:' || customSpeciesName)";

const PREVIEW_COLUMNS = `rowid AS seq, ${PREVIEW_FIELDS},
  (SELECT filePath FROM photos WHERE findId = finds.id ORDER BY photos.rowid LIMIT 1) AS photoPath`;

const IS_IN_AREA_SQL =
  'EXISTS (SELECT 1 FROM find_filter_area WHERE lat BETWEEN south AND north AND lon BETWEEN west AND east)';

/**
 * Returns up to `limit` previews of ordinary finds, newest first, starting after the preview `after`.
 * @param {{ sql: string, parameters: Array, index?: string }[]} conditions The first `index` is the one scanned,
 *   because the query planner has no statistics.
 */
export function queryPreviews(database, conditions, { after, limit }) {
  const index = conditions.find(condition => condition.index)?.index ?? 'finds_by_time';
  const pageConditions = after
    ? [...conditions, { sql: '(foundAt, rowid) < (?, ?)', parameters: [after.foundAt, after.seq] }]
    : conditions;
  return database.execute(
    `SELECT ${PREVIEW_COLUMNS} FROM finds INDEXED BY ${index}
      WHERE ${pageConditions.map(condition => condition.sql).join(' AND ') || 'TRUE'}
      ORDER BY foundAt DESC, rowid DESC LIMIT ?`,
    [...pageConditions.flatMap(condition => condition.parameters), limit]
  );
}

/** Returns a page of the previews that match `filters`; see `queryPreviews`. */
export function listFilteredPreviews(database, { species, region, period }, page) {
  const isSeason = SEASONS.includes(period);
  const isArea = region === DOWNLOADED_AREA;
  // Ordered from the most selective index to the least.
  const conditions = [
    species && { sql: `${SPECIES_VALUE_SQL} = ?`, parameters: [species], index: 'finds_by_species' },
    period && !isSeason && { sql: 'year = ?', parameters: [Number(period)], index: 'finds_by_year' },
    region && !isArea && { sql: 'oblastId = ?', parameters: [region], index: 'finds_by_oblast' },
    isSeason && { sql: 'season = ?', parameters: [period], index: 'finds_by_season' },
    isArea && { sql: IS_IN_AREA_SQL, parameters: [] }
  ];
  return queryPreviews(database, conditions.filter(Boolean), page);
}
