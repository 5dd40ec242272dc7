export const MEDIA_STATEMENTS = [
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
  ...['photos', 'voice_notes', 'document_files'].flatMap(table => [
    `CREATE INDEX ${table}_by_path ON ${table} (filePath)`,
    `CREATE TRIGGER ${table}_queue_file AFTER DELETE ON ${table} BEGIN
      INSERT INTO file_deletion_queue VALUES (OLD.filePath) ON CONFLICT DO NOTHING;
    END`
  ])
];
