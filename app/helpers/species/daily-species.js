import { getLocalTimeFields } from 'helpers/dates/local-time';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of ASCII `text`. */
function computeHash(text) {
  return (
    [...text].reduce((hash, character) => Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME), FNV_OFFSET_BASIS) >>> 0
  );
}

/** Returns the device's calendar date at Unix time `timeMs`, such as `12.9.2026`. */
export function getLocalDateKey(timeMs) {
  const { year, month, day } = getLocalTimeFields(timeMs);
  return `${day}.${month}.${year}`;
}

/** Returns the Mushroom of the day for a result of `getLocalDateKey`. */
export function getDailySpecies(speciesList, dateKey) {
  return speciesList[computeHash(dateKey) % speciesList.length];
}
