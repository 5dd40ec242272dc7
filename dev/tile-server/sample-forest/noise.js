/** Returns a value in 0..1 that depends only on the three integers. */
export function hashCell(column, row, seed) {
  let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263) + Math.imul(seed, 1442695041);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  hash = Math.imul(hash ^ (hash >>> 15), 2246822519);
  return ((hash ^ (hash >>> 16)) >>> 0) / 4294967296;
}

export const interpolateNumber = (from, to, fraction) => from + (to - from) * fraction;

const smoothFraction = fraction => fraction * fraction * (3 - 2 * fraction);

/** Returns value noise in -1..1 with a wavelength of 1. */
export function sampleNoise(x, y, seed) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const fractionX = smoothFraction(x - column);
  const top = interpolateNumber(hashCell(column, row, seed), hashCell(column + 1, row, seed), fractionX);
  const bottom = interpolateNumber(hashCell(column, row + 1, seed), hashCell(column + 1, row + 1, seed), fractionX);
  return interpolateNumber(top, bottom, smoothFraction(y - row)) * 2 - 1;
}

/** Returns four octaves of noise, in about -1..1. Each octave is rotated, which hides the lattice. */
export function sampleFractalNoise(x, y, wavelength, seed) {
  let u = x / wavelength;
  let v = y / wavelength;
  let sum = 0;
  for (let amplitude = 0.6; amplitude > 0.05; amplitude /= 2) {
    const rotatedU = 0.8 * u + 0.6 * v;
    const rotatedV = 0.8 * v - 0.6 * u;
    sum += amplitude * sampleNoise(rotatedU, rotatedV, seed);
    u = 2.2 * rotatedU + 17.3;
    v = 2.2 * rotatedV;
  }
  return sum;
}
