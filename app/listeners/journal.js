import { isAnyOf } from '@reduxjs/toolkit';
import { SCREENS } from 'config/screens';
import { keepSubscription } from 'listeners/keep-subscription';
import { selectAreTabsShown } from 'redux-modules/app';
import {
  appStarted,
  journalChanged,
  secretsLocked,
  secretsUnlocked,
  secretViewCleared,
  tabsShown
} from 'redux-modules/events';
import { publishDraft } from 'redux-modules/find-editor/draft';
import { journalDamageDetected, selectJournalDamageDetails } from 'redux-modules/journal';
import { reportError } from 'redux-modules/messages';

const ACTION_CREATORS_BY_EVENT = {
  changed: [journalChanged],
  locked: [secretsLocked, secretViewCleared, journalChanged],
  unlocked: [secretsUnlocked, journalChanged],
  draftChanged: [publishDraft]
};

export function registerJournalListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect(action, listenerApi) {
      const { dispatch, extra } = listenerApi;
      if (extra.journal.openError) {
        dispatch(reportError(extra.journal.openError));
      }
      const dispatchEvent = name => ACTION_CREATORS_BY_EVENT[name].forEach(createAction => dispatch(createAction()));
      return keepSubscription(listenerApi, extra.journal.subscribe(dispatchEvent));
    }
  });

  // The screen lies over the tabs, because recording and the way back may still work.
  startListening({
    matcher: isAnyOf(journalDamageDetected, tabsShown),
    effect(action, { getState, extra }) {
      const details = selectJournalDamageDetails(getState());
      const isDue = details && selectAreTabsShown(getState());
      return isDue && extra.router.pushScreen(SCREENS.damagedJournal, { details });
    }
  });
}
