import { computeDistance } from 'helpers/geo/compute-distance';
import { addFix, closeSegment, createTrackBuilder } from 'helpers/tracks/track-builder';
import { generateRecording } from '../../support/generated-recordings';
import { createStraightRoute, offsetPosition } from '../../support/routes';

const ORIGIN = { lat: 53.98, lon: 26.5 };
const SEEDS = [101, 102, 103];
const STRAIGHT_KILOMETRE = createStraightRoute(ORIGIN, { northM: 1000 });

function buildTrack(fixes) {
  let builder = createTrackBuilder();
  const steps = fixes.flatMap(fix => {
    const result = addFix(builder, { ...fix, timestamp: fix.elapsedSec * 1000 });
    builder = result.builder;
    return result.steps;
  });
  steps.push(...closeSegment(builder).steps);
  const sumField = field => steps.reduce((sum, step) => sum + step[field], 0);
  return {
    points: steps.map(step => step.point),
    distanceM: sumField('distanceM'),
    movingSec: sumField('movingMs') / 1000,
    pausedSec: sumField('pausedMs') / 1000
  };
}

const displaceFixes = (fixes, isDisplaced, eastM) =>
  fixes.map((fix, index) => (isDisplaced(index) ? { ...fix, ...offsetPosition(fix, { eastM }) } : fix));

const delayFixes = (fixes, delaySec) => fixes.map(fix => ({ ...fix, elapsedSec: fix.elapsedSec + delaySec }));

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
    expect(points.map(point => point.t / 1000)).toEqual([0, 10, 20, 30, 40, 50, 60]);
    expect(new Set(points.map(point => point.lat)).size).toBe(1);
    expect(movingSec).toBe(0);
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
    { gapM: 500, gapSec: 2 }
  ])('treats $gapM m in $gapSec s as a pause and a resume', ({ gapM, gapSec }) => {
    const { points, distanceM, pausedSec } = buildAcrossGap(gapM, gapSec);
    expect(points.at(-1).segment).toBe(1);
    expect(Math.abs(distanceM - 200)).toBeLessThan(10);
    expect(pausedSec).toBe(gapSec);
  });

  it.each([
    { eastM: 200, gapSec: 200 },
    { eastM: 110, gapSec: 40 }
  ])('drops a fix $eastM m off the line after $gapSec s without fixes', ({ eastM, gapSec }) => {
    const fixes = displaceFixes(STRAIGHT_KILOMETRE, index => index === 200, eastM);
    const { points } = buildTrack(fixes.filter(({ elapsedSec }) => elapsedSec <= 400 - gapSec || elapsedSec >= 400));
    expect(computeMaxOffsetM(points)).toBeLessThan(1);
  });

  it('follows a vehicle', () => {
    const { points, distanceM } = buildTrack(createStraightRoute(ORIGIN, { northM: 5000, durationSec: 250 }));
    expect(distanceM).toBeGreaterThan(4900);
    expect(points.at(-1).segment).toBe(0);
  });

  it.each([-3600, -5, 3600])('keeps distance and point order when the clock steps by %d s', stepSec => {
    const fixes = [...STRAIGHT_KILOMETRE.slice(0, 250), ...delayFixes(STRAIGHT_KILOMETRE.slice(250), stepSec)];
    const { points, distanceM, movingSec } = buildTrack(fixes);
    expect(Math.abs(distanceM - 1000)).toBeLessThan(5);
    expect(Math.abs(movingSec - 1000)).toBeLessThan(120);
    expect(points.every((point, index) => index === 0 || point.t >= points[index - 1].t)).toBe(true);
  });

  it('ignores repeated fixes', () => {
    expect(buildTrack(STRAIGHT_KILOMETRE.flatMap(fix => [fix, fix]))).toEqual(buildTrack(STRAIGHT_KILOMETRE));
  });
});
