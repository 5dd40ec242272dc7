import { isInsideBelarus } from './is-inside-belarus';

/** Returns `position` with latitude and longitude exchanged when only that pair lies in Belarus, or else null. */
export function findSwappedPosition({ lat, lon }) {
  const swappedPosition = { lat: lon, lon: lat };
  return isInsideBelarus(swappedPosition) ? swappedPosition : null;
}
