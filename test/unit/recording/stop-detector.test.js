import { createStopDetector } from 'helpers/recording/stop-detector';
import { createRoute, generateRecording, removeFixes } from '../../support/generated-recordings';
import { offsetPosition } from '../../support/routes';

const ORIGIN = { lat: 53.98, lon: 26.5 };
const STOP = createRoute(ORIGIN, { durationSec: 720 });
const SEEDS = Array.from({ length: 100 }, (_, index) => 400 + index);

function countStops(fixes) {
  const detector = createStopDetector();
  return fixes.filter(fix => detector.addFix({ ...fix, timestamp: fix.elapsedSec * 1000 }, 10)).length;
}

describe('stop detector', () => {
  it.each([0.05, 1])('finds each of 100 stops of 12 minutes at accuracyM 25 and jitterShare %d', jitterShare => {
    const options = { durationSec: 720, speedMps: 0, accuracyM: 25, errorScale: 1, jitterShare };
    expect(SEEDS.filter(seed => countStops(generateRecording({ seed, ...options }).fixes) !== 1)).toEqual([]);
  });

  it('finds none in slow meanders', () => {
    const options = { durationSec: 1800, speedMps: 0.4, stopSec: 90 };
    expect(SEEDS.filter(seed => countStops(generateRecording({ seed, ...options }).fixes) > 0)).toEqual([]);
  });

  it('ignores single fixes 38 m off', () => {
    const outlier = offsetPosition(ORIGIN, { eastM: 38 });
    expect(countStops(STOP.map((fix, index) => (index % 90 === 45 ? { ...fix, ...outlier } : fix)))).toBe(1);
  });

  it.each([
    [70, 1],
    [290, 1],
    [310, 0]
  ])('after %d s without fixes finds %d stop', (gapSec, expectedCount) => {
    expect(countStops(removeFixes(STOP, 200, 200 + gapSec))).toBe(expectedCount);
  });
});
