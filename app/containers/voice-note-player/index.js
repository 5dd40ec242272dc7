import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { VoiceNotePlayer } from 'components/voice-notes/voice-note-player';
import { playVoiceNote, selectPlayer, stopPlayer } from 'redux-modules/voice-notes';

/** `readBytes(voiceNote)` resolves to its plaintext audio. Unmounting stops the playback. */
export function VoiceNotePlayerContainer({ voiceNote, readBytes, onDelete }) {
  const dispatch = useDispatch();
  const player = useSelector(selectPlayer);
  const voiceNoteId = voiceNote.id;
  useEffect(() => () => dispatch(stopPlayer(voiceNoteId)), [dispatch, voiceNoteId]);
  return (
    <VoiceNotePlayer
      voiceNote={voiceNote}
      positionMs={player?.voiceNoteId === voiceNoteId ? player.positionMs : null}
      onPlay={() => dispatch(playVoiceNote(voiceNoteId, () => readBytes(voiceNote)))}
      onStop={() => dispatch(stopPlayer(voiceNoteId))}
      onDelete={onDelete}
    />
  );
}
