import { isAnyOf } from '@reduxjs/toolkit';
import { DOWNLOADED_AREA, EMPTY_FILTERS } from 'helpers/finds/find-filters';
import { journalChanged, secretsUnlocked } from 'redux-modules/events';
import {
  changeFindFilters,
  getFilterCriteria,
  selectDownloadedBounds,
  selectFindFilters,
  selectIsFilterOn
} from 'redux-modules/find-list';
import { readFilterValues, readFindTotals } from 'storage/finds/find-totals';

/** Returns the changes that clear each filter whose value no visible find has. Such a value may name a secret find. */
function getUnmatchedFilters(database, filters) {
  const entries = Object.entries(readFilterValues(database))
    .filter(([name, values]) => ![null, DOWNLOADED_AREA, ...values].includes(filters[name]))
    .map(([name]) => [name, null]);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

export function registerFindFilterListeners(startListening) {
  let excludedCount = 0;

  // A write that raises `excludedCount` clears the filters, or its find would seem lost. An unlock only recounts.
  startListening({
    matcher: isAnyOf(changeFindFilters, secretsUnlocked, journalChanged),
    effect(action, { dispatch, getState, extra: { database } }) {
      if (!selectIsFilterOn(getState())) {
        return;
      }
      const previousCount = excludedCount;
      const countFinds = criteria => readFindTotals(database, criteria).findCount;
      excludedCount = countFinds({}) - countFinds(dispatch(getFilterCriteria()));
      const changes =
        journalChanged.match(action) &&
        (excludedCount > previousCount ? EMPTY_FILTERS : getUnmatchedFilters(database, selectFindFilters(getState())));
      if (changes) {
        dispatch(changeFindFilters(changes));
      }
    }
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectFindFilters(state).region === DOWNLOADED_AREA &&
      selectDownloadedBounds(state) !== selectDownloadedBounds(previousState),
    effect: (action, { dispatch, getState }) =>
      dispatch(changeFindFilters({ region: selectDownloadedBounds(getState()) && DOWNLOADED_AREA }))
  });
}
