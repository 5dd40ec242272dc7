import { createContext, use } from 'react';

export const ScreenContext = createContext(null);

/**
 * Returns `{ isVisible, hasSheet, registerSheet }`. Screens below the top one stay mounted, with `isVisible` false.
 * `registerSheet()` moves messages out of an open sheet's way, and returns the function that undoes it.
 */
export function useScreen() {
  return use(ScreenContext);
}
