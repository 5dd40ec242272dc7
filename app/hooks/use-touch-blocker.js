import { createContext, use } from 'react';

/** Longest interval between the two taps of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Largest distance between the two taps of a double tap, in points. */
export const DOUBLE_TAP_SLOP = 24;

export const TouchBlockerContext = createContext(() => {});

/**
 * Returns `blockTouches(element, margin)`, which discards touches on `element` and within `margin` points of it for
 * DOUBLE_TAP_INTERVAL_MS. Without arguments it blocks the whole screen.
 */
export function useTouchBlocker() {
  return use(TouchBlockerContext);
}
