import { getLocalTimeFields, getMonthDay } from 'helpers/dates/local-time';
import { findOblastId } from 'helpers/geo/find-oblast';
import { getCustomNameKey, isUnknownSpeciesName, UNKNOWN_SPECIES } from 'helpers/species/find-species';
import { deleteSecretAttachments, insertAttachments, readAttachments } from 'storage/attachments/attachment-repository';
import { deleteRows, getTableName } from 'storage/secrets/secret-tables';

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

export function deleteFindRows(database, { id, isSecret }) {
  deleteRows(database, { table: 'finds', isSecret }, id);
  if (isSecret) {
    deleteSecretAttachments(database, 'findId', id);
  }
}

/** Returns the species columns of a custom `name`, in the spelling that the journal already has. */
function resolveCustomName(database, name) {
  if (isUnknownSpeciesName(name)) {
    return UNKNOWN_SPECIES;
  }
  const customNameKey = getCustomNameKey(name);
  return {
    customNameKey,
    ...database.queryRow('SELECT customSpeciesName FROM visible_finds WHERE customNameKey = ? LIMIT 1', [customNameKey])
  };
}

export function insertFindRows(database, find) {
  database.upsertRow(getTableName('finds', find.isSecret), {
    ...find,
    ...(find.customSpeciesName && resolveCustomName(database, find.customSpeciesName)),
    oblastId: findOblastId(find),
    monthDay: getMonthDay(find.foundAt, find.utcOffsetMinutes),
    year: getLocalTimeFields(find.foundAt, find.utcOffsetMinutes).year
  });
  insertAttachments(database, 'findId', find);
}
