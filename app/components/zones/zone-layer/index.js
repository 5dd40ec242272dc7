import outlinesJson from 'assets/data/radiation-zone-outlines.json';
import zoneCollection from 'assets/data/radiation-zones.json';
import { useMapComponents } from 'hooks/use-platform';
import { ZONE_FILL_LAYER, ZONE_OUTLINE_LAYER } from './layers';

const ZONES_JSON = JSON.stringify(zoneCollection);

/** The radiation zones. The fill fades as the map zooms in. `onPress` receives the pressed `{ lat, lon }`. */
export function ZoneLayer({ onPress }) {
  const { GeoJSONSource, Layer } = useMapComponents();

  function handlePress(event) {
    event.stopPropagation();
    const [lon, lat] = event.nativeEvent.lngLat;
    onPress({ lat, lon });
  }

  return (
    <>
      <GeoJSONSource id="zones" data={ZONES_JSON} onPress={handlePress}>
        <Layer {...ZONE_FILL_LAYER} />
      </GeoJSONSource>
      <GeoJSONSource id="zone-outlines" data={outlinesJson}>
        <Layer {...ZONE_OUTLINE_LAYER} />
      </GeoJSONSource>
    </>
  );
}
