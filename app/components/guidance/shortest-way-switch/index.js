import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from 'components/common/switch';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/** A smaller difference is cut corners, and is not shown. */
const MIN_SAVING_M = 20;

/** A denser `SwitchRow`, since every point of its height covers the map. */
export function ShortestWaySwitch({ shortestDistanceM, fullDistanceM, value, onChange }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [shortest, full] = [formatDistance(shortestDistanceM), formatDistance(fullDistanceM)];
  return (
    <View style={styles.row}>
      <Switch label={t('guidance.shortest')} value={value} onChange={onChange} />
      <Touchable role="none" accessible={false} tabIndex={-1} style={styles.texts} onPress={() => onChange(!value)}>
        <Text variant="label">{t('guidance.shortest')}</Text>
        {fullDistanceM - shortestDistanceM >= MIN_SAVING_M && shortest !== full && (
          <Text variant="label" color="secondaryText" style={styles.comparison}>
            {t('guidance.comparison', { shortest, full })}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
