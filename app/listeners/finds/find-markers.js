import { isAnyOf } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { containsCellRange, getCellRange } from 'helpers/finds/marker-grid';
import { selectActiveScreenName } from 'redux-modules/app';
import { appForegrounded, appStarted, journalChanged, secretViewCleared } from 'redux-modules/events';
import { changeFindFilters } from 'redux-modules/find-list';
import { loadFindMarkers, selectCellRange } from 'redux-modules/find-markers';
import { closeMapSheet, selectMapSheet, viewportChanged } from 'redux-modules/map';
import { selectSelectedTrack } from 'redux-modules/tracks';

const isMarkerEvent = isAnyOf(appStarted, appForegrounded, journalChanged, secretViewCleared);

export function registerFindMarkerListeners(startListening) {
  let hasFilterChanged = false;

  startListening({
    predicate(action, state, previousState) {
      if (viewportChanged.match(action)) {
        const loadedRange = selectCellRange(state);
        return !loadedRange || !containsCellRange(loadedRange, getCellRange(action.payload, 0));
      }
      // While the user tries filters in the list, the map is out of view and its query can wait.
      hasFilterChanged ||= changeFindFilters.match(action);
      return (
        isMarkerEvent(action) ||
        (hasFilterChanged && selectActiveScreenName(state) !== SCREENS.finds) ||
        selectSelectedTrack(state)?.id !== selectSelectedTrack(previousState)?.id
      );
    },
    effect(action, { dispatch }) {
      hasFilterChanged = false;
      dispatch(loadFindMarkers());
    }
  });

  // The card stays open while the Finds tab edits or deletes its find.
  startListening({
    predicate: (action, state) => journalChanged.match(action) && selectMapSheet(state)?.type === 'find',
    effect: (action, { dispatch }) => dispatch(closeMapSheet())
  });
}
