import { computeDistance } from 'helpers/geo/compute-distance';
import { normalizeAngleText, readAnglePairs, readSingleAngle } from './read-angles';
import { LINK_PATTERN, readLink } from './read-link';

const MAX_LOCATION_TEXT_LENGTH = 10000;

const MAX_DEGREES = { lat: 90, lon: 180 };

/** A message may give one position twice with different rounding, as numbers and as a link. */
const SAME_POSITION_DISTANCE_M = 20;

function checkRanges(value) {
  const invalidAxis = Object.keys(value).find(axis => Math.abs(value[axis]) > MAX_DEGREES[axis]);
  return invalidAxis ? { error: `${invalidAxis}Range` } : { value };
}

/**
 * Finds the one position in a message, a map link or typed coordinates.
 * @returns {{ value: { lat: number, lon: number } } | { error: string }} `error` is a key of `coordinates.errors`.
 */
export function parseLocationText(text) {
  if (text.length > MAX_LOCATION_TEXT_LENGTH) {
    return { error: 'tooLong' };
  }
  const links = text.match(LINK_PATTERN) ?? [];
  const results = [
    ...text.split(LINK_PATTERN).map(normalizeAngleText).flatMap(readAnglePairs),
    ...links.flatMap(readLink)
  ].map(result => (result.error ? result : checkRanges(result.value)));
  if (results.length === 0) {
    return { error: links.length > 0 ? 'shortLink' : 'invalid' };
  }
  const isSamePosition = ({ value }) => computeDistance(value, results[0].value) <= SAME_POSITION_DISTANCE_M;
  return results.find(result => result.error) ?? (results.every(isSamePosition) ? results[0] : { error: 'multiple' });
}

/**
 * Parses the text of the `axis` field ('lat' or 'lon'): one angle such as `53,90123` or `53°54'04.4"`, or a whole
 * position as `parseLocationText` reads it.
 * @returns {{ value: { lat?: number, lon?: number } } | { error: string }}
 */
export function parseCoordinateField(text, axis) {
  const angle = text.length <= MAX_LOCATION_TEXT_LENGTH && readSingleAngle(normalizeAngleText(text));
  if (!angle) {
    return parseLocationText(text);
  }
  return angle.axis && angle.axis !== axis ? { error: 'wrongAxis' } : checkRanges({ [axis]: angle.degrees });
}
