import { getLocalTimeFields, getMonthDay } from 'helpers/dates/local-time';
import { findOblastId } from 'helpers/geo/find-oblast';
import { getCustomNameKey, isUnknownSpeciesName, UNKNOWN_SPECIES } from 'helpers/species/find-species';
import { readAttachments } from 'storage/attachments/attachment-repository';

const FIND_COLUMNS = `id, speciesId, customSpeciesName, weightGrams, notes, foundAt, utcOffsetMinutes, lat, lon, accuracyM,
  trackId, scannerConfidence, createdAt, updatedAt, isSecret`;

/** @returns {?import('types').Find} Null for a secret find while locked. */
export function readFind(database, id) {
  const row = database.queryRow(`SELECT ${FIND_COLUMNS} FROM visible_finds WHERE id = ?`, [id]);
  return row && { ...row, isSecret: Boolean(row.isSecret), attachments: readAttachments(database, 'findId', id) };
}

/** Returns the `id` and `updatedAt` of the ordinary or secret find whose row was written last, or null. */
export function readLastWrittenFind(database, isSecret) {
  return database.queryRow(
    'SELECT id, updatedAt, seq FROM visible_finds WHERE isSecret = ? ORDER BY seq DESC LIMIT 1',
    [isSecret]
  );
}

/** Returns the species columns of a custom `name`. `namesByKey` caches the first spelling of each key. */
function resolveCustomName(database, name, namesByKey) {
  if (isUnknownSpeciesName(name)) {
    return UNKNOWN_SPECIES;
  }
  const customNameKey = getCustomNameKey(name);
  if (!namesByKey.has(customNameKey)) {
    const sql = 'SELECT customSpeciesName FROM visible_finds WHERE customNameKey = ? LIMIT 1';
    namesByKey.set(customNameKey, database.queryRow(sql, [customNameKey])?.customSpeciesName ?? name);
  }
  return { customNameKey, customSpeciesName: namesByKey.get(customNameKey) };
}

/** Returns `finds` with their derived columns. A custom name takes the spelling that the journal already has. */
export function createFindRows(database, finds) {
  const namesByKey = new Map();
  return finds.map(find => ({
    ...find,
    ...(find.customSpeciesName && resolveCustomName(database, find.customSpeciesName, namesByKey)),
    oblastId: findOblastId(find),
    monthDay: getMonthDay(find.foundAt, find.utcOffsetMinutes),
    year: getLocalTimeFields(find.foundAt, find.utcOffsetMinutes).year
  }));
}
