import { createSlice } from '@reduxjs/toolkit';
import { formatShareText } from 'helpers/species/format-share-text';
import { reportError } from 'redux-modules/messages';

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

export function shareDailySpecies(species) {
  return (dispatch, getState, { platform, i18n }) =>
    platform.sharing
      .shareText({ title: i18n.t('dailyMushroom.title'), text: formatShareText(species, i18n) })
      .catch(error => dispatch(reportError(error)));
}
