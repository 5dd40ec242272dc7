import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import styles from './styles';

export function ReferenceNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Icon name="alert-outline" color="warning" size={22} />
      <Text variant="caption" color="warning" style={styles.text}>
        {t('scanner.referenceOnly')}
      </Text>
    </View>
  );
}
