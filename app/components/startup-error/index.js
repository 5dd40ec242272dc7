import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';
import { FileButton } from 'components/transfer/file-button';
import { TransferScreen } from 'components/transfer/transfer-screen';
import { useTransferTask } from 'components/transfer/use-transfer-task';

/**
 * Works without a store. `reason` is 'damagedJournal', 'newerJournal' or 'other'. A damaged journal is set aside by
 * `onReset(backup)`, after `onOpenBackup(file, options)` has checked a backup, or with null after a confirmation.
 */
export function StartupError({ reason, details, isResetting, onOpenBackup, onReset, onBack }) {
  const { t } = useTranslation();
  const [isResetAsked, setIsResetAsked] = useState(false);
  const [unexpectedError, setUnexpectedError] = useState(null);
  const [runTask, status] = useTransferTask(setUnexpectedError);
  const topic = isResetAsked ? 'reset' : reason;

  const restoreFile = file =>
    runTask(async options => onReset(await onOpenBackup(file, options)), { label: t('transfer.restore.checking') });
  const resetJournal = () => runTask(() => onReset(null), { label: t('startupError.resetting'), isCancellable: false });

  if (isResetting) {
    return <TransferScreen title={t('common.appName')} status={{ label: t('startupError.resetting') }} />;
  }
  const tray = isResetAsked ? (
    <>
      <Button variant="danger" label={t('startupError.reset')} onPress={resetJournal} />
      <Button variant="text" label={t('common.cancel')} onPress={() => setIsResetAsked(false)} />
    </>
  ) : (
    <>
      <FileButton label={t('transfer.restore.action')} onPick={restoreFile} onError={setUnexpectedError} />
      <Button variant="text" label={t('startupError.noBackup')} onPress={() => setIsResetAsked(true)} />
    </>
  );
  return (
    <TransferScreen
      title={t('common.appName')}
      status={{ ...status, errorText: status.errorText || (unexpectedError && t('errors.unexpected')) }}
      tray={reason === 'damagedJournal' && tray}
      onBack={onBack}
    >
      <EmptyState
        icon="book-alert-outline"
        title={t(`startupError.titles.${topic}`)}
        body={t(`startupError.bodies.${topic}`)}
      />
      <Stack isPadded>
        <Text variant="caption" color="secondaryText" isCentered selectable>
          {unexpectedError?.message ?? details}
        </Text>
      </Stack>
    </TransferScreen>
  );
}
