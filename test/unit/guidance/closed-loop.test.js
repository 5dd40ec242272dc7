import { simulateReturn, USER_KINDS } from '../../support/simulate-return';

const RUN_COUNT = Number(process.env.RETURN_RUN_COUNT ?? 30);

it.each(USER_KINDS)(
  'brings back a user who follows the %s, without a false off-track warning',
  userKind => {
    const outcomes = Array.from({ length: RUN_COUNT }, (_, seed) => simulateReturn(seed, userKind));
    expect(outcomes.filter(outcome => !outcome.hasArrived || outcome.falseWarningCount > 0)).toEqual([]);
    expect(outcomes.filter(outcome => outcome.finalDistanceM > 30 + 3 * outcome.accuracyM)).toEqual([]);
    expect(outcomes.filter(outcome => outcome.walkedM > 1.1 * outcome.pathLengthM)).toEqual([]);
  },
  RUN_COUNT * 2000
);
