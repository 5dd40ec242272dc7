import { computeDistance } from 'helpers/geo/compute-distance';
import { createPositionFilter } from 'helpers/location/position-filter';
import { INTERFERENCE_KINDS } from '../../../dev/simulation/interference';
import {
  addInterference,
  createRoute,
  delayFixes,
  generateRecording,
  removeFixes
} from '../../support/generated-recordings';
import { buildTrack, PIPELINE_START_MS } from '../../support/recording-pipeline';
import { offsetPosition } from '../../support/routes';

const ORIGIN = { lat: 53.98, lon: 26.5 };
const { fixes: WALK } = generateRecording({ seed: 301, durationSec: 1500, speedMps: 0.8, stopSec: 40 });

const listPositions = ({ results }) => results.flatMap(result => result.positions);
const getTrueFix = timestamp => WALK[(timestamp - PIPELINE_START_MS) / 2000];

/** Checks that the track of `fixes` lies on `WALK`, and passes every fix that was not moved. */
function expectTrueTrack(fixes) {
  const track = buildTrack(fixes);
  expect(track.points.filter(point => computeDistance(point, getTrueFix(point.t)) > 25)).toEqual([]);
  const isRecorded = fix => track.points.some(point => Math.abs(getTrueFix(point.t).elapsedSec - fix.elapsedSec) <= 12);
  expect(fixes.filter(fix => fix === WALK[fix.elapsedSec / 2] && !isRecorded(fix))).toEqual([]);
  return track;
}

describe.each(INTERFERENCE_KINDS)('%s interference', kind => {
  describe.each([1000, 10000, 100000])('%d m away', eastM => {
    const disturbFixes = (fixes, startSec, endSec) => addInterference(fixes, { kind, eastM, startSec, endSec });

    it.each([
      [600, 625],
      [450, 1050],
      [1475, Infinity],
      [1000, Infinity]
    ])('is never a position from %d s to %d s', (startSec, endSec) => {
      const track = expectTrueTrack(disturbFixes(WALK, startSec, endSec));
      expect(listPositions(track).every(position => position.lat === getTrueFix(position.timestamp).lat)).toBe(true);
      expect(track.results[Math.ceil(startSec / 2) + 2].signal).toBe('disturbed');
    });

    it.each([8, 60, 400])('is retracted when it fills the first %d s', endSec => {
      expectTrueTrack(disturbFixes(WALK, 0, endSec));
    });

    it('stays out when it recurs', () => {
      expectTrueTrack(disturbFixes(disturbFixes(disturbFixes(WALK, 0, 30), 500, 700), 1400, Infinity));
    });

    it.each([
      ['starts', 400, 700],
      ['continues', 600, 900],
      ['ends', 800, 1100]
    ])('stays out when it %s within a signal gap', (name, gapStartSec, gapEndSec) => {
      expectTrueTrack(removeFixes(disturbFixes(WALK, 500, 1000), gapStartSec, gapEndSec));
    });
  });
});

describe('position filter', () => {
  it('restores a start that long interference had outweighed', () => {
    const fixes = addInterference(WALK, { kind: 'static', eastM: 30000, startSec: 20, endSec: 1200 });
    const { results } = expectTrueTrack(fixes);
    expect(results.flatMap(result => result.revisions.map(revision => revision.isRetracted))).toEqual([
      true,
      true,
      false
    ]);
  });

  it('counts a walk of over 1 km through interference', () => {
    const fixes = addInterference(createRoute(ORIGIN, { northM: 2400 }), {
      kind: 'static',
      eastM: 30000,
      startSec: 300,
      endSec: 2100
    });
    expect(buildTrack(fixes).distanceM).toBeCloseTo(2400, -1);
  });

  it.each([
    ['15 minutes of interference a minute of standing', { durationSec: 60 }, 900],
    ['an hour of interference a walk of 60 m', { northM: 60 }, 3600]
  ])('does not give up for %s', (name, section, durationSec) => {
    const interference = createRoute(offsetPosition(ORIGIN, { eastM: 60000 }), { durationSec });
    const { results } = buildTrack([...createRoute(ORIGIN, section), ...delayFixes(interference, 62)]);
    expect(results.at(-1).signal).toBe('disturbed');
  });

  it('does not take circling after an unobserved hour for a drive', () => {
    const fixes = addInterference(WALK, { kind: 'circling', eastM: 20000, startSec: 600, endSec: Infinity });
    const track = buildTrack([...fixes.slice(0, 300), ...delayFixes(fixes.slice(300), 3600)]);
    expect(listPositions(track)).toHaveLength(300);
  });

  it('gives up first fixes that are 400 m off within half a minute', () => {
    const { results } = expectTrueTrack(addInterference(WALK, { kind: 'static', eastM: 400, startSec: 0, endSec: 6 }));
    expect(results[15].signal).toBe('good');
  });

  it('restores a start that a longer stretch 300 m away had replaced', () => {
    expectTrueTrack(addInterference(WALK, { kind: 'static', eastM: 300, startSec: 60, endSec: 260 }));
  });

  it('does not follow interference to a second position that a vehicle could have reached', () => {
    const firstFixes = addInterference(WALK, { kind: 'static', eastM: 60000, startSec: 300, endSec: 900 });
    const track = expectTrueTrack(
      addInterference(firstFixes, { kind: 'static', northM: 9000, startSec: 900, endSec: 1300 })
    );
    expect(track.results.flatMap(result => result.revisions)).toEqual([]);
  });

  it('retracts a position that was pulled away at driving speed, once the signal jumps back', () => {
    const pullAway = fix => ({ ...fix, ...offsetPosition(fix, { eastM: 15 * (fix.elapsedSec - 600) }) });
    const { results } = expectTrueTrack(
      WALK.map(fix => (fix.elapsedSec > 600 && fix.elapsedSec < 900 ? pullAway(fix) : fix))
    );
    expect(results[455].signal).toBe('good');
  });

  it('keeps the position current through isolated outliers', () => {
    const fixes = WALK.map((fix, index) => (index % 10 === 5 ? { ...fix, lat: 51.62, lon: 29.98 } : fix));
    const { results } = expectTrueTrack(fixes);
    expect(new Set(results.slice(2).map(result => result.signal))).toEqual(new Set(['good', null]));
  });

  it('accepts a lasting correction of 70 m within half a minute, and keeps the walk before it', () => {
    const { results } = buildTrack(
      addInterference(WALK, { kind: 'following', eastM: 70, startSec: 600, endSec: Infinity })
    );
    expect(results[315].signal).toBe('good');
    expect(results.flatMap(result => result.revisions)).toEqual([]);
  });

  it.each([
    { eastM: 300, startSec: 400, endSec: 1100 },
    { eastM: 60000, startSec: 200, endSec: 1250 }
  ])('retracts an offset that it had come to trust, %j', options => {
    expectTrueTrack(addInterference(WALK, { kind: 'following', ...options }));
  });

  it('follows a drive with acceleration, a bend and a stop without any doubt', () => {
    const speedsMps = [4, 8, 12, 16, 20, 24, 28, 32];
    const createSections = (axis, speeds) => speeds.map(speedMps => ({ [axis]: 2 * speedMps, durationSec: 2 }));
    const fixes = createRoute(
      ORIGIN,
      { northM: 100 },
      ...createSections('eastM', speedsMps),
      { eastM: 3200, durationSec: 100 },
      ...createSections('eastM', [26, 20, 14, 8]),
      ...createSections('northM', [8, 12, 16, 8, 0, 0])
    );
    expect(listPositions(buildTrack(fixes))).toHaveLength(fixes.length);
  });

  it('accepts another forest 20 s after an unobserved drive', () => {
    const arrival = createRoute(offsetPosition(WALK.at(-1), { eastM: 60000 }), { durationSec: 20 });
    const { results } = buildTrack([...WALK, ...delayFixes(arrival, 5000)]);
    expect(results.slice(-2)).toMatchObject([{ signal: 'searching' }, { signal: 'good', revisions: [] }]);
  });

  it('doubts a distant position after ten silent minutes on screen, until the user walks there', () => {
    const filter = createPositionFilter();
    const arrival = createRoute(offsetPosition(WALK.at(-1), { eastM: 9000 }), { durationSec: 600 }, { northM: 50 });
    const signals = [...WALK, ...delayFixes(arrival, 2100)].map(({ elapsedSec, ...fix }) => {
      const timestamp = PIPELINE_START_MS + elapsedSec * 1000;
      return filter.addFix({ ...fix, timestamp }, { wallTimeMs: timestamp, monotonicTimeMs: timestamp }).signal;
    });
    expect([signals.at(-25), signals.at(-1)]).toEqual(['disturbed', 'good']);
  });

  it.each([
    { accuracyM: null },
    { accuracyM: -1 },
    { accuracyM: NaN },
    { timestamp: NaN },
    { timestamp: undefined },
    { lat: 91 },
    { lon: '27.1' },
    { lat: 0, lon: 0 }
  ])('drops fixes with %o', fields => {
    const isInvalid = index => index < 4 || index % 50 < 4;
    const { points } = buildTrack(WALK.map((fix, index) => (isInvalid(index) ? { ...fix, ...fields } : fix)));
    expect(points).toEqual(buildTrack(WALK.filter((fix, index) => !isInvalid(index))).points);
  });

  it('gives a rough position only where the phone can be', () => {
    const roughFixes = [0, 60000].map((eastM, index) => ({
      ...offsetPosition(WALK.at(-1), { eastM }),
      accuracyM: 120,
      elapsedSec: 1560 + index
    }));
    expect(buildTrack([...WALK, ...roughFixes]).results.slice(-2)).toMatchObject([
      { signal: 'weak', roughPosition: { accuracyM: 120 } },
      { signal: 'disturbed', roughPosition: null }
    ]);
  });

  it.each([
    ['both clocks step forward', 3600000, 3600000, 0],
    ['both clocks step back', -3600000, -3600000, 0],
    ['the receiver falls back to 2007', -6e11, 0, 0],
    ['the signal is lost for an hour', 3600000, 3600000, 3600000]
  ])('advances timestamp by the elapsed time when %s', (name, receiverStepMs, wallStepMs, monotonicStepMs) => {
    const filter = createPositionFilter();
    const positions = [0, 1000, 2000, 3000].flatMap(elapsedMs => {
      const readClock = stepMs => PIPELINE_START_MS + elapsedMs + (elapsedMs === 3000 ? stepMs : 0);
      const clocks = { wallTimeMs: readClock(wallStepMs), monotonicTimeMs: readClock(monotonicStepMs) };
      return filter.addFix({ ...ORIGIN, accuracyM: 8, timestamp: readClock(receiverStepMs) }, clocks).positions;
    });
    expect(positions[3].timestamp - positions[0].timestamp).toBe(3000 + monotonicStepMs);
  });
});
