/** Asserts that the database is sound, that no row points to a missing media file and that no such file is orphaned. */
export async function expectJournalIntegrity({ database, platform }) {
  expect(database.execute('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(database.execute('PRAGMA foreign_key_check')).toEqual([]);
  const referencedPaths = database
    .execute(
      'SELECT filePath FROM photos UNION SELECT filePath FROM voice_notes UNION SELECT filePath FROM document_files'
    )
    .map(row => row.filePath);
  const storedPaths = (await platform.files.listFiles('media')).map(file => file.path);
  expect(storedPaths.sort()).toEqual(referencedPaths.sort());
}
