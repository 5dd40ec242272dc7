import { createSlice } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { secretsLocked, secretsUnlocked } from 'redux-modules/events';
import { selectLastPosition, selectRoughPosition } from 'redux-modules/location';
import { readProtection } from 'storage/secrets/protection-repository';

export const secretsSlice = createSlice({
  name: 'secrets',
  // Locked until the journal has been read and says otherwise.
  initialState: {
    isProtected: true,
    isLocked: true,
    isBiometricsEnabled: false,
    isPasscodeMissing: false,
    isRecoveryCodePending: false,
    isRecoveryCodeShown: false,
    // In monotonic time.
    lockoutEndMs: null
  },
  reducers: {
    protectionLoaded(state, { payload: { isLocked, isBiometricsEnabled, isRecoveryCodePending } }) {
      Object.assign(state, { isProtected: true, isLocked, isBiometricsEnabled, isRecoveryCodePending });
    },
    protectionRemoved: () => ({ ...secretsSlice.getInitialState(), isProtected: false, isLocked: false }),
    passcodeSlotChecked(state, { payload: hasSlot }) {
      state.isPasscodeMissing = !hasSlot;
    },
    recoveryCodeShown: state => ({ ...state, isRecoveryCodeShown: true }),
    recoveryCodeHidden: state => ({ ...state, isRecoveryCodeShown: false }),
    lockoutStarted(state, { payload: endMs }) {
      state.lockoutEndMs = endMs;
    },
    lockoutEnded(state) {
      state.lockoutEndMs = null;
    }
  },
  extraReducers: builder =>
    builder
      .addCase(secretsLocked, state => ({ ...state, isLocked: true }))
      .addCase(secretsUnlocked, state => ({ ...state, isLocked: false }))
});

const { protectionLoaded, protectionRemoved } = secretsSlice.actions;
export const { passcodeSlotChecked, recoveryCodeShown, recoveryCodeHidden, lockoutStarted, lockoutEnded } =
  secretsSlice.actions;

export const selectIsProtected = state => state.secrets.isProtected;
export const selectIsLocked = state => state.secrets.isLocked;
export const selectIsBiometricsEnabled = state => state.secrets.isBiometricsEnabled;
export const selectIsPasscodeMissing = state => state.secrets.isPasscodeMissing;
export const selectIsRecoveryCodePending = state => state.secrets.isRecoveryCodePending;
export const selectIsRecoveryCodeShown = state => state.secrets.isRecoveryCodeShown;
export const selectLockoutEndMs = state => state.secrets.lockoutEndMs;

/** Copies the `protection` row's flags into the store, and returns the row. */
export function loadProtection() {
  return (dispatch, getState, { database, journal }) => {
    const protection = readProtection(database);
    dispatch(
      protection
        ? protectionLoaded({
            isLocked: journal.isLocked(),
            isBiometricsEnabled: Boolean(protection.isBiometricsEnabled),
            isRecoveryCodePending: protection.pendingRecoverySlot !== null
          })
        : protectionRemoved()
    );
    return protection;
  };
}

/**
 * Returns whether something new at `point` must be secret. While locked, the phone's own position decides instead, so
 * that pressing or typing points cannot probe for secret finds.
 */
export function checkSecrecy(point) {
  return (dispatch, getState, { journal }) => {
    const state = getState();
    const position = selectIsLocked(state) ? (selectRoughPosition(state) ?? selectLastPosition(state)) : point;
    return journal.isNearSecretFind(position ? [position] : []);
  };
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
