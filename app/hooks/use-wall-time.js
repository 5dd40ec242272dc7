import { useEffect, useState } from 'react';
import { usePlatform } from 'hooks/use-platform';

/** Returns the wall time, and renders again each second while `isTicking`. */
export function useWallTime(isTicking) {
  const { clock } = usePlatform();
  const [nowMs, setNowMs] = useState(() => clock.getWallTimeMs());

  useEffect(() => {
    if (isTicking) {
      const intervalId = setInterval(() => setNowMs(clock.getWallTimeMs()), 1000);
      return () => clearInterval(intervalId);
    }
  }, [clock, isTicking]);

  return nowMs;
}
