import { featureCollection, point } from '@turf/helpers';
import { useMemo } from 'react';
import { IMAGE_LAYOUT, MapImages } from 'components/map/map-images';
import { LAYER_ANCHORS } from 'config/map';
import { createPressHandler } from 'helpers/map/create-press-handler';
import { useMapComponents } from 'hooks/use-platform';

const IMAGE_NAMES = ['promising', 'voice'];

/** `onPress` receives the pressed `{ lat, lon }`. */
export function WaypointLayer({ waypoints, onPress }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  const data = useMemo(
    () => JSON.stringify(featureCollection(waypoints.map(({ id, kind, lat, lon }) => point([lon, lat], { id, kind })))),
    [waypoints]
  );
  return (
    <>
      <MapImages names={IMAGE_NAMES} />
      <GeoJSONSource id="waypoints" data={data} onPress={createPressHandler(onPress)}>
        <Layer
          id="waypoints-symbol"
          type="symbol"
          beforeId={LAYER_ANCHORS.waypoints}
          layout={{ ...IMAGE_LAYOUT, 'icon-image': ['get', 'kind'] }}
        />
      </GeoJSONSource>
    </>
  );
}
