import { createSlice } from '@reduxjs/toolkit';
import { AROUND_TODAY, createFindCriteria, EMPTY_FILTERS } from 'helpers/finds/find-filters';
import { secretViewCleared } from 'redux-modules/events';
import { selectReadyRegion } from 'redux-modules/region';
import { listFindPreviews } from 'storage/finds/find-previews';
import { listMonthTotals, listSpeciesTotals, readFilterValues, readFindTotals } from 'storage/finds/find-totals';

const PAGE_SIZE = 20;

/** `filters` apply to the map too. `previews` and `totals` are null until the Finds tab opens. */
export const findListSlice = createSlice({
  name: 'findList',
  initialState: { filters: EMPTY_FILTERS, totals: null, previews: null },
  reducers: {
    /** Payload: the filters to set. `AROUND_TODAY` spans all years, so it and a year replace each other. */
    changeFindFilters({ filters }, { payload }) {
      Object.assign(filters, payload);
      if (filters.period === AROUND_TODAY && filters.year !== null) {
        filters[payload.period === AROUND_TODAY ? 'year' : 'period'] = null;
      }
    },
    findListLoaded: (state, { payload: { totals, previews } }) => ({ ...state, totals, previews })
  },
  extraReducers: builder =>
    builder.addCase(secretViewCleared, state => {
      state.previews &&= state.previews.filter(preview => !preview.isSecret);
    })
});

const { findListLoaded } = findListSlice.actions;
export const { changeFindFilters } = findListSlice.actions;

export const selectFindFilters = state => state.findList.filters;
export const selectIsFilterOn = state => Object.values(state.findList.filters).some(value => value !== null);
export const selectDownloadedBounds = state => selectReadyRegion(state)?.bbox ?? null;

/** Returns the loaded rows of the filtered list, newest first. */
export const selectFindPreviews = state => state.findList.previews;

/** Returns `{ findCount, weightGrams }` of the whole filtered list. */
export const selectFindTotals = state => state.findList.totals;

/** Is true under a filter that matches nothing, so that the list can offer to reset it. */
export const selectHasFinds = state =>
  selectFindTotals(state) !== null && (selectIsFilterOn(state) || selectFindTotals(state).findCount > 0);

/** Returns the query criteria of the current filters. */
export function getFilterCriteria() {
  return (dispatch, getState, { platform }) =>
    createFindCriteria(selectFindFilters(getState()), {
      downloadedBounds: selectDownloadedBounds(getState()),
      nowMs: platform.clock.getWallTimeMs()
    });
}

/** Loads the totals and the first page, or the first `rowCount` rows if that is more. */
export function loadFindList(rowCount = 0) {
  return (dispatch, getState, { database }) => {
    const criteria = dispatch(getFilterCriteria());
    const totals = readFindTotals(database, criteria);
    // The known total lets the index scan stop at the last match.
    const limit = Math.min(Math.max(rowCount, PAGE_SIZE), totals.findCount);
    dispatch(findListLoaded({ totals, previews: listFindPreviews(database, criteria, limit) }));
  };
}

export function loadMoreFinds() {
  return (dispatch, getState, { database }) => {
    const { totals, previews } = getState().findList;
    if (previews.length < totals.findCount) {
      const page = listFindPreviews(database, { ...dispatch(getFilterCriteria()), after: previews.at(-1) }, PAGE_SIZE);
      dispatch(findListLoaded({ totals, previews: [...previews, ...page] }));
    }
  };
}

/** Returns, by filter name, the values that at least one visible find has. */
export function loadFilterValues() {
  return (dispatch, getState, { database }) => readFilterValues(database);
}

/** Returns `{ speciesTotals, monthTotals }` of the filtered finds. */
export function loadFindSummary() {
  return (dispatch, getState, { database }) => {
    const criteria = dispatch(getFilterCriteria());
    return { speciesTotals: listSpeciesTotals(database, criteria), monthTotals: listMonthTotals(database, criteria) };
  };
}
