import { isDraftSecret } from 'helpers/find-editor/draft';
import {
  draftEdited,
  draftLocked,
  draftPublished,
  editorClosed,
  selectDraft,
  selectIsDraftLocked,
  selectIsPickerOpen
} from 'redux-modules/find-editor';
import { reportError, showMessage } from 'redux-modules/messages';
import { secretViewCleared } from 'redux-modules/events';
import { selectIsLocked } from 'redux-modules/secrets';

/** Returns the open draft, also while it is locked, or null. */
export function getCurrentDraft() {
  return (dispatch, getState, { journal }) => journal.drafts.getDraft();
}

/** Returns `{ findId, isEncrypted }` for each stored draft, readable ones first. */
export function listStoredDrafts() {
  return (dispatch, getState, { journal }) => journal.drafts.listStoredDrafts();
}

/** Mirrors the journal's open draft in the store, unless it is locked. */
export function publishDraft() {
  return (dispatch, getState) =>
    selectIsDraftLocked(getState()) || dispatch(draftPublished(dispatch(getCurrentDraft())));
}

/**
 * While locked, removes a secret draft from the store, and the map from its position. A new find stays while the app's
 * own picker is open, so that it can be saved without an unlock.
 */
export function lockDraft() {
  return (dispatch, getState) => {
    const state = getState();
    const draft = selectDraft(state);
    if (draft && selectIsLocked(state) && isDraftSecret(draft) && !(draft.isNew && selectIsPickerOpen(state))) {
      dispatch(draftLocked());
      dispatch(secretViewCleared());
    }
  };
}

/** Applies a user's edit. `changes` holds find fields, and `texts` with the typed fields that changed. */
export function editDraft(changes) {
  return (dispatch, getState, { journal }) => {
    const draft = journal.drafts.getDraft();
    if (draft) {
      const editedDraft = { ...draft, ...changes, texts: { ...draft.texts, ...changes.texts }, isModified: true };
      journal.drafts.setDraft(editedDraft);
      dispatch(draftEdited({ isSecrecyChanged: isDraftSecret(draft) !== isDraftSecret(editedDraft) }));
    }
  };
}

/** Writes the open draft to disk, so that it survives a kill. A failure is reported and leaves it in memory. */
export function persistDraft() {
  return async (dispatch, getState, { journal }) => {
    try {
      if ((await journal.drafts.storeDraft()) > 0) {
        dispatch(showMessage({ key: 'editor.attachmentNotStored' }));
      }
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}

/** Closes the editor. Its draft is deleted when `isDiscarded` or unmodified, and otherwise stays on disk. */
export function closeEditor({ isDiscarded = false } = {}) {
  return async (dispatch, getState, { journal }) => {
    const isKept = !isDiscarded && journal.drafts.getDraft()?.isModified;
    if (isKept) {
      await dispatch(persistDraft());
    }
    await journal.drafts.closeDraft({ isDiscarded: !isKept }).catch(error => dispatch(reportError(error)));
    dispatch(editorClosed());
  };
}

/** Closes the editor and deletes its draft. The edits of a locked draft are kept: discarding them needs an unlock. */
export function discardDraft() {
  return (dispatch, getState) => dispatch(closeEditor({ isDiscarded: !selectIsDraftLocked(getState()) }));
}
