/** White space, brackets, dots, dashes, and the direction marks that a number copied from an address book carries. */
const SEPARATOR_PATTERN = /[\s().\u2010-\u2015\u2212\u200e\u200f\u202a-\u202e\u2066-\u2069-]/g;

/** Belarusian forms without the plus: `375 29…`, `8 029…`, and a mobile number as `029…` or `29…`. */
const DOMESTIC_PATTERN = /^(?:375|80|0?(?=25|29|33|44))(\d{9})$/;

/** From a short code such as 112 to the E.164 maximum. */
const VALID_LENGTH_PATTERN = /^(?:\d{3,15}|\+\d{7,15})$/;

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
  const phoneNumber = compactText.replace(DOMESTIC_PATTERN, '+375$1');
  const hasBelarusianPrefix = /^(?:\+375|(?:375|80)\d{4})/.test(phoneNumber);
  const lengthPattern = hasBelarusianPrefix ? /^\+375\d{9}$/ : VALID_LENGTH_PATTERN;
  return lengthPattern.test(phoneNumber) ? { phoneNumber } : { error: 'length' };
}
