/** Inserts each species of `speciesList` that is missing or differs from its row. Writes nothing when all match. */
export function refreshSpecies(database, speciesList) {
  const storedJsonById = new Map(database.execute('SELECT * FROM species').map(row => [row.id, row.json]));
  const changedRows = speciesList
    .map(species => [species.id, JSON.stringify(species)])
    .filter(([id, json]) => storedJsonById.get(id) !== json);
  if (changedRows.length > 0) {
    database.runTransaction(() =>
      changedRows.forEach(row => database.execute('INSERT OR REPLACE INTO species VALUES (?, ?)', row))
    );
  }
}

/** Returns the stored species that `speciesList` no longer contains. */
export function listRetiredSpecies(database, speciesList) {
  const ids = speciesList.map(species => species.id);
  return database
    .execute(`SELECT json FROM species WHERE id NOT IN (${ids.map(() => '?')})`, ids)
    .map(row => JSON.parse(row.json));
}
