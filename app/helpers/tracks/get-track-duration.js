/** Returns the track's duration without its pauses at wall time `nowMs`, in milliseconds. */
export function getTrackDurationMs(track, nowMs) {
  return (
    track.durationMs + (track.state === 'recording' && !track.isDriving ? Math.max(0, nowMs - track.updatedAt) : 0)
  );
}

/** Returns the duration in whole seconds. `nowMs` matters only while the track is recording. */
export function getTrackDurationSec(track, nowMs) {
  return Math.floor(getTrackDurationMs(track, nowMs) / 1000);
}
