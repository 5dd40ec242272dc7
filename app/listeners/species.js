export function registerSpeciesListeners() {}
