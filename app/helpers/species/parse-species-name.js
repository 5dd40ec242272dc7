import { normalizeSearchText } from 'helpers/text/normalize-search-text';

/** In Unicode code points. */
export const MAX_CUSTOM_NAME_LENGTH = 80;

/**
 * Converts a typed name to `{ choice: { speciesId, customSpeciesName } }`, or to `{ error: 'empty' | 'tooLong' }`.
 * The full name of a listed species selects that species, so that its warnings apply to the find.
 */
export function parseSpeciesName(text, speciesList) {
  const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (name === '') {
    return { error: 'empty' };
  }
  if (Array.from(name).length > MAX_CUSTOM_NAME_LENGTH) {
    return { error: 'tooLong' };
  }
  const normalizedName = normalizeSearchText(name);
  const species = speciesList.find(({ names, scientificName }) =>
    [...Object.values(names), scientificName].map(normalizeSearchText).includes(normalizedName)
  );
  return { choice: { speciesId: species?.id ?? null, customSpeciesName: species ? null : name } };
}
