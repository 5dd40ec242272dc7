import { listAttachments, MAX_PHOTO_COUNT } from 'helpers/find-editor/draft';
import { editDraft, getCurrentDraft, persistDraft } from 'redux-modules/find-editor/draft';
import { runPicker } from 'redux-modules/find-editor/run-picker';
import { showMessage } from 'redux-modules/messages';

const countFreePhotoSlots = draft => MAX_PHOTO_COUNT - listAttachments(draft, 'photo').length;

/** Also works while the draft is locked: the camera and the voice recorder deliver after a lock. */
function addAttachment(fields) {
  return (dispatch, getState, { journal }) => {
    const draft = dispatch(getCurrentDraft());
    if (draft) {
      dispatch(editDraft({ attachments: [...draft.attachments, journal.drafts.createAttachment(fields)] }));
    }
    return dispatch(persistDraft());
  };
}

/** Adds a photo, or says that the find has `MAX_PHOTO_COUNT` already. */
export function addPhoto({ bytes, width, height }) {
  return (dispatch, getState, { platform }) =>
    dispatch(
      countFreePhotoSlots(dispatch(getCurrentDraft())) > 0
        ? addAttachment({ kind: 'photo', bytes, width, height, takenAt: platform.clock.getWallTimeMs() })
        : showMessage({ key: 'editor.photoLimit' })
    );
}

export function addVoiceNote({ bytes, durationSec }) {
  return (dispatch, getState, { platform }) =>
    dispatch(addAttachment({ kind: 'voice', bytes, durationSec, createdAt: platform.clock.getWallTimeMs() }));
}

export function removeAttachment(attachmentId) {
  return dispatch =>
    dispatch(
      editDraft({ attachments: dispatch(getCurrentDraft()).attachments.filter(({ id }) => id !== attachmentId) })
    );
}

/** `source` is 'camera' or 'gallery'. Resolves to `{ photos, isCameraDenied }`, or to null on failure. */
export function pickPhotos(source) {
  return async (dispatch, getState, { platform }) => {
    const maxCount = countFreePhotoSlots(dispatch(getCurrentDraft()));

    async function requestPhotos() {
      const isCameraDenied =
        source === 'camera' && (await platform.permissions.requestPermission('camera')) !== 'granted';
      return {
        isCameraDenied,
        photos: isCameraDenied ? [] : await platform.imagePicker.pickPhotos({ source, maxCount })
      };
    }

    /** The picker returns null in place of a photo that it cannot decode. */
    async function addPickedPhotos({ photos }) {
      await Promise.all(photos.filter(Boolean).map(photo => dispatch(addPhoto(photo))));
      if (photos.includes(null)) {
        dispatch(showMessage({ key: photos.some(Boolean) ? 'editor.somePhotosFailed' : 'editor.photoFailed' }));
      }
    }

    try {
      return await dispatch(runPicker(requestPhotos, addPickedPhotos));
    } catch {
      dispatch(showMessage({ key: 'editor.photoFailed' }));
      return null;
    }
  };
}
