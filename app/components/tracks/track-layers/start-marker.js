import { memo } from 'react';
import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';
import { useMapComponents } from 'hooks/use-platform';

export const StartMarker = memo(function StartMarker({ id, position: { lat, lon }, color }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  const feature = { type: 'Feature', properties: {}, geometry: { type: 'Point', coordinates: [lon, lat] } };
  return (
    <GeoJSONSource id={id} data={JSON.stringify(feature)}>
      <Layer
        id={`${id}-ring`}
        type="circle"
        beforeId={LAYER_ANCHORS.returnPath}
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
