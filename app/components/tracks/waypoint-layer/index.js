import { featureCollection, point } from '@turf/helpers';
import { useMemo } from 'react';
import { LAYER_ANCHORS, MAP_FONT } from 'config/map';
import { colors } from 'config/theme';
import { useMapComponents } from 'hooks/use-platform';

const matchKind = (voiceValue, promisingValue) => ['match', ['get', 'kind'], 'voice', voiceValue, promisingValue];

/** The map has no sprites, so letters stand in for a waveform and a star. */
const SYMBOL_LAYOUT = {
  'text-field': matchKind('ılıl', '*'),
  'text-font': MAP_FONT,
  'text-size': matchKind(14, 32),
  'text-offset': matchKind(['literal', [0, 0]], ['literal', [0, 0.2]]),
  'text-allow-overlap': true,
  'text-ignore-placement': true
};

const MARKER_COLOR = matchKind(colors.text, colors.accent);

export function WaypointLayer({ waypoints, onPress }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  const data = useMemo(
    () => JSON.stringify(featureCollection(waypoints.map(({ id, kind, lat, lon }) => point([lon, lat], { id, kind })))),
    [waypoints]
  );

  function handlePress(event) {
    const waypoint = waypoints.find(({ id }) => id === event.nativeEvent.features[0].properties.id);
    if (waypoint) {
      event.stopPropagation();
      onPress(waypoint);
    }
  }

  return (
    <GeoJSONSource id="waypoints" data={data} onPress={handlePress}>
      <Layer
        id="waypoints-disc"
        type="circle"
        beforeId={LAYER_ANCHORS.waypoints}
        paint={{
          'circle-color': colors.surface,
          'circle-radius': 12,
          'circle-stroke-color': MARKER_COLOR,
          'circle-stroke-width': 3
        }}
      />
      <Layer
        id="waypoints-symbol"
        type="symbol"
        beforeId={LAYER_ANCHORS.waypoints}
        layout={SYMBOL_LAYOUT}
        paint={{ 'text-color': MARKER_COLOR, 'text-halo-color': MARKER_COLOR, 'text-halo-width': 0.3 }}
      />
    </GeoJSONSource>
  );
}
