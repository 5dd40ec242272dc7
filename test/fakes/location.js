/** A location source that emits only what the caller feeds it, dated by the fake wall clock. */
export function createFakeLocation({ clock }) {
  const watchers = new Set();

  function emitFix({ elapsedSec, ...fields }) {
    const fix = { accuracyM: 8, timestamp: clock.getWallTimeMs(), courseDeg: null, ...fields };
    watchers.forEach(watcher => watcher.onFix(fix));
  }

  return {
    emitFix,
    /** Makes `position` the trusted one. */
    jumpTo: emitFix,
    getWatchCount: () => watchers.size,
    disableService: () => watchers.forEach(watcher => watcher.onServiceDisabled()),
    /** Emits `{ elapsedSec, lat, lon, accuracyM }` fixes; the first is dated one second from now. */
    feedRoute(fixes) {
      fixes.forEach((fix, index) => {
        clock.advanceWallTime(index === 0 ? 1000 : (fix.elapsedSec - fixes[index - 1].elapsedSec) * 1000);
        emitFix(fix);
      });
    },
    watchPosition(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    }
  };
}
