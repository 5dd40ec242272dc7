import { createPhotoDataUri } from 'helpers/photos/create-photo-data-uri';
import { readFind } from 'storage/finds/find-repository';

/** Returns the find, or null when it is deleted or hidden. */
export function loadFind(findId) {
  return (dispatch, getState, { database }) => readFind(database, findId);
}

/** Resolves to the plaintext of an attachment of a find, a draft or a waypoint. */
export function readAttachment(ownerId, attachment) {
  return (dispatch, getState, { journal }) => journal.readAttachment(ownerId, attachment);
}

/** Resolves to a URI for `Image`. An encrypted or unsaved photo becomes a data URI and never a plaintext file. */
export function loadPhotoUri(findId, photo) {
  return async (dispatch, getState, { journal, platform }) =>
    journal.hasPlaintextFile(photo)
      ? platform.files.getDisplayUri(photo.filePath)
      : createPhotoDataUri(await journal.readAttachment(findId, photo));
}
