import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findHighestZoneLevel } from 'helpers/zones/find-highest-zone-level';
import { selectLastPosition, selectRoughPosition } from 'redux-modules/location';

/** Returns the radiation level that the straight line to `destination` enters, if it is above the user's; else null. */
export function useLineLevel({ lat, lon }) {
  const position = useSelector(state => selectRoughPosition(state) ?? selectLastPosition(state));
  return useMemo(() => {
    const origins = position ? [position] : [];
    const level = findHighestZoneLevel([...origins, { lat, lon }]);
    return level === findHighestZoneLevel(origins) ? null : level;
  }, [position, lat, lon]);
}
