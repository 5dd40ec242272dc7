import { createSlice } from '@reduxjs/toolkit';
import { getVoiceNoteDurationSec, MAX_VOICE_NOTE_SEC } from 'helpers/voice-notes/duration';
import { normalizeLevel } from 'helpers/voice-notes/normalize-level';
import { appBackgrounded, secretViewCleared } from 'redux-modules/events';

const LEVEL_SAMPLE_COUNT = 32;

/**
 * `voiceRecorder.status` is 'starting', 'denied' or 'recording'. Setting its `stopReason` ('manual', 'discarded',
 * 'limit' or 'interrupted') or clearing `player` makes the listeners stop the device.
 */
export const voiceNotesSlice = createSlice({
  name: 'voiceNotes',
  initialState: { voiceRecorder: null, player: null },
  reducers: {
    /** Payload: `{ ownerId, resolve, reject }`. */
    voiceRecorderRequested: (state, { payload: { ownerId } }) => ({
      player: null,
      voiceRecorder: {
        ownerId,
        status: 'starting',
        stopReason: null,
        durationSec: 0,
        levels: Array(LEVEL_SAMPLE_COUNT).fill(0)
      }
    }),
    /** A recorder that was stopped during the prompt has no sheet to dismiss, and would block every later one. */
    microphoneDenied(state) {
      state.voiceRecorder = state.voiceRecorder.stopReason ? null : { ...state.voiceRecorder, status: 'denied' };
    },
    voiceRecorderStarted({ voiceRecorder }) {
      voiceRecorder.status = 'recording';
    },
    /** A native callback that was already queued can arrive after the recorder has closed. */
    voiceRecorderProgressed({ voiceRecorder }, { payload: { positionMs, levelDb } }) {
      if (voiceRecorder?.status === 'recording') {
        voiceRecorder.durationSec = getVoiceNoteDurationSec(positionMs);
        voiceRecorder.levels = [...voiceRecorder.levels.slice(1), normalizeLevel(levelDb)];
        voiceRecorder.stopReason ??= voiceRecorder.durationSec === MAX_VOICE_NOTE_SEC ? 'limit' : null;
      }
    },
    /** Payload: the stop reason. The first one wins. */
    stopVoiceRecorder(state, { payload: stopReason }) {
      if (state.voiceRecorder?.status === 'denied') {
        state.voiceRecorder = null;
      } else if (state.voiceRecorder) {
        state.voiceRecorder.stopReason ??= stopReason;
      }
    },
    voiceRecorderClosed(state) {
      state.voiceRecorder = null;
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
        if (state.voiceRecorder?.status === 'recording') {
          state.voiceRecorder.stopReason ??= 'interrupted';
        }
      })
});

export const {
  voiceRecorderRequested,
  microphoneDenied,
  voiceRecorderStarted,
  voiceRecorderProgressed,
  stopVoiceRecorder,
  voiceRecorderClosed,
  playerRequested,
  playerProgressed,
  stopPlayer
} = voiceNotesSlice.actions;

export const selectVoiceRecorder = state => state.voiceNotes.voiceRecorder;
export const selectPlayer = state => state.voiceNotes.player;
export const selectIsVoiceRecording = state => selectVoiceRecorder(state)?.status === 'recording';

/**
 * Records until the recorder stops. Resolves to `{ bytes, durationSec, stopReason }`, or to null when there is nothing
 * to keep. The recorder's sheet is shown by the container with the same `ownerId`. The bytes pass through no action.
 */
export function recordVoiceNote(ownerId) {
  return async (dispatch, getState) =>
    selectVoiceRecorder(getState())
      ? null
      : new Promise((resolve, reject) => dispatch(voiceRecorderRequested({ ownerId, resolve, reject })));
}

/** Stops the recorder if `ownerId` started it. What has been recorded is kept. */
export function releaseVoiceRecorder(ownerId) {
  return (dispatch, getState) => {
    if (selectVoiceRecorder(getState())?.ownerId === ownerId) {
      dispatch(stopVoiceRecorder('interrupted'));
    }
  };
}

/** Plays the plaintext audio that `readBytes()` resolves to, in place of any other voice note. */
export function playVoiceNote(voiceNoteId, readBytes) {
  return playerRequested({ requestId: crypto.randomUUID(), voiceNoteId, readBytes });
}
