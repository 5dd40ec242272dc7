import { useSelector } from 'react-redux';
import { GuideLayer } from 'components/guidance/guide-layer';
import { selectGuidanceTarget, selectGuideLine } from 'redux-modules/guidance';

export function GuideLayerContainer() {
  const line = useSelector(selectGuideLine);
  const target = useSelector(selectGuidanceTarget);
  return line && <GuideLayer line={line} destination={target.position} />;
}
