import bboxPolygon from '@turf/bbox-polygon';
import { memo } from 'react';
import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';
import { useMapComponents } from 'hooks/use-platform';

/** The outline of an area whose download is running or has failed. */
export const DownloadLayer = memo(function DownloadLayer({ bbox }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <GeoJSONSource id="download" data={JSON.stringify(bboxPolygon(bbox))}>
      <Layer
        id="download-outline"
        type="line"
        beforeId={LAYER_ANCHORS.track}
        paint={{ 'line-color': colors.accent, 'line-width': 3, 'line-dasharray': [3, 2] }}
      />
    </GeoJSONSource>
  );
});
