export const SPECIES_STATEMENTS = [];
