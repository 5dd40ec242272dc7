import { SCREENS } from 'config/screens';
import { addPhoto } from 'redux-modules/find-editor/attachments';
import { editDraft } from 'redux-modules/find-editor/draft';
import { runPicker } from 'redux-modules/find-editor/run-picker';

/** Sets either `speciesId` or `customSpeciesName`. Only the scanner passes `scannerConfidence`. */
export function setSpecies({ speciesId, customSpeciesName = null, scannerConfidence = null }) {
  return editDraft({ speciesId, customSpeciesName, scannerConfidence });
}

export function pickSpecies() {
  return async (dispatch, getState, { router }) => {
    const choice = await router.pushScreen(SCREENS.speciesPicker);
    if (choice) {
      dispatch(setSpecies(choice));
    }
  };
}

/** Opens the scanner and applies its result: the photo, and the species with its confidence or a manual choice. */
export function scanSpecies() {
  return async (dispatch, getState, { router }) => {
    function applyScan(scan) {
      if (scan.speciesId) {
        dispatch(setSpecies(scan));
      }
      return scan.photo && dispatch(addPhoto(scan.photo));
    }

    const scan = await dispatch(runPicker(() => router.pushScreen(SCREENS.scanner), applyScan));
    if (scan?.isManual) {
      await dispatch(pickSpecies());
    }
  };
}
