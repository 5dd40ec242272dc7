import { getSpeciesValue } from 'helpers/finds/find-filters';
import { UNKNOWN_SPECIES, UNKNOWN_SPECIES_NAMES } from './find-species';
import { searchSpecies } from './search-species';

/** An import can bring hundreds of custom names, which would push the listed species out of view. */
const MAX_CUSTOM_NAME_COUNT = 3;

const toChoice = species => ({ speciesId: species.id, customSpeciesName: null });
const toSearchEntry = (choice, names) => ({ choice, names, scientificName: '', searchAliases: [] });

/**
 * Returns the picker's rows as `{ speciesId, customSpeciesName }`. Without a `query`: `ownSpecies`, the other listed
 * species and the unknown mushroom. With one: the listed species that match it, then the other choices that do.
 */
export function listSpeciesChoices({ speciesList, ownSpecies, query, language }) {
  const listedChoices = searchSpecies(speciesList, query, language).map(toChoice);
  const customChoices = ownSpecies.filter(choice => choice.customSpeciesName);
  if (query.trim() !== '') {
    const entries = [
      ...customChoices.map(choice => toSearchEntry(choice, { [language]: choice.customSpeciesName })),
      toSearchEntry(UNKNOWN_SPECIES, UNKNOWN_SPECIES_NAMES)
    ];
    return [...listedChoices, ...searchSpecies(entries, query, language).map(entry => entry.choice)];
  }
  const isOffered = choice =>
    customChoices.slice(0, MAX_CUSTOM_NAME_COUNT).includes(choice) ||
    speciesList.some(({ id }) => id === choice.speciesId);
  const choices = [...ownSpecies.filter(isOffered), ...listedChoices, UNKNOWN_SPECIES];
  return [...new Map(choices.map(choice => [getSpeciesValue(choice), choice])).values()];
}
