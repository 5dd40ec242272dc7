import { createSlice } from '@reduxjs/toolkit';

export const regionSlice = createSlice({ name: 'region', initialState: { readyRegion: null }, reducers: {} });

/** Returns null or `{ id, bbox: [west, south, east, north], … }`. */
export const selectReadyRegion = state => state.region.readyRegion;
