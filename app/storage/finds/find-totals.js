import { parseSpeciesValue } from 'helpers/finds/find-filters';
import { createPlaceholders } from 'storage/database';
import { matchFinds, SPECIES_VALUE_SQL } from './find-conditions';

const TOTALS_SQL = 'COUNT(*) AS findCount, IFNULL(SUM(weightGrams), 0) AS weightGrams';
const RECENT_FIND_COUNT = 300;

/** Returns `{ findCount, weightGrams }` of the finds that meet `criteria`. */
export function readFindTotals(database, criteria) {
  const { sql, parameters } = matchFinds(criteria);
  return database.queryRow(`SELECT ${TOTALS_SQL} ${sql}`, parameters);
}

/** Returns the species fields, totals, `unweighedCount` and `guessCount` of each species, most finds first. */
export function listSpeciesTotals(database, criteria) {
  const { sql, parameters } = matchFinds(criteria);
  const rows = database.execute(
    `SELECT ${SPECIES_VALUE_SQL} AS species, ${TOTALS_SQL}, COUNT(*) - COUNT(weightGrams) AS unweighedCount,
      COUNT(scannerConfidence) AS guessCount ${sql} GROUP BY species ORDER BY findCount DESC, species`,
    parameters
  );
  return rows.map(row => ({ ...row, ...parseSpeciesValue(row.species) }));
}

/** Returns the `month` (1..12) and totals of each month that has finds. */
export function listMonthTotals(database, criteria) {
  const { sql, parameters } = matchFinds(criteria);
  return database.execute(`SELECT monthDay / 100 AS month, ${TOTALS_SQL} ${sql} GROUP BY month`, parameters);
}

/** Returns the number of visible finds of each of `trackIds` that has any, by track id. */
export function countTrackFinds(database, trackIds) {
  const rows = database.execute(
    `SELECT trackId, COUNT(*) AS findCount FROM visible_finds WHERE trackId IN ${createPlaceholders(trackIds)}
      GROUP BY trackId`,
    trackIds
  );
  return Object.fromEntries(rows.map(row => [row.trackId, row.findCount]));
}

/** Returns the distinct values of an indexed `expression` in ascending order, with one index search for each. */
function listDistinctValues(database, expression) {
  const selectNext = previous =>
    `(SELECT ${expression} FROM visible_finds WHERE ${expression} > ${previous} ORDER BY 1 LIMIT 1)`;
  const rows = database.execute(
    `WITH RECURSIVE distinct_values (value) AS (
      SELECT ${selectNext(-1)} UNION ALL SELECT ${selectNext('value')} FROM distinct_values WHERE value IS NOT NULL
    ) SELECT value FROM distinct_values WHERE value IS NOT NULL`
  );
  return rows.map(row => row.value);
}

/** Returns the `species`, `region` and `year` values that at least one visible find has. */
export function readFilterValues(database) {
  return {
    species: listDistinctValues(database, SPECIES_VALUE_SQL),
    region: listDistinctValues(database, 'oblastId'),
    year: listDistinctValues(database, 'year')
  };
}

/** Returns the species fields that the user chose for the latest finds, most frequent first. */
export function listOwnSpecies(database) {
  return database.execute(
    `SELECT speciesId, customSpeciesName FROM (
      SELECT speciesId, customSpeciesName, scannerConfidence, foundAt FROM visible_finds ORDER BY foundAt DESC LIMIT ?
    ) WHERE scannerConfidence IS NULL GROUP BY 1, 2 ORDER BY COUNT(*) DESC, MAX(foundAt) DESC`,
    [RECENT_FIND_COUNT]
  );
}
