import { computeDistance } from 'helpers/geo/compute-distance';
import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { SIMULATED_ACCURACY_M } from '../simulation/create-routes';
import { createRandom } from '../simulation/random';

const POINT_INTERVAL_MS = 10000;
const HARMONIC_COUNT = 14;
const LOOP_RADIUS_M = 330;

/** Returns the points of a seeded meander that starts and ends at `origin`: a sum of harmonics with random phases. */
export function createLoopPoints({ origin, startedAt, pointCount, seed }) {
  const { nextUniform } = createRandom(seed);
  const [getX, getY] = [0, 1].map(axis => {
    const phases = Array.from({ length: HARMONIC_COUNT }, (_, index) =>
      index === 0 ? seed + (axis * Math.PI) / 2 : 2 * Math.PI * nextUniform()
    );
    return angle =>
      phases.reduce(
        (sum, phase, index) =>
          sum + (LOOP_RADIUS_M * (Math.sin((index + 1) * angle + phase) - Math.sin(phase))) / (index + 1) ** 1.35,
        0
      );
  });
  const { toPosition } = createLocalProjection(origin);
  return Array.from({ length: pointCount }, (_, seq) => {
    const angle = (2 * Math.PI * seq) / (pointCount - 1);
    return {
      ...toPosition({ x: getX(angle), y: getY(angle) }),
      seq,
      accuracyM: SIMULATED_ACCURACY_M,
      t: startedAt + seq * POINT_INTERVAL_MS,
      segment: 0
    };
  });
}

/** Returns a finished track of `points`, for `journal.saveRecords`. */
export function createFinishedTrack(name, points) {
  const [startedAt, endedAt] = [points[0].t, points.at(-1).t];
  const distanceM = points.slice(1).reduce((sum, point, index) => sum + computeDistance(points[index], point), 0);
  const durationMs = endedAt - startedAt;
  const movingSec = durationMs / 1000;
  return {
    id: crypto.randomUUID(),
    name,
    startedAt,
    endedAt,
    updatedAt: endedAt,
    distanceM,
    durationMs,
    movingSec,
    points
  };
}
