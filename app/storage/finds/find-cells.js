import { GRID_ZOOMS } from 'helpers/finds/marker-grid';
import { createFindSubquery, GRID_X_SQL, GRID_Y_SQL, hasCriteria } from './find-conditions';

const FIND_SQL = 'json_array(speciesId, scannerConfidence)';

/** Returns the rows of `cellsSql` as one JSON text, which crosses the driver several times faster than rows do. */
function queryCells(database, { cellsSql, parameters, findSql }) {
  const { json } = database.queryRow(
    `SELECT json_group_array(json_object(
      'x', x, 'y', y, 'findCount', findCount, 'latE7', latE7, 'lonE7', lonE7, 'isSecret', isSecret,
      'find', CASE findCount WHEN 1 THEN json(${findSql}) END
    )) AS json FROM (${cellsSql} ORDER BY findCount DESC, y, x)`,
    parameters
  );
  return JSON.parse(json);
}

/** Reads the cells of all ordinary finds from `find_cells`. A cell's single find is looked up by its latitude. */
function readStoredCells(database, { zoom, minX, maxX, minY, maxY }) {
  const gridYSql = GRID_Y_SQL.replace('lat', 'latE7 / 1e7');
  return queryCells(database, {
    cellsSql: `SELECT zoom, x, y, findCount, latSumE7 / findCount AS latE7, lonSumE7 / findCount AS lonE7, 0 AS isSecret
      FROM find_cells WHERE zoom = ? AND y BETWEEN ? AND ? AND x BETWEEN ? AND ?`,
    parameters: [zoom, minY, maxY, minX, maxX],
    findSql: `(SELECT ${FIND_SQL} FROM finds WHERE ${GRID_Y_SQL} BETWEEN ${gridYSql} - 1 AND ${gridYSql} + 1
      AND ${GRID_X_SQL} >> (${GRID_ZOOMS.max} - zoom) = x AND ${GRID_Y_SQL} >> (${GRID_ZOOMS.max} - zoom) = y)`
  });
}

function computeCells(database, cellRange, criteria) {
  const shift = GRID_ZOOMS.max - cellRange.zoom;
  const { sql, parameters } = createFindSubquery(
    `${GRID_X_SQL} >> ${shift} AS x, ${GRID_Y_SQL} >> ${shift} AS y, lat, lon, isSecret, speciesId, scannerConfidence`,
    { ...criteria, cellRange }
  );
  return queryCells(database, {
    cellsSql: `SELECT x, y, COUNT(*) AS findCount, CAST(ROUND(AVG(lat) * 1e7) AS INTEGER) AS latE7,
      CAST(ROUND(AVG(lon) * 1e7) AS INTEGER) AS lonE7, MAX(isSecret) AS isSecret, speciesId, scannerConfidence
      FROM ${sql} GROUP BY y, x`,
    parameters,
    findSql: FIND_SQL
  });
}

/**
 * Returns the cells in `cellRange` that hold finds meeting `criteria`, largest first, as `{ x, y, findCount, latE7,
 * lonE7, isSecret, find }`. `find` is `[speciesId, scannerConfidence]` for a single find. A cell may occur twice.
 */
export function listFindCells(database, cellRange, criteria) {
  return hasCriteria(criteria)
    ? computeCells(database, cellRange, criteria)
    : [...readStoredCells(database, cellRange), ...computeCells(database, cellRange, { isSecret: true })];
}

/** Returns `[west, south, east, north]` of the finds that meet `criteria`, or null when none does. */
export function readFindBounds(database, criteria) {
  const { sql, parameters } = createFindSubquery('lat, lon', criteria);
  const { west, south, east, north } = database.queryRow(
    `SELECT MIN(lon) AS west, MIN(lat) AS south, MAX(lon) AS east, MAX(lat) AS north FROM ${sql}`,
    parameters
  );
  return west === null ? null : [west, south, east, north];
}
