import { SCREENS } from 'config/screens';
import { throwIfAborted } from 'helpers/tiles/abort-scope';
import { DownloadError } from 'helpers/tiles/download-error';
import { planDownload } from 'helpers/tiles/plan-download';
import { selectActiveScreenName } from 'redux-modules/app';
import { showMessage } from 'redux-modules/messages';
import { acceptPartialDownload, downloadCompleted, downloadFailed, downloadProgressed } from 'redux-modules/region';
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

/** A complete map has a few empty tiles, over fields and lakes. With more of a style, the user decides. */
const MAX_EMPTY_FRACTION = 0.1;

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

async function fetchRegion(region, { dispatch, signal, extra: { database, platform } }) {
  const { clock, config, files } = platform;
  replacePendingRegion(database, region);
  const plan = planDownload({ bbox: region.bbox, config, freeBytes: await files.getFreeBytes() });
  if (plan.exceededLimit) {
    throw new DownloadError(plan.exceededLimit, `areaKm2 is ${plan.areaKm2}, estimatedBytes ${plan.estimatedBytes}`);
  }
  const onProgress = createProgressReporter({ dispatch, clock, tileCount: plan.tileCount });
  const result = await downloadArchives({ platform, regionId: region.id, plan, signal, onProgress });
  throwIfAborted(signal);
  return result;
}

/** Shows the message `key`, except on `screenNames`, which show the result themselves. */
function announceResult(key, screenNames, { dispatch, getState }) {
  if (!screenNames.includes(selectActiveScreenName(getState()))) {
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

function reportFailure(region, failure, listenerApi) {
  recordFailure(listenerApi.extra.database, region.id, failure.failureReason);
  listenerApi.dispatch(downloadFailed(failure));
  const key = failure.partialResult ? 'region.notices.partial' : 'region.notices.failed';
  announceResult(key, [SCREENS.offlineRegion, SCREENS.map], listenerApi);
}

/** Resolves at once for a complete `result`, and otherwise when the user accepts it. Rejects when it is discarded. */
async function confirmPartialResult(region, { emptyFractions, imageryFailureReason }, listenerApi) {
  const gaps = Object.entries(emptyFractions)
    .filter(([, fraction]) => fraction > MAX_EMPTY_FRACTION)
    .map(([style, fraction]) => ({ style, percent: Math.round(100 * fraction) }));
  if (gaps.length > 0 || imageryFailureReason) {
    const failureReason = imageryFailureReason ?? 'incomplete';
    const isSchemeOnly = Boolean(imageryFailureReason) || emptyFractions.satellite === 1;
    const acceptance = listenerApi.take(acceptPartialDownload.match);
    reportFailure(region, { failureReason, partialResult: { gaps, isSchemeOnly } }, listenerApi);
    await acceptance;
  }
}

/** Downloads `region` and makes it the ready one. On failure or cancellation the previous one is untouched. */
export async function runDownload(region, listenerApi) {
  const { dispatch, signal, extra } = listenerApi;
  try {
    const result = await fetchRegion(region, listenerApi);
    await confirmPartialResult(region, result, listenerApi);
    markRegionReady(extra.database, region.id, { ...result, downloadedAt: extra.platform.clock.getWallTimeMs() });
  } catch (error) {
    // Deleting the files first makes room for the status on a full disk.
    await Promise.allSettled([deleteRegionFiles(extra.platform.files, region.id)]);
    if (!signal.aborted) {
      reportFailure(region, { failureReason: getFailureReason(error), partialResult: null }, listenerApi);
    }
    return;
  }
  dispatch(downloadCompleted(readReadyRegion(extra.database)));
  announceResult('region.downloaded', [SCREENS.offlineRegion], listenerApi);
}
