import { useEffect, useRef } from 'react';
import { BELARUS_BOUNDS, PIN_HEAD_OFFSET, ZOOM_LEVELS } from 'config/map';
import { useMapComponents } from 'hooks/use-platform';

const COUNTRY_VIEW_STATE = { bounds: BELARUS_BOUNDS, padding: { top: 0, right: 8, bottom: 0, left: 8 } };

/** Leaves room for a pin above fitted bounds, the tools to their right and the scale bar below. */
const BOUNDS_MARGIN = { top: 56, right: 80, bottom: 32, left: 32 };

/**
 * Moves the camera to `target` (see the map slice) once `isMapLoaded`. `top` and `bottom` are the heights that controls
 * or a sheet hide. Following jumps without animation, which would keep the GPU busy for a whole walk.
 */
export function MapCamera({ initialViewport, target, position, top, bottom, isMapLoaded }) {
  const { Camera } = useMapComponents();
  const cameraRef = useRef(null);
  const zoomedTargetRef = useRef(null);
  const lat = position?.lat;
  const lon = position?.lon;

  useEffect(() => {
    const { bounds, center, zoom, bearing } = (isMapLoaded && target) || {};
    if (bounds) {
      const padding = { ...BOUNDS_MARGIN, top: top + BOUNDS_MARGIN.top, bottom: bottom + BOUNDS_MARGIN.bottom };
      cameraRef.current?.fitBounds(bounds, { padding, bearing: 0, duration: 0 });
    } else if (center) {
      cameraRef.current?.easeTo({
        center,
        zoom,
        padding: { top: top + PIN_HEAD_OFFSET, right: 0, bottom, left: 0 },
        duration: 300
      });
    } else if (bearing !== undefined) {
      // On iOS a camera stop without `padding` resets it.
      cameraRef.current?.zoomTo(zoom, { bearing, padding: { top, right: 0, bottom, left: 0 }, duration: 0 });
    }
  }, [isMapLoaded, target, top, bottom]);

  useEffect(() => {
    if (isMapLoaded && target?.isFollowing && lat !== undefined) {
      const zoomOption = zoomedTargetRef.current === target ? {} : { zoom: target.zoom };
      zoomedTargetRef.current = target;
      cameraRef.current?.jumpTo({ center: [lon, lat], padding: { top, right: 0, bottom, left: 0 }, ...zoomOption });
    }
  }, [isMapLoaded, target, lat, lon, top, bottom]);

  return (
    <Camera
      ref={cameraRef}
      initialViewState={
        initialViewport
          ? { center: initialViewport.center, zoom: initialViewport.zoom, bearing: initialViewport.bearing }
          : COUNTRY_VIEW_STATE
      }
      minZoom={ZOOM_LEVELS.min}
      maxZoom={ZOOM_LEVELS.max}
    />
  );
}
