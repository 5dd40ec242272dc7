import { point } from '@turf/helpers';
import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { useMapComponents } from 'hooks/use-platform';

const RING_PAINT = {
  'circle-radius': 10,
  'circle-color': colors.surface,
  'circle-stroke-width': 3,
  'circle-stroke-color': colors.text
};
const CENTER_PAINT = { 'circle-radius': 4.5, 'circle-color': colors.text };

/** Marks the pressed or pasted `position` that the open sheet is about. */
export function PointLayer({ position }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <GeoJSONSource id="point" data={JSON.stringify(point(toCoordinates(position)))}>
      <Layer id="point-ring" type="circle" beforeId={LAYER_ANCHORS.counts} paint={RING_PAINT} />
      <Layer id="point-center" type="circle" beforeId={LAYER_ANCHORS.counts} paint={CENTER_PAINT} />
    </GeoJSONSource>
  );
}
