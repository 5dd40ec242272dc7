const GRID_X = 'CAST((lon + 180) * 6000 AS INTEGER)';
const GRID_Y = 'CAST((lat + 90) * 10000 AS INTEGER)';

// SQLite's lower() folds only ASCII.
const CAPITAL_LETTERS = 'АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯІЎЇЄҐÀÁÂÃÄÅÆÇÈÉÊËÌÍÎÏÑÒÓÔÕÖØÙÚÛÜÝĀĄĆČĒĖĘĚĪĮŁŃŘŚŠŪŬŲŹŻŽ';

export const FIND_STATEMENTS = [
  'DROP TRIGGER finds_add_totals',
  'DROP TRIGGER finds_subtract_totals',
  'DROP TRIGGER finds_add_cells',
  'DROP TRIGGER finds_subtract_cells',
  'DROP VIEW find_filter_values',
  'DROP TABLE find_filter_area',
  'DROP TABLE find_totals',
  'DROP TABLE find_cells',
  ...['time', 'species', 'oblast', 'season', 'year', 'cell'].map(name => `DROP INDEX finds_by_${name}`),

  'ALTER TABLE finds DROP COLUMN season',
  'ALTER TABLE finds ADD COLUMN monthDay INTEGER',
  "UPDATE finds SET monthDay = strftime('%m%d', foundAt / 1000 + utcOffsetMinutes * 60, 'unixepoch')",

  'ALTER TABLE finds ADD COLUMN customNameKey TEXT',
  `UPDATE finds SET customNameKey = (
    WITH RECURSIVE folded (position, name) AS (
      SELECT 1, lower(customSpeciesName)
      UNION ALL
      SELECT position + 1,
        replace(name, substr('Ёё${CAPITAL_LETTERS}', position, 1), substr('ее${CAPITAL_LETTERS.toLowerCase()}', position, 1))
      FROM folded WHERE position <= ${CAPITAL_LETTERS.length + 2}
    ) SELECT name FROM folded ORDER BY position DESC LIMIT 1
  ) WHERE customSpeciesName IS NOT NULL`,
  `UPDATE finds SET speciesId = 'unknown', customSpeciesName = NULL, customNameKey = NULL
    WHERE customNameKey IN ('неизвестный гриб', 'невядомы грыб', 'unknown mushroom')`,
  'CREATE INDEX finds_by_custom_name ON finds (customNameKey) WHERE customNameKey IS NOT NULL',
  `UPDATE finds SET customSpeciesName = (
    SELECT customSpeciesName FROM finds AS first WHERE customNameKey = finds.customNameKey ORDER BY rowid LIMIT 1
  ) WHERE customNameKey IS NOT NULL`,

  // The trailing columns let an index answer the other filters and the totals without the table.
  'CREATE INDEX finds_by_time ON finds (foundAt, monthDay, lat, lon, weightGrams)',
  `CREATE INDEX finds_by_species ON finds (IFNULL(speciesId, 'custom:' || customSpeciesName), foundAt,
    weightGrams, scannerConfidence, monthDay, year, oblastId, speciesId, customSpeciesName, lat, lon)`,
  'CREATE INDEX finds_by_oblast ON finds (oblastId, foundAt, weightGrams, monthDay)',
  'CREATE INDEX finds_by_year ON finds (year, foundAt, weightGrams, monthDay, oblastId)',
  'CREATE INDEX finds_by_month ON finds (monthDay / 100, monthDay, weightGrams)',
  `CREATE INDEX finds_by_cell ON finds (${GRID_Y}, ${GRID_X}, monthDay, lat, lon,
    speciesId, scannerConfidence, year, oblastId)`,

  // The only aggregate: without it, each move of the map would group every find in view.
  `CREATE TABLE find_cells (
    zoom INTEGER NOT NULL,
    y INTEGER NOT NULL,
    x INTEGER NOT NULL,
    findCount INTEGER NOT NULL,
    latSumE7 INTEGER NOT NULL,
    lonSumE7 INTEGER NOT NULL,
    PRIMARY KEY (zoom, y, x)
  ) WITHOUT ROWID`,
  // A row inserted into this view adds a find to its cell at each zoom (sign 1) or subtracts it (sign -1).
  'CREATE VIEW find_cell_changes (sign, lat, lon) AS SELECT 0, 0, 0 WHERE FALSE',
  `CREATE TRIGGER find_cell_changes_apply INSTEAD OF INSERT ON find_cell_changes BEGIN
    INSERT INTO find_cells
    SELECT column1, ${GRID_Y} >> (18 - column1), ${GRID_X} >> (18 - column1),
      sign, sign * CAST(ROUND(lat * 1e7) AS INTEGER), sign * CAST(ROUND(lon * 1e7) AS INTEGER)
    FROM (SELECT NEW.sign AS sign, NEW.lat AS lat, NEW.lon AS lon)
    CROSS JOIN (VALUES (4),(5),(6),(7),(8),(9),(10),(11),(12),(13),(14),(15),(16),(17),(18)) WHERE TRUE
    ON CONFLICT DO UPDATE SET findCount = findCount + excluded.findCount,
      latSumE7 = latSumE7 + excluded.latSumE7, lonSumE7 = lonSumE7 + excluded.lonSumE7;
  END`,
  `CREATE TRIGGER find_cells_delete_empty AFTER UPDATE ON find_cells WHEN NEW.findCount = 0 BEGIN
    DELETE FROM find_cells WHERE zoom = NEW.zoom AND y = NEW.y AND x = NEW.x;
  END`,
  `CREATE TRIGGER finds_add_cells AFTER INSERT ON finds BEGIN
    INSERT INTO find_cell_changes VALUES (1, NEW.lat, NEW.lon);
  END`,
  `CREATE TRIGGER finds_subtract_cells AFTER DELETE ON finds BEGIN
    INSERT INTO find_cell_changes VALUES (-1, OLD.lat, OLD.lon);
  END`,
  `CREATE TRIGGER finds_move_cells AFTER UPDATE OF lat, lon ON finds BEGIN
    INSERT INTO find_cell_changes VALUES (-1, OLD.lat, OLD.lon), (1, NEW.lat, NEW.lon);
  END`,
  'INSERT INTO find_cell_changes SELECT 1, lat, lon FROM finds'
];
