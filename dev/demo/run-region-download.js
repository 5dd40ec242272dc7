import { downloadRegion, selectDownload, selectIsDownloading } from 'redux-modules/region';

/** Downloads `bbox`. Resolves to the failure reason, or to null when the download completes or is cancelled. */
export function runRegionDownload(store, bbox) {
  store.dispatch(downloadRegion(bbox));
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (!selectIsDownloading(store.getState())) {
        unsubscribe();
        resolve(selectDownload(store.getState())?.failureReason ?? null);
      }
    });
  });
}
