import { createSlice } from '@reduxjs/toolkit';

export const voiceNotesSlice = createSlice({ name: 'voiceNotes', initialState: {}, reducers: {} });
