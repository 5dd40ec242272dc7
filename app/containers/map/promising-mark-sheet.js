import { useDispatch } from 'react-redux';
import { PromisingMarkSheet } from 'components/tracks/promising-mark-sheet';
import { GoHereContainer } from 'containers/guidance/go-here';
import { addFindFromMark } from 'redux-modules/find-editor/open-editor';
import { dismissWaypoint } from 'redux-modules/waypoints';

export function PromisingMarkSheetContainer({ waypoint, onDismiss }) {
  const dispatch = useDispatch();

  function replaceWithFind() {
    onDismiss();
    dispatch(addFindFromMark(waypoint));
  }

  function dismissMark() {
    onDismiss();
    dispatch(dismissWaypoint(waypoint.id));
  }

  return (
    <PromisingMarkSheet
      waypoint={waypoint}
      tray={<GoHereContainer target={{ lat: waypoint.lat, lon: waypoint.lon, waypointId: waypoint.id }} />}
      onAddFind={replaceWithFind}
      onDismissMark={dismissMark}
      onDismiss={onDismiss}
    />
  );
}
