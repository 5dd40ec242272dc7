import { memo } from 'react';
import { colors } from 'config/theme';
import { serializeLineSources } from 'helpers/tracks/track-line';
import { LineSource } from './line-source';
import { StartMarker } from './start-marker';

/** Draws a track line and its start. `isMuted` greys it, beneath a line that matters more. */
export const TrackLayers = memo(function TrackLayers({ id, line, isMuted }) {
  const color = isMuted ? colors.outline : colors.track;
  const sources = serializeLineSources(line).map((featuresJson, index) => ({ id: `${id}-${index}`, featuresJson }));
  return (
    <>
      {sources.map(source => (
        <LineSource key={source.id} {...source} color={color} />
      ))}
      <StartMarker id={`start-of-${id}`} position={line.start} color={color} />
    </>
  );
});
