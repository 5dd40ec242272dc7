import { useSelector } from 'react-redux';
import { measureLine } from 'helpers/guidance/bearings';
import { selectHeadingDeg } from 'redux-modules/heading';
import { selectCurrentPosition } from 'redux-modules/location';

/** Returns `{ distanceM, bearingDeg, headingDeg }` from the user to `destination`, or null when either is unknown. */
export function useBearing(destination) {
  const position = useSelector(selectCurrentPosition);
  const headingDeg = useSelector(selectHeadingDeg);
  return position && destination ? { ...measureLine(position, destination), headingDeg } : null;
}
