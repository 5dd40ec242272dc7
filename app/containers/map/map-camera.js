import { useSelector } from 'react-redux';
import { MapCamera } from 'components/map/map-camera';
import { selectLastPosition } from 'redux-modules/location';
import { selectCameraTarget } from 'redux-modules/map';
import { selectIsGuidanceActive } from 'redux-modules/guidance';

const RETURN_PANEL_HEIGHT = 160;

export function MapCameraContainer({ initialViewport, isMapLoaded }) {
  const target = useSelector(selectCameraTarget);
  const position = useSelector(selectLastPosition);
  const isReturnActive = useSelector(selectIsGuidanceActive);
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
