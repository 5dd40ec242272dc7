import { readdirSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { readExifOrientation } from 'platform/exif-orientation';
import { createImagePickerAdapter } from 'platform/image-picker';
import { createFakeLibraries } from '../../fakes/libraries';
import { createTestDevice } from '../../support/test-device';

const GALLERY_OPTIONS = { source: 'gallery', maxCount: 1 };

/** Four quadrants of distinct brightness, so that each of the eight orientations looks different. */
const createPattern = (width, height) =>
  sharp(Buffer.from([0, 80, 160, 240]), { raw: { width: 2, height: 2, channels: 1 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest'
  });

const createJpeg = orientation =>
  createPattern(32, 16)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitude: '53/1 54/1 0/1' } })
    .jpeg()
    .toBuffer();

async function readQuadrantLevels(bytes) {
  const pixels = sharp(bytes, { autoOrient: true }).resize(2, 2, { fit: 'fill', kernel: 'nearest' }).greyscale();
  return Array.from(await pixels.raw().toBuffer(), value => Math.round(value / 80));
}

function createFixture(os, pickerResponse) {
  const device = createTestDevice();
  const libraries = createFakeLibraries(device, os);
  device.deviceState.set('pickerResponse', pickerResponse);
  return { picker: createImagePickerAdapter(libraries), temporaryPath: libraries.FileSystem.TemporaryDirectoryPath };
}

describe.each(['android', 'ios'])('image picker adapter on %s', os => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])('returns an upright JPEG without EXIF for orientation %i', async orientation => {
    const originalBytes = await createJpeg(orientation);
    const [photo] = await createFixture(os, { files: [originalBytes] }).picker.pickPhotos(GALLERY_OPTIONS);
    expect([photo.width, photo.height]).toEqual(orientation > 4 ? [16, 32] : [32, 16]);
    expect(await sharp(photo.bytes).metadata()).not.toHaveProperty('exif');
    expect(await readQuadrantLevels(photo.bytes)).toEqual(await readQuadrantLevels(originalBytes));
  });

  it('converts a large PNG, applies maxCount and deletes only the files of the picker', async () => {
    const pngBytes = await createPattern(3200, 100).png().toBuffer();
    const { picker, temporaryPath } = createFixture(os, { files: [pngBytes, pngBytes] });
    writeFileSync(`${temporaryPath}/unrelated.jpg`, '');
    const photos = await picker.pickPhotos(GALLERY_OPTIONS);
    expect(photos).toHaveLength(1);
    expect(await sharp(photos[0].bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 50 });
    expect(readdirSync(temporaryPath)).toEqual(['unrelated.jpg']);
  });

  it('returns null for an unreadable photo and keeps the others', async () => {
    const jpegBytes = await createJpeg(1);
    const { picker, temporaryPath } = createFixture(os, { files: [jpegBytes, 'not an image', jpegBytes] });
    expect(await picker.pickPhotos({ source: 'gallery', maxCount: 3 })).toMatchObject([
      { width: 32 },
      null,
      { width: 32 }
    ]);
    expect(readdirSync(temporaryPath)).toEqual([]);
  });

  it('rejects on an errorCode and leaves no file', async () => {
    const { picker, temporaryPath } = createFixture(os, { errorCode: 'others' });
    await expect(picker.pickPhotos(GALLERY_OPTIONS)).rejects.toThrow();
    expect(readdirSync(temporaryPath)).toEqual([]);
  });

  it('defers a purge while the camera is open, and returns no photo on cancel', async () => {
    let closeCamera;
    const { picker, temporaryPath } = createFixture(os, new Promise(resolve => (closeCamera = resolve)));
    const pendingPhotos = picker.pickPhotos({ source: 'camera', maxCount: 1 });
    await picker.purgeTemporaryFiles();
    expect(readdirSync(temporaryPath)).toHaveLength(1);
    closeCamera({ didCancel: true });
    expect(await pendingPhotos).toEqual([]);
    expect(readdirSync(temporaryPath)).toEqual([]);
  });
});

describe('readExifOrientation', () => {
  const bigEndianJpeg = Buffer.from(
    'ffd8ffe1001e457869660000' + '4d4d002a00000008' + '0001011200030000000100060000',
    'hex'
  );

  it('reads big-endian metadata', () => {
    expect(readExifOrientation(bigEndianJpeg)).toBe(6);
  });

  it('returns null for every truncation', () => {
    for (let byteCount = 0; byteCount < bigEndianJpeg.length; byteCount++) {
      expect(readExifOrientation(bigEndianJpeg.subarray(0, byteCount))).toBeNull();
    }
  });
});
