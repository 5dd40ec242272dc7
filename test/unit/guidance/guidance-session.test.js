import { computeDistance } from 'helpers/geo/compute-distance';
import { getCompassPoint, measureLine } from 'helpers/guidance/bearings';
import { computeReturnDistances } from 'helpers/guidance/compute-return-distances';
import { createStraightSession, createTrackSession } from 'helpers/guidance/guidance-session';
import { createRoute, delayFixes } from '../../support/generated-recordings';
import { buildTrack } from '../../support/recording-pipeline';
import { createPolyline, LOOP_TRACK } from '../../support/return-tracks';

const STRAIGHT_TRACK = createPolyline('0,0 0,1000');

/** Ends 10 m from its own first leg, 200 m from the start. */
const NEARLY_CLOSED_LOOP = createPolyline('0,0 0,400 200,400 200,200 10,200');

/** Returns a function that feeds `session` the positions along `corners`, and returns the guidance at each. */
function createWalker(session, { isShortest = false, accuracyM = 8 } = {}) {
  return corners =>
    createPolyline(corners, 2).map(position => {
      const flags = session.addPosition({ ...position, accuracyM });
      const { reading, line } = session.getGuidance(isShortest);
      return { ...flags, ...reading, line, direction: getCompassPoint(reading.bearingDeg) };
    });
}

const createTrackWalker = (points, options) => createWalker(createTrackSession(points), options);
const expectDistance = expectedM => expect.closeTo(expectedM, -1.5);
const listGrounds = steps => [...new Set(steps.map(step => step.ground))];

describe('the line, the arrow and the number', () => {
  it.each([false, true])('agree at every fix of a user who ignores them; isShortest: %s', isShortest => {
    const steps = createTrackWalker(NEARLY_CLOSED_LOOP, { isShortest })('10,200 200,200 200,400 0,400 -90,300 0,30');
    for (const { line, distanceM, bearingDeg } of steps) {
      const points = line.flat();
      const lengthM = points.slice(1).reduce((sum, point, index) => sum + computeDistance(points[index], point), 0);
      expect(lengthM).toBeCloseTo(distanceM, 0);
      expect(measureLine(points[0], points[1]).bearingDeg).toBeCloseTo(bearingDeg);
    }
  });

  it('aim at the first vertex at least 20 m ahead, beside the straight line to the start', () => {
    const [step] = createTrackWalker(createPolyline('0,0 0,300 400,300'))('395,300');
    expect(step.line[0][1].lon).toBeCloseTo(createPolyline('370,300')[0].lon, 7);
    expect(step).toMatchObject({ direction: 'w', distanceM: expect.closeTo(695, 0) });
    expect(step.directLine).toEqual({ distanceM: expect.closeTo(496, 0), bearingDeg: expect.closeTo(232.8, 1) });
  });

  it('keep the far parts of a long line between fixes', () => {
    const steps = createTrackWalker(createPolyline('0,0 0,9000'))('0,9000 0,8000');
    expect([1, 2, 3].map(index => new Set(steps.map(step => step.line[index])).size)).toEqual([
      expect.any(Number),
      4,
      1
    ]);
  });
});

describe('joining the track', () => {
  it.each([
    [39, 210],
    [41, 1841]
  ])('prefers the outward pass only within 40 m: at %d m, %d m are left', (sideM, expectedM) => {
    const points = createPolyline(`0,0 0,1000 ${sideM},1000 ${sideM},200`);
    expect(computeReturnDistances(points, { ...points.at(-1), accuracyM: 8 }).returnDistanceM).toEqual(
      expectDistance(expectedM)
    );
  });

  it('leaves out a nearly closed loop, and reroutes without a warning when the user walks it anyway', () => {
    const walkThrough = createTrackWalker(NEARLY_CLOSED_LOOP);
    const steps = walkThrough('10,200 150,200');
    expect(steps[0]).toMatchObject({ distanceM: expectDistance(200) });
    expect(steps.at(-1)).toMatchObject({ direction: 'e', distanceM: expectDistance(850) });
    expect(listGrounds([...steps, ...walkThrough('150,200 200,200 200,400 0,400 0,0')])).toEqual(['recorded']);
  });

  it('guides to a track of one point', () => {
    const [step] = createTrackWalker(createPolyline('0,0'), { isShortest: true })('300,0');
    expect(step).toMatchObject({ direction: 'w', distanceM: expectDistance(300) });
  });

  it('guides from 3 km away to the nearest point of the track', () => {
    const [step] = createTrackWalker(STRAIGHT_TRACK)('3000,400');
    expect(step).toMatchObject({ ground: 'offTrack', direction: 'w', distanceM: expectDistance(3380) });
  });

  it('measures an empty track', () => {
    expect(computeReturnDistances([])).toEqual({ returnDistanceM: 0, shortestReturnDistanceM: 0 });
  });
});

describe('following the track', () => {
  it('leads around a loop through both passes of its crossing', () => {
    const walkThrough = createTrackWalker(LOOP_TRACK);
    expect(walkThrough('-300,300 0,300').at(-1)).toMatchObject({ direction: 'e', distanceM: expectDistance(1100) });
    const lastStep = walkThrough('0,300 200,300 200,500 0,500 0,300').at(-1);
    expect(lastStep).toMatchObject({ direction: 's', distanceM: expectDistance(300) });
  });

  it.each([
    ['a shortcut', LOOP_TRACK, '-300,300 0,300 0,260', 's', 260],
    ['a wrong turn', LOOP_TRACK, '0,450 0,300 -200,300', 'e', 1300],
    ['walking the wrong way', STRAIGHT_TRACK, '0,500 0,800', 's', 800],
    [
      'an early turn on a spur',
      createPolyline('0,0 0,300 400,300 0,305 0,600'),
      '0,600 0,305 200,303 100,304',
      'w',
      400
    ]
  ])('reroutes without a warning after %s', (name, points, corners, direction, expectedM) => {
    const steps = createTrackWalker(points)(corners);
    expect(listGrounds(steps)).toEqual(['recorded']);
    expect(steps.at(-1)).toMatchObject({ direction, distanceM: expectDistance(expectedM) });
  });

  it('does not lead around a loop again after a wrong turn at its crossing', () => {
    const lastStep = createTrackWalker(LOOP_TRACK)('0,450 0,300 -150,300 0,300').at(-1);
    expect(lastStep).toMatchObject({ direction: 's', distanceM: expectDistance(300) });
  });

  it('keeps its route after two stray fixes', () => {
    const steps = ['-300,300 -4,300', '0,240', '0,240', '0,300'].flatMap(createTrackWalker(LOOP_TRACK));
    expect(steps.at(-1).distanceM).toEqual(expectDistance(1100));
  });

  it('warns beyond 50 m, alerts again as the offset doubles, and clears within 40 m', () => {
    const walkThrough = createTrackWalker(STRAIGHT_TRACK);
    const steps = walkThrough('1,500 151,500');
    expect(steps.find(step => step.ground === 'offTrack').offsetM).toBeCloseTo(55);
    expect(steps.filter(step => step.isAlertDue).map(step => Math.round(step.offsetM))).toEqual([55, 111]);
    expect(walkThrough('151,500 1,500').find(step => step.ground === 'recorded').offsetM).toBeCloseTo(39);
  });

  it('does not warn about an offset that a poor signal explains', () => {
    const steps = createTrackWalker(STRAIGHT_TRACK, { accuracyM: 40 })('1,500 101,500');
    expect(steps.find(step => step.isAlertDue).offsetM).toBeCloseTo(85);
  });
});

describe('shortest way', () => {
  it.each([
    [14, true],
    [16, false]
  ])('joins passes %d m apart: %s', (gapM, isJoined) => {
    const points = createPolyline(`0,0 0,500 100,500 100,300 ${gapM},200 200,100`);
    const [step] = createTrackWalker(points, { isShortest: true })('200,100');
    expect(step.distanceM < 450).toBe(isJoined);
  });

  it('ends at any point within 20 m of the start', () => {
    const [step] = createTrackWalker(createPolyline('0,0 0,400 400,400 400,0 18,0'), { isShortest: true })('120,0');
    expect(step).toMatchObject({ direction: 'w', distanceM: expectDistance(120) });
  });

  it('switches to the distance that it showed before the choice', () => {
    const session = createTrackSession(LOOP_TRACK);
    const { alternatives } = createWalker(session)('-300,300 100,300').at(-1);
    expect(alternatives).toEqual({ fullDistanceM: expectDistance(1000), shortestDistanceM: expectDistance(400) });
    expect(session.getGuidance(true).reading.distanceM).toBe(alternatives.shortestDistanceM);
  });

  it('reroutes without a warning when the user enters a loop that it cut out', () => {
    const steps = createTrackWalker(LOOP_TRACK, { isShortest: true })('-300,300 200,300 200,500 100,500');
    expect(listGrounds(steps)).toEqual(['recorded']);
    expect(steps.at(-1)).toMatchObject({ direction: 'w', distanceM: expectDistance(600) });
  });
});

describe('a stretch that was not recorded', () => {
  it.each([
    ['pause', () => ({ segment: 1 })],
    ['signal gap', index => ({ isAfterGap: index === 0 })]
  ])('is a dashed link after a %s, is announced, and joins nothing that it crosses', (name, getFields) => {
    const laterPoints = createPolyline('-100,300 -300,300').map((point, index) => ({ ...point, ...getFields(index) }));
    const walkThrough = createTrackWalker([...createPolyline('0,0 0,500 200,500 200,300'), ...laterPoints]);
    const [{ alternatives, line }] = walkThrough('-300,300');
    expect(alternatives.fullDistanceM).toBeCloseTo(1400, 0);
    expect(alternatives.shortestDistanceM).toBeGreaterThan(1350);
    expect(line.flat().filter(point => point.isAfterLink)).toHaveLength(1);
    const lastSteps = ['-300,300 -125,300', '-125,300 -110,300', '-110,300 190,300'].map(path =>
      walkThrough(path).at(-1)
    );
    expect(lastSteps.map(step => step.ground)).toEqual(['recorded', 'gap', 'recorded']);
  });

  it('raises no warning as far from its link as could have been walked in its duration', () => {
    const walkThrough = createTrackWalker([
      ...createPolyline('0,0 0,200').map(point => ({ ...point, t: 0 })),
      ...createPolyline('0,400 0,600').map((point, index) => ({ ...point, t: 300000, isAfterGap: index === 0 }))
    ]);
    expect(listGrounds(walkThrough('0,400 200,300'))).toEqual(['gap']);
    expect(walkThrough('200,300 300,300').at(-1).ground).toBe('offTrack');
  });
});

describe('arrival', () => {
  it('comes within 20 m of the start', () => {
    const walkThrough = createTrackWalker(STRAIGHT_TRACK);
    expect(walkThrough('0,100 0,21').some(step => step.hasArrived)).toBe(false);
    expect(walkThrough('0,19')[0].hasArrived).toBe(true);
  });

  it('needs consistent fixes', () => {
    const steps = ['0,100 0,40', '0,19', '0,19', '0,40', '0,19'].flatMap(createTrackWalker(STRAIGHT_TRACK));
    expect(steps.some(step => step.hasArrived)).toBe(false);
  });

  it.each([
    [40, '35,0'],
    [40, '0,35'],
    [15, '0,-35'],
    [8, '35,0']
  ])('comes at the car after a first fix with accuracyM %d at %s', (accuracyM, corner) => {
    const [car, firstPosition] = ['0,0', corner].flatMap(corners => createPolyline(corners));
    const laterFixes = delayFixes(createRoute(car, { durationSec: 30 }, { northM: 300 }), 2);
    const { points } = buildTrack([{ ...firstPosition, accuracyM, elapsedSec: 0 }, ...laterFixes]);
    const arrivalStep = createTrackWalker(points)('0,300 0,0').find(step => step.hasArrived);
    expect(computeDistance(arrivalStep.line[0][0], car)).toBeLessThan(25);
  });

  it.each([
    [8, 14],
    [31, 30]
  ])('at a point, with accuracyM %d, comes %d m from it', (accuracyM, expectedM) => {
    const steps = createWalker(createStraightSession(STRAIGHT_TRACK[0]), { accuracyM })('100,0 0,0');
    expect(steps[0]).toMatchObject({ direction: 'w', distanceM: expect.closeTo(100, 0), alternatives: null });
    expect(steps.find(step => step.hasArrived).distanceM).toBeCloseTo(expectedM, 0);
  });
});
