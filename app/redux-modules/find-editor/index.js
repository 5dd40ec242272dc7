import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getSpeciesValue } from 'helpers/finds/find-filters';
import { selectIsLocked, selectSecretFinds } from 'redux-modules/secrets';

const RECENT_SPECIES_COUNT = 3;

const CLOSED_STATE = {
  findId: null,
  draft: null,
  isCovered: false,
  // `[monotonic, wall]` while the camera, the gallery or the scanner is open.
  pickerStartTimesMs: null,
  isSaving: false,
  recentFinds: []
};

/** While `isCovered`, the editor is open on `findId` but its secret draft is out of the store. */
export const findEditorSlice = createSlice({
  name: 'findEditor',
  initialState: { ...CLOSED_STATE, storedDrafts: [] },
  reducers: {
    editorChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
    draftEdited: (state, { payload: draft }) => ({ ...state, draft }),
    editorClosed: state => ({ ...state, ...CLOSED_STATE })
  }
});

export const { editorChanged, draftEdited, editorClosed } = findEditorSlice.actions;

export const selectEditor = state => state.findEditor;
export const selectDraft = state => state.findEditor.draft;
export const selectIsEditorOpen = state => state.findEditor.findId !== null;
export const selectIsEditing = (state, findId) => state.findEditor.findId === findId;
export const selectIsPickerOpen = state => state.findEditor.pickerStartTimesMs !== null;

/** Returns the identifier of a find whose stored draft can be opened now, or undefined. */
export const selectResumableDraftId = state =>
  state.findEditor.storedDrafts.find(draft => !(draft.isEncrypted && selectIsLocked(state)))?.findId;

/** Returns `{ speciesId, customSpeciesName }` of the most recently saved visible finds, without repeats. */
export const selectRecentSpecies = createSelector(
  [state => state.findEditor.recentFinds, selectSecretFinds],
  (ordinaryFinds, secretFinds) => {
    const entries = [...ordinaryFinds, ...secretFinds]
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .map(({ speciesId, customSpeciesName }) => [
        getSpeciesValue({ speciesId, customSpeciesName }),
        { speciesId, customSpeciesName }
      ]);
    return [...new Map(entries).values()].slice(0, RECENT_SPECIES_COUNT);
  }
);
