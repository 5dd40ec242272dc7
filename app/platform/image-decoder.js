const BYTES_PER_PIXEL = 4;

/** `pixelFormat` names the channels in memory order: 'RGBA' on Android, usually 'BGRA' on iOS. */
function convertToRgba({ buffer, pixelFormat }) {
  if (!/^[RGBAX]{4}$/.test(pixelFormat)) {
    throw new RangeError(`pixelFormat must name ${BYTES_PER_PIXEL} channels, got ${pixelFormat}`);
  }
  const [redIndex, greenIndex, blueIndex] = ['R', 'G', 'B'].map(channel => pixelFormat.indexOf(channel));
  const source = new Uint8Array(buffer);
  const pixels = new Uint8Array(source.length).fill(255);
  for (let offset = 0; offset < source.length; offset += BYTES_PER_PIXEL) {
    pixels[offset] = source[offset + redIndex];
    pixels[offset + 1] = source[offset + greenIndex];
    pixels[offset + 2] = source[offset + blueIndex];
  }
  return pixels;
}

/** Android's bilinear filter skips source pixels below half size, so each step halves the image at most. */
async function downscaleImage(image, maxShortSidePx) {
  const scale = Math.max(0.5, maxShortSidePx / Math.min(image.width, image.height));
  if (scale >= 1) {
    return image;
  }
  const resizedImage = await image.resizeAsync(Math.round(image.width * scale), Math.round(image.height * scale));
  return downscaleImage(resizedImage, maxShortSidePx);
}

/** `Images` is react-native-nitro-image's factory. */
export function createImageDecoderAdapter({ Images }) {
  return {
    /** Decodes an upright JPEG in memory to RGBA `{ width, height, pixels }`, reduced to `maxShortSidePx`. */
    async decodePhoto({ bytes, width, height }, maxShortSidePx) {
      const { buffer } = new Uint8Array(bytes);
      const image = await Images.loadFromEncodedImageDataAsync({ buffer, width, height, imageFormat: 'jpg' });
      const pixelData = await (await downscaleImage(image, maxShortSidePx)).toRawPixelDataAsync(false);
      return { width: pixelData.width, height: pixelData.height, pixels: convertToRgba(pixelData) };
    }
  };
}
