import { memo } from 'react';
import { LAYER_ANCHORS, ZOOM_LEVELS } from 'config/map';
import { colors } from 'config/theme';
import { useMapComponents } from 'hooks/use-platform';

/** At the equator and zoom 0, with 512 px tiles. */
const METRES_PER_PIXEL = 78271.5;

/** The user's position and its accuracy circle; grey once it is out of date. */
export const PositionLayer = memo(function PositionLayer({ lat, lon, accuracyM, isCurrent }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  const color = isCurrent ? colors.track : colors.outline;
  const radius = accuracyM / (METRES_PER_PIXEL * Math.cos((lat * Math.PI) / 180));
  const feature = { type: 'Feature', properties: { radius }, geometry: { type: 'Point', coordinates: [lon, lat] } };
  return (
    <GeoJSONSource id="position" data={JSON.stringify(feature)}>
      <Layer
        id="position-accuracy"
        type="circle"
        beforeId={LAYER_ANCHORS.labels}
        paint={{
          'circle-color': color,
          'circle-opacity': 0.15,
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            0,
            ['get', 'radius'],
            ZOOM_LEVELS.max,
            ['*', ['get', 'radius'], 2 ** ZOOM_LEVELS.max]
          ]
        }}
      />
      <Layer
        id="position-dot"
        type="circle"
        beforeId={LAYER_ANCHORS.position}
        paint={{
          'circle-color': color,
          'circle-radius': 7,
          'circle-stroke-color': colors.surface,
          'circle-stroke-width': 2.5
        }}
      />
    </GeoJSONSource>
  );
});
