import zoneCollection from 'assets/data/radiation-zones.json';
import { createPolygonSearch } from 'helpers/geo/create-polygon-search';
import { getHighestZone } from './zone-levels';

const searchZones = createPolygonSearch(zoneCollection.features);

/**
 * Returns the zone `{ id, name: { ru, be, en }, level, sourceDate, isEstimate }` at a `{ lat, lon }` position, or null.
 * The highest level wins where zones overlap. Each zone is always the same object.
 */
export function findZone(position) {
  return getHighestZone(searchZones(position));
}
