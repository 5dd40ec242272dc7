import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { Screen } from 'components/common/screen';
import { LeaveSheet } from 'components/find-editor/leave-sheet';
import { ZoneWarningContainer } from 'containers/zone-warning';
import { findZone } from 'helpers/zones/find-zone';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { selectEditor, selectIsPickerOpen } from 'redux-modules/find-editor';
import { discardDraft } from 'redux-modules/find-editor/draft';
import { checkDraft, deleteEditedFind, saveDraft } from 'redux-modules/find-editor/save';
import { EditorFieldsContainer } from './editor-fields';
import { SavedFindActionsContainer } from './saved-find-actions';
import { useDraftErrors } from './use-draft-errors';

/** The editor's frame, and the ways to leave it: save, discard and delete. */
export function EditorFormContainer({ draft, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // The editor is visible again while picked photos are still being encoded, and a save would omit them.
  const isBusy = useSelector(state => selectEditor(state).isSaving || selectIsPickerOpen(state));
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

  return (
    <Screen
      title={draft.isNew ? t('editor.newTitle') : t('editor.title')}
      scrollRef={scrollRef}
      onBack={requestLeave}
      actions={
        !draft.isNew && (
          <SavedFindActionsContainer findId={draft.id} onDelete={() => finishEditing(deleteEditedFind())} />
        )
      }
      tray={<Button label={t('common.save')} disabled={isRecordingVoice} isBusy={isBusy} onPress={requestSave} />}
    >
      <EditorFieldsContainer
        draft={draft}
        errors={errors}
        onDetailsLayout={event => (detailsOffsetRef.current = event.nativeEvent.layout.y)}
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
    </Screen>
  );
}
