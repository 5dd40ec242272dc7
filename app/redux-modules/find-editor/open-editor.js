import { SCREENS } from 'config/screens';
import { getUtcOffsetMinutes } from 'helpers/dates/local-time';
import { createDraft } from 'helpers/find-editor/draft';
import { editorOpened, selectIsEditing, selectIsEditorOpen } from 'redux-modules/find-editor';
import { closeEditor, persistDraft } from 'redux-modules/find-editor/draft';
import { createNewFind } from 'redux-modules/find-editor/new-find';
import { restoreDraft } from 'redux-modules/find-editor/restore-draft';
import { selectCurrentPosition } from 'redux-modules/location';
import { reportError, showMessage } from 'redux-modules/messages';
import { checkSecrecy } from 'redux-modules/secrets';

/** Shows the editor until it closes. A modified draft that was neither saved nor discarded stays on disk. */
function runEditor(findId, newDraft = null) {
  return async (dispatch, getState, { journal, router }) => {
    if (selectIsEditorOpen(getState())) {
      return false;
    }
    dispatch(editorOpened(findId));
    let isSaved = false;
    try {
      if (newDraft) {
        journal.drafts.setDraft(newDraft);
        // Its position must survive a kill before the first edit.
        dispatch(persistDraft());
      } else {
        await dispatch(restoreDraft());
      }
      isSaved = Boolean(await router.pushScreen(SCREENS.findEditor));
    } catch (error) {
      dispatch(reportError(error));
    }
    if (selectIsEditing(getState(), findId)) {
      await dispatch(closeEditor());
    }
    return isSaved;
  };
}

/** Opens the editor on a new find at `{ lat, lon, accuracyM? }`. Resolves to whether it was saved. */
export function addFind(position, fields) {
  return dispatch => {
    const find = { ...dispatch(createNewFind(position)), ...fields };
    const isAtSecretPosition = dispatch(checkSecrecy(position));
    return dispatch(runEditor(find.id, createDraft(find, { isNew: true, isAtSecretPosition })));
  };
}

/** Opens the editor on a new find with the position, time and track of a promising mark, which saving dismisses. */
export function addFindFromMark({ id: markId, lat, lon, trackId, createdAt: foundAt }) {
  return addFind({ lat, lon }, { markId, trackId, foundAt, utcOffsetMinutes: getUtcOffsetMinutes(foundAt) });
}

/** Opens the editor on a new find at the current position, or says that there is none. */
export function addFindHere() {
  return (dispatch, getState) => {
    const position = selectCurrentPosition(getState());
    return dispatch(position ? addFind(position) : showMessage({ key: 'location.noPosition' }));
  };
}

/** Opens the editor on a saved find, or on its stored draft when it has one. */
export function editFind(findId) {
  return runEditor(findId);
}
