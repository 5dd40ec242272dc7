import { createContext, use } from 'react';

export const RouterContext = createContext(null);

/** Returns the commands of `createRouter`. */
export function useRouter() {
  return use(RouterContext);
}
