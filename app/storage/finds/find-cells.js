import { GRID_ZOOMS } from 'helpers/finds/marker-grid';
import { GRID_X_SQL, GRID_Y_SQL, hasCriteria, matchFinds } from './find-conditions';

const FIND_SQL = 'json_array(speciesId, scannerConfidence)';

/** Returns the rows of `cellsSql` as one JSON text, which crosses the driver several times faster than rows do. */
function queryCells(database, { cellsSql, parameters, findSql, isSecretSql }) {
  const { json } = database.queryRow(
    `SELECT json_group_array(json_object(
      'x', x, 'y', y, 'findCount', findCount, 'latSumE7', latSumE7, 'lonSumE7', lonSumE7, 'isSecret', ${isSecretSql},
      'find', CASE findCount WHEN 1 THEN json(${findSql}) END
    )) AS json FROM (${cellsSql} ORDER BY findCount DESC, y, x)`,
    parameters
  );
  return JSON.parse(json);
}

/** Reads the cells of all ordinary finds from `find_cells`. The sums of a cell with one find are its position. */
function readStoredCells(database, { zoom, minX, maxX, minY, maxY }) {
  const gridYSql = GRID_Y_SQL.replace('lat', 'latSumE7 / 1e7');
  return queryCells(database, {
    cellsSql: 'SELECT * FROM find_cells WHERE zoom = ? AND y BETWEEN ? AND ? AND x BETWEEN ? AND ?',
    parameters: [zoom, minY, maxY, minX, maxX],
    isSecretSql: 'FALSE',
    findSql: `(SELECT ${FIND_SQL} FROM finds WHERE ${GRID_Y_SQL} BETWEEN ${gridYSql} - 1 AND ${gridYSql} + 1
      AND ${GRID_X_SQL} >> (${GRID_ZOOMS.max} - zoom) = x AND ${GRID_Y_SQL} >> (${GRID_ZOOMS.max} - zoom) = y)`
  });
}

function computeCells(database, cellRange, criteria) {
  const { sql, parameters } = matchFinds({ ...criteria, cellRange });
  const shift = GRID_ZOOMS.max - cellRange.zoom;
  return queryCells(database, {
    cellsSql: `SELECT ${GRID_X_SQL} >> ? AS x, ${GRID_Y_SQL} >> ? AS y, COUNT(*) AS findCount,
      SUM(CAST(lat * 1e7 + 0.5 AS INTEGER)) AS latSumE7, SUM(CAST(lon * 1e7 + 0.5 AS INTEGER)) AS lonSumE7,
      MAX(isSecret) AS isSecret, speciesId, scannerConfidence ${sql} GROUP BY y, x`,
    parameters: [shift, shift, ...parameters],
    isSecretSql: 'isSecret',
    findSql: FIND_SQL
  });
}

/**
 * Returns the cells in `cellRange` that hold finds meeting `criteria`, largest first, as `{ x, y, findCount, latSumE7,
 * lonSumE7, isSecret, find }`. `find` is `[speciesId, scannerConfidence]` for a single find. A cell may occur twice.
 */
export function listFindCells(database, cellRange, criteria) {
  return hasCriteria(criteria)
    ? computeCells(database, cellRange, criteria)
    : [...readStoredCells(database, cellRange), ...computeCells(database, cellRange, { isSecret: true })];
}

/** Returns `[west, south, east, north]` of the finds that meet `criteria`, or null when none does. */
export function readFindBounds(database, criteria) {
  const { sql, parameters } = matchFinds(criteria);
  const { west, south, east, north } = database.queryRow(
    `SELECT MIN(lon) AS west, MIN(lat) AS south, MAX(lon) AS east, MAX(lat) AS north ${sql}`,
    parameters
  );
  return west === null ? null : [west, south, east, north];
}
