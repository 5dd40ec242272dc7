import { UNKNOWN_SPECIES_NAMES } from 'helpers/species/find-species';

export const isScannerGuess = find => typeof find.scannerConfidence === 'number';

/** Returns the name of the find's species in `language`, or its custom name. A scanner's guess ends with "?". */
export function getFindName(find, speciesById, language) {
  const name =
    speciesById[find.speciesId]?.names[language] ?? find.customSpeciesName ?? UNKNOWN_SPECIES_NAMES[language];
  return isScannerGuess(find) ? `${name}?` : name;
}
