import bbox from '@turf/bbox';

/** Returns `[west, south, east, north]` of one or more points. */
export function computeTrackBounds(points) {
  return bbox({ type: 'MultiPoint', coordinates: points.map(({ lat, lon }) => [lon, lat]) });
}
