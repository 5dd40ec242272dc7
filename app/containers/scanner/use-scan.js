import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createPhotoDataUri } from 'helpers/photos/create-photo-data-uri';
import { ImageTooSmallError } from 'helpers/scanner/create-input-tensor';
import { useAsyncAction } from 'hooks/use-async-action';
import { classifyInput, createClassifierInput } from 'redux-modules/scanner';

/**
 * Keeps one scan in component state. `scan` is null or `{ photo, photoUri, input }`; once the classifier has run it
 * also has `result` and `selectedCandidate`, or `hasFailed`. `photoError` is null, 'tooSmall' or 'unreadable'.
 */
export function useScan() {
  const dispatch = useDispatch();
  const [scan, setScan] = useState(null);
  const [photoError, setPhotoError] = useState(null);
  const [runAction, isBusy] = useAsyncAction(error =>
    setPhotoError(error instanceof ImageTooSmallError ? 'tooSmall' : 'unreadable')
  );

  async function classifyScan({ hasFailed, ...pendingScan }) {
    setScan(pendingScan);
    try {
      const result = await dispatch(classifyInput(pendingScan.input));
      setScan({ ...pendingScan, result, selectedCandidate: result.candidates[0] });
    } catch (error) {
      console.error(error);
      setScan({ ...pendingScan, hasFailed: true });
    }
  }

  /** `getPhoto` resolves to a photo, or to undefined when the user cancels. */
  async function scanPhoto(getPhoto) {
    setPhotoError(null);
    const photo = await getPhoto();
    if (photo) {
      const input = await dispatch(createClassifierInput(photo));
      await classifyScan({ photo, photoUri: createPhotoDataUri(photo.bytes), input });
    }
  }

  return {
    scan,
    photoError,
    isBusy,
    startScan: getPhoto => runAction(() => scanPhoto(getPhoto)),
    retryScan: () => runAction(() => classifyScan(scan)),
    selectCandidate: selectedCandidate => setScan({ ...scan, selectedCandidate }),
    discardScan: () => setScan(null)
  };
}
