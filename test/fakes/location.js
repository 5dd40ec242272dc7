import { planRelocation } from '../../dev/simulation/plan-relocation';

/** A location source that emits only what the caller feeds it, dated by the fake wall clock. */
export function createFakeLocation({ clock, deviceState }) {
  const watchers = new Set();

  /** Emits one fix, after a second if no time has passed since the last one. */
  function emitFix({ elapsedSec, ...fields }) {
    if (clock.getWallTimeMs() === deviceState.get('lastFix')?.timestamp) {
      clock.advanceWallTime(1000);
    }
    const fix = { accuracyM: 8, timestamp: clock.getWallTimeMs(), courseDeg: null, speedMps: null, ...fields };
    deviceState.set('lastFix', fix);
    watchers.forEach(watcher => watcher.onFix(fix));
  }

  /** Emits `{ elapsedSec, lat, lon, accuracyM }` fixes; the first is dated one second from now. */
  function feedRoute(fixes) {
    fixes.forEach((fix, index) => {
      clock.advanceWallTime(index === 0 ? 1000 : (fix.elapsedSec - fixes[index - 1].elapsedSec) * 1000);
      if (fix.elapsedSec !== fixes[index - 1]?.elapsedSec) {
        emitFix(fix);
      }
    });
  }

  return {
    emitFix,
    feedRoute,
    /** Makes `position` the trusted one. The wall clock advances by the travel time and at least 3 s. */
    jumpTo(position) {
      const { travelSec, fixes } = planRelocation(deviceState.get('lastFix'), position);
      clock.advanceWallTime(travelSec * 1000);
      feedRoute(fixes);
    },
    getWatchCount: () => watchers.size,
    disableService: () => watchers.forEach(watcher => watcher.onServiceDisabled()),
    watchPosition(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    }
  };
}
