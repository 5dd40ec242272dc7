import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import {
  clearUnmatchedFilters,
  EMPTY_FILTERS,
  getFilterValues,
  mapFilterNames,
  matchesFilters
} from 'helpers/finds/find-filters';
import { mergePreviews, toSecretPreview } from 'helpers/finds/find-previews';
import { secretsLocked } from 'redux-modules/events';
import { selectReadyRegion } from 'redux-modules/region';
import { selectSecretFinds } from 'redux-modules/secrets';

/** Holds ordinary finds only. The selectors add secret finds, so a lock removes them from every result at once. */
export const findListSlice = createSlice({
  name: 'findList',
  initialState: {
    filters: EMPTY_FILTERS,
    filterValues: mapFilterNames(() => []),
    totals: { findCount: 0, weightGrams: 0 },
    previews: []
  },
  reducers: {
    /** Payload: the members of the state to replace. */
    findListLoaded: (state, { payload }) => ({ ...state, ...payload })
  },
  extraReducers: builder =>
    builder.addCase(secretsLocked, state => {
      state.filters = clearUnmatchedFilters(state.filters, state.filterValues);
    })
});

export const { findListLoaded } = findListSlice.actions;

/** Payload: the filters to change; see `EMPTY_FILTERS`. */
export const changeFindFilters = createAction('findList/changeFindFilters');
export const loadMoreFinds = createAction('findList/loadMoreFinds');

export const selectFindFilters = state => state.findList.filters;
export const selectLoadedPreviews = state => state.findList.previews;
export const selectHasMoreFinds = state => state.findList.previews.length < state.findList.totals.findCount;
export const selectDownloadedBounds = state => selectReadyRegion(state)?.bbox ?? null;

const selectSecretEntries = createSelector([selectSecretFinds, selectDownloadedBounds], (finds, bounds) =>
  finds.map(find => ({ preview: toSecretPreview(find), filterValues: getFilterValues(find, bounds) }))
);

const selectSecretPreviews = createSelector([selectSecretEntries, selectFindFilters], (entries, filters) =>
  entries.filter(entry => matchesFilters(entry.filterValues, filters)).map(entry => entry.preview)
);

/** Returns the loaded rows of the filtered list, newest first. */
export const selectFindPreviews = createSelector(
  [selectLoadedPreviews, selectSecretPreviews, selectHasMoreFinds],
  mergePreviews
);

/** Returns `{ findCount, weightGrams }` of the whole filtered list. */
export const selectFindTotals = createSelector(
  [state => state.findList.totals, selectSecretPreviews],
  (totals, secretPreviews) => ({
    findCount: totals.findCount + secretPreviews.length,
    weightGrams: secretPreviews.reduce((sum, preview) => sum + (preview.weightGrams ?? 0), totals.weightGrams)
  })
);

/** Returns, by filter name, the values that at least one visible find has. */
export const selectFilterValues = createSelector(
  [state => state.findList.filterValues, selectSecretEntries],
  (filterValues, entries) =>
    mapFilterNames(name => [...new Set([...filterValues[name], ...entries.flatMap(entry => entry.filterValues[name])])])
);

export const selectHasFinds = state => selectFilterValues(state).species.length > 0;
