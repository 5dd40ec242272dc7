const INITIAL_WALL_TIME_MS = Date.UTC(2026, 8, 12, 6);

/** Wall time moves only when told to. Monotonic time is `performance.now()`, which Jest's fake timers control. */
export function createFakeClock(deviceState) {
  const getWallTimeMs = () => deviceState.get('wallTimeMs', INITIAL_WALL_TIME_MS);
  return {
    getWallTimeMs,
    getMonotonicTimeMs: () => performance.now(),
    advanceWallTime: durationMs => deviceState.set('wallTimeMs', getWallTimeMs() + Math.round(durationMs))
  };
}
