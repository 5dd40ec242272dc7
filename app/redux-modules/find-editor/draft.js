import { isDraftSecret } from 'helpers/find-form/draft';
import { draftEdited, editorChanged, editorClosed, selectDraft, selectEditor } from 'redux-modules/find-editor';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectIsLocked } from 'redux-modules/secrets';
import { deleteDocument, listDrafts } from 'storage/documents/document-repository';
import { storeDraft } from 'storage/documents/draft-storage';

/** Returns the open draft, also while it is covered, or null. */
export function getCurrentDraft() {
  return (dispatch, getState, { draftSession }) => draftSession.coveredDraft ?? selectDraft(getState());
}

function replaceDraft(draft, createAction) {
  return (dispatch, getState, { draftSession }) => {
    if (draftSession.coveredDraft) {
      draftSession.coveredDraft = draft;
    } else {
      dispatch(createAction(draft));
    }
  };
}

/** Applies a user's edit. `changes` holds find fields, and `texts` with the typed fields that changed. */
export function editDraft(changes) {
  return dispatch => {
    const draft = dispatch(getCurrentDraft());
    if (draft) {
      dispatch(
        replaceDraft(
          { ...draft, ...changes, texts: { ...draft.texts, ...changes.texts }, isModified: true },
          draftEdited
        )
      );
    }
  };
}

/** Points the open draft's attachments at their new files. The first entry of `storedAttachments` for an id wins. */
export function updateAttachmentFiles(storedAttachments) {
  return (dispatch, getState, { draftSession }) => {
    const draft = dispatch(getCurrentDraft());
    if (!draft) {
      return;
    }
    const attachments = draft.attachments
      .map(attachment => storedAttachments.find(({ id }) => id === attachment.id) ?? attachment)
      .filter(({ id, filePath }) => filePath || draftSession.unsavedMedia.has(id));
    dispatch(replaceDraft({ ...draft, attachments }, updatedDraft => editorChanged({ draft: updatedDraft })));
    if (attachments.length < draft.attachments.length) {
      dispatch(showMessage({ key: 'errors.storageFull' }));
    }
  };
}

/** Writes the open draft to disk, so that it survives a kill. A failure is reported and leaves it in memory. */
export function persistDraft() {
  return (dispatch, getState, dependencies) =>
    dependencies.mediaStore
      .runWrite(async writeFile => {
        // Read inside the queue: a save or a discard ahead of this call has closed the editor by now.
        const draft = dispatch(getCurrentDraft());
        if (draft) {
          const storedAttachments = await storeDraft(dependencies, draft, writeFile);
          const unwrittenAttachments = draft.attachments.map(attachment => ({ ...attachment, filePath: null }));
          dispatch(updateAttachmentFiles([...storedAttachments, ...unwrittenAttachments]));
        }
      })
      .catch(error => dispatch(reportError(error)));
}

/** While locked, moves a secret draft out of the store. A new find stays while the app's own picker is open. */
export function coverDraft() {
  return (dispatch, getState, { draftSession }) => {
    const { draft, isPickerOpen } = selectEditor(getState());
    if (draft && selectIsLocked(getState()) && isDraftSecret(draft) && !(draft.isNew && isPickerOpen)) {
      draftSession.coveredDraft = draft;
      dispatch(editorChanged({ draft: null, isCovered: true }));
    }
  };
}

export function loadStoredDrafts() {
  return (dispatch, getState, { database }) => dispatch(editorChanged({ storedDrafts: listDrafts(database) }));
}

/** Drops the editor's state from memory. Call it inside `mediaStore.runWrite`, so that no draft write is in progress. */
export function closeEditor() {
  return (dispatch, getState, { draftSession }) => {
    draftSession.coveredDraft = null;
    draftSession.unsavedMedia.clear();
    dispatch(editorClosed());
    dispatch(loadStoredDrafts());
  };
}

/** Deletes the draft and closes the editor. A covered draft is kept, because discarding it needs an unlock. */
export function discardDraft() {
  return (dispatch, getState, { database, mediaStore }) =>
    mediaStore
      .runWrite(() => {
        const draft = selectDraft(getState());
        if (draft) {
          deleteDocument(database, 'draft', draft.id);
          dispatch(closeEditor());
        }
      })
      .catch(error => dispatch(reportError(error)));
}
