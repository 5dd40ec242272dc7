import { createAction, createSlice } from '@reduxjs/toolkit';

const CLOSED_STATE = {
  findId: null,
  draft: null,
  isDraftLocked: false,
  // `[monotonic, wall]` while the camera, the gallery or the scanner is open.
  pickerStartTimesMs: null,
  isSaving: false
};

/** `draft` mirrors `journal.drafts` for the screen. While `isDraftLocked`, the editor is open but `draft` is null. */
export const findEditorSlice = createSlice({
  name: 'findEditor',
  initialState: CLOSED_STATE,
  reducers: {
    editorOpened: (state, { payload: findId }) => ({ ...CLOSED_STATE, findId }),
    draftPublished: (state, { payload: draft }) => ({ ...state, draft }),
    draftLocked: state => ({ ...state, draft: null, isDraftLocked: true }),
    draftUnlocked: state => ({ ...state, isDraftLocked: false }),
    pickerOpened: (state, { payload: pickerStartTimesMs }) => ({ ...state, pickerStartTimesMs }),
    pickerClosed: state => ({ ...state, pickerStartTimesMs: null }),
    saveStarted: state => ({ ...state, isSaving: true }),
    saveFailed: state => ({ ...state, isSaving: false }),
    editorClosed: () => CLOSED_STATE
  }
});

export const {
  editorOpened,
  draftPublished,
  draftLocked,
  draftUnlocked,
  pickerOpened,
  pickerClosed,
  saveStarted,
  saveFailed,
  editorClosed
} = findEditorSlice.actions;

/** Payload: `{ isSecrecyChanged }`. */
export const draftEdited = createAction('findEditor/draftEdited');

export const selectEditor = state => state.findEditor;
export const selectDraft = state => state.findEditor.draft;
export const selectIsDraftLocked = state => state.findEditor.isDraftLocked;
export const selectIsEditorOpen = state => state.findEditor.findId !== null;
export const selectIsEditing = (state, findId) => state.findEditor.findId === findId;
export const selectIsPickerOpen = state => state.findEditor.pickerStartTimesMs !== null;
