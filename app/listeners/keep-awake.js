import { tabsShown } from 'redux-modules/events';
import { selectIsRecording } from 'redux-modules/recording';
import { selectIsDownloading } from 'redux-modules/region';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { selectIsRecoveryCodeShown } from 'redux-modules/secrets';
import { selectIsTransferRunning } from 'redux-modules/transfer';
import { selectIsVoiceRecording } from 'redux-modules/voice-notes';

const selectIsScreenNeeded = state =>
  selectIsRecording(state) ||
  selectIsGuidanceActive(state) ||
  selectIsVoiceRecording(state) ||
  selectIsDownloading(state) ||
  selectIsTransferRunning(state) ||
  selectIsRecoveryCodeShown(state);

/** Keeps the screen on while a timeout would interrupt work. Android forgets the flag when it recreates the activity. */
export function registerKeepAwakeListener(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      tabsShown.match(action) || selectIsScreenNeeded(state) !== selectIsScreenNeeded(previousState),
    effect: (action, { getState, extra }) => extra.platform.keepAwake.setEnabled(selectIsScreenNeeded(getState()))
  });
}
