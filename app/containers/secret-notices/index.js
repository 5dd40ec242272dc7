import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { Notice } from 'components/common/notice';
import { Stack } from 'components/common/stack';
import { selectResumableDraftId } from 'redux-modules/find-editor';
import { editFind } from 'redux-modules/find-editor/open-editor';
import { deleteDamagedFinds } from 'redux-modules/find-records';
import { reportError } from 'redux-modules/messages';
import { selectDamagedFindIds, selectIsPasscodeMissing } from 'redux-modules/secrets';
import { openCredentialChange } from 'redux-modules/secrets/setup-screens';

/** Reports a lost passcode slot, damaged secret finds and a draft that a lock interrupted. */
export function SecretNoticesContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isPasscodeMissing = useSelector(selectIsPasscodeMissing);
  const damagedCount = useSelector(selectDamagedFindIds).length;
  const draftId = useSelector(selectResumableDraftId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    dispatch(deleteDamagedFinds()).catch(error => dispatch(reportError(error)));
  }

  if (!isPasscodeMissing && damagedCount === 0 && !draftId) {
    return null;
  }
  return (
    <Stack isPadded>
      {isPasscodeMissing && (
        <Notice
          tone="warning"
          text={t('secrets.passcodeMissing')}
          actionLabel={t('secrets.settings.changePasscode')}
          onAction={() => dispatch(openCredentialChange('passcode'))}
        />
      )}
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
