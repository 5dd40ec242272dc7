import { SCREENS } from 'config/screens';
import { throwIfAborted } from 'helpers/tiles/abort-scope';
import { DownloadError } from 'helpers/tiles/download-error';
import { planDownload } from 'helpers/tiles/plan-download';
import { selectActiveScreenName } from 'redux-modules/app';
import { showMessage } from 'redux-modules/messages';
import { downloadCompleted, downloadFailed, downloadProgressed } from 'redux-modules/region';
import { isStorageFullError } from 'storage/errors';
import { deleteRegionFiles } from 'storage/region/archive-files';
import { downloadArchives } from 'storage/region/download-archives';
import {
  markRegionFailed,
  markRegionReady,
  readReadyRegion,
  replacePendingRegion
} from 'storage/region/region-repository';

const PROGRESS_INTERVAL_MS = 250;

function getFailureReason(error) {
  if (error instanceof DownloadError) {
    return error.reason;
  }
  return isStorageFullError(error) ? 'storageFull' : 'writeFailed';
}

function createProgressReporter({ dispatch, clock, tileCount }) {
  let reportTimeMs = clock.getMonotonicTimeMs();
  return ({ fetchedTileCount, receivedBytes }) => {
    if (fetchedTileCount === tileCount || clock.getMonotonicTimeMs() - reportTimeMs >= PROGRESS_INTERVAL_MS) {
      reportTimeMs = clock.getMonotonicTimeMs();
      dispatch(downloadProgressed({ progress: fetchedTileCount / tileCount, receivedBytes }));
    }
  };
}

async function installRegion(region, { dispatch, signal, extra: { database, platform } }) {
  const { clock, config, files } = platform;
  replacePendingRegion(database, region);
  const plan = planDownload({ bbox: region.bbox, config, freeBytes: await files.getFreeBytes() });
  if (plan.exceededLimit) {
    throw new DownloadError(plan.exceededLimit, `areaKm2 is ${plan.areaKm2}, estimatedBytes ${plan.estimatedBytes}`);
  }
  const onProgress = createProgressReporter({ dispatch, clock, tileCount: plan.tileCount });
  const result = await downloadArchives({ platform, regionId: region.id, plan, signal, onProgress });
  throwIfAborted(signal);
  markRegionReady(database, region.id, { ...result, downloadedAt: clock.getWallTimeMs() });
}

/** The Offline Region screen shows the result itself. */
function announceResult(key, { dispatch, getState }) {
  if (selectActiveScreenName(getState()) !== SCREENS.offlineRegion) {
    dispatch(showMessage({ key }));
  }
}

export function recordFailure(database, regionId, failureReason) {
  try {
    markRegionFailed(database, regionId, failureReason);
  } catch {
    // The row keeps the status 'downloading', which the next launch reports as an interrupted download.
  }
}

/** Downloads `region` and makes it the ready one. On failure or cancellation the previous one is untouched. */
export async function runDownload(region, listenerApi) {
  const { dispatch, signal, extra } = listenerApi;
  try {
    await installRegion(region, listenerApi);
  } catch (error) {
    // Deleting the files first makes room for the status on a full disk.
    await Promise.allSettled([deleteRegionFiles(extra.platform.files, region.id)]);
    if (!signal.aborted) {
      const failureReason = getFailureReason(error);
      recordFailure(extra.database, region.id, failureReason);
      dispatch(downloadFailed(failureReason));
      announceResult('region.notices.failed', listenerApi);
    }
    return;
  }
  dispatch(downloadCompleted(readReadyRegion(extra.database)));
  announceResult('region.downloaded', listenerApi);
}
