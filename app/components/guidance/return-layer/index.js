import { point } from '@turf/helpers';
import { memo } from 'react';
import { LAYER_ANCHORS, MAP_FONT } from 'config/map';
import { colors } from 'config/theme';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { createRouteFeatures } from 'helpers/guidance/route-geometry';
import { useMapComponents } from 'hooks/use-platform';

const IS_LINK = ['==', ['get', 'isLink'], true];
const IS_OBSERVED = ['!', IS_LINK];
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

/** The guide line with its direction marks, dashed links and the start. Renders only when `route` changes. */
export const ReturnLayer = memo(function ReturnLayer({ route }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <>
      <GeoJSONSource id="return-route" data={JSON.stringify(createRouteFeatures(route))}>
        <Layer
          id="return-casing"
          type="line"
          beforeId={LAYER_ANCHORS.guidance}
          layout={ROUND_LINE}
          paint={{ 'line-color': colors.surface, 'line-width': 13 }}
        />
        <Layer
          id="return-line"
          type="line"
          beforeId={LAYER_ANCHORS.guidance}
          filter={IS_OBSERVED}
          layout={ROUND_LINE}
          paint={{ 'line-color': colors.accent, 'line-width': 9 }}
        />
        <Layer
          id="return-links"
          type="line"
          beforeId={LAYER_ANCHORS.guidance}
          filter={IS_LINK}
          paint={{ 'line-color': colors.accent, 'line-width': 6, 'line-dasharray': [1.2, 1] }}
        />
        <Layer
          id="return-direction"
          type="symbol"
          beforeId={LAYER_ANCHORS.guidance}
          filter={IS_OBSERVED}
          layout={{
            'symbol-placement': 'line',
            'symbol-spacing': 36,
            'text-field': '»',
            'text-font': MAP_FONT,
            'text-size': 18,
            'text-offset': [0, -0.1],
            'text-keep-upright': false
          }}
          paint={{ 'text-color': colors.onAccent }}
        />
      </GeoJSONSource>
      <GeoJSONSource id="return-start" data={JSON.stringify(point(toCoordinates(route.at(-1))))}>
        <Layer
          id="return-start"
          type="circle"
          beforeId={LAYER_ANCHORS.guidance}
          paint={{
            'circle-color': colors.surface,
            'circle-radius': 6,
            'circle-stroke-color': colors.text,
            'circle-stroke-width': 5
          }}
        />
      </GeoJSONSource>
    </>
  );
});
