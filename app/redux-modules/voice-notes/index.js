import { createSlice } from '@reduxjs/toolkit';
import { getVoiceNoteDurationSec, MAX_VOICE_NOTE_SEC } from 'helpers/voice-notes/duration';
import { normalizeLevel } from 'helpers/voice-notes/normalize-level';
import { appBackgrounded, secretViewCleared } from 'redux-modules/events';

const LEVEL_SAMPLE_COUNT = 32;

/**
 * `recorder.status` is 'starting', 'denied' or 'recording'. Setting `recorder.stopReason` ('manual', 'discarded',
 * 'limit' or 'interrupted') or clearing `player` makes the listeners stop the device.
 */
export const voiceNotesSlice = createSlice({
  name: 'voiceNotes',
  initialState: { recorder: null, player: null },
  reducers: {
    /** Payload: `{ ownerId, resolve, reject }`. */
    recorderRequested: (state, { payload: { ownerId } }) => ({
      player: null,
      recorder: {
        ownerId,
        status: 'starting',
        stopReason: null,
        durationSec: 0,
        levels: Array(LEVEL_SAMPLE_COUNT).fill(0)
      }
    }),
    /** A recorder that was stopped during the prompt has no sheet to dismiss, and would block every later one. */
    microphoneDenied(state) {
      state.recorder = state.recorder.stopReason ? null : { ...state.recorder, status: 'denied' };
    },
    recorderStarted({ recorder }) {
      recorder.status = 'recording';
    },
    /** A native callback that was already queued can arrive after the recorder has closed. */
    recorderProgressed({ recorder }, { payload: { positionMs, levelDb } }) {
      if (recorder?.status === 'recording') {
        recorder.durationSec = getVoiceNoteDurationSec(positionMs);
        recorder.levels = [...recorder.levels.slice(1), normalizeLevel(levelDb)];
        recorder.stopReason ??= recorder.durationSec === MAX_VOICE_NOTE_SEC ? 'limit' : null;
      }
    },
    /** Payload: the stop reason. The first one wins. */
    stopRecorder(state, { payload: stopReason }) {
      if (state.recorder?.status === 'denied') {
        state.recorder = null;
      } else if (state.recorder) {
        state.recorder.stopReason ??= stopReason;
      }
    },
    recorderClosed(state) {
      state.recorder = null;
    },
    /** Payload: `{ requestId, voiceNoteId, readBytes }`. */
    playerRequested(state, { payload: { requestId, voiceNoteId } }) {
      state.player = { requestId, voiceNoteId, positionMs: 0 };
    },
    playerProgressed({ player }, { payload: { requestId, positionMs } }) {
      if (player?.requestId === requestId) {
        player.positionMs = positionMs;
      }
    },
    stopPlayer(state, { payload: voiceNoteId }) {
      if (state.player?.voiceNoteId === voiceNoteId) {
        state.player = null;
      }
    }
  },
  extraReducers: builder =>
    builder
      .addCase(secretViewCleared, state => ({ ...state, player: null }))
      .addCase(appBackgrounded, state => {
        state.player = null;
        // A recorder that is starting continues, because Android's permission prompt backgrounds the app.
        if (state.recorder?.status === 'recording') {
          state.recorder.stopReason ??= 'interrupted';
        }
      })
});

export const {
  recorderRequested,
  microphoneDenied,
  recorderStarted,
  recorderProgressed,
  stopRecorder,
  recorderClosed,
  playerRequested,
  playerProgressed,
  stopPlayer
} = voiceNotesSlice.actions;

export const selectRecorder = state => state.voiceNotes.recorder;
export const selectPlayer = state => state.voiceNotes.player;
export const selectIsVoiceRecording = state => selectRecorder(state)?.status === 'recording';

/**
 * Records until the recorder stops. Resolves to `{ bytes, durationSec, stopReason }`, or to null when there is nothing
 * to keep. The recorder's sheet is shown by the container with the same `ownerId`. The bytes pass through no action.
 */
export function recordVoiceNote(ownerId) {
  return async (dispatch, getState) =>
    selectRecorder(getState())
      ? null
      : new Promise((resolve, reject) => dispatch(recorderRequested({ ownerId, resolve, reject })));
}

/** Stops the recorder if `ownerId` started it. What has been recorded is kept. */
export function releaseRecorder(ownerId) {
  return (dispatch, getState) => {
    if (selectRecorder(getState())?.ownerId === ownerId) {
      dispatch(stopRecorder('interrupted'));
    }
  };
}

/** Plays the plaintext audio that `readBytes()` resolves to, in place of any other voice note. */
export function playVoiceNote(voiceNoteId, readBytes) {
  return playerRequested({ requestId: crypto.randomUUID(), voiceNoteId, readBytes });
}
