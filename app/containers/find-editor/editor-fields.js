import { useDispatch } from 'react-redux';
import { DetailsFields } from 'components/find-editor/details-fields';
import { OriginFields } from 'components/find-editor/origin-fields';
import { VoiceNotesFieldContainer } from 'containers/voice-notes-field';
import { listAttachments } from 'helpers/find-editor/draft';
import { usePlatform } from 'hooks/use-platform';
import { addVoiceNote, removeAttachment } from 'redux-modules/find-editor/attachments';
import { editDraft } from 'redux-modules/find-editor/draft';
import { normalizeCoordinates } from 'redux-modules/find-editor/save';
import { readAttachment } from 'redux-modules/find-records';
import { PhotosFieldContainer } from './photos-field';
import { SecretSwitchContainer } from './secret-switch';
import { SpeciesFieldContainer } from './species-field';

/** `errors` holds translated messages by field name. */
export function EditorFieldsContainer({ draft, errors, onDetailsLayout, onRecordingChange }) {
  const dispatch = useDispatch();
  const { clock } = usePlatform();
  const changeText = (field, text) => dispatch(editDraft({ texts: { [field]: text } }));
  return (
    <>
      <SpeciesFieldContainer draft={draft} error={errors.species} />
      <SecretSwitchContainer isSecret={draft.isSecret} />
      <PhotosFieldContainer draft={draft} />
      <DetailsFields
        draft={draft}
        errors={errors}
        onChangeWeight={text => changeText('weight', text)}
        onChangeNotes={notes => dispatch(editDraft({ notes }))}
        onLayout={onDetailsLayout}
      />
      <VoiceNotesFieldContainer
        voiceNotes={listAttachments(draft, 'voice')}
        readBytes={voiceNote => dispatch(readAttachment(draft.id, voiceNote))}
        onAdd={recording => dispatch(addVoiceNote(recording))}
        onRemove={voiceNote => dispatch(removeAttachment(voiceNote.id))}
        onRecordingChange={onRecordingChange}
      />
      <OriginFields
        texts={draft.texts}
        errors={errors}
        nowMs={clock.getWallTimeMs()}
        onChangeText={changeText}
        onCoordinateBlur={() => dispatch(normalizeCoordinates())}
      />
    </>
  );
}
