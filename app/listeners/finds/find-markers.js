import { isAnyOf } from '@reduxjs/toolkit';
import { BELARUS_BOUNDS, ZOOM_LEVELS } from 'config/map';
import { containsCellRange, getCellRange } from 'helpers/finds/marker-grid';
import { appStarted, journalChanged, secretViewCleared } from 'redux-modules/events';
import { findCellsLoaded, selectCellRange } from 'redux-modules/find-markers';
import { closeMapSheet, selectMapSheet, selectViewport, viewportChanged } from 'redux-modules/map';
import { listFindCells } from 'storage/finds/find-cells';

/** What the map shows until it reports a viewport. */
const COUNTRY_VIEWPORT = { zoom: ZOOM_LEVELS.min, bounds: BELARUS_BOUNDS };

/** Cells are loaded this fraction of the viewport beyond each edge, so following a walk rarely needs a query. */
const MARGIN_RATIO = 0.4;

export function registerFindMarkerListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, journalChanged, secretViewCleared, viewportChanged),
    effect(action, { dispatch, getState, extra: { database } }) {
      const viewport = selectViewport(getState()) ?? COUNTRY_VIEWPORT;
      const loadedRange = selectCellRange(getState());
      if (journalChanged.match(action) || !loadedRange || !containsCellRange(loadedRange, getCellRange(viewport, 0))) {
        const cellRange = getCellRange(viewport, MARGIN_RATIO);
        dispatch(findCellsLoaded({ cellRange, cells: listFindCells(database, cellRange) }));
      }
    }
  });

  // The card stays open while the Finds tab edits or deletes its find.
  startListening({
    predicate: (action, state) => journalChanged.match(action) && selectMapSheet(state)?.type === 'find',
    effect: (action, { dispatch }) => dispatch(closeMapSheet())
  });
}
