import { isAnyOf } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { appStarted } from 'redux-modules/events';
import { discardDownload, downloadStarted, failureSeen, selectDownload } from 'redux-modules/region';
import { deletePendingRegion } from 'storage/region/region-repository';
import { loadRegions } from './load-regions';
import { runDownload } from './run-download';

export function registerRegionListeners(startListening) {
  // A download starts only after the launch, or the previous download, has deleted its files.
  const runExclusive = pLimit(1);

  startListening({
    actionCreator: appStarted,
    effect: (action, listenerApi) => runExclusive(() => loadRegions(listenerApi))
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

  // The store keeps a seen failure for Retry, but the next launch does not report it again.
  startListening({
    predicate: (action, state) => failureSeen.match(action) && Boolean(selectDownload(state)?.isSeen),
    effect: (action, { extra }) => runExclusive(() => deletePendingRegion(extra.database))
  });
}
