import { createSlice } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { isWithinSecretRadius } from 'helpers/secrets/is-within-secret-radius';
import { secretsLocked, secretsUnlocked } from 'redux-modules/events';

const sortNewestFirst = finds => finds.sort((first, second) => second.foundAt - first.foundAt);

export const secretsSlice = createSlice({
  name: 'secrets',
  initialState: {
    isProtected: false,
    isLocked: false,
    isBiometricsEnabled: false,
    isPasscodeMissing: false,
    // In monotonic time.
    lockoutEndMs: null,
    finds: [],
    damagedFindIds: []
  },
  reducers: {
    protectionChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
    secretFindsLoaded(state, { payload: { finds, damagedFindIds = state.damagedFindIds } }) {
      state.finds = sortNewestFirst([...finds]);
      state.damagedFindIds = damagedFindIds;
    }
  },
  extraReducers: builder =>
    builder
      .addCase(secretsLocked, state => ({ ...state, isLocked: true, finds: [], damagedFindIds: [] }))
      .addCase(secretsUnlocked, state => ({ ...state, isLocked: false }))
});

export const { protectionChanged, secretFindsLoaded } = secretsSlice.actions;

export const selectIsProtected = state => state.secrets.isProtected;
export const selectIsLocked = state => state.secrets.isLocked;
export const selectIsBiometricsEnabled = state => state.secrets.isBiometricsEnabled;
export const selectIsPasscodeMissing = state => state.secrets.isPasscodeMissing;
export const selectLockoutEndMs = state => state.secrets.lockoutEndMs;
export const selectDamagedFindIds = state => state.secrets.damagedFindIds;

/** Returns every secret find, newest first; none while locked. */
export const selectSecretFinds = state => state.secrets.finds;

export const selectIsNearSecretFind = (state, position) => isWithinSecretRadius(position, selectSecretFinds(state));

/** Returns whether a new waypoint at `position` must be hidden. While locked, only finds saved since launch are known. */
export function checkWaypointSecrecy(position) {
  return (dispatch, getState, { recentSecretPositions }) =>
    isWithinSecretRadius(position, [...selectSecretFinds(getState()), ...recentSecretPositions.values()]);
}

/** Shows the Unlock screen, even when already unlocked. Resolves to its result, or to null when still locked. */
export function requireAuthentication() {
  return async (dispatch, getState, { router }) => {
    const authentication = await router.pushScreen(SCREENS.unlock);
    return selectIsLocked(getState()) ? null : authentication;
  };
}

/** Shows the Unlock screen when locked. Resolves to whether secret finds are accessible afterwards. */
export function requireUnlock() {
  return async (dispatch, getState) => {
    if (selectIsLocked(getState())) {
      await dispatch(requireAuthentication());
    }
    return !selectIsLocked(getState());
  };
}
