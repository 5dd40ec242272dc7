import metadata from 'assets/models/species-classifier.json';
import { createInputTensor } from 'helpers/scanner/create-input-tensor';
import { rankCandidates } from 'helpers/scanner/rank-candidates';
import { selectIsEditing } from 'redux-modules/find-editor';
import { addPhoto, removeAttachment } from 'redux-modules/find-editor/attachments';
import { getCurrentDraft } from 'redux-modules/find-editor/draft';
import { selectSpeciesList } from 'redux-modules/species';

/** Resolves to the classifier's input for `photo`. Rejects if it is unreadable, or with `ImageTooSmallError`. */
export function createClassifierInput(photo) {
  return async (dispatch, getState, { platform }) =>
    createInputTensor(await platform.imageDecoder.decodePhoto(photo, metadata.inputSize), metadata.inputSize);
}

/**
 * Stores `photo` in the draft of `findId`, instead of the attachment `replacedId` if that is not null. Resolves to the
 * new attachment's id, or to null if the find has no free photo slot or its editor has closed.
 */
export function attachScannedPhoto(findId, photo, replacedId) {
  return async (dispatch, getState) => {
    if (!selectIsEditing(getState(), findId)) {
      return null;
    }
    if (replacedId) {
      dispatch(removeAttachment(replacedId));
    }
    const attachmentIndex = dispatch(getCurrentDraft()).attachments.length;
    const pendingWrite = dispatch(addPhoto(photo));
    const attachment = dispatch(getCurrentDraft()).attachments[attachmentIndex];
    await pendingWrite;
    return attachment?.id ?? null;
  };
}

/** Resolves to a `ScanResult`. Nothing enters the store, because the photo may belong to a secret find. */
export function classifyInput(input) {
  return async (dispatch, getState, { platform }) =>
    rankCandidates(await platform.classifier.computeLogits(input), selectSpeciesList(getState()), metadata);
}
