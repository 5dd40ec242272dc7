import { formatFieldTexts, MAX_NOTES_LENGTH } from 'helpers/find-editor/draft';
import { parseCoordinates } from 'helpers/find-editor/parse-coordinates';
import { parseDate, parseTime } from 'helpers/find-editor/parse-date-time';
import { parseWeight } from 'helpers/find-editor/parse-weight';

const MAX_FUTURE_MS = 24 * 3600000;

/**
 * Converts a draft to the find that it describes. A field whose text is unchanged keeps its exact stored value.
 * @returns {{ find: object } | { errors: Object<string, string> }} Error codes by field name.
 */
export function validateDraft({ texts, isNew, isAtSecretPosition, isModified, ...find }, nowMs) {
  const initialTexts = formatFieldTexts(find);
  const isEdited = field => texts[field] !== initialTexts[field];
  const errors = {};

  function parseField(field, parseText) {
    const { value, error } = parseText(texts[field], field);
    if (error) {
      errors[field] = error;
    }
    return value;
  }

  if (!find.speciesId && !find.customSpeciesName) {
    errors.species = 'required';
  }
  if (find.notes.length > MAX_NOTES_LENGTH) {
    errors.notes = 'tooLong';
  }
  const changes = { weightGrams: parseField('weight', parseWeight), notes: find.notes.trim(), updatedAt: nowMs };

  if (isEdited('date') || isEdited('time')) {
    const { year, month, day, hour, minute } = { ...parseField('date', parseDate), ...parseField('time', parseTime) };
    changes.foundAt = Date.UTC(year, month - 1, day, hour, minute) - find.utcOffsetMinutes * 60000;
    if (changes.foundAt > nowMs + MAX_FUTURE_MS) {
      errors.date = 'future';
    }
  }

  for (const axis of ['lat', 'lon'].filter(isEdited)) {
    // Typed coordinates have no measured accuracy.
    Object.assign(changes, { accuracyM: null }, parseField(axis, parseCoordinates));
  }

  return Object.keys(errors).length > 0 ? { errors } : { find: { ...find, ...changes } };
}

/** Returns `texts` with a pair typed into either coordinate field spread over both, or null when there is none. */
export function splitCoordinatePair(texts) {
  const pair = ['lat', 'lon']
    .map(axis => parseCoordinates(texts[axis], axis).value ?? {})
    .find(value => 'lat' in value && 'lon' in value);
  const formatDegrees = degrees => String(Number(degrees.toFixed(6)));
  return pair ? { ...texts, lat: formatDegrees(pair.lat), lon: formatDegrees(pair.lon) } : null;
}
