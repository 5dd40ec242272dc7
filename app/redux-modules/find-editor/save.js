import { splitCoordinatePair, validateDraft } from 'helpers/find-editor/validate-draft';
import { secretsLocked } from 'redux-modules/events';
import { editorChanged, selectDraft, selectEditor } from 'redux-modules/find-editor';
import { closeEditor, editDraft, getCurrentDraft } from 'redux-modules/find-editor/draft';
import { commitFind, commitFindDeletion } from 'redux-modules/find-records';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectActiveTrack } from 'redux-modules/recording';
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
  return async (dispatch, getState, { mediaStore }) => {
    const { draft, isSaving } = selectEditor(getState());
    if (!draft || isSaving) {
      return false;
    }
    dispatch(editorChanged({ isSaving: true }));
    try {
      await mediaStore.runWrite(async writeFile => {
        await operation(draft, writeFile);
        dispatch(closeEditor());
      });
      return true;
    } catch (error) {
      dispatch(editorChanged({ isSaving: false }));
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
  return (dispatch, getState) =>
    dispatch(
      finishEditing(async ({ isNew }, writeFile) => {
        // Checked again inside the write queue, where the attachments' file paths are final.
        const { find } = dispatch(checkDraft());
        // A draft that is resumed on a later walk keeps its own track, which must stay hidden with it.
        const trackId = find.trackId ?? ((isNew && selectActiveTrack(getState())?.id) || null);
        const storedFind = await dispatch(commitFind({ ...find, trackId }, writeFile));
        const isHidden = find.isSecret && selectIsLocked(getState());
        if (isHidden) {
          // The map's camera or card may still be on the find.
          dispatch(closeEditor());
          dispatch(secretsLocked());
        }
        const isMediaLost = storedFind.attachments.length < find.attachments.length;
        dispatch(showMessage({ key: getSavedMessageKey({ isHidden, isMediaLost }) }));
      })
    );
}

export function deleteEditedFind() {
  return dispatch =>
    dispatch(
      finishEditing(draft => {
        dispatch(commitFindDeletion(draft.id));
        dispatch(showMessage({ key: 'editor.deleted' }));
      })
    );
}
