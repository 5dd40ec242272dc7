export const padToTwoDigits = value => String(value).padStart(2, '0');

/** Returns `M:SS` for a whole, non-negative number of seconds. */
export function formatMinutes(durationSec) {
  return `${Math.floor(durationSec / 60)}:${padToTwoDigits(durationSec % 60)}`;
}
