import { isAnyOf } from '@reduxjs/toolkit';
import { createFindCriteria, DOWNLOADED_AREA, EMPTY_FILTERS } from 'helpers/finds/find-filters';
import { journalChanged, secretsUnlocked } from 'redux-modules/events';
import {
  changeFindFilters,
  getFilterCriteria,
  selectDownloadedBounds,
  selectFindFilters,
  selectIsFilterOn
} from 'redux-modules/find-list';
import { readLastWrittenFind } from 'storage/finds/find-repository';
import { hasFinds } from 'storage/finds/find-totals';

/** Returns the changes that clear each filter whose value no visible find has, or null. It may name a secret find. */
function getUnmatchedFilters(database, filters) {
  const names = ['species', 'region', 'year'].filter(
    name => filters[name] !== null && !hasFinds(database, createFindCriteria({ [name]: filters[name] }, {}))
  );
  return names.length > 0 ? Object.fromEntries(names.map(name => [name, null])) : null;
}

/** Compares two results of `readLastWrittenFind`. Deleting `previousFind` also makes another row the last. */
function isNewlySaved(database, find, previousFind) {
  if (!find || !previousFind) {
    return find !== null;
  }
  return find.id === previousFind.id
    ? find.updatedAt !== previousFind.updatedAt
    : hasFinds(database, { id: previousFind.id });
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
      const isSavedFindExcluded = lastWrittenFinds
        .filter((find, index) => isNewlySaved(database, find, previousFinds[index]))
        .some(({ id }) => !hasFinds(database, { ...dispatch(getFilterCriteria()), id }));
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
