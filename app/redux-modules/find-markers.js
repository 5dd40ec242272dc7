import { createSlice } from '@reduxjs/toolkit';

export const findMarkersSlice = createSlice({ name: 'findMarkers', initialState: {}, reducers: {} });
