import { createSlice } from '@reduxjs/toolkit';
import { SECRET_FIND_RADIUS_M } from 'config/constants';
import { SCREENS } from 'config/screens';
import { computeDistance } from 'helpers/geo/compute-distance';
import { secretsLocked, secretsUnlocked } from 'redux-modules/events';

export const secretsSlice = createSlice({
  name: 'secrets',
  initialState: { isLocked: false, finds: [] },
  reducers: {
    secretFindsLoaded(state, { payload }) {
      state.finds = payload.finds;
    }
  },
  extraReducers: builder =>
    builder
      .addCase(secretsLocked, state => ({ ...state, isLocked: true, finds: [] }))
      .addCase(secretsUnlocked, state => ({ ...state, isLocked: false }))
});

export const { secretFindsLoaded } = secretsSlice.actions;

export const selectIsLocked = state => state.secrets.isLocked;

/** Returns every secret find, newest first; none while locked. */
export const selectSecretFinds = state => state.secrets.finds;

export const selectIsNearSecretFind = (state, position) =>
  selectSecretFinds(state).some(find => computeDistance(find, position) <= SECRET_FIND_RADIUS_M);

/** Shows the Unlock screen when locked. Resolves to whether secret finds are accessible afterwards. */
export function requireUnlock() {
  return async (dispatch, getState, { router }) => {
    if (selectIsLocked(getState())) {
      await router.pushScreen(SCREENS.unlock);
    }
    return !selectIsLocked(getState());
  };
}
