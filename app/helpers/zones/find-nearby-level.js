import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { findZone } from './find-zone';
import { getHighestZone } from './zone-levels';

const SAMPLE_COUNT = 8;

/** Returns the highest level at `position` and on a circle of `radiusM` around it, or null. */
export function findNearbyLevel(position, radiusM) {
  const { toPosition } = createLocalProjection(position);
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / SAMPLE_COUNT;
    return toPosition({ x: radiusM * Math.cos(angleRad), y: radiusM * Math.sin(angleRad) });
  });
  return getHighestZone([position, ...samples].map(findZone))?.level ?? null;
}
