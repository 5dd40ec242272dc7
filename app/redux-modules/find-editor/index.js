import { createSlice } from '@reduxjs/toolkit';

export const findEditorSlice = createSlice({ name: 'findEditor', initialState: {}, reducers: {} });
