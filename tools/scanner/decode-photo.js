import sharp from 'sharp';

/**
 * Decodes a photo to upright RGBA pixels and, like the app's decoders, reduces a large one.
 * @param {string} photoPath
 * @param {number} maxShortSide Upper bound of the shorter side, in pixels.
 */
export async function decodePhoto(photoPath, maxShortSide) {
  const { data, info } = await sharp(photoPath)
    .autoOrient()
    .resize(maxShortSide, maxShortSide, { fit: 'outside', withoutEnlargement: true })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}
