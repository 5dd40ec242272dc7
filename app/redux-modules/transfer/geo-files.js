import { getFindName } from 'helpers/finds/get-find-name';
import { selectSpeciesById, selectSpeciesList } from 'redux-modules/species';
import { createTask, unlockOrCancel, writeAndSaveFile } from 'redux-modules/transfer';
import { planImport } from 'storage/transfer/plan-import';
import { readGeoFile } from 'storage/transfer/read-geo-file';
import { filterExportRecords, listExportRecords, writeExport } from 'storage/transfer/write-export';
import { yieldToEventLoop } from 'storage/yield-to-event-loop';

/** Resolves to the plan that `commitImport` takes. It never enters the store, because it may become secret. */
export function prepareImport(file, options) {
  return createTask(async (dispatch, getState, { i18n, journal, platform }) => {
    const content = await readGeoFile(platform, file, options);
    await dispatch(unlockOrCancel());
    const nowMs = platform.clock.getWallTimeMs();
    return planImport(journal, content, { nowMs, i18n, speciesList: selectSpeciesList(getState()) });
  });
}

/** Stores a plan, all or nothing. A point at a stored secret find becomes secret whatever `isSecret` says. */
export function commitImport(plan, { isSecret = false } = {}) {
  return createTask(async (dispatch, getState, { journal }) => {
    await dispatch(unlockOrCancel());
    // Lets the screen draw its progress before the transaction blocks the thread.
    await yieldToEventLoop();
    const { tracks, counts } = plan;
    const finds = plan.finds.map(find => ({ ...find, isSecret: isSecret || journal.isNearSecretFind([find]) }));
    await journal.saveRecords({ finds, tracks });
    return { ...counts, secretFindCount: finds.filter(find => find.isSecret).length };
  });
}

/** Returns the counts of an export of the track `trackId`, or of everything, with and without secret records. */
export function countExportRecords(trackId) {
  return (dispatch, getState, { journal }) => {
    const records = listExportRecords(journal, trackId);
    return {
      allCounts: filterExportRecords(records, true).counts,
      ordinaryCounts: filterExportRecords(records, false).counts
    };
  };
}

/** Saves a GPX file. `options` are `trackId`, `areSecretsIncluded`, `onProgress` and `signal`, all optional. */
export function saveExport(options) {
  return (dispatch, getState, { i18n, journal, platform: { files } }) => {
    const getName = find => getFindName(find, selectSpeciesById(getState()), i18n.language);
    return dispatch(
      writeAndSaveFile({ extension: 'gpx', mimeType: 'application/gpx+xml' }, path =>
        writeExport({ journal, files }, path, { ...options, getName })
      )
    );
  };
}
