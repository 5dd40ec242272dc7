/** A table of the journal is unreadable, or its file is empty although the journal has been in use. */
export class JournalDamagedError extends Error {}

/** A media file could not be written. The phone's file library does not report the cause reliably. */
export class MediaWriteError extends Error {}

/** Tests whether `error` should be shown to the user as "storage is full". */
export function isStorageFullError(error) {
  return error instanceof MediaWriteError || /disk is full|ENOSPC/.test(error?.message);
}

/** Tests for SQLITE_CORRUPT and SQLITE_NOTADB. */
export function isCorruptionError(error) {
  return /malformed database|image is malformed|not a database/.test(error?.message);
}
