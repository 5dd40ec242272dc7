/** In ascending order of contamination. */
export const ZONE_LEVELS = ['low', 'elevated', 'high', 'prohibited'];

/** Returns the index of `level` in `ZONE_LEVELS`, or -1 for the absent level outside every zone. */
export function getLevelRank(level) {
  return ZONE_LEVELS.indexOf(level);
}

/** True for 'elevated' and above; false for 'low', null and undefined. */
export function isWarningLevel(level) {
  return getLevelRank(level) >= getLevelRank('elevated');
}

/** Returns the zone with the highest level, or null. `zones` may contain null. */
export function getHighestZone(zones) {
  return zones.reduce(
    (highest, zone) => (getLevelRank(zone?.level) > getLevelRank(highest?.level) ? zone : highest),
    null
  );
}
