import { useDispatch } from 'react-redux';
import { PromisingMarkSheet } from 'components/tracks/promising-mark-sheet';
import { addFind } from 'redux-modules/find-editor/open-editor';
import { dismissWaypoint } from 'redux-modules/waypoints';

export function PromisingMarkSheetContainer({ waypoint, onDismiss }) {
  const dispatch = useDispatch();

  async function replaceWithFind() {
    onDismiss();
    if (await dispatch(addFind({ lat: waypoint.lat, lon: waypoint.lon, trackId: waypoint.trackId }))) {
      dispatch(dismissWaypoint(waypoint.id));
    }
  }

  function dismissMark() {
    onDismiss();
    dispatch(dismissWaypoint(waypoint.id));
  }

  return (
    <PromisingMarkSheet
      waypoint={waypoint}
      onAddFind={replaceWithFind}
      onDismissMark={dismissMark}
      onDismiss={onDismiss}
    />
  );
}
