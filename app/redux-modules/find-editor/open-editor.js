import { SCREENS } from 'config/screens';
import { DamagedCiphertextError } from 'helpers/encryption/errors';
import { createDraft, createEmptyFind } from 'helpers/find-form/draft';
import { editorChanged, selectEditor, selectIsEditorOpen } from 'redux-modules/find-editor';
import { closeEditor, coverDraft, getCurrentDraft, persistDraft } from 'redux-modules/find-editor/draft';
import { selectCurrentPosition } from 'redux-modules/location';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectActiveTrack } from 'redux-modules/recording';
import { selectIsNearSecretFind } from 'redux-modules/secrets';
import { deleteDocument } from 'storage/documents/document-repository';
import { loadDraft } from 'storage/documents/draft-storage';
import { loadFind } from 'storage/documents/find-storage';
import { listRecentlySavedFinds } from 'storage/finds/find-repository';
import { VaultClosedError } from 'storage/secrets/vault';

const RECENT_FIND_COUNT = 40;

function readDraft(findId) {
  return async (dispatch, getState, dependencies) => {
    const storedDraft = await loadDraft(dependencies, findId).catch(error => {
      if (error instanceof DamagedCiphertextError) {
        // Left in place, it would block the editor of its find for good.
        deleteDocument(dependencies.database, 'draft', findId);
      }
      throw error;
    });
    if (storedDraft) {
      return storedDraft;
    }
    const find = await loadFind(dependencies, findId);
    return createDraft(find, { isNew: false, isAtSecretPlace: find.isSecret });
  };
}

/** Puts the open editor's draft into the store, or covers the editor when that needs an unlock. */
export function revealDraft() {
  return async (dispatch, getState, { draftSession }) => {
    const { findId } = selectEditor(getState());
    try {
      const draft = draftSession.coveredDraft ?? (await dispatch(readDraft(findId)));
      if (selectEditor(getState()).findId === findId) {
        draftSession.coveredDraft = null;
        dispatch(editorChanged({ draft, isCovered: false }));
        dispatch(coverDraft());
      }
    } catch (error) {
      if (!(error instanceof VaultClosedError)) {
        throw error;
      }
      dispatch(editorChanged({ isCovered: true }));
    }
  };
}

/** Shows the editor until it closes. A modified draft that was neither saved nor discarded stays on disk. */
function runEditor(findId, newDraft = null) {
  return async (dispatch, getState, { database, mediaStore, router }) => {
    if (selectIsEditorOpen(getState())) {
      return false;
    }
    dispatch(
      editorChanged({ findId, draft: newDraft, recentFinds: listRecentlySavedFinds(database, RECENT_FIND_COUNT) })
    );
    let isSaved = false;
    try {
      if (!newDraft) {
        await dispatch(revealDraft());
      }
      isSaved = Boolean(await router.pushScreen(SCREENS.findEditor));
    } catch (error) {
      dispatch(reportError(error));
    }
    if (selectEditor(getState()).findId === findId) {
      if (dispatch(getCurrentDraft())?.isModified) {
        await dispatch(persistDraft());
      }
      await mediaStore.runWrite(() => dispatch(closeEditor())).catch(error => dispatch(reportError(error)));
    }
    return isSaved;
  };
}

/** Opens the editor on a new find at `{ lat, lon, accuracyM?, trackId? }`. Resolves to whether it was saved. */
export function addFind(position) {
  return (dispatch, getState, { platform }) => {
    const trackId = selectActiveTrack(getState())?.id ?? position.trackId;
    const find = createEmptyFind({ ...position, trackId }, platform.clock.getWallTimeMs());
    return dispatch(
      runEditor(
        find.id,
        createDraft(find, { isNew: true, isAtSecretPlace: selectIsNearSecretFind(getState(), position) })
      )
    );
  };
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
