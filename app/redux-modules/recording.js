import { createAction, createSlice } from '@reduxjs/toolkit';
import { EMPTY_TRACK_LINE } from 'helpers/tracks/track-line';

const initialState = {
  track: null,
  line: EMPTY_TRACK_LINE,
  isSaveSheetOpen: false,
  // `{ interruptionSec }` from a launch with an unfinished track until the user continues or finishes it.
  restoreOffer: null,
  hasUnsavedChanges: false,
  interruptionSec: null,
  isScreenLockHintShown: false
};

/** Mirrors the recorder in `listeners/recording`, which handles the commands below before `dispatch` returns. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    /** Payload: the id of the saved or discarded track. */
    recordingEnded: () => initialState,
    /** Opens the save sheet. Recording continues beneath it, so an accidental Stop loses nothing. */
    requestStop(state) {
      state.isSaveSheetOpen = state.track !== null;
    },
    cancelStop(state) {
      state.isSaveSheetOpen = false;
    },
    dismissRestoreOffer(state) {
      state.restoreOffer = null;
    },
    dismissInterruptionNotice(state) {
      state.interruptionSec = null;
    },
    dismissScreenLockHint(state) {
      state.isScreenLockHintShown = false;
    }
  }
});

export const {
  recordingChanged,
  recordingEnded,
  requestStop,
  cancelStop,
  dismissRestoreOffer,
  dismissInterruptionNotice,
  dismissScreenLockHint
} = recordingSlice.actions;

/** Does nothing while a track is recording or paused. */
export const startRecording = createAction('recording/startRecording');
export const pauseRecording = createAction('recording/pauseRecording');
export const resumeRecording = createAction('recording/resumeRecording');
/** Payload: the track's name; a blank one selects the default. */
export const finishRecording = createAction('recording/finishRecording');

/** Returns the recording or paused track, or null. */
export const selectActiveTrack = state => state.recording.track;
export const selectIsRecording = state => state.recording.track?.state === 'recording';
export const selectActiveTrackLine = state => state.recording.line;
export const selectIsSaveSheetOpen = state => state.recording.isSaveSheetOpen;
export const selectRestoreOffer = state => state.recording.restoreOffer;
export const selectHasUnsavedChanges = state => state.recording.hasUnsavedChanges;
export const selectInterruptionSec = state => state.recording.interruptionSec;
export const selectIsScreenLockHintShown = state => state.recording.isScreenLockHintShown;
export const selectHasRecordingNotice = state =>
  selectHasUnsavedChanges(state) || selectInterruptionSec(state) !== null || selectIsScreenLockHintShown(state);
