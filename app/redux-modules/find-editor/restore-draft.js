import { DamagedCiphertextError } from 'helpers/encryption/errors';
import { createDraft } from 'helpers/find-editor/draft';
import { editorChanged, selectEditor, selectIsEditing } from 'redux-modules/find-editor';
import { coverDraft } from 'redux-modules/find-editor/cover';
import { deleteDocument } from 'storage/documents/document-repository';
import { loadDraft } from 'storage/documents/draft-storage';
import { loadFind } from 'storage/documents/find-storage';
import { VaultClosedError } from 'storage/secrets/vault';

function readDraft(findId) {
  return async (dispatch, getState, dependencies) => {
    const storedDraft = await loadDraft(dependencies, findId).catch(error => {
      if (error instanceof DamagedCiphertextError) {
        // A damaged draft row would otherwise block the editor of `findId` permanently.
        deleteDocument(dependencies.database, 'draft', findId);
      }
      throw error;
    });
    if (storedDraft) {
      return storedDraft;
    }
    const find = await loadFind(dependencies, findId);
    return createDraft(find, { isNew: false, isAtSecretPosition: find.isSecret });
  };
}

/** Puts the open editor's draft into the store, or covers the editor when that needs an unlock. */
export function restoreDraft() {
  return async (dispatch, getState, { draftSession }) => {
    const { findId } = selectEditor(getState());
    try {
      const draft = draftSession.coveredDraft ?? (await dispatch(readDraft(findId)));
      if (selectIsEditing(getState(), findId)) {
        draftSession.coveredDraft = null;
        dispatch(editorChanged({ draft, isCovered: false }));
        dispatch(coverDraft());
      }
    } catch (error) {
      if (!(error instanceof VaultClosedError)) {
        throw error;
      }
      if (selectIsEditing(getState(), findId)) {
        dispatch(editorChanged({ isCovered: true }));
      }
    }
  };
}
