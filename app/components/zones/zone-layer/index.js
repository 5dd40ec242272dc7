import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import outlinesJson from 'assets/data/radiation-zone-outlines.json';
import zoneCollection from 'assets/data/radiation-zones.json';
import { useMapComponents } from 'hooks/use-platform';
import { createBorderLayers, createFillLayer } from './layers';

const ZONES_JSON = JSON.stringify(zoneCollection);

/** The radiation zones. The optional `onPress` receives the pressed `{ lat, lon }`. */
export const ZoneLayer = memo(function ZoneLayer({ mapStyle, onPress }) {
  const { t } = useTranslation();
  const { GeoJSONSource, Layer } = useMapComponents();

  function handlePress(event) {
    event.stopPropagation();
    const [lon, lat] = event.nativeEvent.lngLat;
    onPress({ lat, lon });
  }

  return (
    <>
      <GeoJSONSource id="zones" data={ZONES_JSON} onPress={onPress && handlePress}>
        <Layer {...createFillLayer(mapStyle)} />
      </GeoJSONSource>
      <GeoJSONSource id="zone-outlines" data={outlinesJson}>
        {createBorderLayers(level => t(`zones.statuses.${level}`)).map(layer => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </>
  );
});
