import { clusterFinds } from 'helpers/finds/cluster-finds';
import { getCellRange } from 'helpers/finds/marker-grid';
import { selectSecretFinds } from 'redux-modules/secrets';
import { listFindCells } from 'storage/finds/find-cells';

/** Returns the markers of the visible finds in `viewport`, `{ zoom, bounds }`, and stores nothing. */
export function readFindMarkers(viewport) {
  return (dispatch, getState, { database }) => {
    const cellRange = getCellRange(viewport, 0);
    const cells = listFindCells(database, cellRange);
    return clusterFinds({ cellRange, cells, secretFinds: selectSecretFinds(getState()) });
  };
}
