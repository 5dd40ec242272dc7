import { useDispatch, useSelector } from 'react-redux';
import { GoHere } from 'components/guidance/go-here';
import { goToTarget } from 'redux-modules/guidance';
import { selectIsLocationDenied } from 'redux-modules/location';
import { useBearing } from './use-bearing';
import { useLineLevel } from './use-line-level';

/** `target` is `{ lat, lon }`, with the `findId`, `waypointId` or `trackId` of what lies there, if anything does. */
export function GoHereContainer({ target, onStart }) {
  const dispatch = useDispatch();
  const bearing = useBearing(target);
  const lineLevel = useLineLevel(target);
  const isLocationDenied = useSelector(selectIsLocationDenied);

  function startGuidance() {
    onStart?.();
    dispatch(goToTarget(target));
  }

  return <GoHere bearing={bearing} lineLevel={lineLevel} disabled={isLocationDenied} onPress={startGuidance} />;
}
