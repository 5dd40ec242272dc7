/** `finds` holds ordinary finds only. Secret finds are rows of `documents`, so no query here can return one. */
export const FIND_STATEMENTS = [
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
  'CREATE INDEX finds_by_track ON finds (trackId)'
];
