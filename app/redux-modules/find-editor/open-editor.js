import { SCREENS } from 'config/screens';
import { createDraft, createEmptyFind } from 'helpers/find-editor/draft';
import { isWithinSecretRadius } from 'helpers/secrets/is-within-secret-radius';
import { editorChanged, selectIsEditing, selectIsEditorOpen } from 'redux-modules/find-editor';
import { closeEditor, getCurrentDraft, persistDraft } from 'redux-modules/find-editor/draft';
import { restoreDraft } from 'redux-modules/find-editor/restore-draft';
import { selectCurrentPosition } from 'redux-modules/location';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectActiveTrack } from 'redux-modules/recording';
import { selectIsNearSecretFind } from 'redux-modules/secrets';
import { selectSelectedTrack } from 'redux-modules/tracks';
import { listRecentlySavedFinds } from 'storage/finds/find-repository';
import { listTrackPoints } from 'storage/tracks/track-points';

const RECENT_FIND_COUNT = 40;

/** Shows the editor until it closes. A modified draft that was neither saved nor discarded stays on disk. */
function runEditor(findId, newDraft = null) {
  return async (dispatch, getState, { database, mediaStore, router }) => {
    if (selectIsEditorOpen(getState())) {
      return false;
    }
    dispatch(
      editorChanged({ findId, draft: newDraft, recentFinds: listRecentlySavedFinds(database, RECENT_FIND_COUNT) })
    );
    let isSaved = false;
    try {
      if (!newDraft) {
        await dispatch(restoreDraft());
      }
      isSaved = Boolean(await router.pushScreen(SCREENS.findEditor));
    } catch (error) {
      dispatch(reportError(error));
    }
    if (selectIsEditing(getState(), findId)) {
      if (dispatch(getCurrentDraft())?.isModified) {
        await dispatch(persistDraft());
      }
      await mediaStore.runWrite(() => dispatch(closeEditor())).catch(error => dispatch(reportError(error)));
    }
    return isSaved;
  };
}

/** Returns the id of the track that is open on the map when it passes `position`, or null. */
function findSelectedTrackId(position) {
  return (dispatch, getState, { database }) => {
    const track = selectSelectedTrack(getState());
    return track && isWithinSecretRadius(position, listTrackPoints(database, track.id)) ? track.id : null;
  };
}

/** Opens the editor on a new find at `{ lat, lon, accuracyM?, trackId? }`. Resolves to whether it was saved. */
export function addFind(position) {
  return (dispatch, getState, { platform }) => {
    const trackId = selectActiveTrack(getState())?.id ?? position.trackId ?? dispatch(findSelectedTrackId(position));
    const find = createEmptyFind({ ...position, trackId }, platform.clock.getWallTimeMs());
    return dispatch(
      runEditor(
        find.id,
        createDraft(find, { isNew: true, isAtSecretPosition: selectIsNearSecretFind(getState(), position) })
      )
    );
  };
}

/** Opens the editor on a new find at the current position, or says that there is none. */
export function addFindHere() {
  return (dispatch, getState) => {
    const position = selectCurrentPosition(getState());
    return dispatch(position ? addFind(position) : showMessage({ key: 'location.noPosition' }));
  };
}

/** Opens the editor on a saved find, or on its stored draft when it has one. */
export function editFind(findId) {
  return runEditor(findId);
}
