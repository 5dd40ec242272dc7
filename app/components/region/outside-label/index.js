import { useTranslation } from 'react-i18next';
import { Text } from 'components/common/text';
import styles from './styles';

/** The one-line form of the notice that the map's centre is outside the region. */
export function OutsideLabel() {
  const { t } = useTranslation();
  return (
    <Text role="status" variant="label" style={styles.label}>
      {t('region.notices.outside')}
    </Text>
  );
}
