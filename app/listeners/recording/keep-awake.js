import { tabsShown } from 'redux-modules/events';
import { selectIsRecording } from 'redux-modules/recording';
import { selectIsReturnActive } from 'redux-modules/return-path';
import { selectIsVoiceRecording } from 'redux-modules/voice-notes';

const selectIsScreenNeeded = state =>
  selectIsRecording(state) || selectIsReturnActive(state) || selectIsVoiceRecording(state);

/** Keeps the screen on while the GPS or the microphone is in use. Android forgets the flag when it recreates the activity. */
export function registerKeepAwakeListener(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      tabsShown.match(action) || selectIsScreenNeeded(state) !== selectIsScreenNeeded(previousState),
    effect: (action, { getState, extra }) => extra.platform.keepAwake.setEnabled(selectIsScreenNeeded(getState()))
  });
}
