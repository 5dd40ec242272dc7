import distance from '@turf/distance';

/** Returns the haversine distance in metres between two `{ lat, lon }` positions. */
export function computeDistance(from, to) {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}
