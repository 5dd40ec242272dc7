import { selectIsProtected } from 'redux-modules/secrets';
import { updateSetting } from 'redux-modules/settings';
import { writeAndSaveFile } from 'redux-modules/transfer';
import { countFindsChangedAfter, readEncodedPublicKey } from 'storage/transfer/backup-status';
import { writeBackup } from 'storage/transfer/write-backup';

/** Returns `{ createdAt, publicKey }`, or undefined before the first backup. */
export const selectLastBackup = state => state.settings.lastBackup;

/** Counts the visible finds that are newer than `lastBackup`; 0 without one. */
export function countNewerFinds(lastBackup) {
  return (dispatch, getState, { database }) =>
    lastBackup ? countFindsChangedAfter(database, lastBackup.createdAt) : 0;
}

/** Returns whether the next backup is the first with this key, so that the user must show that they have its code. */
export function checkIsFirstProtectedBackup() {
  return (dispatch, getState, { database }) =>
    selectIsProtected(getState()) && selectLastBackup(getState())?.publicKey !== readEncodedPublicKey(database);
}

/** Resolves to the `counts` of the saved backup. */
export function saveBackup(options = {}) {
  return async (dispatch, getState, { database, journal, platform }) => {
    const createdAt = platform.clock.getWallTimeMs();
    const counts = await dispatch(
      writeAndSaveFile({ extension: 'zip', mimeType: 'application/zip' }, archivePath =>
        writeBackup({ journal, platform }, { archivePath, createdAt }, options)
      )
    );
    dispatch(updateSetting('lastBackup', { createdAt, publicKey: readEncodedPublicKey(database) }));
    return counts;
  };
}
