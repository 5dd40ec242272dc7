import { regionsLoaded } from 'redux-modules/region';
import { deleteUnusedFiles } from 'storage/region/archive-files';
import { listDamagedStyles } from 'storage/region/list-damaged-styles';
import { markArchivesDamaged, readPendingRegion, readReadyRegion } from 'storage/region/region-repository';
import { recordFailure } from './run-download';

function omitArchives(region, styles) {
  const entries = Object.entries(region.archives).filter(([style]) => !styles.includes(style));
  return entries.length > 0 ? { ...region, archives: Object.fromEntries(entries) } : null;
}

const createFailedDownload = ({ id, bbox, style }, failureReason) => ({
  id,
  bbox,
  style,
  status: 'failed',
  failureReason
});

/**
 * Loads the stored regions without any damaged archive, on which MapLibre Native would abort, and deletes unused files.
 * The store is updated first: after a failed write the next launch reaches the same result.
 */
export async function loadRegions({ dispatch, extra: { database, platform } }) {
  const storedRegion = readReadyRegion(database);
  const pendingRegion = readPendingRegion(database);
  const damagedStyles = storedRegion ? await listDamagedStyles(platform, storedRegion).catch(() => []) : [];
  const readyRegion = storedRegion && omitArchives(storedRegion, damagedStyles);
  const download =
    damagedStyles.length > 0
      ? createFailedDownload({ ...storedRegion, id: crypto.randomUUID() }, 'damaged')
      : pendingRegion && createFailedDownload(pendingRegion, pendingRegion.failureReason ?? 'interrupted');
  dispatch(regionsLoaded({ readyRegion, download }));

  await deleteUnusedFiles(platform.files, readyRegion);
  if (damagedStyles.length > 0) {
    markArchivesDamaged(database, damagedStyles, download);
  } else if (pendingRegion?.status === 'downloading') {
    recordFailure(database, download.id, download.failureReason);
  }
}
