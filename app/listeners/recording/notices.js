import { MAX_FIX_INTERVAL_MS } from 'helpers/tracks/signal-gap';
import { appBackgrounded, appForegrounded } from 'redux-modules/events';
import {
  dismissInterruptionNotice,
  dismissScreenLockHint,
  interruptionEnded,
  recordingStarted,
  screenLockHintShown,
  selectIsRecording
} from 'redux-modules/recording';
import { readFlag, writeFlag } from 'storage/flags';

const SCREEN_LOCK_HINT_FLAG = 'screenLockHintShown';
const SCREEN_LOCK_HINT_MS = 30000;

/** A shorter time in the background misses no fix. */
const MIN_INTERRUPTION_MS = 2000;

/** The notice of an interruption too short to leave a gap closes by itself. */
const SHORT_INTERRUPTION_NOTICE_MS = 10000;

export function registerNoticeListeners(startListening) {
  // `{ startedAt, isOwnDialog }` of the latest trip to the background during a recording.
  let interruption = null;

  startListening({
    actionCreator: recordingStarted,
    async effect(action, { delay, dispatch, getState, pause, extra }) {
      const { keyValueStorage } = extra.platform;
      if (!(await pause(readFlag(keyValueStorage, SCREEN_LOCK_HINT_FLAG))) && selectIsRecording(getState())) {
        dispatch(screenLockHintShown());
        // If the flag is not written, the next recording only repeats the hint.
        await Promise.allSettled([writeFlag(keyValueStorage, SCREEN_LOCK_HINT_FLAG)]);
        await delay(SCREEN_LOCK_HINT_MS);
        dispatch(dismissScreenLockHint());
      }
    }
  });

  startListening({
    actionCreator: appBackgrounded,
    effect(action, { getState, extra: { platform } }) {
      interruption = selectIsRecording(getState())
        ? { startedAt: platform.clock.getWallTimeMs(), isOwnDialog: platform.appState.isSystemDialogOpen() }
        : null;
      if (interruption && !interruption.isOwnDialog) {
        platform.vibration.vibrate('interruption');
      }
    }
  });

  startListening({
    predicate: (action, state) => appForegrounded.match(action) && selectIsRecording(state) && interruption !== null,
    async effect(action, { cancelActiveListeners, delay, dispatch, extra }) {
      const interruptionMs = extra.platform.clock.getWallTimeMs() - interruption.startedAt;
      if (interruptionMs > (interruption.isOwnDialog ? MAX_FIX_INTERVAL_MS : MIN_INTERRUPTION_MS)) {
        cancelActiveListeners();
        dispatch(interruptionEnded(interruptionMs / 1000));
        if (interruptionMs <= MAX_FIX_INTERVAL_MS) {
          await delay(SHORT_INTERRUPTION_NOTICE_MS);
          dispatch(dismissInterruptionNotice());
        }
      }
    }
  });
}
