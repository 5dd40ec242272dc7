import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { useZoneTitle } from 'components/zones/use-zone-title';
import { ZoneLevelRow } from 'components/zones/zone-level-row';
import { ZoneSource } from 'components/zones/zone-source';

/** What a `status` means for gathering. `zone` is null outside every zone. */
export function ZoneSheet({ status, zone, onDismiss }) {
  const { t } = useTranslation();
  const title = useZoneTitle(zone);
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ZoneLevelRow status={status} />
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
