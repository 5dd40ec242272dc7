import { memo } from 'react';
import { IMAGE_LAYOUT, MapImages } from 'components/map/map-images';
import { LAYER_ANCHORS, ZOOM_LEVELS } from 'config/map';
import { colors } from 'config/theme';
import { computeMetresPerPoint } from 'helpers/map/map-scale';
import { useMapComponents } from 'hooks/use-platform';

const IMAGE_NAMES = ['heading'];

const HEADING_LAYOUT = {
  ...IMAGE_LAYOUT,
  'icon-image': 'heading',
  'icon-anchor': 'bottom',
  'icon-rotate': ['get', 'headingDeg'],
  'icon-rotation-alignment': 'map'
};

/** The user's position, its accuracy circle and, unless `headingDeg` is null, a cone. Grey once it is out of date. */
export const PositionLayer = memo(function PositionLayer({ lat, lon, accuracyM, headingDeg, isCurrent }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  const color = isCurrent ? colors.track : colors.outline;
  const radius = accuracyM / computeMetresPerPoint(lat, 0);
  const feature = {
    type: 'Feature',
    properties: { radius, headingDeg: headingDeg ?? undefined },
    geometry: { type: 'Point', coordinates: [lon, lat] }
  };
  return (
    <>
      <MapImages names={IMAGE_NAMES} />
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
          id="position-heading"
          type="symbol"
          beforeId={LAYER_ANCHORS.guidance}
          filter={['has', 'headingDeg']}
          layout={HEADING_LAYOUT}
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
    </>
  );
});
