import { OBLASTS } from 'helpers/geo/find-oblast';
import { AROUND_TODAY, DOWNLOADED_AREA, MONTHS, parseSpeciesValue, SEASON_RANGES } from './find-filters';
import { getFindName } from './get-find-name';

/** Returns the text of the `value` of the filter `name`. */
export function formatFilterValue(name, value, { speciesById, t, language, formatMonth }) {
  switch (name) {
    case 'species':
      return getFindName(parseSpeciesValue(value), speciesById, language);
    case 'region':
      return OBLASTS.find(({ id }) => id === value)?.name[language] ?? t('finds.downloadedArea');
    case 'period':
      if (value === AROUND_TODAY) {
        return t('finds.aroundToday');
      }
      return MONTHS.includes(value) ? formatMonth(value) : t(`finds.seasons.${value}`);
    default:
      return String(value);
  }
}

/**
 * Returns the `[{ value, label }]` of the filter `name` in display order: its `filterValues`, the downloaded area when
 * there is one, or the four seasons. The other options are those of `formatFilterValue`.
 */
export function listFilterChoices(name, { filterValues, hasDownloadedArea, ...options }) {
  const values = {
    species: filterValues.species,
    region: [...(hasDownloadedArea ? [DOWNLOADED_AREA] : []), ...filterValues.region],
    period: Object.keys(SEASON_RANGES),
    year: [...filterValues.year].reverse()
  }[name];
  const choices = values.map(value => ({ value, label: formatFilterValue(name, value, options) }));
  if (name === 'species') {
    const { compare } = new Intl.Collator(options.language);
    const isCustom = ({ value }) => !options.speciesById[value];
    choices.sort((first, second) => isCustom(first) - isCustom(second) || compare(first.label, second.label));
  }
  return choices;
}
