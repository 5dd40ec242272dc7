const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a seeded Lehmer generator. `seed` is a non-negative integer below 2^21. */
export function createRandom(seed) {
  let state = ((seed + 1) * 2654435761) % MODULUS;

  /** Returns a number in (0, 1). */
  function nextUniform() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    nextUniform,
    nextNormal: () => Math.sqrt(-2 * Math.log(nextUniform())) * Math.cos(2 * Math.PI * nextUniform())
  };
}
