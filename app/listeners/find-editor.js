import { isAnyOf } from '@reduxjs/toolkit';
import { isDraftSecret } from 'helpers/find-editor/draft';
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  secretsLocked,
  secretsUnlocked,
  tabsShown
} from 'redux-modules/events';
import { draftEdited, editorClosed, selectDraft, selectEditor, selectIsEditorOpen } from 'redux-modules/find-editor';
import { coverDraft, lockDraft } from 'redux-modules/find-editor/cover';
import { loadStoredDrafts, persistDraft } from 'redux-modules/find-editor/draft';
import { editFind } from 'redux-modules/find-editor/open-editor';
import { restoreDraft } from 'redux-modules/find-editor/restore-draft';
import { checkPickerTimeout } from 'redux-modules/find-editor/run-picker';

const DRAFT_DEBOUNCE_MS = 500;
const EDITOR_CLOSE_TIMEOUT_MS = 2000;

export function registerFindEditorListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, secretsLocked),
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
      dispatch(loadStoredDrafts());
      const [storedDraft] = selectEditor(getState()).storedDrafts;
      if (storedDraft) {
        await dispatch(editFind(storedDraft.findId));
      }
    }
  });

  startListening({
    actionCreator: draftEdited,
    async effect({ payload: draft }, listenerApi) {
      listenerApi.cancelActiveListeners();
      // A draft that has just become secret replaces its plaintext at once.
      if (isDraftSecret(draft) === isDraftSecret(selectDraft(listenerApi.getOriginalState()))) {
        await listenerApi.delay(DRAFT_DEBOUNCE_MS);
      }
      await listenerApi.dispatch(persistDraft());
    }
  });

  startListening({
    matcher: isAnyOf(secretsLocked, appBackgrounded),
    async effect(action, { dispatch, getState }) {
      const isModified = selectDraft(getState())?.isModified;
      dispatch(secretsLocked.match(action) ? coverDraft() : lockDraft());
      if (isModified) {
        await dispatch(persistDraft());
      }
    }
  });

  // The scanner stays open across a background, with the editor under it.
  startListening({ actionCreator: appForegrounded, effect: (action, { dispatch }) => dispatch(checkPickerTimeout()) });

  startListening({
    actionCreator: secretsUnlocked,
    effect: (action, { dispatch, getState }) => selectEditor(getState()).isCovered && dispatch(restoreDraft())
  });
}
