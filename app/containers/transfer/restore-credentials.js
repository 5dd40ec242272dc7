import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { NewPasscode } from 'components/secrets/new-passcode';
import { RecoveryCodeForm } from 'components/secrets/recovery-code-form';
import { useTransferTask } from 'components/transfer/use-transfer-task';
import { selectIsForeground } from 'redux-modules/app';
import { reportError } from 'redux-modules/messages';
import { selectIsProtected } from 'redux-modules/secrets';
import { openBackupKey } from 'redux-modules/transfer/restore';

/** Asks for the backup's recovery code, and then for a passcode if the journal is to adopt the backup's key. */
export function RestoreCredentialsContainer({ backup, onSubmit, onBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isProtected = useSelector(selectIsProtected);
  const isForeground = useSelector(selectIsForeground);
  const [recoveryCode, setRecoveryCode] = useState(null);
  const [runTask, { errorText }] = useTransferTask(error => dispatch(reportError(error)));

  // Whoever picks the phone up next must not get to choose the passcode.
  if (recoveryCode && !isForeground) {
    setRecoveryCode(null);
  }

  async function checkCode(text) {
    await openBackupKey(backup, text);
    isProtected ? onSubmit({ recoveryCode: text }) : setRecoveryCode(text);
  }

  return recoveryCode ? (
    <NewPasscode onComplete={passcode => onSubmit({ recoveryCode, passcode })} onBack={onBack} />
  ) : (
    <RecoveryCodeForm
      body={t('transfer.restore.codeBody')}
      label={t('secrets.recovery.wholeCode')}
      error={errorText}
      shouldClearCompleteCode={!isForeground}
      onSubmit={text => runTask(() => checkCode(text))}
      onBack={onBack}
    >
      <Button variant="text" label={t('transfer.restore.skipCode')} onPress={() => onSubmit()} />
    </RecoveryCodeForm>
  );
}
