import bundledSpecies from 'assets/data/species.json';
import { appStarted } from 'redux-modules/events';
import { speciesLoaded } from 'redux-modules/species';
import { listRetiredSpecies, refreshSpecies } from 'storage/species';

export function registerSpeciesListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect(action, { dispatch, extra: { database } }) {
      const retiredSpecies = listRetiredSpecies(database, bundledSpecies);
      // Dispatched before the write, so that a full disk does not leave the app without species.
      dispatch(speciesLoaded({ currentSpecies: bundledSpecies, retiredSpecies }));
      refreshSpecies(database, bundledSpecies);
    }
  });
}
