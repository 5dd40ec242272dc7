import { computeDeclination } from 'helpers/guidance/compute-declination';
import { addToCourseHistory, estimateCourse } from 'helpers/guidance/estimate-course';
import { createCompassAdapter } from 'platform/compass';
import { createPolyline } from '../../support/return-tracks';

/** Returns the course after fixes at `positions`, one second apart. */
function getCourse(positions, courseDeg = null) {
  const fixes = positions.map((position, index) => ({ ...position, accuracyM: 8, timestamp: index * 1000, courseDeg }));
  return estimateCourse(fixes.reduce(addToCourseHistory, []));
}

describe('estimateCourse', () => {
  const eastwardWalk = createPolyline('0,0 0,30 15,30', 1);

  it('prefers the reported course, and otherwise derives it from the latest movement', () => {
    expect(getCourse(eastwardWalk, 100)).toBe(100);
    expect(getCourse(eastwardWalk)).toBeCloseTo(90);
  });

  it.each([
    ['a move within the accuracy', createPolyline('0,0 6,0', 1)],
    ['a stop', [...eastwardWalk, ...Array(9).fill(eastwardWalk.at(-1))]],
    ['a position jump', [...eastwardWalk, ...createPolyline('15,200')]]
  ])('returns null after %s', (name, positions) => {
    expect(getCourse(positions)).toBeNull();
  });
});

it('computes a declination of about 9° east in Minsk in 2026', () => {
  expect(computeDeclination({ lat: 53.9, lon: 27.56 }, Date.UTC(2026, 8, 1))).toBeCloseTo(9, 0);
});

it('passes magnetic headings through the compass adapter until unsubscribed', () => {
  const library = { start: jest.fn(async () => true), stop: jest.fn(async () => {}) };
  const onHeading = jest.fn();
  const unsubscribe = createCompassAdapter(library).watchHeading(onHeading);
  library.start.mock.calls[0][1]({ heading: 271, accuracy: 1 });
  expect(onHeading.mock.calls).toEqual([[271]]);
  unsubscribe();
  expect(library.stop).toHaveBeenCalledTimes(1);
});
