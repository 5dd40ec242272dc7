import { useSelector } from 'react-redux';
import { PositionLayer } from 'components/map/position-layer';
import { selectCurrentPosition, selectLastPosition } from 'redux-modules/location';

export function PositionLayerContainer() {
  const position = useSelector(selectLastPosition);
  const isCurrent = useSelector(state => selectCurrentPosition(state) !== null);
  return (
    position && (
      <PositionLayer lat={position.lat} lon={position.lon} accuracyM={position.accuracyM} isCurrent={isCurrent} />
    )
  );
}
