import { use, useEffect } from 'react';
import { MapContext } from './contexts';

/** Registers image URLs. The map loads each when a layer first needs it. */
export function Images({ images }) {
  const { imageUrls } = use(MapContext);
  useEffect(() => {
    Object.entries(images).forEach(([name, url]) => imageUrls.set(name, url));
  }, [imageUrls, images]);
  return null;
}
