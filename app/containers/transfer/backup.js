import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { Row } from 'components/common/row';
import { Section } from 'components/common/section';
import { RecoveryCodeForm } from 'components/secrets/recovery-code-form';
import { TransferResult } from 'components/transfer/transfer-result';
import { TransferScreen } from 'components/transfer/transfer-screen';
import { useTransferTask } from 'components/transfer/use-transfer-task';
import { useAsyncAction } from 'hooks/use-async-action';
import { selectIsForeground } from 'redux-modules/app';
import { reportError } from 'redux-modules/messages';
import { selectActiveTrack } from 'redux-modules/recording';
import { selectIsProtected } from 'redux-modules/secrets';
import { openRecoveryCodeChange } from 'redux-modules/secrets/setup-screens';
import { unlockWithRecoveryCode } from 'redux-modules/secrets/unlock';
import { checkIsFirstProtectedBackup, saveBackup } from 'redux-modules/transfer/backup';

/** Calls `onConfirm` once the user has typed their recovery code, or confirmed a new one. */
function CodeCheckContainer({ onConfirm, onBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isForeground = useSelector(selectIsForeground);
  const [errorCode, setErrorCode] = useState(null);
  const [runAction, isBusy] = useAsyncAction(error => dispatch(reportError(error)));

  async function checkCode(text) {
    const result = await dispatch(unlockWithRecoveryCode(text));
    if (result === 'unlocked') {
      onConfirm();
    } else if (result !== 'cancelled') {
      setErrorCode(result);
    }
  }

  return (
    <RecoveryCodeForm
      body={t('transfer.backup.codeBody')}
      label={t('secrets.recovery.wholeCode')}
      error={errorCode && t(`secrets.unlockErrors.${errorCode}`)}
      shouldClearCompleteCode={!isForeground}
      isBusy={isBusy}
      onSubmit={text => runAction(() => checkCode(text))}
      onBack={onBack}
    >
      <Button
        variant="text"
        label={t('transfer.backup.newCode')}
        onPress={() => runAction(async () => (await dispatch(openRecoveryCodeChange())) && onConfirm())}
      />
    </RecoveryCodeForm>
  );
}

export function BackupContainer({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isProtected = useSelector(selectIsProtected);
  const hasActiveTrack = useSelector(state => Boolean(selectActiveTrack(state)));
  const [codeCheck, setCodeCheck] = useState(() => (dispatch(checkIsFirstProtectedBackup()) ? 'due' : 'passed'));
  const [counts, setCounts] = useState(null);
  const [runTask, status] = useTransferTask(error => dispatch(reportError(error)));

  function startBackup() {
    setCodeCheck('passed');
    runTask(async options => setCounts(await dispatch(saveBackup(options))), { label: t('transfer.backup.running') });
  }

  if (counts) {
    const texts = { title: t('transfer.backup.doneTitle'), body: t('transfer.backup.doneBody') };
    return <TransferResult {...texts} counts={counts} onClose={onClose} />;
  }
  if (codeCheck === 'shown') {
    return <CodeCheckContainer onConfirm={startBackup} onBack={() => setCodeCheck('due')} />;
  }
  const handleSave = codeCheck === 'due' ? () => setCodeCheck('shown') : startBackup;
  const secrecy = isProtected ? 'protected' : 'unprotected';
  return (
    <TransferScreen
      title={t('transfer.backup.title')}
      status={status}
      tray={<Button label={t('transfer.backup.save')} onPress={handleSave} />}
      onBack={onClose}
    >
      <Section>
        <Row
          icon="folder-zip-outline"
          title={t('transfer.backup.contentTitle')}
          subtitle={t('transfer.backup.contentBody')}
        />
        <Row
          icon="eye-outline"
          title={t('transfer.backup.ordinaryTitle')}
          subtitle={t('transfer.backup.ordinaryBody')}
        />
        <Row
          icon={isProtected ? 'lock-outline' : 'lock-open-variant-outline'}
          title={t(`transfer.backup.secretTitles.${secrecy}`)}
          subtitle={t(`transfer.backup.secretBodies.${secrecy}`)}
        />
        {hasActiveTrack && (
          <Row
            icon="map-marker-path"
            title={t('transfer.backup.activeTrackTitle')}
            subtitle={t('transfer.backup.activeTrackBody')}
          />
        )}
      </Section>
    </TransferScreen>
  );
}
