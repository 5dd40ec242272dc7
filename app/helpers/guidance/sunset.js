import { getTimes } from 'suncalc';

/** Returns the Unix time in milliseconds of that day's sunset at the position, or null in a polar day or night. */
export function computeSunsetTime({ lat, lon }, timeMs) {
  return getTimes(new Date(timeMs), lat, lon).sunset?.getTime() ?? null;
}
