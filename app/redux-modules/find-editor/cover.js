import { isDraftSecret } from 'helpers/find-editor/draft';
import { secretsLocked } from 'redux-modules/events';
import { editorChanged, selectDraft, selectIsPickerOpen } from 'redux-modules/find-editor';
import { selectIsLocked } from 'redux-modules/secrets';

/** A new find stays in the store while the app's own picker is open, so that it can be saved without an unlock. */
function selectShouldCoverDraft(state) {
  const draft = selectDraft(state);
  return draft && selectIsLocked(state) && isDraftSecret(draft) && !(draft.isNew && selectIsPickerOpen(state));
}

/** While locked, moves a secret draft out of the store. */
export function coverDraft() {
  return (dispatch, getState, { draftSession }) => {
    if (selectShouldCoverDraft(getState())) {
      draftSession.coveredDraft = selectDraft(getState());
      dispatch(editorChanged({ draft: null, isCovered: true }));
    }
  };
}

/** Covers a secret draft that was written while locked. It repeats the lock, because the map may still be on the find. */
export function lockDraft() {
  return (dispatch, getState) => {
    if (selectShouldCoverDraft(getState())) {
      dispatch(secretsLocked());
    }
  };
}
