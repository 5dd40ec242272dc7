import { isAnyOf } from '@reduxjs/toolkit';
import { ZOOM_LEVELS } from 'config/map';
import { expandBounds } from 'helpers/geo/expand-bounds';
import { isWithinBounds } from 'helpers/geo/is-within-bounds';
import { journalChanged, secretViewCleared } from 'redux-modules/events';
import { selectViewport, viewportChanged } from 'redux-modules/map';
import { waypointsLoaded } from 'redux-modules/waypoints';
import { listVisibleWaypoints } from 'storage/waypoints';

/** Farther out, the waypoints of a walk would overlap. */
const MIN_WAYPOINT_ZOOM = ZOOM_LEVELS.district - 1;

const MAX_WAYPOINT_COUNT = 500;

/** Returns the viewport with half its size added on each side, so that following the user rarely needs a query. */
function getAreaToLoad(viewport) {
  if (!viewport || viewport.zoom < MIN_WAYPOINT_ZOOM) {
    return null;
  }
  const [west, south, east, north] = viewport.bounds;
  return { zoom: viewport.zoom, bounds: expandBounds(viewport.bounds, (east - west) / 2, (north - south) / 2) };
}

function isViewportLoaded({ zoom, bounds: [west, south, east, north] }, area) {
  return (
    Math.floor(zoom) === Math.floor(area?.zoom) &&
    isWithinBounds({ lat: south, lon: west }, area.bounds) &&
    isWithinBounds({ lat: north, lon: east }, area.bounds)
  );
}

/** Keeps the store's waypoints equal to the visible ones around the map's viewport. */
export function registerWaypointListeners(startListening) {
  let loadedArea = null;

  startListening({
    predicate: action =>
      viewportChanged.match(action)
        ? !isViewportLoaded(action.payload, loadedArea)
        : isAnyOf(journalChanged, secretViewCleared)(action),
    effect(action, { dispatch, getState, extra }) {
      loadedArea = getAreaToLoad(selectViewport(getState()));
      dispatch(
        waypointsLoaded(
          loadedArea
            ? listVisibleWaypoints(extra.database, { limit: MAX_WAYPOINT_COUNT, bounds: loadedArea.bounds })
            : []
        )
      );
    }
  });
}
