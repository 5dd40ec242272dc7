import { waypointsChanged } from 'redux-modules/events';
import { selectCurrentPosition } from 'redux-modules/location';
import { followPosition } from 'redux-modules/map';
import { reportError, showMessage } from 'redux-modules/messages';
import { checkWaypointSecrecy, selectIsLocked } from 'redux-modules/secrets';
import { recordVoiceNote } from 'redux-modules/voice-notes';
import { createWaypoint } from 'redux-modules/waypoints';
import { isStorageFullError } from 'storage/errors';
import { AUDIO_EXTENSION } from 'storage/voice-notes/audio-cache';
import { insertWaypointVoiceNote, readWaypointVoiceNote } from 'storage/voice-notes/waypoint-voice-notes';

export const MAP_RECORDER_OWNER_ID = 'map';

/** `audioFile` is `{ filePath, durationSec }`, or null for a waypoint without audio. */
function insertVoiceWaypoint(waypointFields, audioFile) {
  return (dispatch, getState, { database }) => {
    database.runTransaction(() => {
      const { id: waypointId, createdAt } = dispatch(createWaypoint({ kind: 'voice', ...waypointFields }));
      if (audioFile) {
        insertWaypointVoiceNote(database, { waypointId, createdAt, ...audioFile });
      }
    });
    dispatch(waypointsChanged());
  };
}

function recordAndInsertWaypoint(waypointFields) {
  return async (dispatch, getState, { mediaStore }) => {
    try {
      const recording = await dispatch(recordVoiceNote(MAP_RECORDER_OWNER_ID));
      if (!recording) {
        return;
      }
      await mediaStore.runWrite(async writeFile => {
        const filePath = await writeFile(recording.bytes, AUDIO_EXTENSION);
        dispatch(insertVoiceWaypoint(waypointFields, { filePath, durationSec: recording.durationSec }));
      });
      // The recorder has already shown the message of any other stop reason.
      if (recording.stopReason === 'manual') {
        const isHidden = waypointFields.isNearSecretFind && selectIsLocked(getState());
        dispatch(showMessage({ key: isHidden ? 'voiceNotes.savedHidden' : 'voiceNotes.savedOnMap' }));
      }
    } catch (error) {
      if (!isStorageFullError(error)) {
        throw error;
      }
      dispatch(insertVoiceWaypoint(waypointFields, null));
      dispatch(showMessage({ key: 'voiceNotes.savedWithoutAudio' }));
    }
  };
}

/** Records a voice note and saves it on a new waypoint at `position`. With storage full, only the waypoint is saved. */
export function recordVoiceWaypoint(position) {
  return dispatch => {
    // Evaluated now, because a lock that ends the recording also removes the secret finds from the store.
    const isNearSecretFind = dispatch(checkWaypointSecrecy(position));
    return dispatch(recordAndInsertWaypoint({ position, isNearSecretFind })).catch(error =>
      dispatch(reportError(error))
    );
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
  return (dispatch, getState, { database }) => readWaypointVoiceNote(database, waypointId);
}

export function readWaypointAudio({ filePath }) {
  return (dispatch, getState, { platform }) => platform.files.readFile(filePath);
}
