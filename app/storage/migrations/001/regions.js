export const REGION_STATEMENTS = [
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
  // At most one ready region, and one download that is running or has failed.
  "CREATE UNIQUE INDEX offline_regions_by_readiness ON offline_regions (status = 'ready')",
  `CREATE TABLE region_archives (
    regionId TEXT NOT NULL REFERENCES offline_regions ON DELETE CASCADE,
    style TEXT NOT NULL CHECK (style IN ('scheme', 'satellite')),
    filePath TEXT NOT NULL,
    attribution TEXT NOT NULL,
    PRIMARY KEY (regionId, style)
  ) WITHOUT ROWID`
];
