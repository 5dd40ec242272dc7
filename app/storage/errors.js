/** The journal's `user_version` exceeds the number of migrations that this build has. */
export class NewerSchemaError extends Error {}

/** A media file could not be written. The phone's file library does not report the cause reliably. */
export class MediaWriteError extends Error {}

/** Tests whether `error` should be shown to the user as "storage is full". */
export function isStorageFullError(error) {
  return error instanceof MediaWriteError || /disk is full|ENOSPC/.test(error?.message);
}
