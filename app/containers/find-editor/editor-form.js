import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { Screen } from 'components/common/screen';
import { LeaveSheet } from 'components/find-editor/leave-sheet';
import { SwapSheet } from 'components/find-editor/swap-sheet';
import { ZoneWarningContainer } from 'containers/zone-warning';
import { isDraftSecret } from 'helpers/find-editor/draft';
import { formatPositionTexts } from 'helpers/find-editor/validate-draft';
import { findSwappedPosition } from 'helpers/geo/find-swapped-position';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { selectEditor, selectIsPickerOpen } from 'redux-modules/find-editor';
import { discardDraft, editDraft } from 'redux-modules/find-editor/draft';
import { checkDraft, deleteEditedFind, saveDraft } from 'redux-modules/find-editor/save';
import { pickSpecies } from 'redux-modules/find-editor/species';
import { requireUnlock } from 'redux-modules/secrets';
import { openSmsScreen } from 'redux-modules/sms';
import { findUnacknowledgedZone } from 'redux-modules/zones';
import { EditorFieldsContainer } from './editor-fields';
import { SavedFindActionsContainer } from './saved-find-actions';
import { useDraftErrors } from './use-draft-errors';

const UNFOLD_DELAY_MS = 100;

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

  // A kill or a lock has interrupted the species picker.
  const resumePicker = useEffectEvent(() => draft.texts.speciesQuery && dispatch(pickSpecies()));
  useEffect(() => void resumePicker(), []);

  async function finishEditing(thunk) {
    closeSheet();
    if (await dispatch(thunk)) {
      onClose(true);
    }
  }

  /** Returns the find that the form describes, or else shows its errors. */
  function validateForm() {
    Keyboard.dismiss();
    const { find, errors: errorCodes } = dispatch(checkDraft());
    if (errorCodes) {
      closeSheet();
      showErrors();
      scrollToError(errorCodes);
    }
    return find;
  }

  function scrollToError({ species, weight, notes }) {
    if (species || weight || notes) {
      scrollRef.current.scrollTo({ y: species ? 0 : detailsOffsetRef.current });
    } else {
      // The fields of the date and the coordinates unfold in the next render.
      setTimeout(() => scrollRef.current?.scrollToEnd(), UNFOLD_DELAY_MS);
    }
  }

  function saveAfterZoneCheck(position) {
    const zone = dispatch(findUnacknowledgedZone(position));
    return zone ? setSheet({ type: 'zone', zone }) : finishEditing(saveDraft());
  }

  function requestSave() {
    const find = validateForm();
    const swappedPosition = find && (find.lat !== draft.lat || find.lon !== draft.lon) && findSwappedPosition(find);
    if (swappedPosition) {
      setSheet({ type: 'swap', typedPosition: find, swappedPosition });
    } else if (find) {
      saveAfterZoneCheck(find);
    }
  }

  function swapAndSave() {
    dispatch(editDraft({ texts: formatPositionTexts(sheet.swappedPosition) }));
    saveAfterZoneCheck(sheet.swappedPosition);
  }

  async function sendSms() {
    const { lat, lon, accuracyM } = validateForm() ?? {};
    if (lat !== undefined && (!isDraftSecret(draft) || (await dispatch(requireUnlock())))) {
      const isMoved = lat !== draft.lat || lon !== draft.lon;
      dispatch(openSmsScreen(isMoved ? { position: { lat, lon, accuracyM } } : { findId: draft.id }));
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
          <SavedFindActionsContainer onSendSms={sendSms} onDelete={() => finishEditing(deleteEditedFind())} />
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
      {sheet.type === 'swap' && (
        <SwapSheet onSwap={swapAndSave} onKeep={() => saveAfterZoneCheck(sheet.typedPosition)} onCancel={closeSheet} />
      )}
      {sheet.type === 'leave' && <LeaveSheet onSave={requestSave} onDiscard={discardAndClose} onCancel={closeSheet} />}
    </Screen>
  );
}
