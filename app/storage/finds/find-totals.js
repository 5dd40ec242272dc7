import { FILTER_NAMES, mapFilterNames } from 'helpers/finds/find-filters';

const IS_SINGLE_FILTER_SQL = "(species != '') + (region != '') + (period != '') = 1";

/** Returns `{ findCount, weightGrams }` of the ordinary finds that match `filters`. */
export function readFindTotals(database, filters) {
  const totals = database.queryRow(
    'SELECT findCount, weightGrams FROM find_totals WHERE species = ? AND region = ? AND period = ?',
    FILTER_NAMES.map(name => filters[name] ?? '')
  );
  return totals ?? { findCount: 0, weightGrams: 0 };
}

/** Returns, by filter name, the values that at least one ordinary find has. */
export function readFilterValues(database) {
  const rows = database.execute(
    `SELECT species, region, period FROM find_totals INDEXED BY find_totals_single_filter WHERE ${IS_SINGLE_FILTER_SQL}`
  );
  return mapFilterNames(name => rows.map(row => row[name]).filter(Boolean));
}

/** Sets the downloaded area to `[west, south, east, north]` or null. Only a change recounts its finds. */
export function writeFilterArea(database, bounds) {
  const area = database.queryRow('SELECT * FROM find_filter_area');
  const storedBounds = area && [area.west, area.south, area.east, area.north];
  if (String(storedBounds) !== String(bounds)) {
    database.runTransaction(() => {
      database.execute('DELETE FROM find_filter_area');
      if (bounds) {
        database.execute('INSERT INTO find_filter_area VALUES (?, ?, ?, ?)', bounds);
      }
    });
  }
}
