/** Android's accuracy is the radius that holds 68% of fixes: 1.5 standard deviations of each axis. */
const DEVIATIONS_PER_ACCURACY = 1.5;

/**
 * Returns a function that adds a receiver's error to consecutive `{ x, y }` points `intervalSec` apart: a first-order
 * Gauss-Markov drift with time constant `correlationSec`, and white jitter that has `jitterShare` of the variance.
 * `errorScale` is 1 for a receiver whose error is as large as its `accuracyM` claims.
 */
export function createGpsNoise(
  random,
  { accuracyM, intervalSec, correlationSec = 120, jitterShare = 0.05, errorScale = 0.7 }
) {
  const deviationM = (errorScale * accuracyM) / DEVIATIONS_PER_ACCURACY;
  const correlation = Math.exp(-intervalSec / correlationSec);
  const drift = { x: random.nextNormal(), y: random.nextNormal() };

  function sampleError(axis) {
    drift[axis] = correlation * drift[axis] + Math.sqrt(1 - correlation ** 2) * random.nextNormal();
    return deviationM * (Math.sqrt(1 - jitterShare) * drift[axis] + Math.sqrt(jitterShare) * random.nextNormal());
  }

  return ({ x, y }) => ({ x: x + sampleError('x'), y: y + sampleError('y') });
}
