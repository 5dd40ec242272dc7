import { featureCollection, point } from '@turf/helpers';
import { useMemo } from 'react';
import { LAYER_ANCHORS } from 'config/map';
import { computeDistance } from 'helpers/geo/compute-distance';
import { useMapComponents } from 'hooks/use-platform';
import { FIND_LAYERS } from './styles';

const createMarkerFeature = ({ lat, lon, findCount, secretFinds }) =>
  point([lon, lat], { findCount, hasSecretFind: secretFinds.length > 0 });

/** Draws the `markers` of `clusterFinds`. `onMarkerPress` receives the one nearest to the touch. */
export function FindLayer({ markers, onMarkerPress }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  const data = useMemo(() => JSON.stringify(featureCollection(markers.map(createMarkerFeature))), [markers]);

  function handlePress(event) {
    event.stopPropagation();
    const [lon, lat] = event.nativeEvent.lngLat;
    const distancesM = markers.map(marker => computeDistance(marker, { lat, lon }));
    const nearestMarker = markers[distancesM.indexOf(Math.min(...distancesM))];
    // The map can still show a marker that has just been removed.
    if (nearestMarker) {
      onMarkerPress(nearestMarker);
    }
  }

  return (
    <GeoJSONSource id="finds" data={data} onPress={handlePress}>
      {FIND_LAYERS.map(layer => (
        <Layer key={layer.id} beforeId={LAYER_ANCHORS.finds} {...layer} />
      ))}
    </GeoJSONSource>
  );
}
