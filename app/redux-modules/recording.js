import { createAction, createSlice } from '@reduxjs/toolkit';
import { EMPTY_TRACK_LINE } from 'helpers/tracks/track-line';
import { selectCurrentPosition, selectIsLocationDenied } from 'redux-modules/location';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectStopMinutes } from 'redux-modules/settings';

const initialState = {
  // The latest state of `services/recording`.
  recorder: {
    track: null,
    line: EMPTY_TRACK_LINE,
    walkStart: null,
    isReturnNeeded: false,
    isHidden: false,
    isSecret: false,
    writeError: null
  },
  isSaveSheetOpen: false,
  // `{ interruptionSec }` from a launch with an unfinished track until the user answers or closes the sheet.
  restoreOffer: null,
  interruptionSec: null,
  isScreenLockHintShown: false,
  // `{ trackId, reason }` of a track that has finished by itself.
  autoFinish: null
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    trackRecorderUpdated(state, { payload: recorder }) {
      // Immer does not traverse a frozen object, which it would otherwise do for each point.
      state.recorder = Object.freeze(recorder);
      state.autoFinish = null;
    },
    /** The track was saved or discarded. */
    recordingEnded: () => initialState,
    trackAutoFinished: (state, { payload: autoFinish }) => ({ ...state, autoFinish }),
    dismissAutoFinishNotice: state => ({ ...state, autoFinish: null }),
    /** Opens the save sheet. Recording continues beneath it, so an accidental Stop loses nothing. */
    requestStop: state => ({ ...state, isSaveSheetOpen: state.recorder.track !== null }),
    cancelStop: state => ({ ...state, isSaveSheetOpen: false }),
    trackRestored: (state, { payload: restoreOffer }) => ({ ...state, restoreOffer }),
    dismissRestoreOffer: state => ({ ...state, restoreOffer: null }),
    interruptionEnded: (state, { payload: interruptionSec }) => ({ ...state, interruptionSec }),
    dismissInterruptionNotice: state => ({ ...state, interruptionSec: null }),
    screenLockHintShown: state => ({ ...state, isScreenLockHintShown: true }),
    dismissScreenLockHint: state => ({ ...state, isScreenLockHintShown: false })
  }
});

export const {
  trackRecorderUpdated,
  recordingEnded,
  trackAutoFinished,
  dismissAutoFinishNotice,
  requestStop,
  cancelStop,
  trackRestored,
  dismissRestoreOffer,
  interruptionEnded,
  dismissInterruptionNotice,
  screenLockHintShown,
  dismissScreenLockHint
} = recordingSlice.actions;

/** A new track is in the store. Neither a resumed nor a restored one counts. */
export const recordingStarted = createAction('recording/recordingStarted');

/** The unfinished track is about to be stored, and is still in the store and the recorder. */
export const recordingFinishing = createAction('recording/recordingFinishing');

/** Returns the recording or paused track, or null. Its `isDriving` is set while a drive counts as a pause. */
export const selectActiveTrack = state => state.recording.recorder.track;
export const selectIsRecording = state => selectActiveTrack(state)?.state === 'recording';
export const selectActiveTrackLine = state => state.recording.recorder.line;

/** Returns the point where the walk began, after any drive, or null while there is none or it is hidden. */
export const selectWalkStart = state => state.recording.recorder.walkStart;

/** Tests whether the unfinished track has passed a secret find, and will be encrypted when it is finished. */
export const selectIsActiveTrackSecret = state => state.recording.recorder.isSecret;

/** Tests whether that track may be neither drawn nor followed, because the phone is locked and not near it. */
export const selectIsActiveTrackHidden = state => state.recording.recorder.isHidden;

/** Tests whether the unfinished track, hidden or not, ends away from the start of its walk. */
export const selectIsReturnNeeded = state => state.recording.recorder.isReturnNeeded;

export const selectHasUnsavedChanges = state => state.recording.recorder.writeError !== null;
export const selectIsSaveSheetOpen = state => state.recording.isSaveSheetOpen;
export const selectRestoreOffer = state => state.recording.restoreOffer;
export const selectInterruptionSec = state => state.recording.interruptionSec;
export const selectIsScreenLockHintShown = state => state.recording.isScreenLockHintShown;
export const selectAutoFinish = state => state.recording.autoFinish;

/** Does nothing while a track is recording or paused. */
export function startRecording() {
  return (dispatch, getState, { trackRecorder }) => {
    try {
      if (selectIsLocationDenied(getState())) {
        dispatch(showMessage({ key: 'location.notices.denied' }));
      } else if (trackRecorder.startTrack()) {
        // A phone that is locked right after Record has no later fix to start the track with.
        const position = selectCurrentPosition(getState());
        if (position) {
          const { startedAt } = selectActiveTrack(getState());
          trackRecorder.addPosition({ ...position, receivedAt: startedAt }, selectStopMinutes(getState()));
        }
        dispatch(recordingStarted());
      }
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}

export function pauseRecording() {
  return (dispatch, getState, { trackRecorder }) => trackRecorder.pauseTrack();
}

export function resumeRecording() {
  return (dispatch, getState, { trackRecorder }) => {
    trackRecorder.resumeTrack();
    dispatch(dismissRestoreOffer());
  };
}

/**
 * Saves the unfinished track under `name`, or its default name. Resolves to its id once it is stored, or to null if it
 * had no points or could not be saved; a message says which.
 */
export function finishRecording(name) {
  return async (dispatch, getState, { journal, trackRecorder }) => {
    try {
      const track = await trackRecorder.finishTrack(name);
      if (track) {
        dispatch(
          showMessage({ key: track.isSecret && journal.isLocked() ? 'recording.savedAndHidden' : 'recording.saved' })
        );
      }
      return track?.id ?? null;
    } catch (error) {
      dispatch(reportError(error));
      return null;
    }
  };
}

export function discardRecording() {
  return (dispatch, getState, { trackRecorder }) =>
    trackRecorder.discardTrack().catch(error => dispatch(reportError(error)));
}
