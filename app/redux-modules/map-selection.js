import { ZOOM_LEVELS } from 'config/map';
import { findPressedItems } from 'helpers/map/find-pressed-items';
import { openFindMarker, selectFindMarkers } from 'redux-modules/find-markers';
import { openMapSheet, selectViewport } from 'redux-modules/map';
import { selectWaypoints } from 'redux-modules/waypoints';

export const openWaypointSheet = waypoint => openMapSheet({ type: waypoint.kind, waypoint });

/** Opens the find or waypoint under a touch at `position`, or a list when there are several. */
export function openPressedItems(position) {
  return (dispatch, getState) => {
    const state = getState();
    const { markers, waypoints } = findPressedItems(position, {
      markers: selectFindMarkers(state),
      waypoints: selectWaypoints(state),
      viewport: selectViewport(state) ?? { zoom: ZOOM_LEVELS.min }
    });
    if (markers.length + waypoints.length > 1) {
      dispatch(openMapSheet({ type: 'items', markers, waypoints }));
    } else {
      markers.forEach(marker => dispatch(openFindMarker(marker)));
      waypoints.forEach(waypoint => dispatch(openWaypointSheet(waypoint)));
    }
  };
}
