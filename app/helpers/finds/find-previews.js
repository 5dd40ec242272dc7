// A preview is the part of a find that a list row or a map card shows:
// `{ id, speciesId, customSpeciesName, weightGrams, foundAt, utcOffsetMinutes, photoPath, isSecret? }`.

export function toSecretPreview({
  id,
  speciesId,
  customSpeciesName,
  weightGrams,
  foundAt,
  utcOffsetMinutes,
  attachments
}) {
  const photoPath = attachments.find(attachment => attachment.kind === 'photo')?.filePath ?? null;
  return { id, speciesId, customSpeciesName, weightGrams, foundAt, utcOffsetMinutes, photoPath, isSecret: true };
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
