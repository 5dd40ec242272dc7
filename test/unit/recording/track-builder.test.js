import { computeDistance } from 'helpers/geo/compute-distance';
import { getLastWalk } from 'helpers/recording/get-last-walk';
import { createRoute, delayFixes, generateRecording } from '../../support/generated-recordings';
import { buildTrack, PIPELINE_START_MS } from '../../support/recording-pipeline';
import { createStraightRoute, offsetPosition } from '../../support/routes';

const ORIGIN = { lat: 53.98, lon: 26.5 };
const SEEDS = [101, 102, 103];
const STRAIGHT_KILOMETRE = createStraightRoute(ORIGIN, { northM: 1000 });

const displaceFixes = (fixes, isDisplaced, eastM) =>
  fixes.map((fix, index) => (isDisplaced(index) ? { ...fix, ...offsetPosition(fix, { eastM }) } : fix));

const computeMaxOffsetM = points =>
  Math.max(...points.map(point => computeDistance(point, { lat: point.lat, lon: ORIGIN.lon })));

describe('point rules', () => {
  it('stores a point every 5 m while walking, and ends at the last fix', () => {
    const { points, distanceM, movingSec } = buildTrack(STRAIGHT_KILOMETRE);
    const spacingsM = points.slice(4, -1).map((point, index) => computeDistance(points[index + 3], point));
    expect(Math.min(...spacingsM)).toBeGreaterThanOrEqual(5);
    expect(Math.max(...spacingsM)).toBeLessThan(7);
    expect(Math.abs(distanceM - 1000)).toBeLessThan(5);
    expect(movingSec).toBeCloseTo(1000);
  });

  it('repeats the held position every 10 s while standing still', () => {
    const { points, movingSec } = buildTrack(generateRecording({ seed: 100, durationSec: 60, speedMps: 0 }).fixes);
    expect(points.map(point => (point.t - PIPELINE_START_MS) / 1000)).toEqual([0, 10, 20, 30, 40, 50, 60]);
    expect(new Set(points.map(point => point.lat)).size).toBe(1);
    expect(movingSec).toBe(0);
  });

  it('leaves a poor first fix as soon as a better one arrives', () => {
    const [firstFix, ...fixes] = createStraightRoute(ORIGIN, { durationSec: 60 }).map(fix => ({
      ...fix,
      accuracyM: 19
    }));
    const { points } = buildTrack([{ ...firstFix, ...offsetPosition(ORIGIN, { eastM: 35 }), accuracyM: 40 }, ...fixes]);
    expect(points.slice(0, 2)).toMatchObject([{ accuracyM: 40 }, ORIGIN]);
  });

  it('drops a fix when accuracyM exceeds 50', () => {
    const buildWithAccuracy = accuracyM => buildTrack(STRAIGHT_KILOMETRE.map(fix => ({ ...fix, accuracyM })));
    expect(buildWithAccuracy(51).points).toEqual([]);
    expect(buildWithAccuracy(50).distanceM).toBeGreaterThan(950);
  });
});

describe('distance on generated recordings', () => {
  it.each([
    { accuracyM: 5, intervalSec: 1 },
    { accuracyM: 15, correlationSec: 30 },
    { accuracyM: 15, correlationSec: 600 },
    { accuracyM: 25, intervalSec: 15 },
    { accuracyM: 10, jitterShare: 1 }
  ])('adds no distance in an hour of standing still with %j', options => {
    for (const seed of SEEDS) {
      expect(buildTrack(generateRecording({ seed, durationSec: 3600, speedMps: 0, ...options }).fixes).distanceM).toBe(
        0
      );
    }
  });

  it.each([{ jitterShare: 1 }, { correlationSec: 60 }])(
    'adds under 100 m in that hour when the error is as large as accuracyM claims, with %j',
    options => {
      for (const seed of SEEDS) {
        const { fixes } = generateRecording({
          seed,
          durationSec: 3600,
          speedMps: 0,
          accuracyM: 10,
          errorScale: 1,
          ...options
        });
        expect(buildTrack(fixes).distanceM).toBeLessThan(100);
      }
    }
  );

  it.each([
    { speedMps: 0.4, stopSec: 90 },
    { speedMps: 1.2, intervalSec: 1, accuracyM: 5 },
    { speedMps: 0.7, intervalSec: 6, stopSec: 60, accuracyM: 10 },
    { speedMps: 0.8, intervalSec: 20, accuracyM: 10 },
    { speedMps: 1, jitterShare: 0.5 },
    { speedMps: 5, intervalSec: 1, accuracyM: 3 }
  ])('measures a meander within 7% with %j', options => {
    for (const seed of SEEDS) {
      const { fixes, trueDistanceM } = generateRecording({ seed, durationSec: 3600, ...options });
      expect(Math.abs(buildTrack(fixes).distanceM / trueDistanceM - 1)).toBeLessThan(0.07);
    }
  });
});

describe.each([60, 300, 30000])('outliers %d m off the line', eastM => {
  it.each([
    ['the first fix', index => index === 0],
    ['the first three fixes', index => index < 3],
    ['the second fix', index => index === 1],
    ['every ninth fix', index => index % 9 === 4],
    ['a 16 s burst', index => index >= 200 && index < 208],
    ['the last fix', index => index === 500]
  ])('drops %s', (name, isDisplaced) => {
    const { points, distanceM } = buildTrack(displaceFixes(STRAIGHT_KILOMETRE, isDisplaced, eastM));
    expect(computeMaxOffsetM(points)).toBeLessThan(1);
    expect(Math.abs(distanceM - 1000)).toBeLessThan(12);
    expect(points.at(-1).segment).toBe(0);
  });
});

describe('jumps and gaps', () => {
  const buildAcrossGap = (gapM, gapSec) =>
    buildTrack([
      ...createStraightRoute(ORIGIN, { northM: 100 }),
      ...delayFixes(createStraightRoute(offsetPosition(ORIGIN, { northM: 100 + gapM }), { northM: 100 }), 100 + gapSec)
    ]);

  it.each([
    { gapM: 45, gapSec: 300, gapCount: 0 },
    { gapM: 55, gapSec: 60, gapCount: 0 },
    { gapM: 55, gapSec: 61, gapCount: 1 },
    { gapM: 995, gapSec: 900, gapCount: 1 }
  ])(
    'counts $gapM m in $gapSec s without fixes as a straight line with $gapCount gap',
    ({ gapM, gapSec, gapCount }) => {
      const { points, distanceM } = buildAcrossGap(gapM, gapSec);
      expect(points.filter(point => point.isAfterGap)).toHaveLength(gapCount);
      expect(Math.abs(distanceM - 200 - gapM)).toBeLessThan(5);
    }
  );

  it.each([
    { gapM: 1005, gapSec: 900 },
    { gapM: 900, gapSec: 70 },
    { gapM: 80, gapSec: 2 }
  ])('treats $gapM m in $gapSec s as a pause and a resume', ({ gapM, gapSec }) => {
    const { points, distanceM, pausedMs } = buildAcrossGap(gapM, gapSec);
    expect(points.at(-1).segment).toBe(1);
    expect(Math.abs(distanceM - 200)).toBeLessThan(10);
    expect(pausedMs).toBe(gapSec * 1000);
  });

  it.each([
    { eastM: 200, gapSec: 200 },
    { eastM: 110, gapSec: 40 }
  ])('drops a fix $eastM m off the line after $gapSec s without fixes', ({ eastM, gapSec }) => {
    const fixes = displaceFixes(STRAIGHT_KILOMETRE, index => index === 200, eastM);
    const { points } = buildTrack(fixes.filter(({ elapsedSec }) => elapsedSec <= 400 - gapSec || elapsedSec >= 400));
    expect(computeMaxOffsetM(points)).toBeLessThan(1);
  });

  it.each([-3600, -5, 3600])('keeps distance and point order when the clock steps by %d s', stepSec => {
    const fixes = [...STRAIGHT_KILOMETRE.slice(0, 250), ...delayFixes(STRAIGHT_KILOMETRE.slice(250), stepSec)];
    const { points, distanceM, movingSec } = buildTrack(fixes);
    expect(Math.abs(distanceM - 1000)).toBeLessThan(5);
    expect(Math.abs(movingSec - 1000)).toBeLessThan(120);
    expect(points.every((point, index) => index === 0 || point.t >= points[index - 1].t)).toBe(true);
  });

  it('ignores repeated fixes', () => {
    expect(buildTrack(STRAIGHT_KILOMETRE.flatMap(fix => [fix, fix])).points).toEqual(
      buildTrack(STRAIGHT_KILOMETRE).points
    );
  });
});

describe('reported speed', () => {
  const setSpeed = (fixes, speedMps) => fixes.map(fix => ({ ...fix, speedMps }));

  it.each(SEEDS)('absorbs an error twice as large as accuracyM while standing still, seed %d', seed => {
    const { fixes } = generateRecording({ seed, durationSec: 3600, speedMps: 0, accuracyM: 4, errorScale: 2 });
    expect(buildTrack(fixes).distanceM).toBeLessThan(50);
    expect(buildTrack(setSpeed(fixes, 0.1)).distanceM).toBeLessThan(30);
  });

  it.each(SEEDS)('measures a slow meander within 10%% while speedMps is 0, seed %d', seed => {
    const { fixes, trueDistanceM } = generateRecording({ seed, durationSec: 3600, speedMps: 0.4, stopSec: 90 });
    expect(Math.abs(buildTrack(setSpeed(fixes, 0)).distanceM / trueDistanceM - 1)).toBeLessThan(0.1);
  });
});

describe('drives', () => {
  const WALK = { northM: 600 };
  const DRIVE = { eastM: 6000, durationSec: 360 };
  const TRAFFIC_LIGHT = { durationSec: 60 };

  it('counts a drive after the walk as a pause', () => {
    const { points, distanceM, pausedMs } = buildTrack(createRoute(ORIGIN, WALK, DRIVE, TRAFFIC_LIGHT, DRIVE));
    expect(distanceM).toBeCloseTo(600, -1);
    expect(pausedMs).toBe(780000);
    expect(getLastWalk(points)).toEqual(points);
  });

  it('starts the last walk where the vehicle stopped', () => {
    const { points, distanceM } = buildTrack(createRoute(ORIGIN, { northM: 100 }, DRIVE, WALK));
    expect(Math.abs(distanceM - 700)).toBeLessThan(20);
    const parkingPosition = offsetPosition(ORIGIN, { northM: 100, eastM: 6000 });
    expect(computeDistance(getLastWalk(points)[0], parkingPosition)).toBeLessThan(10);
  });

  it('counts a forest road at 15 km/h as part of the drive', () => {
    const { points } = buildTrack(createRoute(ORIGIN, WALK, DRIVE, { eastM: 1000, durationSec: 240 }, WALK));
    const parkingPosition = offsetPosition(ORIGIN, { northM: 600, eastM: 7000 });
    expect(computeDistance(getLastWalk(points)[0], parkingPosition)).toBeLessThan(30);
  });

  it('takes an unobserved move of 25 km in 5 hours for a drive', () => {
    const arrival = offsetPosition(ORIGIN, { eastM: 25000 });
    const { points } = buildTrack([...createRoute(ORIGIN, WALK), ...delayFixes(createRoute(arrival, WALK), 18600)]);
    expect(getLastWalk(points)[0]).toMatchObject(arrival);
  });

  it('takes a stop after the final drive for no walk', () => {
    const { points } = buildTrack(createRoute(ORIGIN, WALK, DRIVE, { durationSec: 300 }));
    expect(getLastWalk(points)).toEqual(points.filter(point => point.segment === 0));
  });

  it('records a bicycle at 25 km/h', () => {
    const { points, distanceM } = buildTrack(createRoute(ORIGIN, WALK, { eastM: 3500, durationSec: 500 }, WALK));
    expect(Math.abs(distanceM - 4700)).toBeLessThan(40);
    expect(points.at(-1).segment).toBe(0);
  });
});
