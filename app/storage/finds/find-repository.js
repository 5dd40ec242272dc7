import { getLocalTimeFields, getSeason } from 'helpers/dates/local-time';
import { findOblastId } from 'helpers/geo/find-oblast';

const ATTACHMENT_TABLES = { photo: 'photos', voice: 'voice_notes' };

/** Returns an ordinary find with its attachments, or null. */
export function readFind(database, id) {
  const row = database.queryRow('SELECT * FROM finds WHERE id = ?', [id]);
  if (!row) {
    return null;
  }
  const attachments = [
    ...database.execute(
      "SELECT id, 'photo' AS kind, filePath, width, height, takenAt FROM photos WHERE findId = ? ORDER BY rowid",
      [id]
    ),
    ...database.execute(
      "SELECT id, 'voice' AS kind, filePath, durationSec, createdAt FROM voice_notes WHERE findId = ? ORDER BY rowid",
      [id]
    )
  ];
  return { ...pickFindColumns(row), isSecret: false, attachments };
}

function pickFindColumns(find) {
  const columns = [
    'id',
    'speciesId',
    'customSpeciesName',
    'weightGrams',
    'notes',
    'foundAt',
    'utcOffsetMinutes',
    'lat',
    'lon',
    'accuracyM',
    'trackId',
    'scannerConfidence',
    'createdAt',
    'updatedAt'
  ];
  return Object.fromEntries(columns.map(column => [column, find[column]]));
}

/** Returns the species fields and `updatedAt` of the `limit` most recently saved ordinary finds. */
export function listRecentlySavedFinds(database, limit) {
  return database.execute('SELECT speciesId, customSpeciesName, updatedAt FROM finds ORDER BY rowid DESC LIMIT ?', [
    limit
  ]);
}

export function deleteFind(database, id) {
  database.execute('DELETE FROM finds WHERE id = ?', [id]);
}

/**
 * Inserts or replaces an ordinary find. It deletes and inserts, because the aggregate tables have no UPDATE trigger.
 * A `trackId` whose track has been deleted is stored as null.
 */
export function writeFind(database, find) {
  database.runTransaction(() => {
    deleteFind(database, find.id);
    database.insertRow('finds', {
      ...pickFindColumns(find),
      trackId: find.trackId && (database.queryRow('SELECT id FROM tracks WHERE id = ?', [find.trackId])?.id ?? null),
      oblastId: findOblastId(find),
      season: getSeason(find.foundAt, find.utcOffsetMinutes),
      year: getLocalTimeFields(find.foundAt, find.utcOffsetMinutes).year
    });
    find.attachments.forEach(({ kind, ...columns }) =>
      database.insertRow(ATTACHMENT_TABLES[kind], { ...columns, findId: find.id })
    );
  });
}
