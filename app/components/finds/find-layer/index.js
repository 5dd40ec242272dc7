import { featureCollection, point } from '@turf/helpers';
import { useMemo } from 'react';
import { MAP_IMAGES } from 'assets/markers';
import { MapImages } from 'components/map/map-images';
import { createPressHandler } from 'helpers/map/create-press-handler';
import { useMapComponents } from 'hooks/use-platform';
import { FIND_LAYERS } from './styles';

function getImageName({ findCount, speciesId }) {
  if (findCount > 1) {
    return 'cluster';
  }
  return `find-${speciesId}` in MAP_IMAGES ? `find-${speciesId}` : 'find';
}

const createMarkerFeature = marker =>
  point([marker.lon, marker.lat], {
    image: getImageName(marker),
    findCount: marker.findCount,
    hasSecretFind: Boolean(marker.hasSecretFind)
  });

/** Draws `markers` as pins with a species' drawing or a count. The optional `onPress` receives the pressed `{ lat, lon }`. */
export function FindLayer({ markers, onPress }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  const data = useMemo(() => JSON.stringify(featureCollection(markers.map(createMarkerFeature))), [markers]);
  const imageNames = useMemo(() => markers.map(getImageName), [markers]);
  return (
    <>
      <MapImages names={imageNames} />
      <GeoJSONSource id="finds" data={data} onPress={onPress && createPressHandler(onPress)}>
        {FIND_LAYERS.map(layer => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </>
  );
}
