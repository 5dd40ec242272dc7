import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import styles from './styles';

export function LoadingState() {
  const { t } = useTranslation();
  return <ActivityIndicator size="large" aria-label={t('common.loading')} style={styles.indicator} />;
}
