import metadata from 'assets/models/species-classifier.json';
import { createInputTensor } from 'helpers/scanner/create-input-tensor';
import { rankCandidates } from 'helpers/scanner/rank-candidates';
import { selectSpeciesList } from 'redux-modules/species';

/** Resolves to the classifier's input for `photo`. Rejects if it is unreadable, or with `ImageTooSmallError`. */
export function createClassifierInput(photo) {
  return async (dispatch, getState, { platform }) =>
    createInputTensor(await platform.imageDecoder.decodePhoto(photo, metadata.inputSize), metadata.inputSize);
}

/** Resolves to a `ScanResult`. Nothing enters the store, because the photo may belong to a secret find. */
export function classifyInput(input) {
  return async (dispatch, getState, { platform }) =>
    rankCandidates(await platform.classifier.computeLogits(input), selectSpeciesList(getState()), metadata);
}
