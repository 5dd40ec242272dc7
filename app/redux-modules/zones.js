import { createSlice } from '@reduxjs/toolkit';

export const zonesSlice = createSlice({ name: 'zones', initialState: {}, reducers: {} });
