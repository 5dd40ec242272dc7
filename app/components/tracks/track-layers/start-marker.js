import { point } from '@turf/helpers';
import { memo } from 'react';
import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { useMapComponents } from 'hooks/use-platform';

export const StartMarker = memo(function StartMarker({ id, position, color }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <GeoJSONSource id={id} data={JSON.stringify(point(toCoordinates(position)))}>
      <Layer
        id={`${id}-ring`}
        type="circle"
        beforeId={LAYER_ANCHORS.guidance}
        paint={{
          'circle-color': colors.surface,
          'circle-radius': 4,
          'circle-stroke-color': color,
          'circle-stroke-width': 4
        }}
      />
    </GeoJSONSource>
  );
});
