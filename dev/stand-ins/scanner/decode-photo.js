/** Decodes a photo to RGBA `{ width, height, pixels }`, reduced to `maxShortSidePx`. */
export async function decodePhoto({ bytes }, maxShortSidePx) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(1, maxShortSidePx / Math.min(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map(sizePx => Math.round(sizePx * scale));
  const canvasContext = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  canvasContext.imageSmoothingQuality = 'high';
  canvasContext.drawImage(bitmap, 0, 0, width, height);
  return { width, height, pixels: canvasContext.getImageData(0, 0, width, height).data };
}
