import { JSON_LIST } from 'storage/database';
import { JournalDamagedError, MediaWriteError } from 'storage/errors';

export const MEDIA_DIRECTORY = 'media';

// Media files and their rows stay consistent across a kill. A path is queued before its file is written, and by a
// trigger when its row is deleted; draining the queue deletes each queued file that no row references.

const QUEUED_FILES_SQL = `
  SELECT filePath,
    EXISTS (SELECT 1 FROM photos WHERE filePath = queue.filePath)
    OR EXISTS (SELECT 1 FROM voice_notes WHERE filePath = queue.filePath)
    OR EXISTS (SELECT 1 FROM document_files WHERE filePath = queue.filePath) AS isReferenced
  FROM file_deletion_queue AS queue`;

/** Resolves to a new path once `createFile(path)` has filled it. The next drain deletes it unless a row references it. */
export async function createMediaFile({ database, files }, extension, createFile) {
  const filePath = `${MEDIA_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
  try {
    database.insertRow('file_deletion_queue', { filePath });
    await createFile(filePath);
    return filePath;
  } catch (cause) {
    // Frees the partial file now, so that the row can still be committed without it.
    await Promise.allSettled([files.deleteFile(filePath)]);
    throw cause instanceof JournalDamagedError ? cause : new MediaWriteError(`cannot write ${filePath}`, { cause });
  }
}

/** Never rejects. No write may be between `createMediaFile` and its commit. */
export async function drainDeletionQueue({ database, files }) {
  try {
    const queuedFiles = database.execute(QUEUED_FILES_SQL);
    await Promise.all(queuedFiles.filter(file => !file.isReferenced).map(file => files.deleteFile(file.filePath)));
    if (queuedFiles.length > 0) {
      const paths = queuedFiles.map(file => file.filePath);
      database.execute(`DELETE FROM file_deletion_queue WHERE filePath IN ${JSON_LIST}`, [JSON.stringify(paths)]);
    }
  } catch {
    // The paths stay queued for the next drain; the write that preceded this one has already committed.
  }
}
