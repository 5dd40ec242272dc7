import { createLocalProjection } from 'helpers/geo/create-local-projection';

export const INTERFERENCE_KINDS = ['static', 'circling', 'following'];

const CIRCLE_RADIUS_M = 400;
const CIRCLE_SPEED_MPS = 20;

/**
 * Returns a function that maps the true position, `elapsedSec` into an interference that began at `origin`, to the
 * reported one, `eastM` and `northM` away.
 */
export function createInterference({ kind, origin, eastM = 0, northM = 0 }) {
  const { toPoint, toPosition } = createLocalProjection(origin);
  return (position, elapsedSec) => {
    const angleRad = (elapsedSec * CIRCLE_SPEED_MPS) / CIRCLE_RADIUS_M;
    const { x, y } = {
      static: { x: 0, y: 0 },
      circling: { x: CIRCLE_RADIUS_M * Math.sin(angleRad), y: CIRCLE_RADIUS_M * Math.cos(angleRad) },
      following: toPoint(position)
    }[kind];
    return toPosition({ x: x + eastM, y: y + northM });
  };
}
