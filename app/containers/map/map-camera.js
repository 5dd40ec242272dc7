import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { MapCamera } from 'components/map/map-camera';
import { selectLastPosition } from 'redux-modules/location';
import { selectCameraTarget, selectViewport } from 'redux-modules/map';

export function MapCameraContainer({ isMapLoaded }) {
  const store = useStore();
  const [initialViewport] = useState(() => selectViewport(store.getState()));
  const target = useSelector(selectCameraTarget);
  const position = useSelector(selectLastPosition);
  return <MapCamera initialViewport={initialViewport} target={target} position={position} isMapLoaded={isMapLoaded} />;
}
