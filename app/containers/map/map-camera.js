import { useSelector } from 'react-redux';
import { MapCamera } from 'components/map/map-camera';
import { selectLastPosition } from 'redux-modules/location';
import { selectCameraTarget } from 'redux-modules/map';

export function MapCameraContainer(props) {
  const target = useSelector(selectCameraTarget);
  const position = useSelector(selectLastPosition);
  return <MapCamera {...props} target={target} position={position} />;
}
