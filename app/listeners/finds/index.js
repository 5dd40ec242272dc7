import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, journalChanged } from 'redux-modules/events';
import { changeFindFilters, loadFindList, selectFindPreviews } from 'redux-modules/find-list';
import { registerFindFilterListeners } from './find-filters';
import { registerFindMarkerListeners } from './find-markers';

export function registerFindListeners(startListening) {
  registerFindFilterListeners(startListening);
  registerFindMarkerListeners(startListening);

  // Reloading as many rows as were loaded keeps the scroll position. In the background, today's date may have changed.
  startListening({
    matcher: isAnyOf(changeFindFilters, journalChanged, appForegrounded),
    effect(action, { dispatch, getState }) {
      const previews = selectFindPreviews(getState());
      if (previews) {
        dispatch(loadFindList(changeFindFilters.match(action) ? 0 : previews.length));
      }
    }
  });
}
