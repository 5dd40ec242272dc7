import { OBLASTS } from 'helpers/geo/find-oblast';
import { DOWNLOADED_AREA, parseSpeciesValue, SEASONS } from './find-filters';
import { getFindName } from './get-find-name';

/**
 * Returns each filter's `[{ value, label }]` in display order: the species, oblasts and years of `filterValues`, all
 * four seasons, and the downloaded area when there is one.
 */
export function listFilterChoices({ filterValues, speciesById, hasDownloadedArea, t, language }) {
  const years = filterValues.period.filter(value => !SEASONS.includes(value)).sort((first, second) => second - first);
  return {
    species: filterValues.species
      .map(value => ({ value, label: getFindName(parseSpeciesValue(value), speciesById, language) }))
      .sort((first, second) => first.label.localeCompare(second.label)),
    region: [
      ...(hasDownloadedArea ? [{ value: DOWNLOADED_AREA, label: t('finds.downloadedArea') }] : []),
      ...OBLASTS.filter(({ id }) => filterValues.region.includes(id)).map(({ id, name }) => ({
        value: id,
        label: name[language]
      }))
    ],
    period: [
      ...SEASONS.map(value => ({ value, label: t(`finds.seasons.${value}`) })),
      ...years.map(value => ({ value, label: value }))
    ]
  };
}
