import { useEffect, useRef } from 'react';
import { BELARUS_BOUNDS, ZOOM_LEVELS } from 'config/map';
import { useMapComponents } from 'hooks/use-platform';

const COUNTRY_VIEW_STATE = { bounds: BELARUS_BOUNDS, padding: { top: 0, right: 8, bottom: 0, left: 8 } };

/** Keeps fitted bounds clear of the controls over the map. */
const BOUNDS_PADDING = { top: 130, right: 64, bottom: 200, left: 32 };

/**
 * Moves the camera to `target` (see the map slice) once `isMapLoaded`. Following jumps without animation, which would
 * keep the GPU busy for a whole walk.
 */
export function MapCamera({ initialViewport, target, position, bottomPadding, isMapLoaded }) {
  const { Camera } = useMapComponents();
  const cameraRef = useRef(null);
  const zoomedTargetRef = useRef(null);
  const lat = position?.lat;
  const lon = position?.lon;

  useEffect(() => {
    if (isMapLoaded && target?.bounds) {
      cameraRef.current?.fitBounds(target.bounds, {
        padding: { ...BOUNDS_PADDING, bottom: BOUNDS_PADDING.bottom + bottomPadding / 2 },
        duration: 0
      });
    } else if (isMapLoaded && target?.center) {
      cameraRef.current?.easeTo({ ...target, duration: 300 });
    }
  }, [isMapLoaded, target, bottomPadding]);

  useEffect(() => {
    if (isMapLoaded && target?.isFollowing && lat !== undefined) {
      const zoomOption = zoomedTargetRef.current === target ? {} : { zoom: target.zoom };
      zoomedTargetRef.current = target;
      cameraRef.current?.jumpTo({
        center: [lon, lat],
        padding: { top: 0, right: 0, bottom: bottomPadding, left: 0 },
        ...zoomOption
      });
    }
  }, [isMapLoaded, target, lat, lon, bottomPadding]);

  return (
    <Camera
      ref={cameraRef}
      initialViewState={
        initialViewport ? { center: initialViewport.center, zoom: initialViewport.zoom } : COUNTRY_VIEW_STATE
      }
      minZoom={ZOOM_LEVELS.min}
      maxZoom={ZOOM_LEVELS.max}
    />
  );
}
