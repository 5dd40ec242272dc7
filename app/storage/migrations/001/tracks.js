export const TRACK_STATEMENTS = [
  // durationMs is the time outside pauses up to wall time updatedAt.
  // isSegmentClosed is set from a pause until the next point, which starts a new segment.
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
  `CREATE UNIQUE INDEX tracks_single_active ON tracks ((state != 'finished')) WHERE state != 'finished'`,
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
  'CREATE INDEX waypoints_by_position ON waypoints (lat, lon)'
];
