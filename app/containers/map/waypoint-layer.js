import { useDispatch, useSelector } from 'react-redux';
import { WaypointLayer } from 'components/tracks/waypoint-layer';
import { openMapSheet } from 'redux-modules/map';
import { selectWaypoints } from 'redux-modules/waypoints';

export function WaypointLayerContainer() {
  const dispatch = useDispatch();
  const waypoints = useSelector(selectWaypoints);
  return (
    <WaypointLayer
      waypoints={waypoints}
      onPress={waypoint => dispatch(openMapSheet({ type: waypoint.kind, waypoint }))}
    />
  );
}
