import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Text } from 'components/common/text';
import { useRegionFormatters } from 'components/region/use-region-formatters';
import styles from './styles';

/** `progress` is the fraction of tiles fetched; at 1 the archives are being validated. */
export function DownloadProgress({ progress, receivedBytes }) {
  const { t } = useTranslation();
  const { formatSize } = useRegionFormatters();
  return (
    <>
      <Text variant="title">
        {progress < 1
          ? t('region.progress', { percent: Math.floor(progress * 100), size: formatSize(receivedBytes) })
          : t('region.validating')}
      </Text>
      <View style={styles.bar}>
        <ProgressBar aria-label={t('region.notices.downloading')} progress={progress} style={styles.bar} />
      </View>
      <Text variant="caption" color="secondaryText">
        {t('region.progressHint')}
      </Text>
    </>
  );
}
