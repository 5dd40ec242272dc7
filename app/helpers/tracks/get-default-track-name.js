import { getLocalTimeFields } from 'helpers/dates/local-time';

function getDayPeriod(hour) {
  if (hour >= 3 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

/** Names a track after the time of day when it started; its date is always shown beside the name. */
export function getDefaultTrackName(track, t) {
  return t(`tracks.defaultNames.${getDayPeriod(getLocalTimeFields(track.startedAt).hour)}`);
}
