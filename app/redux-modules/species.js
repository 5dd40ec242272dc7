import { createSlice } from '@reduxjs/toolkit';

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
