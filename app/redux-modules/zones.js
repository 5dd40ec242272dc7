import { createSelector, createSlice } from '@reduxjs/toolkit';
import { findZone } from 'helpers/zones/find-zone';
import { getZoneStatus } from 'helpers/zones/get-zone-status';
import { selectCurrentPosition } from 'redux-modules/location';
import { openMapSheet } from 'redux-modules/map';

export const zonesSlice = createSlice({
  name: 'zones',
  initialState: { warnedLevel: null, isEntryWarningVisible: false },
  reducers: {
    /** Payload: the level that the user has entered. */
    warningLevelEntered: (state, { payload: level }) => ({ warnedLevel: level, isEntryWarningVisible: true }),
    /** Payload: the lower warning level that is still nearby, or null. */
    warningLevelLeft: (state, { payload: level }) => ({ warnedLevel: level, isEntryWarningVisible: false }),
    dismissEntryWarning(state) {
      state.isEntryWarningVisible = false;
    }
  }
});

export const { warningLevelEntered, warningLevelLeft, dismissEntryWarning } = zonesSlice.actions;

/** Returns the zone at the current position; null outside every zone and without a current position. */
export const selectCurrentZone = createSelector([selectCurrentPosition], position => position && findZone(position));

/** Returns a zone level, 'clear', 'noData' or 'unknown'. */
export const selectZoneStatus = createSelector([selectCurrentPosition, selectCurrentZone], getZoneStatus);

/** Returns the highest level that needs no further warning, or null. */
export const selectWarnedLevel = state => state.zones.warnedLevel;

/** Returns the level of the entry warning on screen, or null. */
export const selectEntryWarningLevel = state => (state.zones.isEntryWarningVisible ? state.zones.warnedLevel : null);

/** Opens the zone card of the current position, or the legend when there is no position. */
export function openCurrentZoneSheet() {
  return (dispatch, getState) => {
    const position = selectCurrentPosition(getState());
    dispatch(openMapSheet(position ? { type: 'zone', position } : { type: 'layers' }));
  };
}
