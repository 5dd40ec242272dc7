const SEASONS_BY_QUARTER = ['winter', 'spring', 'summer', 'autumn'];

/** Returns the device's offset east of UTC, in minutes, at Unix time `timeMs`. */
export function getUtcOffsetMinutes(timeMs) {
  return 0 - new Date(timeMs).getTimezoneOffset();
}

/** Returns the calendar fields of Unix time `timeMs` at `utcOffsetMinutes`; `month` is 1..12. */
export function getLocalTimeFields(timeMs, utcOffsetMinutes = getUtcOffsetMinutes(timeMs)) {
  const date = new Date(timeMs + utcOffsetMinutes * 60000);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes()
  };
}

/** Returns 'spring' (March to May), 'summer', 'autumn' or 'winter' for Unix time `timeMs` at `utcOffsetMinutes`. */
export function getSeason(timeMs, utcOffsetMinutes) {
  return SEASONS_BY_QUARTER[Math.floor((getLocalTimeFields(timeMs, utcOffsetMinutes).month % 12) / 3)];
}

/** Returns `100 * month + day`, which orders the dates of any year: 912 is 12 September. */
export function getMonthDay(timeMs, utcOffsetMinutes) {
  const { month, day } = getLocalTimeFields(timeMs, utcOffsetMinutes);
  return 100 * month + day;
}
