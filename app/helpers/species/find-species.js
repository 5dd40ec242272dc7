/** The species fields of a find that nobody has identified. Its id is not on the species list. */
export const UNKNOWN_SPECIES = { speciesId: 'unknown', customSpeciesName: null };

/** Journal format 1 stored these texts as custom names, and encrypted finds still hold them. */
export const UNKNOWN_SPECIES_NAMES = { ru: 'Неизвестный гриб', be: 'Невядомы грыб', en: 'Unknown mushroom' };

/** Custom names with the same key are one species. */
export const getCustomNameKey = name => name.toLowerCase().replace(/ё/g, 'е');

const UNKNOWN_NAME_KEYS = Object.values(UNKNOWN_SPECIES_NAMES).map(getCustomNameKey);

export const isUnknownSpeciesName = name => UNKNOWN_NAME_KEYS.includes(getCustomNameKey(name));
