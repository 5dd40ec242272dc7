import { createSlice } from '@reduxjs/toolkit';

const initialState = { batteryPercent: null, raisedTypes: [], warnings: [] };

/** The warnings that it is time to go back. Each type is raised once per walk. */
export const walkWarningsSlice = createSlice({
  name: 'walkWarnings',
  initialState,
  reducers: {
    batteryLevelReported(state, { payload: percent }) {
      state.batteryPercent = percent;
    },
    /** Payload: `{ type: 'battery' }` or `{ type: 'sunset', sunsetAt }`. */
    walkWarningRaised(state, { payload: warning }) {
      state.raisedTypes.push(warning.type);
      state.warnings.push(warning);
    },
    /** Payload: the types that an earlier process raised on this walk. */
    walkWarningsRestored(state, { payload: types }) {
      state.raisedTypes = types;
    },
    dismissWalkWarning(state) {
      state.warnings.pop();
    },
    walkEnded: () => initialState
  }
});

export const { batteryLevelReported, walkWarningRaised, walkWarningsRestored, dismissWalkWarning, walkEnded } =
  walkWarningsSlice.actions;

/** Returns null outside a walk, and on a phone that does not report it. */
export const selectBatteryPercent = state => state.walkWarnings.batteryPercent;

/** Returns the latest warning that has not been dismissed, or null. */
export const selectWalkWarning = state => state.walkWarnings.warnings.at(-1) ?? null;

export const selectWasWarningRaised = (state, type) => state.walkWarnings.raisedTypes.includes(type);
