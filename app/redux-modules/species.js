import { createSlice } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { formatShareText } from 'helpers/species/format-share-text';
import { reportError } from 'redux-modules/messages';
import { listFindPreviews } from 'storage/finds/find-previews';
import { listOwnSpecies, readFindTotals } from 'storage/finds/find-totals';

export const speciesSlice = createSlice({
  name: 'species',
  initialState: { list: [], byId: {} },
  reducers: {
    speciesLoaded: (state, { payload: { currentSpecies, retiredSpecies } }) => ({
      list: currentSpecies,
      byId: Object.fromEntries([...currentSpecies, ...retiredSpecies].map(species => [species.id, species]))
    })
  }
});

export const { speciesLoaded } = speciesSlice.actions;

/** Returns the species that this version offers. */
export const selectSpeciesList = state => state.species.list;

/** Also contains the species that an update dropped, because old finds refer to them. */
export const selectSpeciesById = state => state.species.byId;

/** Resolves to the id of the find that the user chose on the page, or to null. */
export function openSpeciesPage(speciesId) {
  return (dispatch, getState, { router }) => router.pushScreen(SCREENS.speciesPage, { speciesId });
}

/** Returns `{ speciesId, customSpeciesName }` of the species that the user finds, most frequent first. */
export function loadOwnSpecies() {
  return (dispatch, getState, { database }) => listOwnSpecies(database);
}

/** Returns the `totals` of the visible finds of a species, and the `previews` of the latest `limit`. */
export function loadSpeciesFinds({ speciesId, limit }) {
  return (dispatch, getState, { database }) => ({
    totals: readFindTotals(database, { species: speciesId }),
    previews: listFindPreviews(database, { species: speciesId }, limit)
  });
}

export function shareDailySpecies(species) {
  return (dispatch, getState, { platform, i18n }) =>
    platform.sharing
      .shareText({ title: i18n.t('dailyMushroom.title'), text: formatShareText(species, i18n) })
      .catch(error => dispatch(reportError(error)));
}
