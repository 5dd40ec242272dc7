import { createSlice } from '@reduxjs/toolkit';
import { journalChanged } from 'redux-modules/events';

export const journalSlice = createSlice({
  name: 'journal',
  initialState: { revision: 0, damageDetails: null },
  reducers: {
    /** Payload: the message of the JournalDamagedError. */
    journalDamageDetected(state, { payload: details }) {
      state.damageDetails = details;
    }
  },
  extraReducers: builder =>
    builder.addCase(journalChanged, state => {
      state.revision += 1;
    })
});

export const { journalDamageDetected } = journalSlice.actions;

export const selectJournalRevision = state => state.journal.revision;
export const selectJournalDamageDetails = state => state.journal.damageDetails;
