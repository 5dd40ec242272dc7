import pLimit from 'p-limit';
import { MediaWriteError } from 'storage/errors';

export const MEDIA_DIRECTORY = 'media';

const QUEUED_FILES_SQL = `
  SELECT filePath,
    EXISTS (SELECT 1 FROM photos WHERE filePath = queue.filePath)
    OR EXISTS (SELECT 1 FROM voice_notes WHERE filePath = queue.filePath)
    OR EXISTS (SELECT 1 FROM document_files WHERE filePath = queue.filePath) AS isReferenced
  FROM file_deletion_queue AS queue`;

/**
 * Keeps media files and their rows consistent across a kill. A path is queued before its file is written and by a
 * trigger when its row is deleted; draining the queue deletes each queued file that no row references.
 */
export function createMediaStore({ database, files }) {
  const runExclusive = pLimit(1);

  async function writeFile(bytes, extension) {
    const filePath = `${MEDIA_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
    try {
      database.insertRow('file_deletion_queue', { filePath });
      await files.writeFile(filePath, bytes);
      return filePath;
    } catch (cause) {
      // Frees the partial file now, so that the row can still be committed without it.
      await Promise.allSettled([files.deleteFile(filePath)]);
      throw new MediaWriteError(`cannot write ${bytes.length} bytes to ${filePath}`, { cause });
    }
  }

  async function deleteQueuedFiles() {
    try {
      const queuedFiles = database.execute(QUEUED_FILES_SQL);
      await Promise.all(queuedFiles.filter(file => !file.isReferenced).map(file => files.deleteFile(file.filePath)));
      if (queuedFiles.length > 0) {
        database.execute('DELETE FROM file_deletion_queue');
      }
    } catch {
      // The paths stay queued for the next drain; the write that preceded this one has already committed.
    }
  }

  return {
    /** Runs `operation(writeFile)` alone, then drains the queue. It must insert the rows of the files that it keeps. */
    runWrite: operation =>
      runExclusive(async () => {
        try {
          return await operation(writeFile);
        } finally {
          await deleteQueuedFiles();
        }
      }),
    drainDeletionQueue: () => runExclusive(deleteQueuedFiles)
  };
}
