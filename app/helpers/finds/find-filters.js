import { getLocalTimeFields, getSeason } from 'helpers/dates/local-time';
import { findOblastId } from 'helpers/geo/find-oblast';
import { isWithinBounds } from 'helpers/geo/is-within-bounds';

const CUSTOM_NAME_PREFIX = 'custom:';

/**
 * Each filter is null or a string. `species`: a species id, or `CUSTOM_NAME_PREFIX` and a custom name. `region`: an
 * oblast id or `DOWNLOADED_AREA`. `period`: a season or a year. The `find_totals` table stores these strings.
 */
export const EMPTY_FILTERS = { species: null, region: null, period: null };

export const FILTER_NAMES = Object.keys(EMPTY_FILTERS);
export const DOWNLOADED_AREA = 'downloaded';
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'];

/** Returns the `species` filter value of a find. */
export function getSpeciesValue({ speciesId, customSpeciesName }) {
  return speciesId ?? CUSTOM_NAME_PREFIX + customSpeciesName;
}

/** The inverse of `getSpeciesValue`. */
export function parseSpeciesValue(value) {
  return value.startsWith(CUSTOM_NAME_PREFIX)
    ? { customSpeciesName: value.slice(CUSTOM_NAME_PREFIX.length) }
    : { speciesId: value };
}

/** Returns an object that holds `getValue(filterName)` under each filter's name. */
export function mapFilterNames(getValue) {
  return Object.fromEntries(FILTER_NAMES.map(name => [name, getValue(name)]));
}

/** Returns the values that match a secret find, by filter name. The view `find_filter_values` serves ordinary finds. */
export function getFilterValues(find, downloadedBounds) {
  const { foundAt, utcOffsetMinutes } = find;
  const isInDownloadedArea = downloadedBounds && isWithinBounds(find, downloadedBounds);
  return {
    species: [getSpeciesValue(find)],
    region: [findOblastId(find), isInDownloadedArea && DOWNLOADED_AREA].filter(Boolean),
    period: [getSeason(foundAt, utcOffsetMinutes), String(getLocalTimeFields(foundAt, utcOffsetMinutes).year)]
  };
}

export function matchesFilters(filterValues, filters) {
  return FILTER_NAMES.every(name => filters[name] === null || filterValues[name].includes(filters[name]));
}

/** Clears each filter whose value is not among `filterValues`. */
export function clearUnmatchedFilters(filters, filterValues) {
  return mapFilterNames(name => (filterValues[name].includes(filters[name]) ? filters[name] : null));
}
