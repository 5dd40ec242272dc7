/** Returns the name of the find's species in `language`, or its custom name. */
export function getFindName({ speciesId, customSpeciesName }, speciesById, language) {
  return speciesById[speciesId]?.names[language] ?? customSpeciesName ?? speciesId;
}
