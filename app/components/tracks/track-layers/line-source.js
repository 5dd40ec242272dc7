import { memo } from 'react';
import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';
import { useMapComponents } from 'hooks/use-platform';

const ROUNDED_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' };

/** One tier of a track line. Casings go under a lower anchor, so that one tier's never covers another's line. */
export const LineSource = memo(function LineSource({ id, featuresJson, color }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <GeoJSONSource id={id} data={`{"type":"FeatureCollection","features":[${featuresJson}]}`}>
      <Layer
        id={`${id}-casing`}
        type="line"
        beforeId={LAYER_ANCHORS.labels}
        layout={ROUNDED_LAYOUT}
        paint={{ 'line-color': colors.surface, 'line-width': 7 }}
      />
      <Layer
        id={`${id}-observed`}
        type="line"
        beforeId={LAYER_ANCHORS.track}
        filter={['==', ['get', 'isGap'], false]}
        layout={ROUNDED_LAYOUT}
        paint={{ 'line-color': color, 'line-width': 4 }}
      />
      <Layer
        id={`${id}-gap`}
        type="line"
        beforeId={LAYER_ANCHORS.track}
        filter={['==', ['get', 'isGap'], true]}
        paint={{ 'line-color': color, 'line-width': 4, 'line-dasharray': [1.5, 1.5] }}
      />
    </GeoJSONSource>
  );
});
