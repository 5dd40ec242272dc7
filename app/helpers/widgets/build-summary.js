import { getSeason } from 'helpers/dates/local-time';
import { getFindName } from 'helpers/finds/get-find-name';
import { createFormatters } from 'helpers/i18n/create-formatters';
import { getTrackDurationMs } from 'helpers/tracks/get-track-duration';

/**
 * Returns the localised texts of the widgets and the live activity. They are readable without unlocking the phone, so
 * `lastFind` and `seasonFindCount` must include ordinary finds only. `lastFind` and `track` may be null.
 */
export function buildSummary({ lastFind, seasonFindCount, track, isForeground, speciesById, nowMs, language, t }) {
  const { formatDate, formatDistance, formatDuration } = createFormatters(t, language);
  const durationMs = track && getTrackDurationMs(track, nowMs);
  const status = track?.state === 'recording' && !isForeground ? 'interrupted' : track?.state;
  return {
    // Names the season, because a widget keeps this text until the app is opened again.
    seasonCount: t('widgets.seasonCount', { season: t(`finds.seasons.${getSeason(nowMs)}`), count: seasonFindCount }),
    lastFind: lastFind
      ? t('widgets.lastFind', {
          name: getFindName(lastFind, speciesById, language),
          date: formatDate(lastFind.foundAt, lastFind.utcOffsetMinutes)
        })
      : t('widgets.noFinds'),
    recording: track && {
      status: t(`widgets.statuses.${status}`),
      hint: t(`widgets.hints.${status}`),
      distance: formatDistance(track.distanceM),
      elapsedTime: formatDuration(durationMs / 1000),
      // The system counts up from this Unix time without waking the app.
      timerStartMs: status === 'recording' && !track.isDriving ? Math.round(nowMs - durationMs) : null
    }
  };
}
