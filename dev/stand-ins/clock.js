/** A fast replay advances wall time through `advanceWallTime`; monotonic time always runs at real speed. */
export function createClockStandIn(deviceState) {
  return {
    getWallTimeMs: () => Date.now() + deviceState.get('clockOffsetMs', 0),
    getMonotonicTimeMs: () => performance.now(),
    advanceWallTime: durationMs =>
      deviceState.set('clockOffsetMs', deviceState.get('clockOffsetMs', 0) + Math.round(durationMs))
  };
}
