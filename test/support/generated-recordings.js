import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { createGpsNoise } from '../../dev/simulation/gps-noise';
import { createInterference } from '../../dev/simulation/interference';
import { createRandom } from '../../dev/simulation/random';
import { createStraightRoute } from './routes';

const ORIGIN = { lat: 54.2, lon: 27.1 };

/** The heading's random walk, in radians per square root of a metre: about a right angle in 100 m. */
const HEADING_DEVIATION = 0.15;

/**
 * Returns `{ fixes, trueDistanceM }` of a seeded random walk that stops for `stopSec` after every `walkSec`.
 * `noiseOptions` are those of `createGpsNoise`.
 */
export function generateRecording({
  seed,
  durationSec,
  speedMps,
  intervalSec = 2,
  accuracyM = 8,
  walkSec = 180,
  stopSec = 0,
  ...noiseOptions
}) {
  const random = createRandom(seed);
  const addNoise = createGpsNoise(random, { accuracyM, intervalSec, ...noiseOptions });
  const { toPosition } = createLocalProjection(ORIGIN);
  const fixes = [];
  const point = { x: 0, y: 0 };
  let headingRad = random.nextUniform() * 2 * Math.PI;
  let trueDistanceM = 0;
  for (let elapsedSec = 0; elapsedSec <= durationSec; elapsedSec += 1) {
    const stepM = elapsedSec > 0 && elapsedSec % (walkSec + stopSec) < walkSec ? speedMps : 0;
    headingRad += random.nextNormal() * HEADING_DEVIATION * Math.sqrt(stepM);
    point.x += stepM * Math.sin(headingRad);
    point.y += stepM * Math.cos(headingRad);
    trueDistanceM += stepM;
    if (elapsedSec % intervalSec === 0) {
      fixes.push({ ...toPosition(addNoise(point)), elapsedSec, accuracyM });
    }
  }
  return { fixes, trueDistanceM };
}

/** Returns `fixes` with those from `startSec` to before `endSec` moved. `options` are those of `createInterference`. */
export function addInterference(fixes, { startSec, endSec, ...options }) {
  const getPosition = createInterference({ origin: fixes.find(fix => fix.elapsedSec >= startSec), ...options });
  return fixes.map(fix =>
    fix.elapsedSec >= startSec && fix.elapsedSec < endSec
      ? { ...fix, ...getPosition(fix, fix.elapsedSec - startSec) }
      : fix
  );
}

/** Returns `fixes` without those from `startSec` to before `endSec`. */
export const removeFixes = (fixes, startSec, endSec) =>
  fixes.filter(fix => fix.elapsedSec < startSec || fix.elapsedSec >= endSec);

export const delayFixes = (fixes, delaySec) => fixes.map(fix => ({ ...fix, elapsedSec: fix.elapsedSec + delaySec }));

/** Returns the noise-free fixes of consecutive `sections` (options of `createStraightRoute`) from `origin`. */
export function createRoute(origin, ...sections) {
  return sections.reduce(
    (fixes, section) => [
      ...fixes,
      ...delayFixes(createStraightRoute(fixes.at(-1), section), fixes.at(-1).elapsedSec).slice(1)
    ],
    [{ accuracyM: 8, ...origin, elapsedSec: 0 }]
  );
}
