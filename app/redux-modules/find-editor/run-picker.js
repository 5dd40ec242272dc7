import {
  pickerClosed,
  pickerOpened,
  selectEditor,
  selectIsEditing,
  selectIsPickerOpen
} from 'redux-modules/find-editor';
import { lockDraft, persistDraft } from 'redux-modules/find-editor/draft';

const PICKER_TIMEOUT_MS = 5 * 60000;

/** Monotonic time stops while an Android phone sleeps and wall time can be set, so both are compared. */
const readClocks = clock => [clock.getMonotonicTimeMs(), clock.getWallTimeMs()];

/** Once a picker has been open for `PICKER_TIMEOUT_MS`, a new secret find is locked like any other. */
export function checkPickerTimeout() {
  return (dispatch, getState, { platform }) => {
    const { pickerStartTimesMs } = selectEditor(getState());
    const hasTimedOut = (timeMs, index) => Math.abs(timeMs - pickerStartTimesMs[index]) > PICKER_TIMEOUT_MS;
    if (pickerStartTimesMs && readClocks(platform.clock).some(hasTimedOut)) {
      dispatch(pickerClosed());
      dispatch(lockDraft());
    }
  };
}

/**
 * Runs `pick`, during which Android backgrounds the app and may kill it, and resolves to its result. `applyResult`
 * receives the result only while the same find is open, so that a secret find's photo never reaches another find.
 */
export function runPicker(pick, applyResult) {
  return async (dispatch, getState, { platform }) => {
    const { findId, isSaving } = selectEditor(getState());
    if (isSaving || selectIsPickerOpen(getState())) {
      return null;
    }
    dispatch(pickerOpened(readClocks(platform.clock)));
    try {
      await dispatch(persistDraft());
      const result = await pick();
      if (result && selectIsEditing(getState(), findId)) {
        await applyResult(result);
      }
      return result;
    } finally {
      if (selectIsEditing(getState(), findId)) {
        dispatch(checkPickerTimeout());
        dispatch(pickerClosed());
      }
    }
  };
}
