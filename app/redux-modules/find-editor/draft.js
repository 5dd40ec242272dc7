import { draftEdited, editorChanged, editorClosed, selectDraft } from 'redux-modules/find-editor';
import { reportError, showMessage } from 'redux-modules/messages';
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
      .filter(({ id, filePath }) => filePath || draftSession.mediaCache.has(id));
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

export function loadStoredDrafts() {
  return (dispatch, getState, { database }) => dispatch(editorChanged({ storedDrafts: listDrafts(database) }));
}

/** Drops the editor's state from memory. Call it inside `mediaStore.runWrite`, so that no draft write is in progress. */
export function closeEditor() {
  return (dispatch, getState, { draftSession }) => {
    draftSession.coveredDraft = null;
    draftSession.mediaCache.clear();
    dispatch(editorClosed());
    dispatch(loadStoredDrafts());
  };
}

/** Deletes the draft and closes the editor. A covered draft with edits is kept: discarding them needs an unlock. */
export function discardDraft() {
  return (dispatch, getState, { database, draftSession, mediaStore }) =>
    mediaStore
      .runWrite(() => {
        const draft = dispatch(getCurrentDraft());
        if (draft && !draftSession.coveredDraft?.isModified) {
          deleteDocument(database, 'draft', draft.id);
          dispatch(closeEditor());
        }
      })
      .catch(error => dispatch(reportError(error)));
}
