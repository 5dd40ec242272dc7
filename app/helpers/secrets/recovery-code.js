const RECOVERY_GROUP_COUNT = 8;
const RECOVERY_GROUP_LENGTH = 4;
export const RECOVERY_LINE_LENGTH = 2 * RECOVERY_GROUP_LENGTH;
export const RECOVERY_CODE_LENGTH = RECOVERY_GROUP_COUNT * RECOVERY_GROUP_LENGTH;

/** Returns 32 random digits (106 bits). Digits cannot be confused between Cyrillic and Latin keyboards. */
export function generateRecoveryCode() {
  const values = crypto.getRandomValues(new Uint32Array(RECOVERY_GROUP_COUNT));
  return Array.from(values, value =>
    String(value % 10 ** RECOVERY_GROUP_LENGTH).padStart(RECOVERY_GROUP_LENGTH, '0')
  ).join('');
}

/** Returns whole or partial `digits` as lines of two groups, such as `1234 5678`. */
export function formatRecoveryCode(digits) {
  return digits.replace(/\d{4}(?=\d)/g, (group, index) => group + (index % RECOVERY_LINE_LENGTH ? '\n' : ' '));
}

/** Returns the digits of a typed code. A Latin or Cyrillic letter O counts as zero. */
export function normalizeRecoveryCode(text) {
  return text.replace(/[oо]/gi, '0').replace(/\D/g, '');
}
