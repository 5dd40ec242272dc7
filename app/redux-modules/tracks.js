import { createSlice } from '@reduxjs/toolkit';

export const tracksSlice = createSlice({ name: 'tracks', initialState: {}, reducers: {} });
