import { createFormatters } from 'helpers/i18n/create-formatters';

/** Names a track after the day when it started. */
export function getDefaultTrackName({ startedAt }, { t, language }) {
  return t('recording.defaultName', { date: createFormatters(t, language).formatDayAndMonth(startedAt) });
}
