import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Notice } from 'components/common/notice';
import { DownloadProgress } from 'components/region/download-progress';

/** The state and actions of a download that is running or has failed. */
export function DownloadTray({ download, hasReadyRegion, onRetry, onCancel, onChooseAnother }) {
  const { t } = useTranslation();
  if (download.status === 'downloading') {
    return (
      <>
        <DownloadProgress progress={download.progress} receivedBytes={download.receivedBytes} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </>
    );
  }
  const reason = t(`region.failures.${download.failureReason}`);
  return (
    <>
      <Notice tone="danger" text={hasReadyRegion ? `${reason} ${t('region.oldRegionKept')}` : reason} />
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <Button variant="text" label={t('region.chooseAnother')} onPress={onChooseAnother} />
    </>
  );
}
