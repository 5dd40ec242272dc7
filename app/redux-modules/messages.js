import { createSlice } from '@reduxjs/toolkit';
import { DamagedCiphertextError, NewerFormatError } from 'helpers/encryption/errors';
import { secretsLocked } from 'redux-modules/events';
import { journalDamageDetected, selectJournalDamageDetails } from 'redux-modules/journal';
import { isStorageFullError, JournalDamagedError } from 'storage/errors';
import { VaultClosedError } from 'storage/secrets/vault';

export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { current: null },
  reducers: {
    /**
     * Payload: `{ key, values, actions }`: a translation key, its optional interpolation values, and up to two buttons
     * `{ labelKey, action }`, each of which closes the message and dispatches its `action` or thunk.
     */
    showMessage: (state, { payload }) => ({ current: payload }),
    dismissMessage: () => ({ current: null })
  },
  extraReducers: builder => builder.addCase(secretsLocked, () => ({ current: null }))
});

export const { showMessage, dismissMessage } = messagesSlice.actions;

export const selectMessage = state => state.messages.current;

/** Tells the user that an operation failed. */
export function reportError(error) {
  return (dispatch, getState) => {
    if (isStorageFullError(error)) {
      dispatch(showMessage({ key: 'errors.storageFull' }));
    } else if (error instanceof VaultClosedError) {
      dispatch(showMessage({ key: 'errors.locked' }));
    } else if (error instanceof DamagedCiphertextError) {
      dispatch(showMessage({ key: 'errors.damaged' }));
    } else if (error instanceof NewerFormatError) {
      dispatch(showMessage({ key: 'errors.newerFormat' }));
    } else if (error instanceof JournalDamagedError) {
      const isReported = selectJournalDamageDetails(getState()) !== null;
      dispatch(isReported ? showMessage({ key: 'errors.damaged' }) : journalDamageDetected(error.message));
    } else {
      console.error(error);
      dispatch(showMessage({ key: 'errors.unexpected' }));
    }
  };
}
