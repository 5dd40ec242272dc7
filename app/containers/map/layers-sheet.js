import { useTranslation } from 'react-i18next';
import { Sheet } from 'components/common/sheet';
import { MapStyleSwitchContainer } from './map-style-switch';
import { ZoneLegendContainer } from './zone-legend';

export function LayersSheetContainer({ onDismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.layers')} isPadded={false} previewRatio={0.5} onDismiss={onDismiss}>
      <MapStyleSwitchContainer />
      <ZoneLegendContainer />
    </Sheet>
  );
}
