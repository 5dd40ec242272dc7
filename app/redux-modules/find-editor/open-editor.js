import { SCREENS } from 'config/screens';
import { selectCurrentPosition } from 'redux-modules/location';
import { showMessage } from 'redux-modules/messages';

/** Opens the editor on a new find at `position`. Resolves to whether it was saved. */
export function addFind(position) {
  return (dispatch, getState, { router }) => router.pushScreen(SCREENS.findEditor, { position });
}

/** Opens the editor on a new find at the current position, or says that there is none. */
export function addFindHere() {
  return (dispatch, getState) => {
    const position = selectCurrentPosition(getState());
    return dispatch(position ? addFind(position) : showMessage({ key: 'location.noPosition' }));
  };
}

export function editFind(findId) {
  return (dispatch, getState, { router }) => router.pushScreen(SCREENS.findEditor, { findId });
}
