import { listAttachments } from 'helpers/find-editor/draft';

/** A preview is the part of a find that a list row or a map card shows: these fields, `photoPath` and `isSecret`. */
export const PREVIEW_FIELDS = [
  'id',
  'speciesId',
  'customSpeciesName',
  'scannerConfidence',
  'weightGrams',
  'foundAt',
  'utcOffsetMinutes'
];

export function toSecretPreview(find) {
  return {
    ...Object.fromEntries(PREVIEW_FIELDS.map(field => [field, find[field]])),
    photoPath: listAttachments(find, 'photo')[0]?.filePath ?? null,
    isSecret: true
  };
}

/**
 * Merges both lists, newest first. While `hasMore` ordinary previews remain unloaded, secret ones older than the last
 * loaded are left out, so that the next page only appends rows.
 */
export function mergePreviews(ordinaryPreviews, secretPreviews, hasMore) {
  if (secretPreviews.length === 0) {
    return ordinaryPreviews;
  }
  const minFoundAt = hasMore ? ordinaryPreviews.at(-1).foundAt : -Infinity;
  return [...secretPreviews.filter(preview => preview.foundAt >= minFoundAt), ...ordinaryPreviews].sort(
    (first, second) => second.foundAt - first.foundAt
  );
}
