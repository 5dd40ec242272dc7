import { selectCurrentPosition } from 'redux-modules/location';
import { followPosition } from 'redux-modules/map';
import { reportError, showMessage } from 'redux-modules/messages';
import { checkSecrecy, selectIsLocked } from 'redux-modules/secrets';
import { recordVoiceNote } from 'redux-modules/voice-notes';
import { createWaypoint } from 'redux-modules/waypoints';
import { isStorageFullError } from 'storage/errors';
import { readWaypoint } from 'storage/waypoints';

export const MAP_VOICE_OWNER_ID = 'map';

/** Resolves to the result of `recordVoiceNote`, which has no `bytes` when the storage is full. */
function recordAudio() {
  return dispatch =>
    dispatch(recordVoiceNote(MAP_VOICE_OWNER_ID)).catch(error =>
      isStorageFullError(error) ? {} : Promise.reject(error)
    );
}

/** Records a voice note and saves it on a new waypoint at `position`. With storage full, only the waypoint is saved. */
export function recordVoiceWaypoint(position) {
  return async (dispatch, getState, { platform }) => {
    // Evaluated now, because the journal may lock before the recording ends.
    const isAtSecretPosition = dispatch(checkSecrecy(position));
    try {
      const recording = await dispatch(recordAudio());
      if (!recording) {
        return;
      }
      const { bytes, durationSec, stopReason } = recording;
      const createdAt = platform.clock.getWallTimeMs();
      const voiceNote = { id: crypto.randomUUID(), kind: 'voice', durationSec, createdAt, isUnsaved: true };
      const attachments = bytes ? [{ ...voiceNote, readBytes: async () => bytes }] : [];
      const fields = { kind: 'voice', position, isAtSecretPosition };
      // The audio file may have taken the space that the rows need; the failed write has deleted it again.
      const waypoint = await dispatch(createWaypoint({ ...fields, attachments })).catch(error =>
        isStorageFullError(error) ? dispatch(createWaypoint(fields)) : Promise.reject(error)
      );
      if (waypoint.attachments.length === 0) {
        dispatch(showMessage({ key: 'voiceNotes.savedWithoutAudio' }));
      } else if (stopReason === 'manual') {
        // The voice recorder has already shown the message of any other stop reason.
        const isHidden = waypoint.isSecret && selectIsLocked(getState());
        dispatch(showMessage({ key: isHidden ? 'voiceNotes.savedHidden' : 'voiceNotes.savedOnMap' }));
      }
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}

/** Records a voice waypoint at the current position and moves the camera there, or says that there is no position. */
export function recordVoiceWaypointHere() {
  return (dispatch, getState) => {
    const position = selectCurrentPosition(getState());
    if (!position) {
      return dispatch(showMessage({ key: 'location.noPosition' }));
    }
    dispatch(followPosition());
    return dispatch(recordVoiceWaypoint(position));
  };
}

/** Returns the voice note of a waypoint, or null. */
export function loadWaypointVoiceNote(waypointId) {
  return (dispatch, getState, { database }) => readWaypoint(database, waypointId)?.attachments[0] ?? null;
}
