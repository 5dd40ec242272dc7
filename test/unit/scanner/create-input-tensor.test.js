import { createInputTensor, ImageTooSmallError } from 'helpers/scanner/create-input-tensor';

function createImage(width, height, getColor) {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    pixels.set(getColor(index % width, Math.floor(index / width)), index * 4);
  }
  return { width, height, pixels };
}

const roundValues = tensor => Array.from(tensor, Math.round);

describe('createInputTensor', () => {
  it('writes RGB row by row without alpha when the image already has inputSize', () => {
    const image = createImage(64, 64, (column, row) => [column, row, 200]);

    const tensor = createInputTensor(image, 64);

    expect(tensor).toEqual(Float32Array.from(image.pixels.filter((_, index) => index % 4 !== 3)));
  });

  it.each([
    ['landscape', 192, 64],
    ['portrait', 64, 192]
  ])('crops the central square of a %s image', (_, width, height) => {
    const isCentral = (column, row) => Math.floor(Math.max(column, row) / 64) === 1;
    const image = createImage(width, height, (column, row) => (isCentral(column, row) ? [90, 90, 90] : [0, 0, 0]));

    expect(new Set(createInputTensor(image, 64))).toEqual(new Set([90]));
  });

  it.each([
    [64, 67],
    [101, 100],
    [333, 251]
  ])('preserves a uniform colour up to the edges of a %ix%i image', (width, height) => {
    const image = createImage(width, height, () => [77, 77, 77]);

    const tensor = createInputTensor(image, 100);

    expect(tensor).toHaveLength(100 * 100 * 3);
    expect(new Set(roundValues(tensor))).toEqual(new Set([77]));
  });

  it('interpolates linearly when upscaling', () => {
    const image = createImage(64, 64, column => [column * 4, 0, 0]);

    const redValues = roundValues(createInputTensor(image, 128)).filter((_, index) => index % 3 === 0);

    expect(redValues.slice(0, 5)).toEqual([0, 1, 3, 5, 7]);
  });

  it('averages one-pixel stripes without aliasing when downscaling', () => {
    const image = createImage(160, 160, column => Array(3).fill(column % 2 === 0 ? 0 : 200));

    const tensor = createInputTensor(image, 32);

    expect(Math.min(...tensor)).toBeGreaterThan(90);
    expect(Math.max(...tensor)).toBeLessThan(110);
  });

  it('throws ImageTooSmallError when a side is below 64 pixels', () => {
    const image = createImage(200, 63, () => [0, 0, 0]);

    expect(() => createInputTensor(image, 64)).toThrow(ImageTooSmallError);
  });

  it('rejects pixels that do not have four channels', () => {
    const image = { width: 64, height: 64, pixels: new Uint8Array(64 * 64 * 3) };

    expect(() => createInputTensor(image, 64)).toThrow('pixels must hold 16384 bytes for 64x64, got 12288');
  });
});
