import { SCREENS } from 'config/screens';
import { getSpeciesValue } from 'helpers/finds/find-filters';
import { COMMON_SPECIES_IDS } from 'helpers/species/common-species';
import { UNKNOWN_SPECIES } from 'helpers/species/find-species';
import { editDraft } from 'redux-modules/find-editor/draft';
import { getWalkStartMs } from 'redux-modules/find-editor/new-find';
import { runPicker } from 'redux-modules/find-editor/run-picker';
import { listOwnSpecies } from 'storage/finds/find-totals';

const SPECIES_CHOICE_COUNT = 6;

/** Returns the editor's one-tap species. Neither this walk's finds nor a lock changes them, so they keep their order. */
export function listSpeciesChoices() {
  return (dispatch, getState, { database }) => {
    const choices = [
      ...listOwnSpecies(database, { isSecret: false, timeRange: [0, dispatch(getWalkStartMs()) - 1] }),
      ...COMMON_SPECIES_IDS.map(speciesId => ({ speciesId, customSpeciesName: null }))
    ].filter(choice => choice.speciesId !== UNKNOWN_SPECIES.speciesId);
    return [...new Map(choices.map(choice => [getSpeciesValue(choice), choice])).values()].slice(
      0,
      SPECIES_CHOICE_COUNT
    );
  };
}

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

/** Opens the scanner and applies its result: the species with its confidence or a manual choice. */
export function scanSpecies() {
  return async (dispatch, getState, { router }) => {
    const applyScan = scan => scan.speciesId && dispatch(setSpecies(scan));
    const scan = await dispatch(runPicker(() => router.pushScreen(SCREENS.scanner), applyScan));
    if (scan?.isManual) {
      await dispatch(pickSpecies());
    }
  };
}
