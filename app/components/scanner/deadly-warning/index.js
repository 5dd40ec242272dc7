import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import styles from './styles';

export function DeadlyWarning({ deadlySpecies }) {
  const { t, i18n } = useTranslation();
  return (
    <View accessible role="alert" aria-live="assertive" testID="deadly-warning" style={styles.warning}>
      <View style={styles.heading}>
        <Icon name="skull-crossbones" color="surface" />
        <Text variant="strong" color="surface" style={styles.title}>
          {t('scanner.deadlyTitle')}
        </Text>
      </View>
      <Text variant="caption" color="surface">
        {t('scanner.deadlyBody')}{' '}
        <Text variant="caption" color="surface" style={styles.names}>
          {deadlySpecies.map(({ names }) => names[i18n.language]).join(', ')}
        </Text>
      </Text>
    </View>
  );
}
