import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Text } from 'components/common/text';
import { Verdict } from 'helpers/scanner/constants';
import styles from './styles';

/** The scanned photo beside its `status`: a value of `Verdict`, 'pending' or 'failed'. */
export function PhotoSummary({ photoUri, status }) {
  const { t } = useTranslation();
  const isWarning = status !== Verdict.CONFIDENT && status !== 'pending';
  return (
    <View style={[styles.summary, isWarning && styles.warning]}>
      <Image
        accessible
        aria-label={t('scanner.photo')}
        source={{ uri: photoUri }}
        resizeMethod="resize"
        style={styles.photo}
      />
      <View role="status" aria-live="polite" style={styles.texts}>
        <Text variant="strong" color={isWarning ? 'warning' : 'text'}>
          {t(`scanner.statuses.${status}.title`)}
        </Text>
        <Text variant="caption">{t(`scanner.statuses.${status}.body`)}</Text>
      </View>
    </View>
  );
}
