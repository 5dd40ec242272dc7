import { getFrameBbox } from 'helpers/map/selection-frame';
import { queryFindMarkers } from 'redux-modules/find-markers';

/** Finds are loaded this many points around the centre, which exceeds the view. */
const MARKER_FRAME = { left: -400, top: -600, right: 400, bottom: 600 };

/** Returns the markers of the visible finds around `viewport`, `{ center, zoom }`, and stores nothing. */
export function readFindMarkers(viewport) {
  return queryFindMarkers({ zoom: viewport.zoom, bounds: getFrameBbox(MARKER_FRAME, viewport) });
}
