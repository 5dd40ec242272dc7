import { createLocalProjection } from 'helpers/geo/create-local-projection';

const FIX_INTERVAL_SEC = 2;

/** Returns the position `eastM` and `northM` metres from `origin`. */
export function offsetPosition(origin, { eastM = 0, northM = 0 }) {
  return createLocalProjection(origin).toPosition({ x: eastM, y: northM });
}

/** Returns the noise-free fixes of a straight walk from `origin` at 1 m/s, or of a stop when only `durationSec` is set. */
export function createStraightRoute(origin, { eastM = 0, northM = 0, durationSec = Math.hypot(eastM, northM) }) {
  const stepCount = Math.ceil(durationSec / FIX_INTERVAL_SEC);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const fraction = index / stepCount;
    return {
      ...offsetPosition(origin, { eastM: eastM * fraction, northM: northM * fraction }),
      elapsedSec: durationSec * fraction,
      accuracyM: 8
    };
  });
}
