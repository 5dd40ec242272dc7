import { useTranslation } from 'react-i18next';
import { IconButton } from 'components/common/icon-button';
import { MapPanel } from 'components/map/map-panel';
import { ZOOM_LEVELS } from 'config/map';

/** `onZoom` receives 1 or -1. */
export function ZoomButtons({ zoom, onZoom }) {
  const { t } = useTranslation();
  return (
    <MapPanel>
      <IconButton
        isRepeatable
        icon="plus"
        label={t('map.zoomIn')}
        disabled={zoom >= ZOOM_LEVELS.max}
        onPress={() => onZoom(1)}
      />
      <IconButton
        isRepeatable
        icon="minus"
        label={t('map.zoomOut')}
        disabled={zoom <= ZOOM_LEVELS.min}
        onPress={() => onZoom(-1)}
      />
    </MapPanel>
  );
}
