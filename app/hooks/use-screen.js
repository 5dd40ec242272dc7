import { createContext, use } from 'react';

export const ScreenContext = createContext(null);

/**
 * Returns `{ isVisible, hasSheet, registerSheet, previewSheetHeight, setPreviewSheetHeight }`.
 * Screens below the top one stay mounted, with `isVisible` false.
 * `registerSheet()` moves messages out of an open sheet's way, and returns the function that undoes it.
 * `previewSheetHeight` is the height of the open sheet with a `previewRatio`, or 0.
 */
export function useScreen() {
  return use(ScreenContext);
}
