import { isAnyOf } from '@reduxjs/toolkit';
import { clearUnmatchedFilters, FILTER_NAMES } from 'helpers/finds/find-filters';
import { appStarted, journalChanged } from 'redux-modules/events';
import {
  changeFindFilters,
  findListLoaded,
  loadMoreFinds,
  selectDownloadedBounds,
  selectFilterValues,
  selectFindFilters,
  selectHasMoreFinds,
  selectLoadedPreviews
} from 'redux-modules/find-list';
import { listFilteredPreviews } from 'storage/finds/find-previews';
import { readFilterValues, readFindTotals, writeFilterArea } from 'storage/finds/find-totals';

const PAGE_SIZE = 20;

/** Loads the filter values, the totals and the first `rowCount` rows. */
function loadFindList({ dispatch, extra: { database } }, filters, rowCount) {
  const totals = readFindTotals(database, filters);
  // The known total lets the index scan stop at the last match.
  const previews = listFilteredPreviews(database, filters, { limit: Math.min(rowCount, totals.findCount) });
  dispatch(findListLoaded({ filters, filterValues: readFilterValues(database), totals, previews }));
}

/** Reloads as many rows as were loaded, which keeps the scroll position. Clears a filter that no find has any more. */
function reloadFindList(listenerApi) {
  const { getState } = listenerApi;
  const filters = selectFindFilters(getState());
  loadFindList(listenerApi, filters, Math.max(selectLoadedPreviews(getState()).length, PAGE_SIZE));
  const matchedFilters = clearUnmatchedFilters(filters, selectFilterValues(getState()));
  if (FILTER_NAMES.some(name => matchedFilters[name] !== filters[name])) {
    loadFindList(listenerApi, matchedFilters, PAGE_SIZE);
  }
}

export function registerFindListListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectDownloadedBounds(state) !== selectDownloadedBounds(previousState),
    effect(action, listenerApi) {
      writeFilterArea(listenerApi.extra.database, selectDownloadedBounds(listenerApi.getState()));
      reloadFindList(listenerApi);
    }
  });

  startListening({
    matcher: isAnyOf(appStarted, journalChanged),
    effect: (action, listenerApi) => reloadFindList(listenerApi)
  });

  startListening({
    actionCreator: changeFindFilters,
    effect: ({ payload: changes }, listenerApi) =>
      loadFindList(listenerApi, { ...selectFindFilters(listenerApi.getState()), ...changes }, PAGE_SIZE)
  });

  startListening({
    actionCreator: loadMoreFinds,
    effect(action, { dispatch, getState, extra: { database } }) {
      if (selectHasMoreFinds(getState())) {
        const previews = selectLoadedPreviews(getState());
        const page = listFilteredPreviews(database, selectFindFilters(getState()), {
          after: previews.at(-1),
          limit: PAGE_SIZE
        });
        dispatch(findListLoaded({ previews: previews.concat(page) }));
      }
    }
  });
}
