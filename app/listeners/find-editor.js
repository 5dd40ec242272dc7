import { isAnyOf } from '@reduxjs/toolkit';
import { isDraftSecret } from 'helpers/find-form/draft';
import { appBackgrounded, appStarted, secretsLocked, secretsUnlocked, tabsShown } from 'redux-modules/events';
import { draftEdited, editorClosed, selectDraft, selectEditor, selectIsEditorOpen } from 'redux-modules/find-editor';
import { coverDraft, loadStoredDrafts, persistDraft } from 'redux-modules/find-editor/draft';
import { editFind, revealDraft } from 'redux-modules/find-editor/open-editor';

const DRAFT_DEBOUNCE_MS = 500;
const EDITOR_CLOSE_TIMEOUT_MS = 2000;

export function registerFindEditorListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    // A kill behind the camera leaves the picker's plaintext copy.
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
      dispatch(coverDraft());
      if (isModified) {
        await dispatch(persistDraft());
      }
    }
  });

  startListening({
    actionCreator: secretsUnlocked,
    effect: (action, { dispatch, getState }) => selectEditor(getState()).isCovered && dispatch(revealDraft())
  });
}
