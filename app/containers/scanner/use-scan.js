import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { createPhotoDataUri } from 'helpers/photos/create-photo-data-uri';
import { ImageTooSmallError } from 'helpers/scanner/create-input-tensor';
import { useAsyncAction } from 'hooks/use-async-action';
import { readAttachment } from 'redux-modules/find-records';
import { attachScannedPhoto, classifyInput, createClassifierInput } from 'redux-modules/scanner';

/**
 * Keeps one scan for the open find `findId` in component state. `scan` is null or `{ photoUri, input }`; once the
 * classifier has run it also has `result` and `selectedCandidate`, or `hasFailed`. `photoError` is null, 'tooSmall' or
 * 'unreadable'.
 */
export function useScan(findId) {
  const dispatch = useDispatch();
  const addedPhotoIdRef = useRef(null);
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

  /** `getPhoto` resolves to a photo, which has an `id` if it is attached, or to undefined when the user cancels. */
  async function scanPhoto(getPhoto) {
    setPhotoError(null);
    const photo = await getPhoto();
    if (photo) {
      const input = await dispatch(createClassifierInput(photo));
      if (!photo.id) {
        // Awaited, because loading the model is when the system is likeliest to kill the app for memory.
        addedPhotoIdRef.current = await dispatch(attachScannedPhoto(findId, photo, addedPhotoIdRef.current));
      }
      await classifyScan({ photoUri: createPhotoDataUri(photo.bytes), input });
    }
  }

  const startScan = getPhoto => runAction(() => scanPhoto(getPhoto));

  return {
    scan,
    photoError,
    isBusy,
    startScan,
    scanAttachedPhoto: photo =>
      startScan(async () => ({ ...photo, bytes: await dispatch(readAttachment(findId, photo)) })),
    retryScan: () => runAction(() => classifyScan(scan)),
    selectCandidate: selectedCandidate => setScan({ ...scan, selectedCandidate }),
    discardScan: () => setScan(null)
  };
}
