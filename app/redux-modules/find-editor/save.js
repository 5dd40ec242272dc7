import { splitCoordinatePair, validateDraft } from 'helpers/find-editor/validate-draft';
import { secretViewCleared } from 'redux-modules/events';
import { editorClosed, saveFailed, saveStarted, selectDraft, selectEditor } from 'redux-modules/find-editor';
import { editDraft, getCurrentDraft } from 'redux-modules/find-editor/draft';
import { findOwningTrackId } from 'redux-modules/find-editor/new-find';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectIsLocked } from 'redux-modules/secrets';

/** Spreads a pair typed into one coordinate field over both. */
export function normalizeCoordinates() {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    const texts = draft && splitCoordinatePair(draft.texts);
    if (texts) {
      dispatch(editDraft({ texts }));
    }
  };
}

/** Returns the result of `validateDraft` for the open draft. */
export function checkDraft() {
  return (dispatch, getState, { platform }) => {
    dispatch(normalizeCoordinates());
    return validateDraft(dispatch(getCurrentDraft()), platform.clock.getWallTimeMs());
  };
}

/** Runs the editor's last write once, however often it is tapped. Resolves to whether the editor closed. */
function finishEditing(operation) {
  return async (dispatch, getState) => {
    const { draft, isSaving } = selectEditor(getState());
    if (!draft || isSaving) {
      return false;
    }
    dispatch(saveStarted());
    try {
      const message = await operation(draft);
      dispatch(editorClosed());
      dispatch(showMessage(message));
      return true;
    } catch (error) {
      dispatch(saveFailed());
      dispatch(reportError(error));
      return false;
    }
  };
}

function getSavedMessageKey({ isHidden, isMediaLost }) {
  if (isMediaLost) {
    return isHidden ? 'editor.savedHiddenWithoutMedia' : 'editor.savedWithoutMedia';
  }
  return isHidden ? 'editor.savedHidden' : 'editor.saved';
}

/** Saves the open draft, which `checkDraft` has accepted. On failure the draft stays in the editor. */
export function saveDraft() {
  return (dispatch, getState, { journal }) =>
    dispatch(
      finishEditing(async ({ isNew }) => {
        const { find } = dispatch(checkDraft());
        const trackId = isNew ? await dispatch(findOwningTrackId(find)) : find.trackId;
        const storedFind = await journal.saveFind({ ...find, trackId });
        const isHidden = storedFind.isSecret && selectIsLocked(getState());
        if (isHidden) {
          dispatch(secretViewCleared());
        }
        const isMediaLost = storedFind.attachments.length < find.attachments.length;
        return { key: getSavedMessageKey({ isHidden, isMediaLost }) };
      })
    );
}

export function deleteEditedFind() {
  return (dispatch, getState, { journal }) =>
    dispatch(
      finishEditing(async draft => {
        await journal.deleteFind(draft.id);
        return { key: 'editor.deleted' };
      })
    );
}
