import { lineString } from '@turf/helpers';
import { memo } from 'react';
import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { useMapComponents } from 'hooks/use-platform';

/** A dotted line from an off-route `position` to the `target` where it rejoins the route. */
export const ApproachLayer = memo(function ApproachLayer({ position, target }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  const line = lineString([position, target].map(toCoordinates));
  return (
    <GeoJSONSource id="return-approach" data={JSON.stringify(line)}>
      <Layer
        id="return-approach"
        type="line"
        beforeId={LAYER_ANCHORS.guidance}
        paint={{ 'line-color': colors.danger, 'line-width': 4, 'line-dasharray': [1, 1] }}
      />
    </GeoJSONSource>
  );
});
