import { millisecondsInDay } from 'date-fns/constants';
import { getSeason } from 'helpers/dates/local-time';
import { SEASON_RANGES } from 'helpers/finds/find-filters';
import { readFindTotals } from './find-totals';

/** Longer than a season and shorter than the time until it recurs. */
const SEASON_WINDOW_MS = 120 * millisecondsInDay;

/** Returns the `finds` row with the latest `foundAt`, or null. */
export function readLastFind(database) {
  return database.queryRow(
    'SELECT * FROM finds WHERE foundAt = (SELECT MAX(foundAt) FROM finds) ORDER BY rowid DESC LIMIT 1'
  );
}

/** Counts the ordinary finds of the season that contains `nowMs`; a winter spans two years. Reads no other season. */
export function countSeasonFinds(database, nowMs) {
  return readFindTotals(database, {
    isSecret: false,
    monthDayRange: SEASON_RANGES[getSeason(nowMs)],
    timeRange: [nowMs - SEASON_WINDOW_MS, nowMs + SEASON_WINDOW_MS]
  }).findCount;
}
