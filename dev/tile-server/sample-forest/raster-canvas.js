import { interpolateNumber } from './noise';

export const TILE_SIZE = 256;

const CELL_SIZE = 4;
const SAMPLE_COUNT = TILE_SIZE / CELL_SIZE + 1;

export const clampFraction = value => (value < 0 ? 0 : value > 1 ? 1 : value);

/** Blends the RGB array `color` into pixel `index` of `pixels`. */
export function blendPixel(pixels, index, color, opacity) {
  if (opacity > 0) {
    for (let channel = 0; channel < 3; channel += 1) {
      pixels[3 * index + channel] += (color[channel] - pixels[3 * index + channel]) * Math.min(opacity, 1);
    }
  }
}

function upsampleField(values) {
  const field = new Float32Array(TILE_SIZE ** 2);
  for (let y = 0; y < TILE_SIZE; y += 1) {
    const rowStart = Math.floor(y / CELL_SIZE) * SAMPLE_COUNT;
    const fractionY = (y % CELL_SIZE) / CELL_SIZE;
    let right = interpolateNumber(values[rowStart], values[rowStart + SAMPLE_COUNT], fractionY);
    for (let column = 1; column < SAMPLE_COUNT; column += 1) {
      const left = right;
      right = interpolateNumber(values[rowStart + column], values[rowStart + column + SAMPLE_COUNT], fractionY);
      for (let step = 0; step < CELL_SIZE; step += 1) {
        field[y * TILE_SIZE + (column - 1) * CELL_SIZE + step] = left + ((right - left) * step) / CELL_SIZE;
      }
    }
  }
  return field;
}

/** Calls `sampleAt(x, y)` on a coarse grid and returns a per-pixel array for each of `names` in its results. */
export function sampleFields({ left, top, size }, names, sampleAt) {
  const stepM = size / (SAMPLE_COUNT - 1);
  const samples = Array.from({ length: SAMPLE_COUNT ** 2 }, (_, index) =>
    sampleAt(left + (index % SAMPLE_COUNT) * stepM, top + Math.floor(index / SAMPLE_COUNT) * stepM)
  );
  return Object.fromEntries(names.map(name => [name, upsampleField(samples.map(sample => sample[name]))]));
}

/**
 * Calls `visitPixel(index, depthM)` for each pixel near the rectangle `widthM` wide around the segment `from`..`to`.
 * `depthM` is the distance to its edge, positive inside. `capM` extends both ends.
 */
export function rasterizeSegment({ left, top, size }, { from, to, widthM, capM }, visitPixel) {
  const pixelSizeM = size / TILE_SIZE;
  const lengthM = Math.hypot(to.x - from.x, to.y - from.y);
  const directionX = (to.x - from.x) / lengthM;
  const directionY = (to.y - from.y) / lengthM;
  const fringeM = 4 + pixelSizeM;
  const reachM = widthM / 2 + capM + fringeM;
  const getFirstPixel = offsetM => Math.max(0, Math.floor((offsetM - reachM) / pixelSizeM));
  const getLastPixel = offsetM => Math.min(TILE_SIZE - 1, (offsetM + reachM) / pixelSizeM);
  const lastX = getLastPixel(Math.max(from.x, to.x) - left);
  const lastY = getLastPixel(Math.max(from.y, to.y) - top);
  for (let y = getFirstPixel(Math.min(from.y, to.y) - top); y <= lastY; y += 1) {
    for (let x = getFirstPixel(Math.min(from.x, to.x) - left); x <= lastX; x += 1) {
      const offsetX = left + x * pixelSizeM - from.x;
      const offsetY = top + y * pixelSizeM - from.y;
      const alongM = offsetX * directionX + offsetY * directionY;
      const acrossM = Math.abs(offsetX * directionY - offsetY * directionX);
      const depthM = Math.min(widthM / 2 - acrossM, alongM + capM, lengthM + capM - alongM);
      if (depthM > -fringeM) {
        visitPixel(y * TILE_SIZE + x, depthM);
      }
    }
  }
}
