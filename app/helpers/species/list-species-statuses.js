/** Returns the species' `edible` value, or 'deadly' in its place, followed by 'redListed' where that applies. */
export function listSpeciesStatuses({ edible, isDeadly, isRedListed }) {
  return [isDeadly ? 'deadly' : edible, ...(isRedListed ? ['redListed'] : [])];
}
