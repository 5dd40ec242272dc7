import { padToTwoDigits } from 'helpers/dates/format-clock';
import { getLocalTimeFields, getUtcOffsetMinutes } from 'helpers/dates/local-time';

export const MAX_PHOTO_COUNT = 5;
export const MAX_NOTES_LENGTH = 5000;

/** Returns a find with no species at `position`, found at `nowMs`. */
export function createEmptyFind({ lat, lon, accuracyM = null, trackId = null }, nowMs) {
  return {
    id: crypto.randomUUID(),
    speciesId: null,
    customSpeciesName: null,
    scannerConfidence: null,
    weightGrams: null,
    notes: '',
    foundAt: nowMs,
    utcOffsetMinutes: getUtcOffsetMinutes(nowMs),
    lat,
    lon,
    accuracyM,
    trackId,
    isSecret: false,
    createdAt: nowMs,
    updatedAt: nowMs,
    attachments: []
  };
}

/** Returns the text that the editor's fields show for `find`. */
export function formatFieldTexts(find) {
  const { year, month, day, hour, minute } = getLocalTimeFields(find.foundAt, find.utcOffsetMinutes);
  return {
    weight: String(find.weightGrams ?? ''),
    date: [day, month, year].map(padToTwoDigits).join('.'),
    time: [hour, minute].map(padToTwoDigits).join(':'),
    lat: find.lat.toFixed(5),
    lon: find.lon.toFixed(5)
  };
}

/**
 * Returns the editor's working copy of `find`: its fields, and the typed `texts` that replace some of them on save.
 * `isAtSecretPosition` keeps the draft protected whatever its secret switch says.
 */
export function createDraft(find, { isNew, isAtSecretPosition }) {
  // Imported notes may be longer than typed ones.
  const maxNotesLength = Math.max(MAX_NOTES_LENGTH, find.notes.length);
  return { ...find, texts: formatFieldTexts(find), maxNotesLength, isNew, isAtSecretPosition, isModified: false };
}

export function isDraftSecret(draft) {
  return draft.isSecret || draft.isAtSecretPosition;
}

/** Returns the attachments of a find or draft whose `kind` is 'photo' or 'voice'. */
export function listAttachments({ attachments }, kind) {
  return attachments.filter(attachment => attachment.kind === kind);
}
