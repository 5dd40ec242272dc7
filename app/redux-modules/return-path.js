import { createSlice } from '@reduxjs/toolkit';

export const returnPathSlice = createSlice({ name: 'returnPath', initialState: {}, reducers: {} });
