import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack } from 'components/common/stack';
import { SwitchRow } from 'components/common/switch-row';
import { Text } from 'components/common/text';
import { ZoneLevelRow } from 'components/zones/zone-level-row';
import { ZoneSource } from 'components/zones/zone-source';
import { listZoneSources } from 'helpers/zones/list-zone-sources';
import { ZONE_LEVELS } from 'helpers/zones/zone-levels';

/** The switch of the zone layer, its colours and its sources. */
export function ZoneLegend({ isLayerVisible, onLayerVisibilityChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SwitchRow title={t('zones.layer')} value={isLayerVisible} onChange={onLayerVisibilityChange} />
      <Stack isPadded>
        {[...ZONE_LEVELS, 'noData'].map(status => (
          <ZoneLevelRow key={status} status={status} />
        ))}
        <View>
          <Text variant="caption">{t('zones.borderHint')}</Text>
          <Text variant="caption">{t('zones.approximate')}</Text>
          {listZoneSources().map(source => (
            <ZoneSource key={JSON.stringify(source)} source={source} />
          ))}
        </View>
      </Stack>
    </>
  );
}
