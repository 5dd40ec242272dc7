import { createSlice } from '@reduxjs/toolkit';

export const waypointsSlice = createSlice({ name: 'waypoints', initialState: {}, reducers: {} });
