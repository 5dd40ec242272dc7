/** Alternating pause and pulse durations. An iOS pulse has a fixed length, so the pulse counts differ too. */
const TIMINGS_MS = {
  confirmation: [0, 200],
  warning: [0, 500, 200, 500],
  interruption: [0, 150, 100, 150, 100, 150, 100, 900]
};

/**
 * @typedef {object} Vibration
 * @property {(pattern?: 'warning' | 'confirmation' | 'interruption') => void} vibrate The default is 'warning'.
 */

/**
 * React Native's `Vibration` declares no usage, so Android silences it under Battery Saver and in the background.
 * @returns {Vibration}
 */
export function createVibrationAdapter({ BaravikModule }) {
  return { vibrate: (pattern = 'warning') => BaravikModule.vibrate(TIMINGS_MS[pattern]) };
}
