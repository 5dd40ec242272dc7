import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from 'components/common/button';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { Section } from 'components/common/section';
import { VoiceNotePlayerContainer } from 'containers/voice-note-player';
import { VoiceRecorderContainer } from 'containers/voice-recorder';
import { reportError } from 'redux-modules/messages';
import { recordVoiceNote } from 'redux-modules/voice-notes';

const VOICE_OWNER_ID = 'findEditor';

/**
 * The find editor's section of `voiceNotes`, each `{ id, durationSec, createdAt }`. `onAdd({ bytes, durationSec })`
 * is called even when a lock has unmounted the field during the recording.
 */
export function VoiceNotesFieldContainer({ voiceNotes, readBytes, onAdd, onRemove, onRecordingChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRecordingRef = useRef(false);
  const [voiceNoteToRemove, setVoiceNoteToRemove] = useState(null);

  function setIsRecording(isRecording) {
    isRecordingRef.current = isRecording;
    onRecordingChange(isRecording);
  }

  async function addVoiceNote() {
    Keyboard.dismiss();
    setIsRecording(true);
    try {
      const recording = await dispatch(recordVoiceNote(VOICE_OWNER_ID));
      if (recording) {
        await onAdd({ bytes: recording.bytes, durationSec: recording.durationSec });
      }
    } catch (error) {
      dispatch(reportError(error));
    }
    setIsRecording(false);
  }

  function removeVoiceNote() {
    setVoiceNoteToRemove(null);
    onRemove(voiceNoteToRemove);
  }

  return (
    <Section title={t('voiceNotes.fieldTitle')} isPadded>
      {voiceNotes.map(voiceNote => (
        <VoiceNotePlayerContainer
          key={voiceNote.id}
          voiceNote={voiceNote}
          readBytes={readBytes}
          onDelete={() => setVoiceNoteToRemove(voiceNote)}
        />
      ))}
      <Button
        variant="secondary"
        icon="microphone"
        label={t('voiceNotes.record')}
        onPress={() => !isRecordingRef.current && addVoiceNote()}
      />
      <VoiceRecorderContainer ownerId={VOICE_OWNER_ID} />
      {voiceNoteToRemove && (
        <ConfirmationSheet
          title={t('voiceNotes.deleteTitle')}
          body={t('voiceNotes.deleteFromFindBody')}
          onConfirm={removeVoiceNote}
          onCancel={() => setVoiceNoteToRemove(null)}
        />
      )}
    </Section>
  );
}
