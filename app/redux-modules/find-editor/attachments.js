import { SCREENS } from 'config/screens';
import { listAttachments, MAX_PHOTO_COUNT } from 'helpers/find-form/draft';
import { editorChanged, selectEditor } from 'redux-modules/find-editor';
import { coverDraft, editDraft, getCurrentDraft, persistDraft } from 'redux-modules/find-editor/draft';
import { showMessage } from 'redux-modules/messages';

/** A new secret find that returns from a picker later than this is covered like any other. */
const PICKER_TIMEOUT_MS = 5 * 60000;

const countFreePhotoSlots = draft => MAX_PHOTO_COUNT - listAttachments(draft, 'photo').length;

/** Also works while the draft is covered: the camera and the recorder deliver after a lock. */
function addAttachment({ bytes, ...fields }) {
  return (dispatch, getState, { draftSession }) => {
    const draft = dispatch(getCurrentDraft());
    if (draft) {
      const attachment = { ...fields, id: crypto.randomUUID(), filePath: null, isUnsaved: true };
      draftSession.unsavedMedia.set(attachment.id, bytes);
      dispatch(editDraft({ attachments: [...draft.attachments, attachment] }));
    }
    return dispatch(persistDraft());
  };
}

function addPhoto({ bytes, width, height }) {
  return (dispatch, getState, { platform }) =>
    dispatch(addAttachment({ kind: 'photo', bytes, width, height, takenAt: platform.clock.getWallTimeMs() }));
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

/** Runs `operation`, during which Android backgrounds the app and may kill it. */
function runPicker(operation) {
  return async (dispatch, getState, { platform: { clock } }) => {
    if (selectEditor(getState()).isPickerOpen) {
      return undefined;
    }
    dispatch(editorChanged({ isPickerOpen: true }));
    await dispatch(persistDraft());
    // Monotonic time stops while an Android phone sleeps, so both clocks are compared.
    const readClocks = () => [clock.getMonotonicTimeMs(), clock.getWallTimeMs()];
    const startTimesMs = readClocks();
    try {
      return await operation();
    } finally {
      dispatch(editorChanged({ isPickerOpen: false }));
      if (readClocks().some((timeMs, index) => timeMs - startTimesMs[index] > PICKER_TIMEOUT_MS)) {
        dispatch(coverDraft());
      }
    }
  };
}

/** `source` is 'camera' or 'gallery'. Resolves to 'denied' when the camera may not be used. */
export function pickPhotos(source) {
  return (dispatch, getState, { platform }) =>
    dispatch(
      runPicker(async () => {
        if (source === 'camera' && (await platform.permissions.requestPermission('camera')) !== 'granted') {
          return 'denied';
        }
        try {
          const photos = await platform.imagePicker.pickPhotos({
            source,
            maxCount: countFreePhotoSlots(dispatch(getCurrentDraft()))
          });
          await Promise.all(photos.map(photo => dispatch(addPhoto(photo))));
        } catch {
          dispatch(showMessage({ key: 'editor.photoFailed' }));
        }
        return undefined;
      })
    );
}

export function pickSpecies() {
  return async (dispatch, getState, { router }) => {
    const species = await router.pushScreen(SCREENS.speciesPicker);
    if (species) {
      dispatch(editDraft({ ...species, scannerConfidence: null }));
    }
  };
}

/** Opens the scanner and applies its result: the photo, and the species with its confidence or a manual choice. */
export function scanSpecies() {
  return async (dispatch, getState, { router }) => {
    const { speciesId, scannerConfidence, photo, isManual } =
      (await dispatch(runPicker(() => router.pushScreen(SCREENS.scanner)))) ?? {};
    if (speciesId) {
      dispatch(editDraft({ speciesId, customSpeciesName: null, scannerConfidence }));
    }
    if (photo) {
      const hasFreeSlot = countFreePhotoSlots(dispatch(getCurrentDraft())) > 0;
      await dispatch(hasFreeSlot ? addPhoto(photo) : showMessage({ key: 'editor.photoLimit' }));
    }
    if (isManual) {
      await dispatch(pickSpecies());
    }
  };
}
