import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { IconButton } from 'components/common/icon-button';
import { Screen } from 'components/common/screen';
import { DetailsFields } from 'components/find-editor/details-fields';
import { LeaveSheet } from 'components/find-editor/leave-sheet';
import { SCREENS } from 'config/screens';
import { VoiceNotesFieldContainer } from 'containers/voice-notes-field';
import { ZoneWarningContainer } from 'containers/zone-warning';
import { listAttachments } from 'helpers/find-form/draft';
import { findZone } from 'helpers/zones/find-zone';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { useRouter } from 'hooks/use-router';
import { selectEditor } from 'redux-modules/find-editor';
import { addVoiceNote, removeAttachment } from 'redux-modules/find-editor/attachments';
import { discardDraft, editDraft } from 'redux-modules/find-editor/draft';
import { checkDraft, deleteEditedFind, normalizeCoordinates, saveDraft } from 'redux-modules/find-editor/save';
import { readAttachment } from 'redux-modules/find-records';
import { PhotosFieldContainer } from './photos-field';
import { SecretSwitchContainer } from './secret-switch';
import { SpeciesFieldContainer } from './species-field';
import { useDraftErrors } from './use-draft-errors';

export function EditorFormContainer({ draft, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const router = useRouter();
  const { isSaving } = useSelector(selectEditor);
  const [errors, showErrors] = useDraftErrors(draft);
  const [sheet, setSheet] = useState({});
  const [isRecordingVoice, setIsRecordingVoice] = useState(false);
  const scrollRef = useRef(null);
  const detailsOffsetRef = useRef(0);
  const closeSheet = () => setSheet({});

  async function finishEditing(thunk) {
    closeSheet();
    if (await dispatch(thunk)) {
      onClose(true);
    }
  }

  function requestSave() {
    Keyboard.dismiss();
    const { find, errors: errorCodes } = dispatch(checkDraft());
    const zone = find && findZone(find);
    if (errorCodes) {
      closeSheet();
      showErrors();
      scrollRef.current.scrollTo({ y: errorCodes.species ? 0 : detailsOffsetRef.current });
    } else if (isWarningLevel(zone?.level)) {
      setSheet({ type: 'zone', zone });
    } else {
      finishEditing(saveDraft());
    }
  }

  const discardAndClose = () => dispatch(discardDraft()).then(() => onClose());

  function requestLeave() {
    if (draft.isModified && !isRecordingVoice) {
      setSheet({ type: 'leave' });
    } else if (!isRecordingVoice) {
      discardAndClose();
    }
  }
  useHardwareBack(requestLeave);

  const savedFindActions = !draft.isNew && (
    <>
      <IconButton
        icon="message-arrow-right-outline"
        label={t('editor.sendSms')}
        onPress={() => router.pushScreen(SCREENS.sms, { findId: draft.id })}
      />
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('editor.delete')}
        onPress={() => setSheet({ type: 'delete' })}
      />
    </>
  );

  return (
    <Screen
      title={draft.isNew ? t('editor.newTitle') : t('editor.title')}
      scrollRef={scrollRef}
      onBack={requestLeave}
      actions={savedFindActions}
      tray={<Button label={t('common.save')} disabled={isRecordingVoice} isBusy={isSaving} onPress={requestSave} />}
    >
      <SpeciesFieldContainer draft={draft} error={errors.species} />
      <SecretSwitchContainer isSecret={draft.isSecret} />
      <PhotosFieldContainer draft={draft} />
      <DetailsFields
        draft={draft}
        errors={errors}
        onChangeText={(field, text) => dispatch(editDraft({ texts: { [field]: text } }))}
        onChangeNotes={notes => dispatch(editDraft({ notes }))}
        onCoordinateBlur={() => dispatch(normalizeCoordinates())}
        onLayout={event => (detailsOffsetRef.current = event.nativeEvent.layout.y)}
      />
      <VoiceNotesFieldContainer
        voiceNotes={listAttachments(draft, 'voice')}
        readBytes={voiceNote => dispatch(readAttachment(draft.id, voiceNote))}
        onAdd={recording => dispatch(addVoiceNote(recording))}
        onRemove={voiceNote => dispatch(removeAttachment(voiceNote.id))}
        onRecordingChange={setIsRecordingVoice}
      />
      {sheet.type === 'zone' && (
        <ZoneWarningContainer
          zone={sheet.zone}
          speciesId={draft.speciesId}
          onConfirm={() => finishEditing(saveDraft())}
          onCancel={closeSheet}
        />
      )}
      {sheet.type === 'leave' && <LeaveSheet onSave={requestSave} onDiscard={discardAndClose} onCancel={closeSheet} />}
      {sheet.type === 'delete' && (
        <ConfirmationSheet
          title={t('editor.deleteTitle')}
          body={t('editor.deleteBody')}
          onConfirm={() => finishEditing(deleteEditedFind())}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
