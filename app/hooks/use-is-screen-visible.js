import { createContext, use } from 'react';

export const ScreenVisibilityContext = createContext(true);

/** Covered screens and other tabs stay mounted; this returns false in them. */
export function useIsScreenVisible() {
  return use(ScreenVisibilityContext);
}
