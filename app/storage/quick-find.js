/** Bounds the work, and lets this season's species replace those of earlier ones. */
const RECENT_FIND_COUNT = 200;

/** Returns the species fields, `foundAt` and `isSecret` of the visible finds since `sinceMs`. */
export function listFindsSince(database, sinceMs) {
  return database.execute(
    'SELECT speciesId, customSpeciesName, scannerConfidence, foundAt, isSecret FROM visible_finds WHERE foundAt >= ?',
    [sinceMs]
  );
}

/** Returns the species of the last ordinary finds before `beforeMs`, commonest first, without the scanner's guesses. */
export function listFrequentSpecies(database, beforeMs) {
  return database.execute(
    `SELECT speciesId, customSpeciesName FROM (SELECT * FROM finds WHERE foundAt < ? ORDER BY foundAt DESC LIMIT ?)
    WHERE scannerConfidence IS NULL GROUP BY speciesId, customSpeciesName ORDER BY COUNT(*) DESC, MAX(foundAt) DESC`,
    [beforeMs, RECENT_FIND_COUNT]
  );
}
