import { isExists } from 'date-fns/isExists';

const MIN_YEAR = 1950;

const ISO_DATE_PATTERN = /^(\d{4})-(\d{1,2})-(\d{1,2})$/;
const DAY_FIRST_PATTERNS = [
  /^(\d{1,2})[\s.,/-]+(\d{1,2})[\s.,/-]+(\d{4}|\d{2})(?:\s*г)?\.?$/,
  /^(\d{2})(\d{2})(\d{4})$/
];

/**
 * Parses a day-first date with any separator, as it is written in Belarus, or an ISO date.
 * @returns {{ value: { year, month, day } } | { error: 'invalid' }}
 */
export function parseDate(text) {
  const trimmedText = text.trim();
  const parts =
    ISO_DATE_PATTERN.exec(trimmedText)?.slice(1).reverse() ??
    DAY_FIRST_PATTERNS.map(pattern => pattern.exec(trimmedText)?.slice(1)).find(Boolean);
  const [day, month, typedYear] = parts?.map(Number) ?? [];
  const year = parts?.[2].length === 2 ? 2000 + typedYear : typedYear;
  return year >= MIN_YEAR && isExists(year, month - 1, day) ? { value: { year, month, day } } : { error: 'invalid' };
}

/**
 * Parses a 24-hour time such as `9:05`, `09.05`, `0905` or `9`.
 * @returns {{ value: { hour, minute } } | { error: 'invalid' }}
 */
export function parseTime(text) {
  const [, hour, minute = 0] = /^(\d{1,2})(?:[\s:.,-]*(\d{2}))?$/.exec(text.trim()) ?? [];
  return hour < 24 && minute < 60 ? { value: { hour: Number(hour), minute: Number(minute) } } : { error: 'invalid' };
}
