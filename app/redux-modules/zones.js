import { createSelector, createSlice } from '@reduxjs/toolkit';
import { findZone } from 'helpers/zones/find-zone';
import { getZoneStatus } from 'helpers/zones/get-zone-status';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { selectCurrentPosition } from 'redux-modules/location';
import { openMapSheet } from 'redux-modules/map';
import { selectActiveTrack } from 'redux-modules/recording';

/** A walk without a track has no recorded end, so an acknowledgement also expires. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 12 * 3600000;

export const zonesSlice = createSlice({
  name: 'zones',
  initialState: {
    warnedLevel: null,
    isEntryWarningVisible: false,
    // Outlives the process. `acknowledgements` holds `{ trackId, timeMs }` by level.
    history: { lastStatus: null, acknowledgements: {} }
  },
  reducers: {
    warningHistoryLoaded({ history }, { payload: { lastStatus, acknowledgements } }) {
      history.lastStatus ??= lastStatus;
      history.acknowledgements = acknowledgements;
    },
    zoneStatusChanged(state, { payload: status }) {
      state.history.lastStatus = status;
    },
    entryWarningShown(state, { payload: level }) {
      state.warnedLevel = level;
      state.isEntryWarningVisible = true;
    },
    /** Payload: the highest level that needs no warning from now on, or null. */
    entryWarningReset(state, { payload: level }) {
      state.warnedLevel = level;
      state.isEntryWarningVisible = false;
    },
    dismissEntryWarning(state) {
      state.isEntryWarningVisible = false;
    },
    saveWarningAcknowledged(state, { payload: { level, ...acknowledgement } }) {
      state.history.acknowledgements[level] = acknowledgement;
    }
  }
});

export const { warningHistoryLoaded, zoneStatusChanged, entryWarningShown, entryWarningReset, dismissEntryWarning } =
  zonesSlice.actions;

/** Returns the zone at the current position; null outside every zone and without a current position. */
export const selectCurrentZone = createSelector([selectCurrentPosition], position => position && findZone(position));

/** Returns a zone level, 'clear', 'noData' or 'unknown'. */
export const selectZoneStatus = createSelector([selectCurrentPosition, selectCurrentZone], getZoneStatus);

export const selectWarningHistory = state => state.zones.history;

/** Returns the highest level that needs no further warning, or null. */
export const selectWarnedLevel = state => state.zones.warnedLevel;

/** Returns the level of the entry warning on screen, or null. */
export const selectEntryWarningLevel = state => (state.zones.isEntryWarningVisible ? state.zones.warnedLevel : null);

const selectActiveTrackId = state => selectActiveTrack(state)?.id ?? null;

/** Returns the zone whose warning must interrupt saving a find at `position`, once per walk and level, or null. */
export function findUnacknowledgedZone(position) {
  return (dispatch, getState, { platform }) => {
    const zone = findZone(position);
    const acknowledgement = selectWarningHistory(getState()).acknowledgements[zone?.level];
    const isAcknowledged =
      acknowledgement?.trackId === selectActiveTrackId(getState()) &&
      Math.abs(platform.clock.getWallTimeMs() - acknowledgement.timeMs) < ACKNOWLEDGEMENT_TIMEOUT_MS;
    return isWarningLevel(zone?.level) && !isAcknowledged ? zone : null;
  };
}

export function acknowledgeZoneWarning(level) {
  return (dispatch, getState, { platform }) => {
    const acknowledgement = { level, trackId: selectActiveTrackId(getState()), timeMs: platform.clock.getWallTimeMs() };
    dispatch(zonesSlice.actions.saveWarningAcknowledged(acknowledgement));
  };
}

/** Opens the zone card of the current position, or the legend when there is no position. */
export function openCurrentZoneSheet() {
  return (dispatch, getState) => {
    const position = selectCurrentPosition(getState());
    dispatch(openMapSheet(position ? { type: 'zone', position } : { type: 'layers' }));
  };
}
