import { useSelector } from 'react-redux';
import { measureLine } from 'helpers/guidance/bearings';
import { START_RADIUS_M } from 'helpers/guidance/guidance-session';
import { selectHeadingDeg } from 'redux-modules/heading';
import { selectCurrentPosition } from 'redux-modules/location';
import { selectWalkStart } from 'redux-modules/recording';

/** Returns `{ distanceM, bearingDeg, headingDeg }` from the user to `destination`, or null when either is unknown. */
export function useBearing(destination) {
  const position = useSelector(selectCurrentPosition);
  const headingDeg = useSelector(selectHeadingDeg);
  return position && destination ? { ...measureLine(position, destination), headingDeg } : null;
}

/** Returns the `bearing` to the start of the walk. It is null when `isAtStart`, where its direction would be noise. */
export function useStartBearing() {
  const bearing = useBearing(useSelector(selectWalkStart));
  const isAtStart = bearing !== null && bearing.distanceM <= START_RADIUS_M;
  return { bearing: isAtStart ? null : bearing, isAtStart };
}
