/** A document is a secret find or an unsaved draft: JSON, encrypted when it is secret and protection is on. */
export const DOCUMENT_STATEMENTS = [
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
  // The single row exists exactly while protection is on.
  `CREATE TABLE protection (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    publicKey BLOB NOT NULL,
    recoverySlot TEXT NOT NULL,
    passcodeSlotIndex INTEGER NOT NULL,
    isBiometricsEnabled INTEGER NOT NULL,
    failedAttemptCount INTEGER NOT NULL DEFAULT 0,
    lockoutDurationMs INTEGER NOT NULL DEFAULT 0
  )`
];
