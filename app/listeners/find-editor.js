import { isAnyOf } from '@reduxjs/toolkit';
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  secretsLocked,
  secretsUnlocked,
  secretViewCleared,
  tabsShown
} from 'redux-modules/events';
import {
  draftEdited,
  editorClosed,
  selectDraft,
  selectIsDraftLocked,
  selectIsEditorOpen
} from 'redux-modules/find-editor';
import { listStoredDrafts, lockDraft, persistDraft } from 'redux-modules/find-editor/draft';
import { editFind } from 'redux-modules/find-editor/open-editor';
import { restoreDraft } from 'redux-modules/find-editor/restore-draft';
import { checkPickerTimeout } from 'redux-modules/find-editor/run-picker';

/** The longest time from an edit to the start of its write, however steadily the user types. */
const DRAFT_THROTTLE_MS = 500;
const EDITOR_CLOSE_TIMEOUT_MS = 2000;

export function registerFindEditorListeners(startListening) {
  let isWriteScheduled = false;

  startListening({
    matcher: isAnyOf(appStarted, secretViewCleared),
    // A kill behind the camera, or a failed purge after a pick, leaves the picker's plaintext copy.
    effect: (action, { extra }) => extra.platform.imagePicker.purgeTemporaryFiles()
  });

  startListening({
    actionCreator: tabsShown,
    async effect(action, { dispatch, getState, take }) {
      // When Android recreates the activity, the editor of the old one is still closing.
      if (selectIsEditorOpen(getState())) {
        await take(editorClosed.match, EDITOR_CLOSE_TIMEOUT_MS);
      }
      // The Finds tab offers an encrypted draft, which would otherwise block every launch until an unlock.
      const storedDraft = dispatch(listStoredDrafts()).find(draft => !draft.isEncrypted);
      if (storedDraft) {
        await dispatch(editFind(storedDraft.findId));
      }
    }
  });

  startListening({
    actionCreator: draftEdited,
    async effect({ payload: { isSecrecyChanged } }, { delay, dispatch }) {
      if (isSecrecyChanged) {
        await dispatch(persistDraft());
      } else if (!isWriteScheduled) {
        isWriteScheduled = true;
        await delay(DRAFT_THROTTLE_MS);
        isWriteScheduled = false;
        await dispatch(persistDraft());
      }
    }
  });

  startListening({
    matcher: isAnyOf(secretsLocked, appBackgrounded),
    async effect(action, { dispatch, getState }) {
      const isModified = selectDraft(getState())?.isModified;
      dispatch(lockDraft());
      if (isModified) {
        await dispatch(persistDraft());
      }
    }
  });

  // The scanner stays open across a background, with the editor under it.
  startListening({ actionCreator: appForegrounded, effect: (action, { dispatch }) => dispatch(checkPickerTimeout()) });

  startListening({
    actionCreator: secretsUnlocked,
    effect: (action, { dispatch, getState }) => selectIsDraftLocked(getState()) && dispatch(restoreDraft())
  });
}
