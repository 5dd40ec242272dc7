import { BELARUS_BOUNDS } from 'config/map';
import { isWithinBounds } from 'helpers/geo/is-within-bounds';

const LETTER = 'a-zа-яёіў';
const matchWord = source => new RegExp(`(?<![${LETTER}])(?:${source})(?![${LETTER}])\\.?`, 'g');

const REPLACEMENTS = [
  // Zero-width and direction marks, which messengers and browsers add to copied text.
  [/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, ''],
  [/—/g, ' - '],
  [/\s+/g, ' '],
  [/[，_]/g, ','],
  [/[−–]/g, '-'],
  [/[º˚]|(?<=\d)\*(?=\d)/g, '°'],
  [/[′ʹ’‘`´]/g, "'"],
  [/[″ʺ”“«»]|''/g, '"'],
  [matchWord('град|градус(?:а|ы|ов|аў)?|deg'), '°'],
  [/(?<=\d) °/g, '°'],
  [/(?<=° ?[\d.,]{1,9}) ?(?:мин|хв)[а-яі]*\.?/g, "'"],
  [/(?<=' ?[\d.,]{1,9}) ?сек[а-я]*\.?/g, '"'],
  // Latin look-alikes of the Cyrillic hemisphere letters.
  [/(?<=\d['"] ?)c\b/g, 'n'],
  [/(?<=\d['"] ?)b\b/g, 'e'],
  [matchWord('(?:с|пн)\\.? ?ш|северной широты|паўночнай шыраты|north'), 'n'],
  [matchWord('(?:ю|пд)\\.? ?ш|южной широты|паўднёвай шыраты|south'), 's'],
  [matchWord('(?:в|[уў]с?)\\.? ?д|восточной долготы|[уў]сходняй даўгаты|east|е'), 'e'],
  [matchWord('зх?\\.? ?д|западной долготы|заходняй даўгаты|west'), 'w'],
  [matchWord('lat|latitude|ш|шир|широта|шырата'), 'lat'],
  [matchWord('lon|lng|long|longitude|д|долг|долгота|даўгата'), 'lon']
];

const AXIS_MARKS = { lat: ['n', 's', 'с', 'ю', 'lat'], lon: ['e', 'w', 'в', 'з', 'lon'] };
const MARK_PATTERN = new RegExp(`[${LETTER}]+`, 'g');
const NEGATIVE_PATTERN = /^-|[swюз]/;

const HEMISPHERE = `(?<![${LETTER}])[nsewсювз](?![${LETTER}])`;
// A number that continues another, as in a date, is no angle. A hyphen after a word is no minus.
const START = String.raw`(?:(?<![${LETTER}\d])[+-])?(?<!\d|\d[.:])`;
const END = String.raw`(?!\d|[.:]\d)`;
const FRACTION = String.raw`[.,]\d{1,20}`;
const SEPARATOR = '(?: ?[,;/|+] ?|"[,;] ?"| [-иі] | )';

const DECIMAL_ANGLE = String.raw`${START}\d{1,3}${FRACTION}${END}`;
const MARKED_ANGLE = String.raw`(?:${DECIMAL_ANGLE} ?°|${START}\d{1,3} ?°(?: ?\d{1,2}(?: ?' ?\d{1,2})?(?:${FRACTION})?${END}(?! ?°)(?: ?['"])?)?)`;
const ANY_ANGLE = String.raw`${START}\d{1,3}(?:[°' :-]{1,3}\d{1,2}){0,2}(?:${FRACTION})?${END}(?: ?[°'"])?`;
const SIGNED_ANGLE = `(?:${HEMISPHERE} ?${ANY_ANGLE}|${ANY_ANGLE}(?: ?[nsew](?![${LETTER}]))?)`;

// A number after `53°` or `54'` continues that angle, unless it has its own degree sign.
const PAIR_START = String.raw`(?:(?<!(?<!\d[.,]?)\d{1,3}[°'] ?)|(?=\D|[\d.,]{1,24}°))`;

const matchPair = (angle, separator) => new RegExp(`${PAIR_START}(${angle})${separator}(${angle})`, 'g');

/** From the most explicit notation to the least. */
const PAIR_PATTERNS = [
  matchPair(`(?:lat|lon)(?: - |[ :="]{0,5})${SIGNED_ANGLE}`, String.raw`\D{0,8}?`),
  matchPair(`${HEMISPHERE}:? ?${ANY_ANGLE}`, `${SEPARATOR}?`),
  matchPair(`${ANY_ANGLE} ?${HEMISPHERE}`, `${SEPARATOR}?`),
  matchPair(`${DECIMAL_ANGLE} ?(?:lat|lon)`, SEPARATOR),
  matchPair(MARKED_ANGLE, SEPARATOR),
  matchPair(DECIMAL_ANGLE, SEPARATOR),
  matchPair(String.raw`${START}\d{2,3} \d\d?(?:${FRACTION}| \d\d?(?:${FRACTION})?)${END}`, SEPARATOR)
];

const SINGLE_ANGLE_PATTERN = new RegExp(
  String.raw`^(?:${HEMISPHERE} ?${ANY_ANGLE}|${ANY_ANGLE} ?${HEMISPHERE}|${MARKED_ANGLE}(?<!° [\d.,]+)|${DECIMAL_ANGLE}|[+-]?\d+)$`
);

/** Among other words, `53.6, 28.2` may be a position in Belarus or two prices. */
const COARSE_LOCAL_PAIR_PATTERN = /(?<!\d)5\d[.,]\d{1,4}[,; ]+[23]\d[.,]\d/;

/** Normalized text has no line break. */
const CONSUMED_CHARACTER = '\n';

export function normalizeAngleText(text) {
  return REPLACEMENTS.reduce((result, replacement) => result.replace(...replacement), text.toLowerCase()).replace(
    /^[ (["]{1,9}|[ )\],;.]{1,9}$/g,
    ''
  );
}

/** Returns `{ degrees, axis, partCount, fractionDigitCount }`, or null. Only a hemisphere or a label sets `axis`. */
function readAngle(text) {
  const marks = text.match(MARK_PATTERN) ?? [];
  const axes = Object.keys(AXIS_MARKS).filter(axis => marks.some(mark => AXIS_MARKS[axis].includes(mark)));
  const value = text.replace(/^(?:lat|lon)(?: - |[ :="]*)/, '');
  const partTexts = value.match(/\d+(?:[.,]\d+)?/g);
  const parts = partTexts.map(part => Number(part.replace(',', '.')));
  const hasTwoSigns = /^\D*-/.test(value) && /[nsewсювз]/.test(value);
  // In `14 53.9°` the first number belongs to the surrounding text.
  const hasLateDegreeSign = /\d[^\d.,]+[\d.,]+°/.test(value);
  if (axes.length > 1 || hasTwoSigns || hasLateDegreeSign || parts.slice(1).some(part => part >= 60)) {
    return null;
  }
  return {
    degrees: (NEGATIVE_PATTERN.test(value) ? -1 : 1) * parts.reduce((sum, part, index) => sum + part / 60 ** index, 0),
    axis: axes[0],
    partCount: parts.length,
    fractionDigitCount: partTexts.at(-1).split(/[.,]/)[1]?.length ?? 0
  };
}

/** Returns `{ degrees, axis }` when all of the normalized `text` is one angle, or else null. */
export function readSingleAngle(text) {
  return SINGLE_ANGLE_PATTERN.test(text) ? readAngle(text) : null;
}

/** Returns the number of digits after the degrees. */
const countDigits = angle => angle.fractionDigitCount + 2 * (angle.partCount - 1);

const isLocal = (lat, lon) => isWithinBounds({ lat, lon }, BELARUS_BOUNDS);

/** Tests that two numbers are a position, and not times, dates or weights. `с` and `в` are also prepositions. */
function isEvidentPosition({ 0: pairText, input }, angles, { lat, lon }) {
  const [minDigitCount, maxDigitCount] = angles.map(countDigits).sort((first, second) => first - second);
  if (/[a-z°]/.test(pairText)) {
    return (isLocal(lat, lon) ? maxDigitCount : minDigitCount) > 0 || pairText === input;
  }
  if (angles[0].partCount > 1) {
    return isLocal(lat, lon);
  }
  if (pairText === input) {
    return !angles.every(
      ({ degrees, fractionDigitCount }) => [0, 2].includes(fractionDigitCount) && degrees > 0 && degrees < 32
    );
  }
  return minDigitCount >= 4 || (isLocal(lat, lon) && maxDigitCount >= 3);
}

/** Returns `{ result, start, end, score }` for a match of one of PAIR_PATTERNS, or null when it is no position. */
function readCandidate(match) {
  const angles = [readAngle(match[1]), readAngle(match[2])];
  const [first, second] = angles;
  // Without degree signs, angles of unequal form have taken a neighbouring number or lost one of their own.
  const areBothMarked = match[1].includes('°') && match[2].includes('°');
  if (!first || !second || (first.partCount !== second.partCount && !areBothMarked)) {
    return null;
  }
  const start = match.index;
  const precedingText = match.input.slice(Math.max(0, start - 16), start);
  const isLonFirst = first.axis === 'lon' || (!first.axis && /lon\W+lat\W*$/.test(precedingText));
  const [lat, lon] = (isLonFirst ? [second, first] : angles).map(angle => angle.degrees);
  if (!isEvidentPosition(match, angles, { lat, lon })) {
    return null;
  }
  const end = start + match[0].length;
  if (first.axis && first.axis === second.axis) {
    return { result: { error: 'wrongAxis' }, start, end, score: -1 };
  }
  // In `тут -53.9, 27.5` the minus may be a dash.
  const isSignAmbiguous = start > 0 && match[0].startsWith('-') && isLocal(-lat, lon);
  const isPrecise = angles.every(angle => countDigits(angle) >= 3);
  return {
    result: isSignAmbiguous ? { error: 'ambiguous' } : { value: { lat, lon } },
    start,
    end,
    score: 4 * isLocal(lat, lon) + 2 * !isLonFirst + isPrecise
  };
}

/** Returns the candidates of every notation, best first. They overlap where a neighbouring number or word also fits. */
function listCandidates(text) {
  const candidates = [];
  for (const pattern of PAIR_PATTERNS) {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      candidates.push(readCandidate(match));
      pattern.lastIndex = match.index + match[0].search(/\d/) + 1;
    }
  }
  return candidates.filter(Boolean).sort((first, second) => second.score - first.score);
}

/** Returns a `{ value }` or `{ error }` for each pair of angles in the normalized `text`. */
export function readAnglePairs(text) {
  const results = [];
  const characters = text.split('');
  for (const { result, start, end } of listCandidates(text)) {
    if (!characters.slice(start, end).includes(CONSUMED_CHARACTER)) {
      results.push(result);
      characters.fill(CONSUMED_CHARACTER, start, end);
    }
  }
  const remainingText = characters.join('');
  // A third precise angle could belong to the position. `53 54.07` could be a pair, or degrees and minutes.
  const ambiguousPattern = results.length > 0 ? /(?<!\d|\d:)\d\d[.,]\d{5}/ : /^-?[\d.]+°?[,;]? -?[\d.,]+$/;
  const isAmbiguous = ambiguousPattern.test(remainingText) || COARSE_LOCAL_PAIR_PATTERN.test(remainingText);
  return isAmbiguous ? [...results, { error: 'ambiguous' }] : results;
}
