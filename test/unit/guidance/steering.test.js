import fc from 'fast-check';
import { simulateReturn } from '../../support/simulate-return';

const RUN_COUNT = Number(process.env.RETURN_RUN_COUNT ?? 25);

it.each([
  ['full', false],
  ['shortest', true]
])('arrives by the arrow alone with 10 m of position noise on the %s way', (name, isShortest) => {
  fc.assert(
    fc.property(fc.noBias(fc.nat(2 ** 20)), seed => {
      const outcome = simulateReturn({ seed, isShortest });
      expect(outcome.hasArrived).toBe(true);
      expect(outcome.walkedM).toBeLessThan(1.2 * outcome.routeLengthM + 50);
      expect(outcome.maxOffsetM).toBeLessThan(50);
    }),
    { seed: 1, numRuns: RUN_COUNT, endOnFailure: true }
  );
});
