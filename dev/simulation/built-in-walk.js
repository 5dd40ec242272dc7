import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { createTimedRoute, FIX_INTERVAL_SEC, SIMULATED_ACCURACY_M } from './create-routes';
import { createGpsNoise } from './gps-noise';
import { createRandom } from './random';

/** In the Naliboki Forest, a few hundred metres outside an elevated zone. */
export const WALK_START = { lat: 53.88, lon: 26.5499 };

/** Each target lies `x` metres east and `y` metres north of the start, with a stop of `stopSec`. */
const TARGETS = [
  { x: 150, y: 40, speedMps: 1.2 },
  { x: 240, y: -50, speedMps: 0.8, stopSec: 40 },
  { x: 200, y: -130, speedMps: 0.6 },
  { x: 140, y: -80, speedMps: 0.6, stopSec: 60 },
  { x: 290, y: 60, speedMps: 0.9, stopSec: 720 },
  { x: 420, y: 170, speedMps: 0.8 },
  { x: 560, y: 90, speedMps: 0.8, stopSec: 90 },
  { x: 490, y: 10, speedMps: 0.5 },
  { x: 520, y: 210, speedMps: 0.7, stopSec: 50 },
  { x: 690, y: 260, speedMps: 0.8 }
];

const TARGET_RADIUS_M = 5;

function createBuiltInWalk() {
  const random = createRandom(7);
  const points = [{ x: 0, y: 0 }];
  let deviationRad = 0;
  for (const { x, y, speedMps, stopSec = 0 } of TARGETS) {
    let point = points.at(-1);
    while (Math.hypot(x - point.x, y - point.y) > TARGET_RADIUS_M) {
      deviationRad = 0.95 * deviationRad + 0.2 * random.nextNormal();
      const headingRad = Math.atan2(x - point.x, y - point.y) + deviationRad;
      const stepM = speedMps * FIX_INTERVAL_SEC;
      point = { x: point.x + stepM * Math.sin(headingRad), y: point.y + stepM * Math.cos(headingRad) };
      points.push(point);
    }
    points.push(...Array(stopSec / FIX_INTERVAL_SEC).fill(point));
  }
  const addNoise = createGpsNoise(random, {
    accuracyM: SIMULATED_ACCURACY_M,
    intervalSec: FIX_INTERVAL_SEC,
    errorScale: 0.4
  });
  return createTimedRoute(points.map(addNoise).map(createLocalProjection(WALK_START).toPosition));
}

/** A foraging meander of about an hour with two loops and a 12-minute stop, which ends inside the elevated zone. */
export const BUILT_IN_WALK = createBuiltInWalk();
