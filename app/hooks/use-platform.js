import { createContext, use } from 'react';

export const PlatformContext = createContext(null);

export function usePlatform() {
  return use(PlatformContext);
}

/** Returns MapLibre's `{ MapView, Camera, GeoJSONSource, VectorSource, RasterSource, Layer }`. */
export function useMapComponents() {
  return usePlatform().mapComponents;
}
