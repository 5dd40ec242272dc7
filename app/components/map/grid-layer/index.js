import { memo } from 'react';
import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';
import { createGridLines } from 'helpers/map/metric-grid';
import { interpolateByZoom } from 'helpers/map/style-expressions';
import { useMapComponents } from 'hooks/use-platform';

const PAINT = { 'line-color': colors.accent, 'line-width': 1, 'line-opacity': interpolateByZoom(11, 0, 13, 0.18) };

/** A metric grid that appears as the overview fades. A downloaded area is drawn over it. */
export const GridLayer = memo(function GridLayer(block) {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <GeoJSONSource id="grid" data={JSON.stringify(createGridLines(block))}>
      <Layer id="grid-lines" type="line" beforeId={LAYER_ANCHORS.grid} paint={PAINT} />
    </GeoJSONSource>
  );
});
