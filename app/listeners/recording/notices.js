import { isAnyOf } from '@reduxjs/toolkit';
import { MAX_FIX_INTERVAL_MS } from 'helpers/tracks/signal-gap';
import { appBackgrounded, appForegrounded } from 'redux-modules/events';
import {
  dismissInterruptionNotice,
  dismissScreenLockHint,
  recordingChanged,
  selectIsRecording,
  startRecording
} from 'redux-modules/recording';
import { readFlag, writeFlag } from 'storage/flags';

const SCREEN_LOCK_HINT_FLAG = 'screenLockHintShown';
const SCREEN_LOCK_HINT_MS = 30000;

/** A shorter time in the background misses no fix. */
const MIN_INTERRUPTION_MS = 2000;

/** The notice of an interruption too short to leave a gap, such as taking a photo, closes by itself. */
const SHORT_INTERRUPTION_NOTICE_MS = 10000;

export function registerNoticeListeners(startListening) {
  let backgroundedAt = null;

  startListening({
    actionCreator: startRecording,
    async effect(action, { delay, dispatch, getState, pause, extra }) {
      const { keyValueStorage } = extra.platform;
      if (!(await pause(readFlag(keyValueStorage, SCREEN_LOCK_HINT_FLAG))) && selectIsRecording(getState())) {
        dispatch(recordingChanged({ isScreenLockHintShown: true }));
        // If the flag is not written, the next recording only repeats the hint.
        await Promise.allSettled([writeFlag(keyValueStorage, SCREEN_LOCK_HINT_FLAG)]);
        await delay(SCREEN_LOCK_HINT_MS);
        dispatch(dismissScreenLockHint());
      }
    }
  });

  startListening({
    matcher: isAnyOf(appBackgrounded, appForegrounded),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState, extra }) {
      const nowMs = extra.platform.clock.getWallTimeMs();
      if (appBackgrounded.match(action)) {
        backgroundedAt = selectIsRecording(getState()) ? nowMs : null;
        return;
      }
      const interruptionMs = nowMs - (backgroundedAt ?? nowMs);
      if (selectIsRecording(getState()) && interruptionMs >= MIN_INTERRUPTION_MS) {
        cancelActiveListeners();
        dispatch(recordingChanged({ interruptionSec: interruptionMs / 1000 }));
        if (interruptionMs <= MAX_FIX_INTERVAL_MS) {
          await delay(SHORT_INTERRUPTION_NOTICE_MS);
          dispatch(dismissInterruptionNotice());
        }
      }
    }
  });
}
