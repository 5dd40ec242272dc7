import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { createTrackSession } from 'helpers/guidance/guidance-session';
import { projectOntoSegment } from 'helpers/guidance/track-graph';
import { createGpsNoise } from '../../dev/simulation/gps-noise';
import { createInterference, INTERFERENCE_KINDS } from '../../dev/simulation/interference';
import { createRandom } from '../../dev/simulation/random';
import { createRecordingPipeline } from './recording-pipeline';

const { toPoint, toPosition } = createLocalProjection({ lat: 54.3, lon: 26.9 });
const ORIGIN = { x: 0, y: 0 };

const OUTLIER_PROBABILITY = 0.01;

/** The range of undisturbed time before each signal gap or interference. */
const CLEAR_DURATION_SEC = [120, 1500];

/** The line follower walks this far by memory before looking at the map again. */
const MAP_INTERVAL_M = 150;

/** An off-track warning is false for a user who is truly this near to their footsteps or to the recorded line. */
const ON_TRACK_DISTANCE_M = 40;

const addPolar = ({ x, y }, angleRad, distanceM) => ({
  x: x + distanceM * Math.sin(angleRad),
  y: y + distanceM * Math.cos(angleRad)
});

function createSampler(seed) {
  const random = createRandom(seed);
  const sampleRange = (min, max) => min + (max - min) * random.nextUniform();
  return { ...random, sampleRange, sampleAngle: () => sampleRange(0, 2 * Math.PI) };
}

/** Returns points `stepM` apart whose heading turns by `totalTurnRad`, with a random walk of `deviation` rad/√m. */
function createCurve(random, stepM, { lengthM, deviation, totalTurnRad = 0 }) {
  const points = [ORIGIN];
  let headingRad = random.sampleAngle();
  for (let walkedM = 0; walkedM < lengthM; walkedM += stepM) {
    headingRad += (totalTurnRad * stepM) / lengthM + deviation * Math.sqrt(stepM) * random.nextNormal();
    points.push(addPolar(points.at(-1), headingRad, stepM));
  }
  return points;
}

const PATH_FACTORIES = {
  winding: (random, stepM) =>
    createCurve(random, stepM, { lengthM: random.sampleRange(400, 2000), deviation: random.sampleRange(0.08, 0.3) }),
  circular: (random, stepM) =>
    createCurve(random, stepM, {
      lengthM: random.sampleRange(600, 2000),
      deviation: 0.02,
      totalTurnRad: random.sampleRange(1.5, 2.1) * Math.PI
    }),
  outAndBack(random, stepM) {
    const outward = createCurve(random, stepM, { lengthM: random.sampleRange(400, 1100), deviation: 0.06 });
    const [angleRad, sideM] = [random.sampleAngle(), random.sampleRange(0, 60)];
    const inward = outward.slice(Math.floor(outward.length * random.sampleRange(0.1, 0.7))).reverse();
    return [
      ...outward,
      ...inward.map((point, index) => addPolar(point, angleRad, Math.min(sideM, (index * stepM) / 5)))
    ];
  }
};

/** Returns a function that gives the fix of a true `point`, or null in a signal gap. */
function createReceiver(random, { accuracyM, intervalSec }) {
  const addNoise = createGpsNoise(random, { accuracyM, intervalSec });

  function createOutage(startSec, point, maxDurationSec) {
    const kind = INTERFERENCE_KINDS[Math.floor(random.sampleRange(0, 2 * INTERFERENCE_KINDS.length))];
    const { x: eastM, y: northM } = addPolar(ORIGIN, random.sampleAngle(), random.sampleRange(10000, 60000));
    // A shifted copy of the walk that outlasts the walk before it cannot be told from the real one.
    const limitSec = kind === 'following' ? Math.max(10, startSec / 4) : Infinity;
    return {
      endSec: startSec + Math.min(limitSec, random.sampleRange(5, kind ? maxDurationSec : maxDurationSec / 2)),
      distortPosition: kind && createInterference({ kind, origin: toPosition(point), eastM, northM })
    };
  }

  const startChoice = random.nextUniform();
  let outage = startChoice < 0.1 ? createOutage(0, ORIGIN, 10) : { endSec: 0 };
  let nextOutageSec = random.sampleRange(...CLEAR_DURATION_SEC);

  return function readFix(point, elapsedSec) {
    if (elapsedSec === 0 && startChoice > 0.8) {
      return { ...toPosition(addPolar(point, random.sampleAngle(), 35)), accuracyM: 40, elapsedSec };
    }
    if (elapsedSec >= nextOutageSec) {
      outage = createOutage(elapsedSec, point, 600);
      nextOutageSec = outage.endSec + random.sampleRange(...CLEAR_DURATION_SEC);
    }
    let position = toPosition(addNoise(point));
    if (elapsedSec < outage.endSec) {
      position = outage.distortPosition?.(position, elapsedSec);
    } else if (random.nextUniform() < OUTLIER_PROBABILITY) {
      const isAtStart = random.nextUniform() < 0.2;
      position = toPosition(
        isAtStart ? ORIGIN : addPolar(point, random.sampleAngle(), 20 * 50 ** random.nextUniform())
      );
    }
    return position ? { ...position, accuracyM, elapsedSec } : null;
  };
}

/** Returns the angles of the steps, each `stepM` long, that follow the guide `line` for at most `MAP_INTERVAL_M`. */
function planSteps(line, stepM) {
  const [first, ...vertices] = line.flat().map(toPoint);
  const steps = [];
  let point = first;
  for (const vertex of vertices) {
    while (Math.hypot(vertex.x - point.x, vertex.y - point.y) >= stepM && steps.length * stepM < MAP_INTERVAL_M) {
      steps.push(Math.atan2(vertex.x - point.x, vertex.y - point.y));
      point = addPolar(point, steps.at(-1), stepM);
    }
  }
  return steps;
}

/** Each returns a function from the true point and the guidance on screen, if any, to the next true point. */
const USER_FACTORIES = {
  arrow: (path, stepM) => (point, guidance) =>
    guidance ? addPolar(point, (guidance.reading.bearingDeg * Math.PI) / 180, stepM) : point,
  line(path, stepM) {
    let anglesRad = [];
    return (point, guidance) => {
      anglesRad = anglesRad.length === 0 && guidance ? planSteps(guidance.line, stepM) : anglesRad;
      return anglesRad.length > 0 ? addPolar(point, anglesRad.shift(), stepM) : point;
    };
  },
  footsteps(path) {
    const footsteps = [...path];
    return () => footsteps.pop() ?? ORIGIN;
  }
};

export const USER_KINDS = Object.keys(USER_FACTORIES);

const isOnPolyline = (vertices, point) =>
  vertices.some(
    (vertex, index) => projectOntoSegment(vertices[index - 1] ?? vertex, vertex, point).offsetM <= ON_TRACK_DISTANCE_M
  );

/**
 * Records a seeded walk through the position filter and the track builder, presses Return, and lets a user of
 * `userKind` walk back under the same drift, outliers, gaps and interference.
 */
export function simulateReturn(seed, userKind) {
  const random = createSampler(seed);
  const pathKind = Object.keys(PATH_FACTORIES)[seed % 3];
  const accuracyM = Math.round(random.sampleRange(4, 20));
  const intervalSec = Math.ceil(random.sampleRange(0.6, 5));
  const stepM = intervalSec * random.sampleRange(0.7, 1.3);
  const path = PATH_FACTORIES[pathKind](random, stepM);
  const readFix = createReceiver(random, { accuracyM, intervalSec });
  const pipeline = createRecordingPipeline();
  let elapsedSec = -intervalSec;
  let position = null;

  /** Returns the filter's result for the next fix, and keeps `position` as the store does. */
  function advanceTime(point) {
    elapsedSec += intervalSec;
    const fix = readFix(point, elapsedSec);
    const result = fix ? pipeline.addFix(fix) : { positions: [], revisions: [], signal: 'lost' };
    position = result.signal === null ? position : (result.positions.at(-1) ?? null);
    return result;
  }

  path.forEach(advanceTime);

  const moveUser = USER_FACTORIES[userKind](path, stepM);
  const outcome = { seed, pathKind, accuracyM, hasArrived: false, falseWarningCount: 0, walkedM: 0 };
  const timeoutSec = 4 * elapsedSec + 3600;
  let point = path.at(-1);
  let session = null;
  let trackPoints = [];
  let result = { positions: position ? [position] : [], revisions: [] };
  while (elapsedSec < timeoutSec) {
    session = result.revisions.length > 0 ? null : session;
    for (const trustedPosition of result.positions) {
      if (!session) {
        trackPoints = pipeline.builder.listPoints();
        session = createTrackSession(trackPoints);
      }
      outcome.hasArrived ||= session.addPosition(trustedPosition).hasArrived;
    }
    if (outcome.hasArrived) {
      break;
    }
    const guidance = position && session?.getGuidance(seed % 2 === 1);
    if (guidance?.reading.ground === 'offTrack') {
      const polylines = [path, trackPoints.map(toPoint)];
      outcome.falseWarningCount += Number(polylines.some(vertices => isOnPolyline(vertices, point)));
    }
    const nextPoint = moveUser(point, guidance);
    outcome.walkedM += Math.hypot(nextPoint.x - point.x, nextPoint.y - point.y);
    point = nextPoint;
    result = advanceTime(point);
  }
  return { ...outcome, pathLengthM: path.length * stepM, finalDistanceM: Math.hypot(point.x, point.y) };
}
