export const DOCUMENT_STATEMENTS = [
  // A rowid table, so that looking a document up never reads the large content of its neighbours.
  `CREATE TABLE new_documents (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    trackId TEXT REFERENCES tracks ON DELETE SET NULL,
    isSecret INTEGER NOT NULL,
    isEncrypted INTEGER NOT NULL,
    content BLOB NOT NULL,
    PRIMARY KEY (kind, id)
  )`,
  'INSERT INTO new_documents SELECT kind, findId, trackId, isSecret, isEncrypted, content FROM documents',
  'DROP TABLE documents',
  'ALTER TABLE new_documents RENAME TO documents',
  'CREATE INDEX documents_by_track ON documents (trackId)',
  'ALTER TABLE document_files RENAME COLUMN findId TO id',

  // Null while the positions of the secret finds are unknown.
  'ALTER TABLE protection ADD COLUMN secretPositions BLOB',
  // The slot of a recovery code that has been shown and not yet confirmed.
  'ALTER TABLE protection ADD COLUMN pendingRecoverySlot TEXT',

  'DROP INDEX tracks_awaiting_return',
  'ALTER TABLE tracks DROP COLUMN isAwaitingReturn',
  'ALTER TABLE tracks ADD COLUMN west REAL',
  'ALTER TABLE tracks ADD COLUMN south REAL',
  'ALTER TABLE tracks ADD COLUMN east REAL',
  'ALTER TABLE tracks ADD COLUMN north REAL',
  `UPDATE tracks SET (west, south, east, north) =
    (SELECT MIN(lon), MIN(lat), MAX(lon), MAX(lat) FROM track_points WHERE trackId = tracks.id)
    WHERE state = 'finished'`,
  'CREATE INDEX tracks_by_bounds ON tracks (north, south, east, west)',

  // What format 1 hid is marked here, and encrypted when the journal opens. No query returns a marked row.
  'ALTER TABLE tracks ADD COLUMN isSecret INTEGER NOT NULL DEFAULT 0',
  `UPDATE tracks SET isSecret = 1 WHERE state = 'finished' AND EXISTS (SELECT 1 FROM protection)
    AND id IN (SELECT trackId FROM documents WHERE isSecret)`,
  'ALTER TABLE waypoints RENAME COLUMN isNearSecretFind TO isSecret',
  `UPDATE waypoints SET isSecret = EXISTS (SELECT 1 FROM protection)
    AND (isSecret OR EXISTS (SELECT 1 FROM tracks WHERE id = waypoints.trackId AND tracks.isSecret))`
];
