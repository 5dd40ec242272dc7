import { CELLS_PER_DEGREE, GRID_ZOOMS } from 'helpers/finds/marker-grid';

/** A find's cell coordinates at `GRID_ZOOMS.max`. */
export const GRID_X_SQL = `CAST((lon + 180) * ${CELLS_PER_DEGREE.lon} AS INTEGER)`;
export const GRID_Y_SQL = `CAST((lat + 90) * ${CELLS_PER_DEGREE.lat} AS INTEGER)`;

const ZOOM_ROWS = Array.from(
  { length: GRID_ZOOMS.max - GRID_ZOOMS.min + 1 },
  (_, index) => `(${GRID_ZOOMS.min + index})`
);

const createCellsUpdate = (row, sign) => `
  INSERT INTO find_cells
  SELECT column1, ${GRID_Y_SQL} >> (${GRID_ZOOMS.max} - column1), ${GRID_X_SQL} >> (${GRID_ZOOMS.max} - column1),
    ${sign}, ${sign} * CAST(ROUND(lat * 1e7) AS INTEGER), ${sign} * CAST(ROUND(lon * 1e7) AS INTEGER)
  FROM finds CROSS JOIN (VALUES ${ZOOM_ROWS}) WHERE id = ${row}.id
  ON CONFLICT DO UPDATE SET findCount = findCount + excluded.findCount,
    latSumE7 = latSumE7 + excluded.latSumE7, lonSumE7 = lonSumE7 + excluded.lonSumE7;`;

/** `find_cells` counts the finds in each occupied cell of the marker grid, at every zoom. */
export const FIND_CELL_STATEMENTS = [
  // The sums are integers, so subtracting a find that became secret leaves no rounding residue of its position.
  `CREATE TABLE find_cells (
    zoom INTEGER NOT NULL,
    y INTEGER NOT NULL,
    x INTEGER NOT NULL,
    findCount INTEGER NOT NULL,
    latSumE7 INTEGER NOT NULL,
    lonSumE7 INTEGER NOT NULL,
    PRIMARY KEY (zoom, y, x)
  ) WITHOUT ROWID`,
  `CREATE INDEX finds_by_cell ON finds (${GRID_Y_SQL}, ${GRID_X_SQL})`,
  `CREATE TRIGGER finds_add_cells AFTER INSERT ON finds BEGIN ${createCellsUpdate('NEW', 1)} END`,
  `CREATE TRIGGER finds_subtract_cells BEFORE DELETE ON finds BEGIN ${createCellsUpdate('OLD', -1)} END`,
  `CREATE TRIGGER find_cells_delete_empty AFTER UPDATE ON find_cells WHEN NEW.findCount = 0 BEGIN
    DELETE FROM find_cells WHERE zoom = NEW.zoom AND y = NEW.y AND x = NEW.x;
  END`
];
