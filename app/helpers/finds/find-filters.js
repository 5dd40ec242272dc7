import { millisecondsInDay } from 'date-fns/constants';
import { getMonthDay, getUtcOffsetMinutes } from 'helpers/dates/local-time';

const CUSTOM_NAME_PREFIX = 'custom:';
const AROUND_TODAY_RADIUS_MS = 14 * millisecondsInDay;

/**
 * A filter is off when null. `species`: a result of `getSpeciesValue`. `region`: an oblast id or `DOWNLOADED_AREA`.
 * `period`: a season, a month (1..12) or `AROUND_TODAY`. `year`: a number.
 */
export const EMPTY_FILTERS = { species: null, region: null, period: null, year: null };

export const FILTER_NAMES = Object.keys(EMPTY_FILTERS);
export const DOWNLOADED_AREA = 'downloaded';
export const AROUND_TODAY = 'aroundToday';
export const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** The first and last `getMonthDay` of each season. */
export const SEASON_RANGES = { spring: [301, 531], summer: [601, 831], autumn: [901, 1130], winter: [1201, 229] };

/** Returns the `species` filter value of a find. */
export function getSpeciesValue({ speciesId, customSpeciesName }) {
  return speciesId ?? CUSTOM_NAME_PREFIX + customSpeciesName;
}

/** The inverse of `getSpeciesValue`. */
export function parseSpeciesValue(value) {
  return value.startsWith(CUSTOM_NAME_PREFIX)
    ? { speciesId: null, customSpeciesName: value.slice(CUSTOM_NAME_PREFIX.length) }
    : { speciesId: value, customSpeciesName: null };
}

function getMonthDayRange(period, nowMs) {
  if (period === AROUND_TODAY) {
    return [-1, 1].map(sign => getMonthDay(nowMs + sign * AROUND_TODAY_RADIUS_MS, getUtcOffsetMinutes(nowMs)));
  }
  return SEASON_RANGES[period] ?? [100 * period + 1, 100 * period + 31];
}

/** Converts `filters` to the criteria of `storage/finds/find-conditions`. */
export function createFindCriteria({ species, region, period, year }, { downloadedBounds, nowMs }) {
  return {
    species,
    year,
    monthDayRange: period && getMonthDayRange(period, nowMs),
    ...(region === DOWNLOADED_AREA ? { bounds: downloadedBounds } : { oblastId: region })
  };
}
