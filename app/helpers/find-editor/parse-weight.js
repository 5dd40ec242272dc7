const MAX_WEIGHT_GRAMS = 50000;

const WEIGHT_PATTERN = /^(-)?(\d{1,3}(?: \d{3})+|\d*)(?:[.,](\d*))? ?([a-zа-яёіў]*)\.?$/;
const GRAM_PATTERN = /^(g|gr|grams?|г|гр|грамм?(а|ы|ов|аў)?)$/;
const KILOGRAM_PATTERN = /^(kg|kilos?|kilograms?|кг|к[иі]л[оа](грамм?(а|ы|ов|аў)?)?)$/;

/**
 * Parses a typed weight such as `450 г`, `1 200` or `1,2 кг`. A number without a unit is in grams.
 * @returns {{ value: ?number } | { error: 'invalid' | 'ambiguous' | 'range' }} Whole grams; null for empty text.
 */
export function parseWeight(text) {
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  if (normalizedText === '') {
    return { value: null };
  }
  const [, sign, integerDigits, fractionDigits = '', unit] = WEIGHT_PATTERN.exec(normalizedText) ?? [];
  const isKilograms = KILOGRAM_PATTERN.test(unit);
  if (!(integerDigits || fractionDigits) || (unit && !isKilograms && !GRAM_PATTERN.test(unit))) {
    return { error: 'invalid' };
  }
  // `1,2` may be kilograms, and the comma of `1,200 g` may group thousands.
  if (!isKilograms && fractionDigits && (!unit || fractionDigits.length === 3)) {
    return { error: 'ambiguous' };
  }
  const grams = Math.round(Number(`${integerDigits.replace(/ /g, '')}.${fractionDigits}`) * (isKilograms ? 1000 : 1));
  return sign || grams > MAX_WEIGHT_GRAMS ? { error: 'range' } : { value: grams };
}
