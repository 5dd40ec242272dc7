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
import { readLastWrittenFind } from 'storage/finds/find-repository';
import { readFilterValues, readFindTotals } from 'storage/finds/find-totals';

/** Returns the changes that clear each filter whose value no visible find has. Such a value may name a secret find. */
function getUnmatchedFilters(database, filters) {
  const entries = Object.entries(readFilterValues(database))
    .filter(([name, values]) => ![null, DOWNLOADED_AREA, ...values].includes(filters[name]))
    .map(([name]) => [name, null]);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

export function registerFindFilterListeners(startListening) {
  let lastWrittenFinds = [];

  // Saving a find that the filters exclude clears them, or it would seem lost. An unlock writes rows but saves nothing.
  startListening({
    matcher: isAnyOf(changeFindFilters, secretsUnlocked, journalChanged),
    effect(action, { dispatch, getState, extra: { database } }) {
      if (!selectIsFilterOn(getState())) {
        return;
      }
      const previousFinds = lastWrittenFinds;
      lastWrittenFinds = [false, true].map(isSecret => readLastWrittenFind(database, isSecret));
      if (!journalChanged.match(action)) {
        return;
      }
      const hasFind = criteria => readFindTotals(database, criteria).findCount > 0;
      const isSavedFindExcluded = lastWrittenFinds.some((find, index) => {
        const previous = previousFinds[index];
        // Deleting the last row also makes another row the last.
        const isSaved =
          find &&
          (find.id === previous?.id
            ? find.updatedAt !== previous.updatedAt
            : !previous || hasFind({ id: previous.id }));
        return isSaved && !hasFind({ ...dispatch(getFilterCriteria()), id: find.id });
      });
      const changes = isSavedFindExcluded
        ? EMPTY_FILTERS
        : getUnmatchedFilters(database, selectFindFilters(getState()));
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
