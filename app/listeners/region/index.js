import { isAnyOf } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { appStarted } from 'redux-modules/events';
import { discardDownload, downloadStarted, regionsLoaded } from 'redux-modules/region';
import { deleteUnusedFiles } from 'storage/region/archive-files';
import { deletePendingRegion, readPendingRegion, readReadyRegion } from 'storage/region/region-repository';
import { recordFailure, runDownload } from './run-download';

export function registerRegionListeners(startListening) {
  // A download starts only after the launch, or the previous download, has deleted its files.
  const runExclusive = pLimit(1);

  startListening({
    actionCreator: appStarted,
    effect(action, { dispatch, extra: { database, platform } }) {
      const readyRegion = readReadyRegion(database);
      const pendingRegion = readPendingRegion(database);
      const isInterrupted = pendingRegion?.status === 'downloading';
      const download = isInterrupted
        ? { ...pendingRegion, status: 'failed', failureReason: 'interrupted' }
        : pendingRegion;
      dispatch(regionsLoaded({ readyRegion, download }));
      return runExclusive(async () => {
        await deleteUnusedFiles(platform.files, readyRegion?.id);
        if (isInterrupted) {
          recordFailure(database, download.id, download.failureReason);
        }
      });
    }
  });

  startListening({
    matcher: isAnyOf(downloadStarted, discardDownload),
    effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      return runExclusive(() =>
        downloadStarted.match(action)
          ? runDownload(action.payload, listenerApi)
          : deletePendingRegion(listenerApi.extra.database)
      );
    }
  });
}
