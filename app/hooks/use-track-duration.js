import { useEffect, useState } from 'react';
import { getTrackDurationSec } from 'helpers/tracks/get-track-duration';
import { usePlatform } from 'hooks/use-platform';

/** Returns the track's duration in seconds, and renders again each second while it is recording. */
export function useTrackDuration(track) {
  const { clock } = usePlatform();
  const [nowMs, setNowMs] = useState(() => clock.getWallTimeMs());
  const isRecording = track.state === 'recording';

  useEffect(() => {
    if (isRecording) {
      const intervalId = setInterval(() => setNowMs(clock.getWallTimeMs()), 1000);
      return () => clearInterval(intervalId);
    }
  }, [clock, isRecording]);

  return getTrackDurationSec(track, nowMs);
}
