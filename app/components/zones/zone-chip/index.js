import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { useZoneTitle } from 'components/zones/use-zone-title';
import { ZoneBadge } from 'components/zones/zone-badge';
import styles from './styles';

/** The radiation status at the current position. `zone` is null outside every zone. */
export function ZoneChip({ status, zone, onPress }) {
  const { t } = useTranslation();
  const title = useZoneTitle(zone);
  return (
    <Touchable testID="zone-status" style={styles.chip} onPress={onPress}>
      <ZoneBadge status={status} />
      <View style={styles.texts}>
        <Text variant="label" color="secondaryText">
          {title}
        </Text>
        <Text variant="caption" style={styles.status}>
          {t(`zones.statuses.${status}`)}
        </Text>
      </View>
    </Touchable>
  );
}

/** The same status on one line, which hides less of the map. Its touch target keeps the full height. */
export function CompactZoneChip({ status, onPress }) {
  const { t } = useTranslation();
  const statusText = t(`zones.statuses.${status}`);
  return (
    <Touchable
      testID="zone-status"
      aria-label={`${t('zones.title')}: ${statusText}`}
      style={styles.compactTarget}
      onPress={onPress}
    >
      <View style={styles.compactChip}>
        <View style={styles.compactBadge}>
          <ZoneBadge status={status} />
        </View>
        <Text variant="label" style={styles.texts}>
          {statusText}
        </Text>
      </View>
    </Touchable>
  );
}
