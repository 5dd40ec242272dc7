import { useDispatch, useSelector } from 'react-redux';
import { WaypointLayer } from 'components/tracks/waypoint-layer';
import { openPressedItems } from 'redux-modules/map-selection';
import { selectWaypoints } from 'redux-modules/waypoints';

export function WaypointLayerContainer() {
  const dispatch = useDispatch();
  const waypoints = useSelector(selectWaypoints);
  return <WaypointLayer waypoints={waypoints} onPress={position => dispatch(openPressedItems(position))} />;
}
