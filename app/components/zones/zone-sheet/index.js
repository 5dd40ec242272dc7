import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { useZoneTitle } from 'components/zones/use-zone-title';
import { ZoneLevelRow } from 'components/zones/zone-level-row';
import { ZoneSource } from 'components/zones/zone-source';
import { getCompassPoint } from 'helpers/guidance/bearings';
import { useFormatters } from 'hooks/use-formatters';

function NearestZone({ zone, distanceM, bearingDeg }) {
  const { t, i18n } = useTranslation();
  const { formatDistance } = useFormatters();
  // The boundaries are approximate, so more digits would mislead.
  const distance = formatDistance(Number(distanceM.toPrecision(2)));
  const direction = t(`guidance.directions.${getCompassPoint(bearingDeg)}`);
  return <Text>{t('zones.nearest', { distance, direction, name: zone.name[i18n.language] })}</Text>;
}

/** What a `status` means for gathering. Outside every zone, `zone` is null and `nearest` may be set. */
export function ZoneSheet({ status, zone, nearest, onDismiss }) {
  const { t } = useTranslation();
  const title = useZoneTitle(zone);
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ZoneLevelRow status={status} />
      {nearest && <NearestZone {...nearest} />}
      <Text>{t(`zones.advice.${status}`)}</Text>
      <View>
        {zone && <ZoneSource source={zone} />}
        <Text variant="caption" color="secondaryText">
          {t('zones.approximate')}
        </Text>
      </View>
    </Sheet>
  );
}
