import { useSelector } from 'react-redux';
import { MapCamera } from 'components/map/map-camera';
import { selectLastPosition } from 'redux-modules/location';
import { selectCameraTarget } from 'redux-modules/map';
import { selectIsReturnActive } from 'redux-modules/return-path';

const RETURN_PANEL_HEIGHT = 160;

export function MapCameraContainer({ initialViewport, isMapLoaded }) {
  const target = useSelector(selectCameraTarget);
  const position = useSelector(selectLastPosition);
  const isReturnActive = useSelector(selectIsReturnActive);
  return (
    <MapCamera
      bottomPadding={isReturnActive ? RETURN_PANEL_HEIGHT : 0}
      initialViewport={initialViewport}
      target={target}
      position={position}
      isMapLoaded={isMapLoaded}
    />
  );
}
