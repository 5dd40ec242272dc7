import { getLocalTimeFields } from 'helpers/dates/local-time';
import { formatFieldTexts, MAX_NOTES_LENGTH } from 'helpers/find-editor/draft';
import { parseDate, parseTime } from 'helpers/find-editor/parse-date-time';
import { parseWeight } from 'helpers/find-editor/parse-weight';
import { parseCoordinateField } from 'helpers/geo/parse-location-text';

const toDayStartMs = ({ year, month, day }) => Date.UTC(year, month - 1, day);

/** Returns the position that the draft's fields show, and an error code for each of `lat` and `lon` that is invalid. */
export function parseDraftPosition({ texts, ...find }) {
  const initialTexts = formatFieldTexts(find);
  const position = { lat: find.lat, lon: find.lon, accuracyM: find.accuracyM };
  const errors = {};
  for (const axis of ['lat', 'lon'].filter(field => texts[field] !== initialTexts[field])) {
    const { value, error } = parseCoordinateField(texts[axis], axis);
    // Typed coordinates have no measured accuracy.
    error ? (errors[axis] = error) : Object.assign(position, { accuracyM: null }, value);
  }
  return { position, errors };
}

/**
 * Converts a draft to the find that it describes. A field whose text is unchanged keeps its exact stored value.
 * @returns {{ find: object } | { errors: Object<string, string> }} Error codes by field name.
 */
export function validateDraft(
  { texts, isNew, isAtSecretPosition, isModified, maxNotesLength = MAX_NOTES_LENGTH, ...find },
  nowMs
) {
  const initialTexts = formatFieldTexts(find);
  const { position, errors } = parseDraftPosition({ ...find, texts });

  function parseField(field, parseText) {
    const { value, error } = parseText(texts[field]);
    if (error) {
      errors[field] = error;
    }
    return value;
  }

  if (!find.speciesId && !find.customSpeciesName) {
    errors.species = 'required';
  }
  if (find.notes.length > maxNotesLength) {
    errors.notes = 'tooLong';
  }
  const changes = { weightGrams: parseField('weight', parseWeight), notes: find.notes.trim(), updatedAt: nowMs };

  if (texts.date !== initialTexts.date || texts.time !== initialTexts.time) {
    const { hour, minute, ...date } = { ...parseField('date', parseDate), ...parseField('time', parseTime) };
    changes.foundAt = toDayStartMs(date) + (hour * 60 + minute - find.utcOffsetMinutes) * 60000;
    if (toDayStartMs(date) > toDayStartMs(getLocalTimeFields(nowMs))) {
      errors.date = 'future';
    }
  }

  return Object.keys(errors).length > 0 ? { errors } : { find: { ...find, ...position, ...changes } };
}

/** Returns the `lat` and `lon` texts of a position. */
export function formatPositionTexts({ lat, lon }) {
  return { lat: String(Number(lat.toFixed(6))), lon: String(Number(lon.toFixed(6))) };
}

/** Returns the texts of a whole position that was typed or pasted into either coordinate field, or undefined. */
export function splitCoordinatePair(texts) {
  const pair = ['lat', 'lon']
    .map(axis => parseCoordinateField(texts[axis], axis).value ?? {})
    .find(value => 'lat' in value && 'lon' in value);
  return pair && formatPositionTexts(pair);
}
