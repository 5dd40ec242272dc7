import { createPhotoDataUri } from 'helpers/photos/create-photo-data-uri';
import { findsChanged } from 'redux-modules/events';
import { secretFindsLoaded, selectDamagedFindIds, selectIsLocked, selectSecretFinds } from 'redux-modules/secrets';
import { isEncryptedPath, readAttachmentFile } from 'storage/documents/attachment-files';
import { deleteStoredFind, storeFind } from 'storage/documents/find-storage';
import { readFind } from 'storage/finds/find-repository';

/** Updates the store after the find `findId` was stored as `storedFind`, or deleted when that is null. */
function publishFindChange(findId, storedFind) {
  return (dispatch, getState, { recentSecretPositions }) => {
    recentSecretPositions.delete(findId);
    if (storedFind?.isSecret) {
      recentSecretPositions.set(findId, { lat: storedFind.lat, lon: storedFind.lon });
    }
    const secretFinds = selectSecretFinds(getState());
    const otherFinds = secretFinds.filter(find => find.id !== findId);
    if (storedFind?.isSecret && !selectIsLocked(getState())) {
      dispatch(secretFindsLoaded({ finds: [storedFind, ...otherFinds] }));
    } else if (otherFinds.length < secretFinds.length) {
      dispatch(secretFindsLoaded({ finds: otherFinds }));
    }
    dispatch(findsChanged());
  };
}

/** Stores a valid find inside `mediaStore.runWrite`, and resolves to what was stored. */
export function commitFind(find, writeFile) {
  return async (dispatch, getState, dependencies) => {
    const storedFind = await storeFind(dependencies, find, writeFile);
    dispatch(publishFindChange(find.id, storedFind));
    return storedFind;
  };
}

/** Deletes a find inside `mediaStore.runWrite`. */
export function commitFindDeletion(findId) {
  return (dispatch, getState, dependencies) => {
    deleteStoredFind(dependencies, findId);
    dispatch(publishFindChange(findId, null));
  };
}

export function deleteDamagedFinds() {
  return (dispatch, getState, { mediaStore }) =>
    mediaStore.runWrite(() => {
      selectDamagedFindIds(getState()).forEach(findId => dispatch(commitFindDeletion(findId)));
      dispatch(secretFindsLoaded({ finds: selectSecretFinds(getState()), damagedFindIds: [] }));
    });
}

/** Resolves to the plaintext of an attachment: from the editor's cache when it is there, otherwise from its file. */
export function readAttachment(findId, { id, filePath }) {
  return async (dispatch, getState, dependencies) =>
    dependencies.draftSession.mediaCache.get(id) ?? readAttachmentFile(dependencies, findId, filePath);
}

/** Resolves to a URI for `Image`. An encrypted or unsaved photo becomes a data URI and never a plaintext file. */
export function loadPhotoUri(findId, photo) {
  return async (dispatch, getState, { draftSession, platform }) => {
    if (!draftSession.mediaCache.has(photo.id) && !isEncryptedPath(photo.filePath)) {
      return platform.files.getDisplayUri(photo.filePath);
    }
    return createPhotoDataUri(await dispatch(readAttachment(findId, photo)));
  };
}

/** Returns null for a secret find, which is only in the store and only while unlocked. */
export function loadOrdinaryFind(findId) {
  return (dispatch, getState, { database }) => readFind(database, findId);
}
