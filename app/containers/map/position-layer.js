import { useSelector } from 'react-redux';
import { PositionLayer } from 'components/map/position-layer';
import { selectHeadingDeg } from 'redux-modules/heading';
import { selectCurrentPosition, selectLastPosition } from 'redux-modules/location';

/** Each change of the cone redraws the map, so it turns in steps. */
const HEADING_STEP_DEG = 10;

function selectConeHeadingDeg(state) {
  const headingDeg = selectCurrentPosition(state) && selectHeadingDeg(state);
  return headingDeg === null ? null : Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
}

export function PositionLayerContainer() {
  const position = useSelector(selectLastPosition);
  const isCurrent = useSelector(state => selectCurrentPosition(state) !== null);
  const headingDeg = useSelector(selectConeHeadingDeg);
  return (
    position && (
      <PositionLayer
        lat={position.lat}
        lon={position.lon}
        accuracyM={position.accuracyM}
        headingDeg={headingDeg}
        isCurrent={isCurrent}
      />
    )
  );
}
