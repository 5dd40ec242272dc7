/** White space, brackets, dots, dashes, and the direction marks that a number copied from an address book carries. */
const SEPARATOR_PATTERN = /[\s().\u2010-\u2015\u2212\u200e\u200f\u202a-\u202e\u2066-\u2069-]/g;

/** Belarusian forms other than `+375 29…`: `375 29…`, `8 029…`, and for a mobile `8 29…`, `029…`, `29…`, `+375 029…`. */
const DOMESTIC_PATTERN = /^(?:375|\+?80|(?:\+?8|0|\+?3758?0)?(?=25|29|33|44))(\d{9})$/;

/** An exit code, or the missing plus of a Russian, Polish or Ukrainian number. */
const PLUS_PATTERN = /^(?:(?:810|00)(?=\d{10})|(?=(?:79|48|380)\d{9}$))/;

const VALID_NUMBER_PATTERNS = [
  // Emergency services.
  /^(?:1\d\d|911)$/,
  // Belarus and its neighbours, and a Russian mobile number in its domestic form.
  /^(?:\+(?:375|380|48)\d{9}|\+37[01]\d{8}|\+7(?!5)\d{10}|89\d{9})$/,
  // Any other country, up to the E.164 maximum.
  /^\+(?!37[015]|380|48|7|80|8(?:25|29|33|44))[1-9]\d{9,14}$/
];

export function removePhoneSeparators(text) {
  return text.replace(SEPARATOR_PATTERN, '');
}

/**
 * Returns `{ phoneNumber }`, digits with an optional leading plus, or `{ error }`: 'empty', 'characters' or 'length'.
 * A Belarusian number is returned in its international form, which also works in roaming near the border.
 */
export function parsePhoneNumber(text) {
  const compactText = removePhoneSeparators(text);
  if (compactText === '') {
    return { error: 'empty' };
  }
  if (!/^\+?\d*$/.test(compactText)) {
    return { error: 'characters' };
  }
  const phoneNumber = compactText.replace(PLUS_PATTERN, '+').replace(DOMESTIC_PATTERN, '+375$1');
  const isValid = VALID_NUMBER_PATTERNS.some(pattern => pattern.test(phoneNumber));
  return isValid ? { phoneNumber } : { error: 'length' };
}
