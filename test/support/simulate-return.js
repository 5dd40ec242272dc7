import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { matchRemainingRoute } from 'helpers/guidance/match-route';
import { advanceSession, createSession } from 'helpers/guidance/return-session';
import { createRandom } from '../../dev/simulation/random';
import { TRACK_START } from './tracks';

const { toPosition } = createLocalProjection(TRACK_START);

const NOISE_DEVIATION_M = 10;
const STEP_M = 2;

/** The true offset is measured at this interval; between measurements it is larger by at most half of it. */
const OFFSET_INTERVAL_M = 10;

/** Returns the points of a forager's walk with loops, out-and-back spurs, tight turns, pauses and signal gaps. */
function createRandomTrack(random, pointCount) {
  const points = [{ x: 0, y: 0, segment: 0, isAfterGap: false }];
  let headingRad = random.nextUniform() * 2 * Math.PI;

  function addSteps(count, stepM, turnRad, turnDeviationRad, fields) {
    for (let index = 0; index < count; index += 1) {
      const { x, y, segment } = points.at(-1);
      headingRad += turnRad + turnDeviationRad * random.nextNormal();
      const point = { x: x + stepM * Math.sin(headingRad), y: y + stepM * Math.cos(headingRad) };
      points.push({ ...point, segment, isAfterGap: false, ...fields });
    }
  }

  while (points.length < pointCount) {
    const choice = random.nextUniform();
    const count = 5 + Math.floor(random.nextUniform() * 35);
    if (choice < 0.35) {
      addSteps(count, 10, 0, 0.25);
    } else if (choice < 0.6) {
      addSteps(count, 10, (2.2 * Math.PI) / count, 0.1);
    } else if (choice < 0.75) {
      addSteps(count, 10, 0, 0.15);
      points.push(...points.slice(-count - 1, -1).reverse());
      headingRad += Math.PI / 2;
    } else if (choice < 0.9) {
      addSteps(count, 6, 0, 1.5);
    } else {
      addSteps(1, count * 8, 0, 1, choice < 0.95 ? { isAfterGap: true } : { segment: points.at(-1).segment + 1 });
    }
  }
  return points.slice(0, pointCount).map(({ x, y, ...fields }) => ({
    ...toPosition({ x: x + 2 * random.nextNormal(), y: y + 2 * random.nextNormal() }),
    ...fields
  }));
}

/** Walks a random track back by the arrow alone, with `NOISE_DEVIATION_M` of noise on each axis of every fix. */
export function simulateReturn({ seed, isShortest }) {
  const random = createRandom(seed);
  let session = createSession(createRandomTrack(random, 300), { isShortest });
  const { projection, fullRoute, tree } = session.plan;
  const routeLengthM = isShortest ? tree.distancesM[0] : fullRoute.lengthM;
  const outcome = { hasArrived: false, routeLengthM, walkedM: 0, maxOffsetM: 0 };
  let { x, y } = fullRoute.vertices[0];
  while (!outcome.hasArrived && outcome.walkedM < 1.5 * routeLengthM + 100) {
    const fixPoint = { x: x + NOISE_DEVIATION_M * random.nextNormal(), y: y + NOISE_DEVIATION_M * random.nextNormal() };
    const result = advanceSession(session, projection.toPosition(fixPoint));
    const bearingRad = (result.guidance.bearingDeg * Math.PI) / 180;
    session = result.session;
    x += STEP_M * Math.sin(bearingRad);
    y += STEP_M * Math.cos(bearingRad);
    outcome.hasArrived = result.hasArrived;
    outcome.walkedM += STEP_M;
    if (outcome.walkedM % OFFSET_INTERVAL_M === 0 || outcome.hasArrived) {
      const { offsetM } = matchRemainingRoute(fullRoute, { x, y }, 0);
      outcome.maxOffsetM = Math.max(outcome.maxOffsetM, offsetM + OFFSET_INTERVAL_M / 2);
    }
  }
  return outcome;
}
