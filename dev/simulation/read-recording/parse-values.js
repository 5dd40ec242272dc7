import { parseISO } from 'date-fns/parseISO';
import { RecordingError } from './recording-error';

/** Used when the file gives none. */
export const DEFAULT_ACCURACY_M = 10;

const NUMBER_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i;

/** Parses a number with a decimal point or comma. `label` names the value in the error. */
export function parseNumber(value, label, [min, max]) {
  const text = String(value ?? '')
    .replace(/\s/g, '')
    .replace('−', '-');
  const number = NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (!(number >= min && number <= max)) {
    throw new RecordingError(`${label} must be a number in ${min}..${max}, got "${value ?? ''}"`);
  }
  return number;
}

export function parsePosition({ lat, lon }, location) {
  return {
    lat: parseNumber(lat, `${location}: lat`, [-90, 90]),
    lon: parseNumber(lon, `${location}: lon`, [-180, 180])
  };
}

/** Returns an ISO 8601 date and time as Unix time in seconds. */
export function parseTimeSec(text, label) {
  const timeMs = /\d[T ]\d/.test(text) ? parseISO(text.trim()).getTime() : NaN;
  if (Number.isNaN(timeMs)) {
    throw new RecordingError(`${label} must be ISO 8601, such as 2026-09-12T06:00:00Z, got "${text ?? ''}"`);
  }
  return timeMs / 1000;
}
