import { parseISO } from 'date-fns/parseISO';

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

const parseDegrees = (text = '') => (DECIMAL_PATTERN.test(text.trim()) ? Number(text.replace(',', '.')) : NaN);

/** Returns `{ lat, lon, timeMs: null }`, or null unless both texts are degrees within range. */
export function parsePoint(latText, lonText) {
  const lat = parseDegrees(latText);
  const lon = parseDegrees(lonText);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon, timeMs: null } : null;
}

/** Returns the Unix time of an ISO 8601 text, or null. Apps write the epoch or the year 1 for an unknown time. */
export function parseTime(text) {
  // Date.parse is several times faster, but each engine accepts other forms beyond this one.
  const timeMs = text[10] === 'T' && text.endsWith('Z') ? Date.parse(text) : parseISO(text).getTime();
  return timeMs > 0 ? timeMs : null;
}
