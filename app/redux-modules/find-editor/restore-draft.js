import { createDraft } from 'helpers/find-editor/draft';
import { draftLocked, draftUnlocked, selectEditor, selectIsEditing } from 'redux-modules/find-editor';
import { lockDraft } from 'redux-modules/find-editor/draft';
import { showMessage } from 'redux-modules/messages';
import { readFind } from 'storage/finds/find-repository';
import { VaultClosedError } from 'storage/secrets/vault';

function readDraft(findId) {
  return async (dispatch, getState, { database, journal }) => {
    const storedDraft = await journal.drafts.loadDraft(findId);
    if (storedDraft) {
      const { unstoredAttachmentCount, ...draft } = storedDraft;
      if (unstoredAttachmentCount > 0) {
        dispatch(showMessage({ key: 'editor.attachmentLost' }));
      }
      return draft;
    }
    const find = readFind(database, findId) ?? (await journal.loadDocument('find', findId));
    return createDraft(find, { isNew: false, isAtSecretPosition: find.isSecret });
  };
}

/** Shows the open editor's draft, or locks the editor when that needs an unlock. */
export function restoreDraft() {
  return async (dispatch, getState, { journal }) => {
    const { findId } = selectEditor(getState());
    try {
      const draft = journal.drafts.getDraft() ?? (await dispatch(readDraft(findId)));
      if (selectIsEditing(getState(), findId)) {
        dispatch(draftUnlocked());
        journal.drafts.setDraft(draft);
        dispatch(lockDraft());
      }
    } catch (error) {
      if (!(error instanceof VaultClosedError)) {
        throw error;
      }
      if (selectIsEditing(getState(), findId)) {
        dispatch(draftLocked());
      }
    }
  };
}
