import { useSelector } from 'react-redux';
import { ApproachLayer } from 'components/guidance/approach-layer';
import { ReturnLayer } from 'components/guidance/return-layer';
import { selectCurrentPosition } from 'redux-modules/location';
import { selectGuidance, selectIsGuidanceCurrent, selectReturnRoute } from 'redux-modules/guidance';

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
