import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Section } from 'components/common/section';
import { SwitchRow } from 'components/common/switch-row';
import { CountList } from 'components/transfer/count-list';
import { FileButton } from 'components/transfer/file-button';
import { TransferResult } from 'components/transfer/transfer-result';
import { TransferScreen } from 'components/transfer/transfer-screen';
import { useTransferTask } from 'components/transfer/use-transfer-task';
import { reportError } from 'redux-modules/messages';
import { requireProtection } from 'redux-modules/secrets/setup-screens';
import { fileTaken, selectIncomingFile } from 'redux-modules/transfer';
import { commitImport, prepareImport } from 'redux-modules/transfer/geo-files';

export function ImportContainer({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const incomingFile = useSelector(selectIncomingFile);
  const [step, setStep] = useState({});
  const { plan, counts } = step;
  const [isSecret, setIsSecret] = useState(false);
  const handleError = error => dispatch(reportError(error));
  const [runTask, status] = useTransferTask(handleError);

  async function readFile(file, options) {
    setStep({});
    const newPlan = await dispatch(prepareImport(file, options));
    setStep(newPlan.finds.length + newPlan.tracks.length > 0 ? { plan: newPlan } : { counts: newPlan.counts });
  }

  const openFile = file => runTask(options => readFile(file, options), { label: t('transfer.import.reading') });
  const openIncomingFile = useEffectEvent(openFile);
  useEffect(() => {
    if (incomingFile && !status.label) {
      dispatch(fileTaken());
      openIncomingFile(incomingFile);
    }
  }, [dispatch, incomingFile, status.label]);

  const startImport = () =>
    runTask(async () => setStep({ counts: await dispatch(commitImport(plan, { isSecret })) }), {
      label: t('transfer.import.running'),
      isCancellable: false
    });

  if (counts) {
    const body = t(
      counts.findCount + counts.trackCount > 0 ? 'transfer.import.doneBody' : 'transfer.import.nothingNew'
    );
    return <TransferResult title={t('transfer.import.title')} body={body} counts={counts} onClose={onClose} />;
  }
  const tray = plan ? (
    <Button label={t('transfer.import.confirm')} onPress={startImport} />
  ) : (
    <FileButton label={t('transfer.chooseFile')} onPick={openFile} onError={handleError} />
  );
  return (
    <TransferScreen title={t('transfer.import.title')} status={status} tray={tray} onBack={onClose}>
      {plan ? (
        <CountList title={t('transfer.import.previewTitle')} counts={plan.counts} />
      ) : (
        <EmptyState
          icon="file-import-outline"
          title={t('transfer.import.introTitle')}
          body={t('transfer.import.introBody')}
        />
      )}
      {plan?.finds.length > 0 && (
        <Section>
          <SwitchRow
            icon="lock-outline"
            title={t('transfer.import.secret')}
            subtitle={t('transfer.import.secretHint')}
            value={isSecret}
            onChange={async value => setIsSecret(value && (await dispatch(requireProtection())))}
          />
        </Section>
      )}
    </TransferScreen>
  );
}
