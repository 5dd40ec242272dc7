import { tabsShown } from 'redux-modules/events';
import { selectIsRecording } from 'redux-modules/recording';
import { selectIsReturnActive } from 'redux-modules/return-path';

const selectIsScreenNeeded = state => selectIsRecording(state) || selectIsReturnActive(state);

/** Keeps the screen on while fixes are needed. Android forgets the flag whenever it recreates the activity. */
export function registerKeepAwakeListener(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      tabsShown.match(action) || selectIsScreenNeeded(state) !== selectIsScreenNeeded(previousState),
    effect: (action, { getState, extra }) => extra.platform.keepAwake.setEnabled(selectIsScreenNeeded(getState()))
  });
}
