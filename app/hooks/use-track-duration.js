import { getTrackDurationSec } from 'helpers/tracks/get-track-duration';
import { useWallTime } from 'hooks/use-wall-time';

/** Returns the track's duration in seconds, and renders again each second while it is recording. */
export function useTrackDuration(track) {
  return getTrackDurationSec(track, useWallTime(track.state === 'recording'));
}
