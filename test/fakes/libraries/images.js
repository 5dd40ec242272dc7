import sharp from 'sharp';

async function createImage(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const openPixels = () => sharp(data, { raw: info });
  return {
    width: info.width,
    height: info.height,
    rotateAsync: degrees => createImage(openPixels().rotate(degrees)),
    mirrorHorizontallyAsync: () => createImage(openPixels().flop()),
    resizeAsync: (width, height) => createImage(openPixels().resize(width, height, { fit: 'fill' })),
    async toEncodedImageDataAsync(format, quality) {
      return { buffer: new Uint8Array(await openPixels().toFormat(format, { quality }).toBuffer()).buffer };
    }
  };
}

/** `Images` of react-native-nitro-image. Only iOS applies the EXIF orientation. */
export function createFakeImages(os) {
  return { loadFromFileAsync: filePath => createImage(sharp(filePath, { autoOrient: os === 'ios' })) };
}
