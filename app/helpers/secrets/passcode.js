export const PASSCODE_MIN_LENGTH = 4;
export const PASSCODE_MAX_LENGTH = 6;

const ATTEMPTS_PER_LOCKOUT = 3;
const BASE_LOCKOUT_MS = 30000;
const BASE_LOCKOUT_COUNT = 3;
const MAX_LOCKOUT_MS = 15 * 60000;

export function isValidPasscode(passcode) {
  return /^\d+$/.test(passcode) && passcode.length >= PASSCODE_MIN_LENGTH && passcode.length <= PASSCODE_MAX_LENGTH;
}

/** Returns the lockout that the `failedAttemptCount`-th wrong passcode in a row starts, or 0. */
export function computeLockoutDurationMs(failedAttemptCount) {
  if (failedAttemptCount % ATTEMPTS_PER_LOCKOUT !== 0) {
    return 0;
  }
  const doublingCount = Math.max(0, failedAttemptCount / ATTEMPTS_PER_LOCKOUT - BASE_LOCKOUT_COUNT);
  return Math.min(MAX_LOCKOUT_MS, BASE_LOCKOUT_MS * 2 ** doublingCount);
}
