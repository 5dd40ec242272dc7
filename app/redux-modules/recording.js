import { createSlice } from '@reduxjs/toolkit';

export const recordingSlice = createSlice({ name: 'recording', initialState: {}, reducers: {} });
