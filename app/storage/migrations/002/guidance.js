export const GUIDANCE_STATEMENTS = [
  // `lat` and `lon` are set for a point only. With `targetId` they are its offset from that secret find.
  `CREATE TABLE active_guidance (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    targetType TEXT NOT NULL,
    targetId TEXT,
    lat REAL,
    lon REAL,
    startedAt INTEGER NOT NULL,
    lastSeq INTEGER,
    isShortest INTEGER NOT NULL
  )`,
  `INSERT INTO active_guidance (id, targetType, targetId, startedAt, lastSeq, isShortest)
    SELECT id, 'track', trackId, startedAt, lastSeq, isShortest FROM active_return`,
  'DROP TABLE active_return',

  `CREATE TABLE hidden_track_starts (
    id TEXT PRIMARY KEY REFERENCES tracks ON DELETE CASCADE,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    hiddenAt INTEGER NOT NULL
  )`
];
