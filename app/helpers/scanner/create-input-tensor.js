/** Shortest accepted image side, in pixels. */
export const MIN_IMAGE_SIZE = 64;

export class ImageTooSmallError extends RangeError {
  constructor(width, height) {
    super(`width and height must be at least ${MIN_IMAGE_SIZE}, got ${width}x${height}`);
    this.name = 'ImageTooSmallError';
  }
}

/**
 * Returns, for each output coordinate on one axis, the first source coordinate and the weights of a triangle filter.
 * The filter widens when downscaling, like Pillow's `BILINEAR`, which tools/scanner/train.py uses.
 */
function computeFilterKernels(sourceSize, cropSize, outputSize) {
  const scale = cropSize / outputSize;
  const radius = Math.max(scale, 1);
  const cropOffset = (sourceSize - cropSize) / 2;

  return Array.from({ length: outputSize }, (_, outputIndex) => {
    const center = cropOffset + (outputIndex + 0.5) * scale;
    const start = Math.max(Math.round(center - radius), 0);
    const end = Math.min(Math.round(center + radius), sourceSize);
    const weights = Array.from({ length: end - start }, (_, tap) => radius - Math.abs(start + tap + 0.5 - center));
    const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
    return { start, weights: weights.map(weight => weight / weightSum) };
  });
}

/**
 * Resamples the central square of an image into the classifier's input. Alpha is ignored.
 * @param {{ width: number, height: number, pixels: Uint8Array | Uint8ClampedArray }} image Upright RGBA, row by row.
 * @param {number} inputSize Side of the model's input, in pixels.
 * @returns {Float32Array} RGB in 0..255, of shape [1, inputSize, inputSize, 3].
 * @throws {ImageTooSmallError} If a side is shorter than `MIN_IMAGE_SIZE`.
 */
export function createInputTensor({ width, height, pixels }, inputSize) {
  if (pixels.length !== width * height * 4) {
    throw new RangeError(`pixels must hold ${width * height * 4} bytes for ${width}x${height}, got ${pixels.length}`);
  }
  const cropSize = Math.min(width, height);
  if (cropSize < MIN_IMAGE_SIZE) {
    throw new ImageTooSmallError(width, height);
  }

  const rowKernels = computeFilterKernels(height, cropSize, inputSize);
  const columnKernels = computeFilterKernels(width, cropSize, inputSize);
  const tensor = new Float32Array(inputSize * inputSize * 3);
  let tensorIndex = 0;

  for (const { start: startRow, weights: rowWeights } of rowKernels) {
    for (const { start: startColumn, weights: columnWeights } of columnKernels) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let rowTap = 0; rowTap < rowWeights.length; rowTap++) {
        let pixelOffset = ((startRow + rowTap) * width + startColumn) * 4;
        for (let columnTap = 0; columnTap < columnWeights.length; columnTap++) {
          const weight = rowWeights[rowTap] * columnWeights[columnTap];
          red += weight * pixels[pixelOffset];
          green += weight * pixels[pixelOffset + 1];
          blue += weight * pixels[pixelOffset + 2];
          pixelOffset += 4;
        }
      }
      tensor[tensorIndex++] = red;
      tensor[tensorIndex++] = green;
      tensor[tensorIndex++] = blue;
    }
  }
  return tensor;
}
