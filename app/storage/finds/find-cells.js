import { CELLS_PER_DEGREE, GRID_ZOOMS } from 'helpers/finds/marker-grid';
import { queryPreviews } from './find-previews';

/** The expressions of the index `finds_by_cell`. */
const GRID_X_SQL = `CAST((lon + 180) * ${CELLS_PER_DEGREE.lon} AS INTEGER)`;
const GRID_Y_SQL = `CAST((lat + 90) * ${CELLS_PER_DEGREE.lat} AS INTEGER)`;

/** Returns `{ zoom, x, y, findCount, lat, lon }` for each occupied cell in range; the position is its finds' centroid. */
export function listFindCells(database, { zoom, minX, maxX, minY, maxY }) {
  return database.execute(
    `SELECT zoom, x, y, findCount, latSumE7 / 1e7 / findCount AS lat, lonSumE7 / 1e7 / findCount AS lon
      FROM find_cells WHERE zoom = ? AND y BETWEEN ? AND ? AND x BETWEEN ? AND ?`,
    [zoom, minY, maxY, minX, maxX]
  );
}

/** Matches the finds in `cells`, which are neighbours at one zoom. */
function createCellsCondition(cells) {
  const shift = GRID_ZOOMS.max - cells[0].zoom;
  const rowIndexes = cells.map(cell => cell.y);
  return {
    index: 'finds_by_cell',
    sql: `${GRID_Y_SQL} >= ? AND ${GRID_Y_SQL} < ?
      AND (${GRID_Y_SQL} >> ?, ${GRID_X_SQL} >> ?) IN (VALUES ${cells.map(() => '(?, ?)')})`,
    parameters: [
      Math.min(...rowIndexes) << shift,
      (Math.max(...rowIndexes) + 1) << shift,
      shift,
      shift,
      ...cells.flatMap(cell => [cell.y, cell.x])
    ]
  };
}

/** Returns the south-west and north-east corners, each as `[lon, lat]`, of the finds in `cells`; none without cells. */
export function readCellCorners(database, cells) {
  if (cells.length === 0) {
    return [];
  }
  const { sql, parameters } = createCellsCondition(cells);
  const { west, south, east, north } = database.queryRow(
    `SELECT MIN(lon) AS west, MIN(lat) AS south, MAX(lon) AS east, MAX(lat) AS north FROM finds WHERE ${sql}`,
    parameters
  );
  return [
    [west, south],
    [east, north]
  ];
}

/** Returns the previews of every find in `cells`, newest first. */
export function listCellPreviews(database, cells) {
  const limit = cells.reduce((sum, cell) => sum + cell.findCount, 0);
  return limit > 0 ? queryPreviews(database, [createCellsCondition(cells)], { limit }) : [];
}
