import { createSlice } from '@reduxjs/toolkit';

export const findListSlice = createSlice({ name: 'findList', initialState: {}, reducers: {} });
