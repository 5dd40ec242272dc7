export function formatApproximateDuration(durationSec, t) {
  if (Math.round(durationSec) < 60) {
    return t('recording.durations.seconds', { seconds: Math.round(durationSec) });
  }
  const minutes = Math.round(durationSec / 60);
  return minutes < 60
    ? t('recording.durations.minutes', { minutes })
    : t('recording.durations.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** Returns the sentence that says for how long a stretch of the track is missing. */
export function describeInterruption(durationSec, t) {
  return t('recording.interrupted', { duration: formatApproximateDuration(durationSec, t) });
}
