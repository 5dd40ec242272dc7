import { DATABASE_PATH } from 'config/constants';
import { MEDIA_DIRECTORY } from 'storage/attachments/media-store';
import { ARCHIVE_DIRECTORY } from 'storage/region/archive-files';

/**
 * Moves the files of the closed journal below `damaged/`, where nothing deletes them. The database moves first: after a
 * kill, the files that remain without it are reported as a damaged journal again.
 */
export async function quarantineJournal({ clock, files }) {
  const directory = `damaged/${clock.getWallTimeMs()}-${crypto.randomUUID()}`;
  const otherFiles = (await Promise.all([MEDIA_DIRECTORY, ARCHIVE_DIRECTORY].map(files.listFiles))).flat();
  for (const path of [DATABASE_PATH, `${DATABASE_PATH}-journal`, ...otherFiles.map(file => file.path)]) {
    if ((await files.getFileSize(path)) !== null) {
      await files.moveFile(path, `${directory}/${path}`);
    }
  }
}
