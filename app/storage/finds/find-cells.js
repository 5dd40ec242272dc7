import { GRID_ZOOMS } from 'helpers/finds/marker-grid';
import { createFindSubquery, GRID_X_SQL, GRID_Y_SQL, hasCriteria } from './find-conditions';

const FIND_SQL = 'json_array(speciesId, scannerConfidence)';

const createCellColumns = zoom =>
  `${GRID_X_SQL} >> ${GRID_ZOOMS.max - zoom} AS x, ${GRID_Y_SQL} >> ${GRID_ZOOMS.max - zoom} AS y`;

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

/** Returns `{ sql, parameters }` of the `find_cells` rows in `cellRange`, without the finds of an `excludedTrackId`. */
function createStoredCellQuery(cellRange, excludedTrackId) {
  const { zoom, minX, maxX, minY, maxY } = cellRange;
  const cells = {
    sql: `SELECT x, y, findCount, latSumE7, lonSumE7 FROM find_cells
      WHERE zoom = ? AND y BETWEEN ? AND ? AND x BETWEEN ? AND ?`,
    parameters: [zoom, minY, maxY, minX, maxX]
  };
  if (!excludedTrackId) {
    return cells;
  }
  const trackFinds = createFindSubquery(`${createCellColumns(zoom)}, -1, -ROUND(lat * 1e7), -ROUND(lon * 1e7)`, {
    trackId: excludedTrackId,
    isSecret: false
  });
  return {
    sql: `SELECT x, y, SUM(findCount) AS findCount, SUM(latSumE7) AS latSumE7, SUM(lonSumE7) AS lonSumE7
      FROM (${cells.sql} UNION ALL SELECT * FROM ${trackFinds.sql}) GROUP BY y, x HAVING SUM(findCount) > 0`,
    parameters: [...cells.parameters, ...trackFinds.parameters]
  };
}

/** Reads the cells of the ordinary finds from `find_cells`. A cell's single find is looked up by its latitude. */
function readStoredCells(database, cellRange, excludedTrackId) {
  const { sql, parameters } = createStoredCellQuery(cellRange, excludedTrackId);
  const gridYSql = GRID_Y_SQL.replace('lat', 'latE7 / 1e7');
  const shift = GRID_ZOOMS.max - cellRange.zoom;
  return queryCells(database, {
    cellsSql: `SELECT x, y, findCount, latSumE7 / findCount AS latE7, lonSumE7 / findCount AS lonE7, 0 AS isSecret
      FROM (${sql})`,
    findSql: `(SELECT ${FIND_SQL} FROM finds WHERE ${GRID_Y_SQL} BETWEEN ${gridYSql} - 1 AND ${gridYSql} + 1
      AND ${GRID_X_SQL} >> ${shift} = x AND ${GRID_Y_SQL} >> ${shift} = y AND (?1 IS NULL OR trackId IS NOT ?1))`,
    parameters: [excludedTrackId, ...parameters]
  });
}

function computeCells(database, cellRange, criteria) {
  const { sql, parameters } = createFindSubquery(
    `${createCellColumns(cellRange.zoom)}, lat, lon, isSecret, speciesId, scannerConfidence`,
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
  const { excludedTrackId = null, ...filterCriteria } = criteria;
  return hasCriteria(filterCriteria)
    ? computeCells(database, cellRange, criteria)
    : [
        ...readStoredCells(database, cellRange, excludedTrackId),
        ...computeCells(database, cellRange, { excludedTrackId, isSecret: true })
      ];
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
