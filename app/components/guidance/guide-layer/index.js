import { featureCollection, lineString, point } from '@turf/helpers';
import { memo } from 'react';
import { LAYER_ANCHORS, MAP_FONT } from 'config/map';
import { colors } from 'config/theme';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { useMapComponents } from 'hooks/use-platform';

/** One source for each part of the line. The nearest part is mounted last, and so is drawn on top. */
const PART_INDEXES = [3, 2, 1, 0];
const NO_POINTS = [];

const IS_LINK = ['==', ['get', 'isLink'], true];
const IS_RECORDED = ['!', IS_LINK];

/** Returns the GeoJSON lines of `points`, split where their `isLink` property changes. */
function createLineFeatures(points) {
  const lines = [];
  for (let index = 1; index < points.length; index += 1) {
    const { isAfterLink } = points[index];
    if (lines.at(-1)?.isLink !== isAfterLink) {
      lines.push({ isLink: isAfterLink, coordinates: [toCoordinates(points[index - 1])] });
    }
    lines.at(-1).coordinates.push(toCoordinates(points[index]));
  }
  return featureCollection(lines.map(({ coordinates, isLink }) => lineString(coordinates, { isLink })));
}

const LinePart = memo(function LinePart({ id, points }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <GeoJSONSource id={id} data={JSON.stringify(createLineFeatures(points))}>
      <Layer
        id={`${id}-casing`}
        type="line"
        beforeId={LAYER_ANCHORS.guidance}
        layout={{ 'line-join': 'round' }}
        paint={{ 'line-color': colors.surface, 'line-width': 13 }}
      />
      <Layer
        id={`${id}-line`}
        type="line"
        beforeId={LAYER_ANCHORS.guidance}
        filter={IS_RECORDED}
        layout={{ 'line-cap': 'round', 'line-join': 'round' }}
        paint={{ 'line-color': colors.accent, 'line-width': 9 }}
      />
      <Layer
        id={`${id}-links`}
        type="line"
        beforeId={LAYER_ANCHORS.guidance}
        filter={IS_LINK}
        paint={{ 'line-color': colors.accent, 'line-width': 6, 'line-dasharray': [1.2, 1] }}
      />
      <Layer
        id={`${id}-direction`}
        type="symbol"
        beforeId={LAYER_ANCHORS.guidance}
        filter={IS_RECORDED}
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
  );
});

const DestinationMarker = memo(function DestinationMarker({ position }) {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <GeoJSONSource id="guidance-destination" data={JSON.stringify(point(toCoordinates(position)))}>
      <Layer
        id="guidance-destination"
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
  );
});

/** The route left to walk, dashed where it was not recorded, and its destination. */
export function GuideLayer({ line, destination }) {
  return (
    <>
      {PART_INDEXES.map(index => (
        <LinePart key={index} id={`return-route-${index}`} points={line[index] ?? NO_POINTS} />
      ))}
      <DestinationMarker position={destination} />
    </>
  );
}
