import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { Notice } from 'components/common/notice';
import { Stack } from 'components/common/stack';
import { useJournalQuery } from 'containers/use-journal-query';
import { selectIsEditorOpen } from 'redux-modules/find-editor';
import { listStoredDrafts } from 'redux-modules/find-editor/draft';
import { editFind } from 'redux-modules/find-editor/open-editor';
import { reportError } from 'redux-modules/messages';
import {
  requireUnlock,
  selectIsLocked,
  selectIsPasscodeMissing,
  selectIsRecoveryCodePending
} from 'redux-modules/secrets';
import { openPasscodeChange, openRecoveryCodeChange } from 'redux-modules/secrets/setup-screens';
import { countUnreadableRecords, deleteDamagedRecords } from 'redux-modules/secrets/unreadable-records';

const checkSecretPositions =
  () =>
  (dispatch, getState, { journal }) =>
    journal.areSecretPositionsKnown();
const findResumableDraftId = isEditorOpen => dispatch => !isEditorOpen && dispatch(listStoredDrafts())[0]?.findId;

/** Reports whatever about secret finds waits for the user, and an interrupted draft. */
export function SecretNoticesContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isPasscodeMissing = useSelector(selectIsPasscodeMissing);
  const isRecoveryCodePending = useSelector(selectIsRecoveryCodePending);
  const { damagedCount, newerCount } = useJournalQuery(countUnreadableRecords);
  const arePositionsKnown = useJournalQuery(checkSecretPositions);
  const isSortDue = useSelector(selectIsLocked) && !arePositionsKnown;
  const draftId = useJournalQuery(findResumableDraftId, useSelector(selectIsEditorOpen));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const runThunk = thunk => dispatch(thunk).catch(error => dispatch(reportError(error)));

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    runThunk(deleteDamagedRecords());
  }

  if (!isPasscodeMissing && !isSortDue && !isRecoveryCodePending && damagedCount + newerCount === 0 && !draftId) {
    return null;
  }
  return (
    <Stack isPadded>
      {isPasscodeMissing && (
        <Notice
          tone="warning"
          text={t('secrets.passcodeMissing')}
          actionLabel={t('secrets.settings.changePasscode')}
          onAction={() => dispatch(openPasscodeChange())}
        />
      )}
      {isSortDue && (
        <Notice
          icon="lock-outline"
          text={t('secrets.unlockDue')}
          actionLabel={t('secrets.unlockButton')}
          onAction={() => runThunk(requireUnlock())}
        />
      )}
      {isRecoveryCodePending && (
        <Notice
          tone="warning"
          icon="key-outline"
          text={t('secrets.recovery.reminder')}
          actionLabel={t('secrets.recovery.show')}
          onAction={() => runThunk(openRecoveryCodeChange())}
        />
      )}
      {newerCount > 0 && <Notice tone="warning" text={t('secrets.newerRecords', { value: newerCount })} />}
      {damagedCount > 0 && (
        <Notice
          tone="danger"
          text={t('secrets.damaged.notice', { value: damagedCount })}
          actionLabel={t('secrets.damaged.delete')}
          onAction={() => setIsConfirmingDeletion(true)}
        />
      )}
      {draftId && (
        <Notice
          icon="pencil-outline"
          text={t('editor.storedDraft')}
          actionLabel={t('common.continue')}
          onAction={() => dispatch(editFind(draftId))}
        />
      )}
      {isConfirmingDeletion && damagedCount > 0 && (
        <ConfirmationSheet
          title={t('secrets.damaged.delete')}
          body={t('secrets.damaged.deleteBody')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Stack>
  );
}
