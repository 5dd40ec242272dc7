import { isInsideBelarus } from 'helpers/geo/is-inside-belarus';

/**
 * Returns the level of `zone`, which is the zone at `position`. Without one it returns 'clear' (no known contamination)
 * inside Belarus, 'noData' outside it, and 'unknown' when `position` is null.
 */
export function getZoneStatus(position, zone) {
  if (!position) {
    return 'unknown';
  }
  return zone?.level ?? (isInsideBelarus(position) ? 'clear' : 'noData');
}
