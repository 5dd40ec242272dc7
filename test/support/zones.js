import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import zoneCollection from 'assets/data/radiation-zones.json';
import { BELARUS_BOUNDS } from 'config/map';
import { isInsideBelarus } from 'helpers/geo/is-inside-belarus';
import { getHighestZone } from 'helpers/zones/zone-levels';
import { createRandom } from '../../dev/simulation/random';

/** Returns the same uniformly distributed positions on every call. */
export function createPositionsInBelarus(positionCount) {
  const { nextUniform } = createRandom(1);
  const [west, south, east, north] = BELARUS_BOUNDS;
  const positions = [];
  while (positions.length < positionCount) {
    const position = { lat: south + (north - south) * nextUniform(), lon: west + (east - west) * nextUniform() };
    if (isInsideBelarus(position)) {
      positions.push(position);
    }
  }
  return positions;
}

/** The reference implementation of `findZone`: Turf over every polygon. */
export function findZoneWithoutIndex({ lat, lon }) {
  const features = zoneCollection.features.filter(feature => booleanPointInPolygon([lon, lat], feature));
  return getHighestZone(features.map(feature => feature.properties));
}
