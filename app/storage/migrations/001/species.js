/** Rows are never deleted, so a species that an update drops from the bundled list still names its finds. */
export const SPECIES_STATEMENTS = ['CREATE TABLE species (id TEXT PRIMARY KEY, json TEXT NOT NULL)'];
