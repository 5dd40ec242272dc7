import { useSelector } from 'react-redux';
import { ApproachLayer } from 'components/return-path/approach-layer';
import { ReturnLayer } from 'components/return-path/return-layer';
import { selectCurrentPosition } from 'redux-modules/location';
import { selectGuidance, selectIsGuidanceCurrent, selectReturnRoute } from 'redux-modules/return-path';

export function ReturnLayerContainer() {
  const route = useSelector(selectReturnRoute);
  const position = useSelector(selectCurrentPosition);
  const guidance = useSelector(state => (selectIsGuidanceCurrent(state) ? selectGuidance(state) : null));
  return (
    <>
      {route && <ReturnLayer route={route} />}
      {guidance?.isOffRoute && <ApproachLayer position={position} target={guidance.target} />}
    </>
  );
}
