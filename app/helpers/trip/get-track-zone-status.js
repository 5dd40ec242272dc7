import { findHighestZoneLevel } from 'helpers/zones/find-highest-zone-level';
import { getZoneStatus } from 'helpers/zones/get-zone-status';
import { getHighestZone } from 'helpers/zones/zone-levels';

/** Points lie about 5 m apart, which is much finer than the border of the zone data. */
const BORDER_SAMPLE_INTERVAL = 20;

/** Returns the highest zone level that a track crosses outside its pauses; without one, as `getZoneStatus`. */
export function getTrackZoneStatus(points) {
  const segments = [];
  points.forEach((point, index) => {
    if (point.segment !== points[index - 1]?.segment) {
      segments.push([]);
    }
    segments.at(-1).push(point);
  });
  const zone = getHighestZone(segments.map(segment => ({ level: findHighestZoneLevel(segment) })));
  const hasNoData = (point, index) =>
    (points.length - 1 - index) % BORDER_SAMPLE_INTERVAL === 0 && getZoneStatus(point, zone) === 'noData';
  return getZoneStatus(points.find(hasNoData) ?? points[0], zone);
}
