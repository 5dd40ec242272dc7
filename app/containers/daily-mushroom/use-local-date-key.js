import { useCallback, useSyncExternalStore } from 'react';
import { getLocalDateKey } from 'helpers/species/daily-species';
import { usePlatform } from 'hooks/use-platform';

const POLL_INTERVAL_MS = 1000;

/**
 * Returns the current local date. While `isPolling` it follows the wall clock, because a single timer set for midnight
 * would miss a change of the clock or the time zone.
 */
export function useLocalDateKey(isPolling) {
  const { clock } = usePlatform();
  const subscribe = useCallback(
    onChange => {
      const intervalId = isPolling ? setInterval(onChange, POLL_INTERVAL_MS) : null;
      return () => clearInterval(intervalId);
    },
    [isPolling]
  );
  return useSyncExternalStore(subscribe, () => getLocalDateKey(clock.getWallTimeMs()));
}
