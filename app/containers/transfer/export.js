import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Section } from 'components/common/section';
import { Stack } from 'components/common/stack';
import { SwitchRow } from 'components/common/switch-row';
import { Text } from 'components/common/text';
import { CountList } from 'components/transfer/count-list';
import { TransferResult } from 'components/transfer/transfer-result';
import { TransferScreen } from 'components/transfer/transfer-screen';
import { useTransferTask } from 'components/transfer/use-transfer-task';
import { useJournalQuery } from 'containers/use-journal-query';
import { reportError } from 'redux-modules/messages';
import { requireUnlock, selectIsLocked } from 'redux-modules/secrets';
import { countExportRecords, saveExport } from 'redux-modules/transfer/geo-files';

/** Exports the track `trackId` with its finds, or everything without one. */
export function ExportContainer({ trackId, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLocked = useSelector(selectIsLocked);
  const { allCounts, ordinaryCounts } = useJournalQuery(countExportRecords, trackId);
  const [areSecretsIncluded, setAreSecretsIncluded] = useState(false);
  const [savedCounts, setSavedCounts] = useState(null);
  const [runTask, status] = useTransferTask(error => dispatch(reportError(error)));
  const screenProps = { title: t('transfer.export.title'), status, onBack: onClose };

  const startExport = () =>
    runTask(async options => setSavedCounts(await dispatch(saveExport({ ...options, trackId, areSecretsIncluded }))), {
      label: t('transfer.export.running')
    });

  if (savedCounts) {
    const texts = { title: t('transfer.export.doneTitle'), body: t('transfer.export.doneBody') };
    return <TransferResult {...texts} counts={savedCounts} onClose={onClose} />;
  }
  if (isLocked) {
    return (
      <TransferScreen
        {...screenProps}
        tray={<Button label={t('common.continue')} onPress={() => dispatch(requireUnlock())} />}
      >
        <EmptyState icon="lock-outline" title={t('transfer.export.lockedTitle')} body={t('transfer.export.body')} />
      </TransferScreen>
    );
  }
  const counts = areSecretsIncluded ? allCounts : ordinaryCounts;
  const isEmpty = counts.findCount + counts.trackCount === 0;
  const hasSecrets = ordinaryCounts.omittedSecretCount > 0;
  return (
    <TransferScreen
      {...screenProps}
      tray={<Button label={t('transfer.export.save')} disabled={isEmpty} onPress={startExport} />}
    >
      <CountList title={t('transfer.export.previewTitle')} counts={counts} />
      {hasSecrets && (
        <Section>
          <SwitchRow
            icon="lock-open-variant-outline"
            title={t('transfer.export.secret')}
            subtitle={t('transfer.export.secretHint')}
            value={areSecretsIncluded}
            onChange={setAreSecretsIncluded}
          />
        </Section>
      )}
      <Stack isPadded>
        <Text color="secondaryText">
          {t(isEmpty && !hasSecrets ? 'transfer.export.empty' : 'transfer.export.body')}
        </Text>
      </Stack>
    </TransferScreen>
  );
}
