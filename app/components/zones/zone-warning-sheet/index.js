import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Notice } from 'components/common/notice';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { useZoneTitle } from 'components/zones/use-zone-title';
import { ZoneLevelRow } from 'components/zones/zone-level-row';
import { ZoneSource } from 'components/zones/zone-source';

const UPTAKE_TONES = { highest: 'danger', high: 'danger' };

/** Warns before a find is saved in `zone`. `caesiumUptake` is null when the species or its uptake is unknown. */
export function ZoneWarningSheet({ zone, caesiumUptake, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const title = useZoneTitle(zone);
  return (
    <Sheet title={title} onDismiss={onCancel}>
      <ZoneLevelRow status={zone.level} />
      {zone.isEstimate && <ZoneSource source={zone} />}
      <Text>{t(`zones.findWarnings.${zone.level}`)}</Text>
      <Notice
        tone={UPTAKE_TONES[caesiumUptake] ?? 'warning'}
        icon="mushroom-outline"
        text={t(`zones.uptake.${caesiumUptake ?? 'unknown'}`)}
      />
      <Button label={t('zones.saveAnyway')} onPress={onConfirm} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
