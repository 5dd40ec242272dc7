import { createSlice } from '@reduxjs/toolkit';

export const speciesSlice = createSlice({ name: 'species', initialState: {}, reducers: {} });
