import { format } from 'date-fns/format';
import { be } from 'date-fns/locale/be';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { padToTwoDigits } from 'helpers/dates/format-clock';
import { getLocalTimeFields } from 'helpers/dates/local-time';

const DATE_LOCALES = { ru, be, en: enGB };

/** Returns the number, unit and date formatters of `language`. They avoid `Intl`, whose `be` data depends on the OS. */
export function createFormatters(t, language) {
  function formatNumber(value, maxFractionDigits = 0) {
    const text = String(Number(value.toFixed(maxFractionDigits)));
    return language === 'en' ? text : text.replace('.', ',');
  }

  const locale = DATE_LOCALES[language];
  const createDateFormatter = pattern => (timeMs, utcOffsetMinutes) => {
    const { year, month, day } = getLocalTimeFields(timeMs, utcOffsetMinutes);
    return format(new Date(year, month - 1, day, 12), pattern, { locale });
  };

  return {
    formatNumber,
    formatDistance: distanceM =>
      Math.round(distanceM) < 1000
        ? t('units.metres', { value: formatNumber(distanceM) })
        : t('units.kilometres', { value: formatNumber(distanceM / 1000, distanceM < 10000 ? 2 : 1) }),
    formatWeight: weightGrams =>
      weightGrams < 1000
        ? t('units.grams', { value: weightGrams })
        : t('units.kilograms', { value: formatNumber(weightGrams / 1000, 3) }),
    /** Returns `H:MM:SS`. */
    formatDuration(durationSec) {
      const seconds = Math.max(0, Math.floor(durationSec));
      const minutes = Math.floor(seconds / 60);
      return `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}:${padToTwoDigits(seconds % 60)}`;
    },
    formatDate: createDateFormatter('d MMMM yyyy'),
    formatDayAndMonth: createDateFormatter('d MMMM'),
    /** Returns the capitalised name of `month`, 1..12. */
    formatMonth: month =>
      format(new Date(2000, month - 1), 'LLLL', { locale }).replace(/^./, letter => letter.toUpperCase()),
    formatTime(timeMs, utcOffsetMinutes) {
      const { hour, minute } = getLocalTimeFields(timeMs, utcOffsetMinutes);
      return `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;
    }
  };
}
