import bbox from '@turf/bbox';
import { toCoordinates } from 'helpers/geo/to-coordinates';

/** Returns `[west, south, east, north]` of one or more points. */
export function computeTrackBounds(points) {
  return bbox({ type: 'MultiPoint', coordinates: points.map(toCoordinates) });
}
