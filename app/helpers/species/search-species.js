import { normalizeSearchText } from 'helpers/text/normalize-search-text';

/**
 * Returns the species whose names in any language, Latin name or aliases contain every word of `query`. Those whose
 * name in `language` starts with the query come first; each group is alphabetical.
 */
export function searchSpecies(speciesList, query, language) {
  const normalizedQuery = normalizeSearchText(query);
  const words = normalizedQuery.split(' ');
  const hasPrefix = species => normalizeSearchText(species.names[language]).startsWith(normalizedQuery);
  const matches = speciesList
    .filter(({ names, scientificName, searchAliases }) => {
      const text = normalizeSearchText([...Object.values(names), scientificName, ...searchAliases].join(' '));
      return words.every(word => text.includes(word));
    })
    .sort((first, second) => first.names[language].localeCompare(second.names[language]));
  return [...matches.filter(hasPrefix), ...matches.filter(species => !hasPrefix(species))];
}
