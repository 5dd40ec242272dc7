import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';
import { CountList } from 'components/transfer/count-list';
import { FileButton } from 'components/transfer/file-button';
import { TransferResult } from 'components/transfer/transfer-result';
import { TransferScreen } from 'components/transfer/transfer-screen';
import { useTransferTask } from 'components/transfer/use-transfer-task';
import { useFormatters } from 'hooks/use-formatters';
import { reportError } from 'redux-modules/messages';
import { requireUnlock } from 'redux-modules/secrets';
import { checkIsCodeNeeded, discardBackup, openBackup, restoreBackup } from 'redux-modules/transfer/restore';
import { RestoreCredentialsContainer } from './restore-credentials';

function getOutcome({ findCount, trackCount, waypointCount, omittedSecretCount, unreadableCount }) {
  if (omittedSecretCount + unreadableCount > 0) {
    return omittedSecretCount > 0 ? 'withoutSecrets' : 'withUnreadable';
  }
  return findCount + trackCount + waypointCount > 0 ? 'complete' : 'unchanged';
}

/** `stagedBackup` is one that the damaged-journal screen has already opened. */
export function RestoreContainer({ stagedBackup = null, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDate } = useFormatters();
  const [step, setStep] = useState({ backup: stagedBackup });
  const { backup, isCodeAsked, counts } = step;
  const handleError = error => dispatch(reportError(error));
  const [runTask, status] = useTransferTask(handleError);
  useEffect(() => () => void (backup && dispatch(discardBackup(backup))), [backup, dispatch]);

  const openFile = file =>
    runTask(async options => setStep({ backup: await dispatch(openBackup(file, options)) }), {
      label: t('transfer.restore.checking')
    });

  function startRestore(credentials) {
    runTask(async () => setStep({ counts: await dispatch(restoreBackup(backup, credentials)) }), {
      label: t('transfer.restore.running'),
      isCancellable: false
    });
    setStep({});
  }

  async function confirmRestore() {
    if (await dispatch(requireUnlock())) {
      dispatch(checkIsCodeNeeded(backup)) ? setStep({ backup, isCodeAsked: true }) : startRestore();
    }
  }

  if (counts) {
    const outcome = getOutcome(counts);
    return (
      <TransferResult
        title={t('transfer.restore.title')}
        body={t(`transfer.restore.outcomes.${outcome}`)}
        counts={outcome !== 'unchanged' && counts}
        isPartial={counts.omittedSecretCount + counts.unreadableCount > 0}
        onClose={onClose}
      />
    );
  }
  if (isCodeAsked) {
    return <RestoreCredentialsContainer backup={backup} onSubmit={startRestore} onBack={() => setStep({ backup })} />;
  }
  const tray = backup ? (
    <Button label={t('transfer.restore.confirm')} onPress={confirmRestore} />
  ) : (
    <FileButton label={t('transfer.chooseFile')} onPick={openFile} onError={handleError} />
  );
  return (
    <TransferScreen title={t('transfer.restore.title')} status={status} tray={tray} onBack={onClose}>
      {backup ? (
        <>
          <CountList
            title={t('transfer.restore.madeOn', { date: formatDate(backup.createdAt) })}
            counts={backup.counts}
          />
          <Stack isPadded>
            <Text color="secondaryText">{t('transfer.restore.mergeRule')}</Text>
          </Stack>
        </>
      ) : (
        <EmptyState
          icon="backup-restore"
          title={t('transfer.restore.introTitle')}
          body={t('transfer.restore.introBody')}
        />
      )}
    </TransferScreen>
  );
}
