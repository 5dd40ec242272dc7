import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { VoiceWaypointSheet } from 'components/voice-notes/voice-waypoint-sheet';
import { GoHereContainer } from 'containers/guidance/go-here';
import { VoiceNotePlayerContainer } from 'containers/voice-note-player';
import { readAttachment } from 'redux-modules/find-records';
import { loadWaypointVoiceNote } from 'redux-modules/voice-notes/voice-waypoints';
import { deleteWaypoint } from 'redux-modules/waypoints';

export function VoiceWaypointSheetContainer({ waypoint, onDismiss }) {
  const dispatch = useDispatch();
  const voiceNote = useMemo(() => dispatch(loadWaypointVoiceNote(waypoint.id)), [dispatch, waypoint.id]);

  function deleteAndDismiss() {
    onDismiss();
    dispatch(deleteWaypoint(waypoint.id));
  }

  const player = voiceNote && (
    <VoiceNotePlayerContainer
      voiceNote={voiceNote}
      readBytes={() => dispatch(readAttachment(waypoint.id, voiceNote))}
    />
  );
  return (
    <VoiceWaypointSheet
      waypoint={waypoint}
      player={player}
      tray={<GoHereContainer target={{ lat: waypoint.lat, lon: waypoint.lon, waypointId: waypoint.id }} />}
      onDelete={deleteAndDismiss}
      onDismiss={onDismiss}
    />
  );
}
