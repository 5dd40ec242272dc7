import { memo } from 'react';
import { MAP_IMAGES } from 'assets/markers';
import { MAP_IMAGE_SCALE } from 'config/map';
import { useMapComponents } from 'hooks/use-platform';

/** Draws a symbol layer's `icon-image` at its size in points, whatever it overlaps. */
export const IMAGE_LAYOUT = {
  'icon-size': 1 / MAP_IMAGE_SCALE,
  'icon-allow-overlap': true,
  'icon-ignore-placement': true
};

/** Adds the images of `assets/markers` with the given `names` to the map, so that only those in use are decoded. */
export const MapImages = memo(function MapImages({ names }) {
  const { Images } = useMapComponents();
  return <Images images={Object.fromEntries(names.map(name => [name, MAP_IMAGES[name]]))} />;
});
