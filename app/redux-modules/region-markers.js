import { clusterFinds } from 'helpers/finds/cluster-finds';
import { getCellRange } from 'helpers/finds/marker-grid';
import { getFrameBbox } from 'helpers/map/selection-frame';
import { selectSecretFinds } from 'redux-modules/secrets';
import { listFindCells } from 'storage/finds/find-cells';

/** Finds are loaded this many points around the centre, which exceeds the view. */
const MARKER_FRAME = { left: -400, top: -600, right: 400, bottom: 600 };

/** Returns the markers of the visible finds around `viewport`, `{ center, zoom }`, and stores nothing. */
export function readFindMarkers(viewport) {
  return (dispatch, getState, { database }) => {
    const cellRange = getCellRange({ zoom: viewport.zoom, bounds: getFrameBbox(MARKER_FRAME, viewport) }, 0);
    const cells = listFindCells(database, cellRange);
    return clusterFinds({ cellRange, cells, secretFinds: selectSecretFinds(getState()) });
  };
}
