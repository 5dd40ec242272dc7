import { useDispatch, useSelector } from 'react-redux';
import { NorthButton } from 'components/map/north-button';
import { ZoomButtons } from 'components/map/zoom-buttons';
import { resetBearing, selectViewport, zoomCamera } from 'redux-modules/map';

export function ZoomButtonsContainer() {
  const dispatch = useDispatch();
  const zoom = useSelector(state => selectViewport(state)?.zoom);
  return <ZoomButtons zoom={zoom} onZoom={step => dispatch(zoomCamera(step))} />;
}

export function NorthButtonContainer() {
  const dispatch = useDispatch();
  const bearingDeg = useSelector(state => Math.round(selectViewport(state)?.bearing ?? 0) % 360);
  return bearingDeg !== 0 && <NorthButton bearingDeg={bearingDeg} onPress={() => dispatch(resetBearing())} />;
}
