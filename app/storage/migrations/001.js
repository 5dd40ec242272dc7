/** Journal format 1, as released. */
export const FORMAT_1_STATEMENTS = [
  'CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID',
  'CREATE TABLE species (id TEXT PRIMARY KEY, json TEXT NOT NULL)',
  `CREATE TABLE offline_regions (
    id TEXT PRIMARY KEY,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    style TEXT NOT NULL CHECK (style IN ('scheme', 'satellite')),
    status TEXT NOT NULL CHECK (status IN ('downloading', 'ready', 'failed')),
    failureReason TEXT,
    sizeBytes INTEGER,
    downloadedAt INTEGER
  )`,
  "CREATE UNIQUE INDEX offline_regions_by_readiness ON offline_regions (status = 'ready')",
  `CREATE TABLE region_archives (
    regionId TEXT NOT NULL REFERENCES offline_regions ON DELETE CASCADE,
    style TEXT NOT NULL CHECK (style IN ('scheme', 'satellite')),
    filePath TEXT NOT NULL,
    attribution TEXT NOT NULL,
    PRIMARY KEY (regionId, style)
  ) WITHOUT ROWID`,
  `CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    distanceM REAL NOT NULL DEFAULT 0,
    movingSec INTEGER NOT NULL DEFAULT 0,
    durationMs INTEGER NOT NULL DEFAULT 0,
    updatedAt INTEGER NOT NULL DEFAULT 0,
    isSegmentClosed INTEGER NOT NULL DEFAULT 0,
    thumbnailPath TEXT NOT NULL DEFAULT '',
    isAwaitingReturn INTEGER NOT NULL DEFAULT 0
  )`,
  "CREATE UNIQUE INDEX tracks_single_active ON tracks ((state != 'finished')) WHERE state != 'finished'",
  'CREATE INDEX tracks_by_start ON tracks (startedAt, id)',
  'CREATE INDEX tracks_awaiting_return ON tracks (endedAt) WHERE isAwaitingReturn',
  `CREATE TABLE track_points (
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    t INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    isAfterGap INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (trackId, seq)
  ) WITHOUT ROWID`,
  `CREATE TABLE waypoints (
    id TEXT PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('voice', 'promising')),
    trackId TEXT REFERENCES tracks ON DELETE CASCADE,
    createdAt INTEGER NOT NULL,
    dismissed INTEGER NOT NULL DEFAULT 0,
    isNearSecretFind INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX waypoints_by_track ON waypoints (trackId)',
  'CREATE INDEX waypoints_by_position ON waypoints (lat, lon)',
  `CREATE TABLE active_return (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    lastSeq INTEGER NOT NULL,
    isShortest INTEGER NOT NULL,
    fullRemainingM REAL
  )`,
  `CREATE TABLE finds (
    id TEXT PRIMARY KEY,
    speciesId TEXT,
    customSpeciesName TEXT,
    weightGrams INTEGER CHECK (weightGrams BETWEEN 0 AND 50000),
    notes TEXT NOT NULL,
    foundAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    accuracyM REAL,
    trackId TEXT REFERENCES tracks ON DELETE SET NULL,
    scannerConfidence REAL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    oblastId TEXT,
    season TEXT NOT NULL,
    year INTEGER NOT NULL,
    CHECK (speciesId IS NOT NULL OR customSpeciesName IS NOT NULL)
  )`,
  'CREATE INDEX finds_by_track ON finds (trackId)',
  'CREATE INDEX finds_by_time ON finds (foundAt)',
  "CREATE INDEX finds_by_species ON finds (IFNULL(speciesId, 'custom:' || customSpeciesName), foundAt)",
  'CREATE INDEX finds_by_oblast ON finds (oblastId, foundAt)',
  'CREATE INDEX finds_by_season ON finds (season, foundAt)',
  'CREATE INDEX finds_by_year ON finds (year, foundAt)',
  `CREATE TABLE find_totals (
    species TEXT NOT NULL,
    region TEXT NOT NULL,
    period TEXT NOT NULL,
    findCount INTEGER NOT NULL,
    weightGrams INTEGER NOT NULL,
    PRIMARY KEY (species, region, period)
  ) WITHOUT ROWID`,
  `CREATE INDEX find_totals_single_filter ON find_totals (species) WHERE (species != '') + (region != '') + (period != '') = 1`,
  'CREATE TABLE find_filter_area (west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL)',
  `CREATE VIEW find_filter_values AS
    SELECT id, IFNULL(weightGrams, 0) AS weightGrams,
      CASE speciesKind.column1 WHEN 'any' THEN '' ELSE IFNULL(speciesId, 'custom:' || customSpeciesName) END AS species,
      CASE regionKind.column1 WHEN 'any' THEN '' WHEN 'oblast' THEN oblastId ELSE (
        SELECT 'downloaded' FROM find_filter_area WHERE lat BETWEEN south AND north AND lon BETWEEN west AND east
      ) END AS region,
      CASE periodKind.column1 WHEN 'any' THEN '' WHEN 'season' THEN season ELSE CAST(year AS TEXT) END AS period
    FROM finds
    CROSS JOIN (VALUES ('any'), ('oblast'), ('area')) AS regionKind
    CROSS JOIN (VALUES ('any'), ('species')) AS speciesKind
    CROSS JOIN (VALUES ('any'), ('season'), ('year')) AS periodKind
    WHERE region IS NOT NULL`,
  `CREATE TRIGGER finds_add_totals AFTER INSERT ON finds BEGIN 
  INSERT INTO find_totals
  SELECT species, region, period, 1, 1 * weightGrams FROM find_filter_values WHERE id = NEW.id
  ON CONFLICT DO UPDATE SET findCount = findCount + excluded.findCount, weightGrams = weightGrams + excluded.weightGrams; END`,
  `CREATE TRIGGER finds_subtract_totals BEFORE DELETE ON finds BEGIN 
  INSERT INTO find_totals
  SELECT species, region, period, -1, -1 * weightGrams FROM find_filter_values WHERE id = OLD.id
  ON CONFLICT DO UPDATE SET findCount = findCount + excluded.findCount, weightGrams = weightGrams + excluded.weightGrams; END`,
  `CREATE TRIGGER find_totals_delete_empty AFTER UPDATE ON find_totals WHEN NEW.findCount = 0 BEGIN
    DELETE FROM find_totals WHERE species = NEW.species AND region = NEW.region AND period = NEW.period;
  END`,
  `CREATE TRIGGER find_filter_area_add_totals AFTER INSERT ON find_filter_area BEGIN
    INSERT INTO find_totals
    SELECT species, region, period, COUNT(*), SUM(weightGrams) FROM find_filter_values
    WHERE region = 'downloaded' GROUP BY species, period;
  END`,
  `CREATE TRIGGER find_filter_area_delete_totals AFTER DELETE ON find_filter_area BEGIN
    DELETE FROM find_totals WHERE region = 'downloaded';
  END`,
  `CREATE TABLE find_cells (
    zoom INTEGER NOT NULL,
    y INTEGER NOT NULL,
    x INTEGER NOT NULL,
    findCount INTEGER NOT NULL,
    latSumE7 INTEGER NOT NULL,
    lonSumE7 INTEGER NOT NULL,
    PRIMARY KEY (zoom, y, x)
  ) WITHOUT ROWID`,
  'CREATE INDEX finds_by_cell ON finds (CAST((lat + 90) * 20000 AS INTEGER), CAST((lon + 180) * 12000 AS INTEGER))',
  `CREATE TRIGGER finds_add_cells AFTER INSERT ON finds BEGIN 
  INSERT INTO find_cells
  SELECT column1, CAST((lat + 90) * 20000 AS INTEGER) >> (18 - column1), CAST((lon + 180) * 12000 AS INTEGER) >> (18 - column1),
    1, 1 * CAST(ROUND(lat * 1e7) AS INTEGER), 1 * CAST(ROUND(lon * 1e7) AS INTEGER)
  FROM finds CROSS JOIN (VALUES (4),(5),(6),(7),(8),(9),(10),(11),(12),(13),(14),(15),(16),(17),(18)) WHERE id = NEW.id
  ON CONFLICT DO UPDATE SET findCount = findCount + excluded.findCount,
    latSumE7 = latSumE7 + excluded.latSumE7, lonSumE7 = lonSumE7 + excluded.lonSumE7; END`,
  `CREATE TRIGGER finds_subtract_cells BEFORE DELETE ON finds BEGIN 
  INSERT INTO find_cells
  SELECT column1, CAST((lat + 90) * 20000 AS INTEGER) >> (18 - column1), CAST((lon + 180) * 12000 AS INTEGER) >> (18 - column1),
    -1, -1 * CAST(ROUND(lat * 1e7) AS INTEGER), -1 * CAST(ROUND(lon * 1e7) AS INTEGER)
  FROM finds CROSS JOIN (VALUES (4),(5),(6),(7),(8),(9),(10),(11),(12),(13),(14),(15),(16),(17),(18)) WHERE id = OLD.id
  ON CONFLICT DO UPDATE SET findCount = findCount + excluded.findCount,
    latSumE7 = latSumE7 + excluded.latSumE7, lonSumE7 = lonSumE7 + excluded.lonSumE7; END`,
  `CREATE TRIGGER find_cells_delete_empty AFTER UPDATE ON find_cells WHEN NEW.findCount = 0 BEGIN
    DELETE FROM find_cells WHERE zoom = NEW.zoom AND y = NEW.y AND x = NEW.x;
  END`,
  `CREATE TABLE documents (
    kind TEXT NOT NULL CHECK (kind IN ('find', 'draft')),
    findId TEXT NOT NULL,
    trackId TEXT REFERENCES tracks ON DELETE SET NULL,
    isSecret INTEGER NOT NULL,
    isEncrypted INTEGER NOT NULL,
    content BLOB NOT NULL,
    PRIMARY KEY (kind, findId)
  ) WITHOUT ROWID`,
  'CREATE INDEX documents_by_track ON documents (trackId, isSecret)',
  `CREATE TABLE document_files (
    kind TEXT NOT NULL,
    findId TEXT NOT NULL,
    filePath TEXT NOT NULL,
    PRIMARY KEY (kind, findId, filePath),
    FOREIGN KEY (kind, findId) REFERENCES documents ON DELETE CASCADE
  ) WITHOUT ROWID`,
  `CREATE TABLE protection (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    publicKey BLOB NOT NULL,
    recoverySlot TEXT NOT NULL,
    passcodeSlotIndex INTEGER NOT NULL,
    isBiometricsEnabled INTEGER NOT NULL,
    failedAttemptCount INTEGER NOT NULL DEFAULT 0,
    lockoutDurationMs INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    findId TEXT NOT NULL REFERENCES finds ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt INTEGER NOT NULL
  )`,
  'CREATE INDEX photos_by_find ON photos (findId)',
  `CREATE TABLE voice_notes (
    id TEXT PRIMARY KEY,
    findId TEXT REFERENCES finds ON DELETE CASCADE,
    waypointId TEXT REFERENCES waypoints ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    CHECK ((findId IS NULL) != (waypointId IS NULL))
  )`,
  'CREATE INDEX voice_notes_by_find ON voice_notes (findId)',
  'CREATE INDEX voice_notes_by_waypoint ON voice_notes (waypointId)',
  'CREATE TABLE file_deletion_queue (filePath TEXT PRIMARY KEY) WITHOUT ROWID',
  'CREATE INDEX photos_by_path ON photos (filePath)',
  `CREATE TRIGGER photos_queue_file AFTER DELETE ON photos BEGIN
      INSERT INTO file_deletion_queue VALUES (OLD.filePath) ON CONFLICT DO NOTHING;
    END`,
  'CREATE INDEX voice_notes_by_path ON voice_notes (filePath)',
  `CREATE TRIGGER voice_notes_queue_file AFTER DELETE ON voice_notes BEGIN
      INSERT INTO file_deletion_queue VALUES (OLD.filePath) ON CONFLICT DO NOTHING;
    END`,
  'CREATE INDEX document_files_by_path ON document_files (filePath)',
  `CREATE TRIGGER document_files_queue_file AFTER DELETE ON document_files BEGIN
      INSERT INTO file_deletion_queue VALUES (OLD.filePath) ON CONFLICT DO NOTHING;
    END`
];
