import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from 'components/common/switch';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/** A denser `SwitchRow`, since every point of its height covers the map. */
export function ShortestWaySwitch({ shortestDistanceM, fullDistanceM, value, onChange }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <View style={styles.row}>
      <Switch label={t('guidance.shortest')} value={value} onChange={onChange} />
      <Touchable role="none" accessible={false} tabIndex={-1} style={styles.texts} onPress={() => onChange(!value)}>
        <Text variant="label">{t('guidance.shortest')}</Text>
        <Text variant="label" color="secondaryText" style={styles.comparison}>
          {t('guidance.comparison', {
            shortest: formatDistance(shortestDistanceM),
            full: formatDistance(fullDistanceM)
          })}
        </Text>
      </Touchable>
    </View>
  );
}
