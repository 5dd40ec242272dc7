const MAX_DEGREES = { lat: 90, lon: 180 };

const HEMISPHERES = { n: ['lat', 1], s: ['lat', -1], e: ['lon', 1], w: ['lon', -1] };

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;

/** An optional hemisphere and sign, degrees, optional marked minutes and seconds, an optional hemisphere. */
const ANGLE_PATTERN = new RegExp(
  `^([nsew])? ?([+-])?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?"?)?)?)? ?([nsew])?$`
);

/** Zero-width and direction marks, which messengers and browsers add to copied text. */
const FORMAT_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

function normalizeText(text) {
  return text
    .toLowerCase()
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(/^ ?lat, lon:|\(±.*| https?:.*/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘`]/g, "'")
    .replace(/[″”“«»]|''/g, '"')
    .replace(/(с|пн)\.? ?ш\.?/g, 'n')
    .replace(/(ю|пд)\.? ?ш\.?/g, 's')
    .replace(/(в|ус?)\.? ?д\.?|е/g, 'e')
    .replace(/зх?\.? ?д\.?/g, 'w')
    .replace(/^[ ([]+|[ )\],;.]+$/g, '');
}

/** Returns `{ degrees, axis, isPrecise }`, where `axis` is set only by a hemisphere letter, or null. */
function parseAngle(text) {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, prefix, sign, degreeText, minuteText, secondText, suffix] = match;
  const parts = [degreeText, minuteText, secondText].filter(Boolean).map(part => Number(part.replace(',', '.')));
  const isValid =
    [prefix, sign, suffix].filter(Boolean).length <= 1 &&
    parts.slice(0, -1).every(Number.isInteger) &&
    parts.slice(1).every(part => part < 60);
  const [axis, direction] = HEMISPHERES[prefix ?? suffix] ?? [null, sign === '-' ? -1 : 1];
  const degrees = direction * parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  return isValid ? { degrees, axis, isPrecise: !/^[+-]?\d+$/.test(text) } : null;
}

/** Returns each way to read `text` as two angles. */
function listAnglePairs(text) {
  return [...text.matchAll(/ ?[,;/] ?| /g)]
    .map(({ 0: separator, index }) => [
      parseAngle(text.slice(0, index)),
      parseAngle(text.slice(index + separator.length))
    ])
    .filter(pair => pair.every(Boolean));
}

function checkRanges(value) {
  const invalidAxis = Object.keys(value).find(axis => Math.abs(value[axis]) > MAX_DEGREES[axis]);
  return invalidAxis ? { error: `${invalidAxis}Range` } : { value };
}

/**
 * Parses the text of the `axis` field ('lat' or 'lon'): one angle such as `53,90123` or `53°54'04.4"`, or a pair.
 * `53 54.07` could be a pair or degrees and minutes, so a pair with a bare whole number is refused as ambiguous.
 * @returns {{ value: { lat?: number, lon?: number } } | { error: string }}
 */
export function parseCoordinates(text, axis) {
  const normalizedText = normalizeText(text);
  const angle = parseAngle(normalizedText);
  if (angle) {
    return angle.axis && angle.axis !== axis ? { error: 'wrongAxis' } : checkRanges({ [axis]: angle.degrees });
  }
  const pairs = listAnglePairs(normalizedText);
  const precisePairs = pairs.filter(pair => pair.every(part => part.isPrecise));
  // With one degree sign, `53° 54.07` is more likely degrees and minutes than a pair.
  if (precisePairs.length !== 1 || normalizedText.split('°').length === 2) {
    return { error: pairs.length > 0 ? 'ambiguous' : 'invalid' };
  }
  const [first, second] = precisePairs[0];
  const [lat, lon] = first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second];
  return lat.axis === 'lon' || lon.axis === 'lat'
    ? { error: 'wrongAxis' }
    : checkRanges({ lat: lat.degrees, lon: lon.degrees });
}
