import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Notice } from 'components/common/notice';
import { DownloadProgress } from 'components/region/download-progress';
import styles from './styles';

function PartialResultOffer({
  download: { failureReason, partialResult },
  hasReadyRegion,
  onAccept,
  onRetry,
  onCancel
}) {
  const { t } = useTranslation();
  const { gaps, isSchemeOnly } = partialResult;
  const sentences = [
    ...(failureReason === 'incomplete' ? [] : [t('region.imageryFailed'), t(`region.failures.${failureReason}`)]),
    ...gaps.map(({ style, percent }) => t(`region.gaps.${style}`, { percent })),
    ...(gaps.some(gap => gap.percent < 100) ? [t('region.gapHint')] : []),
    ...(hasReadyRegion ? [t('region.replacementQuestion')] : [])
  ];
  return (
    <>
      <Notice tone="warning" text={sentences.join(' ')} />
      <Button
        variant={gaps.length > 0 ? 'secondary' : 'primary'}
        label={isSchemeOnly ? t('region.acceptScheme') : t('region.acceptPartial')}
        onPress={onAccept}
      />
      <View style={styles.buttonRow}>
        <Button variant="text" label={t('common.cancel')} style={styles.rowButton} onPress={onCancel} />
        <Button variant="text" label={t('common.retry')} style={styles.rowButton} onPress={onRetry} />
      </View>
    </>
  );
}

/** The state and actions of a download that is running, has failed, or has a partial result to decide on. */
export function DownloadTray(props) {
  const { t } = useTranslation();
  const { download, hasReadyRegion, onRetry, onCancel, onChooseAnother } = props;
  if (download.status === 'downloading') {
    return (
      <>
        <DownloadProgress progress={download.progress} receivedBytes={download.receivedBytes} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </>
    );
  }
  if (download.partialResult) {
    return <PartialResultOffer {...props} />;
  }
  const reason = t(`region.failures.${download.failureReason}`);
  const isOldRegionIntact = hasReadyRegion && download.failureReason !== 'damaged';
  return (
    <>
      <Notice
        tone="danger"
        text={isOldRegionIntact ? `${reason} ${t('region.oldRegionKept')}` : reason}
        onDismiss={hasReadyRegion ? onCancel : undefined}
      />
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <Button variant="text" label={t('region.chooseAnother')} onPress={onChooseAnother} />
    </>
  );
}
