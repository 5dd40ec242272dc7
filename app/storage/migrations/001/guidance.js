export const RETURN_STATEMENTS = [
  // One row while a return is under way. lastSeq excludes the points that were recorded on the way back.
  `CREATE TABLE active_return (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    lastSeq INTEGER NOT NULL,
    isShortest INTEGER NOT NULL,
    fullRemainingM REAL
  )`
];
