/** `t` is the time of the last stored point, if any. */
export function createFixClock(t = -Infinity) {
  return { t, timestamp: t };
}

/**
 * Maps receiver timestamps to a track time `t` that only increases. `t` stays the same for a repeated or out-of-order
 * fix, which the caller drops. After the receiver's clock steps back, `t` advances by the intervals between fixes.
 */
export function advanceFixClock(clock, timestamp) {
  return { t: timestamp > clock.t ? timestamp : clock.t + Math.max(0, timestamp - clock.timestamp), timestamp };
}
