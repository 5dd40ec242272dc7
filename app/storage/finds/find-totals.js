import { parseSpeciesValue } from 'helpers/finds/find-filters';
import { createPlaceholders } from 'storage/database';
import { createFindSubquery, SPECIES_VALUE_SQL } from './find-conditions';

const TOTALS_SQL = 'COUNT(*) AS findCount, IFNULL(SUM(weightGrams), 0) AS weightGrams';
const RECENT_FIND_COUNT = 300;

export function hasFinds(database, criteria) {
  const { sql, parameters } = createFindSubquery('1', criteria, { limit: 1 });
  return database.queryRow(`SELECT 1 FROM ${sql}`, parameters) !== null;
}

/** Returns `{ findCount, weightGrams }` of the finds that meet `criteria`. */
export function readFindTotals(database, criteria) {
  const { sql, parameters } = createFindSubquery('weightGrams', criteria);
  return database.queryRow(`SELECT ${TOTALS_SQL} FROM ${sql}`, parameters);
}

/** Returns the species fields, totals, `unweighedCount` and `guessCount` of each species, most finds first. */
export function listSpeciesTotals(database, criteria) {
  const columns = `${SPECIES_VALUE_SQL} AS species, weightGrams, scannerConfidence`;
  const { sql, parameters } = createFindSubquery(columns, criteria, { order: 'species' });
  const rows = database.execute(
    `SELECT species, ${TOTALS_SQL}, COUNT(*) - COUNT(weightGrams) AS unweighedCount,
      COUNT(scannerConfidence) AS guessCount FROM ${sql} GROUP BY species ORDER BY findCount DESC, species`,
    parameters
  );
  return rows.map(row => ({ ...row, ...parseSpeciesValue(row.species) }));
}

/** Returns the `month` (1..12) and `findCount` of each month that has finds. */
export function listMonthTotals(database, criteria) {
  const { sql, parameters } = createFindSubquery('monthDay / 100 AS month', criteria, { order: 'month' });
  return database.execute(`SELECT month, COUNT(*) AS findCount FROM ${sql} GROUP BY month`, parameters);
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

/** Returns the species fields that the user chose for the latest finds that meet `criteria`, most frequent first. */
export function listOwnSpecies(database, criteria = {}) {
  const columns = 'speciesId, customSpeciesName, scannerConfidence, foundAt';
  const { sql, parameters } = createFindSubquery(columns, criteria, {
    order: 'foundAt DESC',
    limit: RECENT_FIND_COUNT
  });
  return database.execute(
    `SELECT speciesId, customSpeciesName FROM ${sql} WHERE scannerConfidence IS NULL
      GROUP BY 1, 2 ORDER BY COUNT(*) DESC, MAX(foundAt) DESC`,
    parameters
  );
}

/** Returns the species fields, `foundAt` and `isSecret` of each find that meets `criteria`. */
export function listFindSpecies(database, criteria) {
  const { sql, parameters } = createFindSubquery(
    'speciesId, customSpeciesName, scannerConfidence, foundAt, isSecret',
    criteria
  );
  return database.execute(`SELECT * FROM ${sql}`, parameters);
}
