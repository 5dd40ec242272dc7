import { createSlice } from '@reduxjs/toolkit';
import { format } from 'date-fns/format';
import { TransferError } from 'helpers/transfer/transfer-error';
import { selectIsForeground } from 'redux-modules/app';
import { requireUnlock } from 'redux-modules/secrets';
import { convertError, runWithStaging } from 'storage/transfer/staging';

export const transferSlice = createSlice({
  name: 'transfer',
  initialState: { runningTaskCount: 0, incomingFile: null },
  reducers: {
    taskStarted: state => ({ ...state, runningTaskCount: state.runningTaskCount + 1 }),
    taskEnded: state => ({ ...state, runningTaskCount: state.runningTaskCount - 1 }),
    /** Payload: the file of an "Open with". It waits here until the import screen takes it. */
    fileReceived: (state, { payload: incomingFile }) => ({ ...state, incomingFile }),
    fileTaken: state => ({ ...state, incomingFile: null }),
    /** Payload: a staged backup or null. `main.js` sets the damaged journal aside, and starts a new core. */
    journalResetRequested: state => state
  }
});

const { taskStarted, taskEnded } = transferSlice.actions;
export const { fileReceived, fileTaken, journalResetRequested } = transferSlice.actions;

export const selectIsTransferRunning = state => state.transfer.runningTaskCount > 0;
export const selectIncomingFile = state => state.transfer.incomingFile;

/** Wraps an asynchronous thunk, so that the screen stays awake and an incoming file waits while it runs. */
export function createTask(thunk) {
  return async dispatch => {
    dispatch(taskStarted());
    try {
      return await dispatch(thunk);
    } catch (error) {
      throw convertError(error);
    } finally {
      dispatch(taskEnded());
    }
  };
}

/** Shows the Unlock screen when locked, and cancels the task if the user leaves it. */
export function unlockOrCancel() {
  return async dispatch => {
    if (!(await dispatch(requireUnlock()))) {
      throw new TransferError('cancelled', 'the journal is locked');
    }
  };
}

function waitForForeground(appState) {
  return new Promise(resolve => {
    const unsubscribe = appState.watchForeground(isForeground => isForeground && resolve(unsubscribe()));
  });
}

/**
 * Resolves to the result of `writeFile(path)`, once the user has saved that file through the system's dialog.
 * @param {{ extension: string, mimeType: string }} fileType
 */
export function writeAndSaveFile({ extension, mimeType }, writeFile) {
  return createTask(async (dispatch, getState, { platform }) => {
    await dispatch(unlockOrCancel());
    return runWithStaging(platform.files, async directory => {
      const path = `${directory}/baravik-${format(platform.clock.getWallTimeMs(), 'yyyy-MM-dd-HHmm')}.${extension}`;
      const result = await writeFile(path);
      // The dialog cannot open in the background, and whoever returns to the app may be someone else.
      if (!selectIsForeground(getState())) {
        await waitForForeground(platform.appState);
      }
      await dispatch(unlockOrCancel());
      const isSaved = await platform.fileDialogs.saveFile(path, mimeType).catch(cause => {
        throw new TransferError('notSaved', `the file was not saved: ${cause.message}`, { cause });
      });
      if (!isSaved) {
        throw new TransferError('cancelled', 'the save dialog was cancelled');
      }
      return result;
    });
  });
}
