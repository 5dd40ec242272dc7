import { normalizeSearchText } from 'helpers/text/normalize-search-text';
import { parseWords } from 'helpers/text/parse-words';
import { isUnknownSpeciesName, UNKNOWN_SPECIES } from './find-species';

/** In Unicode code points. */
export const MAX_CUSTOM_NAME_LENGTH = 80;

const indexesByList = new WeakMap();

/** Returns the exact key of `name` and, unless a question mark makes it uncertain, the key of its stems. */
function listNameKeys(name) {
  const stems = parseWords(name).map(({ stem }) => stem);
  return [normalizeSearchText(name), ...(name.includes('?') ? [] : [`stems:${stems.sort()}`])];
}

/** Returns the species id of each key, or null for a key that several species share. */
function getNameIndex(speciesList) {
  if (!indexesByList.has(speciesList)) {
    const index = new Map();
    for (const { id, names, scientificName, searchAliases } of speciesList) {
      const keys = new Set([...Object.values(names), scientificName, ...searchAliases].flatMap(listNameKeys));
      keys.forEach(key => index.set(key, index.has(key) ? null : id));
    }
    indexesByList.set(speciesList, index);
  }
  return indexesByList.get(speciesList);
}

/**
 * Converts a name to `{ choice: { speciesId, customSpeciesName } }`, or to `{ error: 'empty' | 'tooLong' }`. A whole
 * name or alias of exactly one listed species, in any inflection, selects that species, so that its warnings apply.
 */
export function parseSpeciesName(text, speciesList) {
  const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (name === '') {
    return { error: 'empty' };
  }
  if (Array.from(name).length > MAX_CUSTOM_NAME_LENGTH) {
    return { error: 'tooLong' };
  }
  if (isUnknownSpeciesName(name)) {
    return { choice: UNKNOWN_SPECIES };
  }
  const index = getNameIndex(speciesList);
  const speciesId =
    listNameKeys(name)
      .map(key => index.get(key))
      .find(Boolean) ?? null;
  return { choice: { speciesId, customSpeciesName: speciesId ? null : name } };
}
