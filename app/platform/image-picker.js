import { PHOTO_MAX_SIZE_PX, PHOTO_QUALITY } from 'config/constants';
import { readExifOrientation } from './exif-orientation';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_SIZE_PX,
  maxHeight: PHOTO_MAX_SIZE_PX,
  assetRepresentationMode: 'compatible'
};

/** The picker names a file with this prefix on Android and with an upper-case UUID on iOS. */
const TEMPORARY_FILE_PATTERN = /^(rn_image_picker_lib_temp_|[0-9A-F-]{36}\.\w+$)/;

/** By EXIF orientation: the clockwise rotation, and whether a horizontal mirror follows it. */
const ROTATIONS_DEG = { 3: 180, 4: 180, 5: 90, 6: 90, 7: 270, 8: 270 };
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

/** Encodes a react-native-nitro-image `Image` as a JPEG. It always resizes, which applies the orientation on iOS. */
export async function encodeImage(image) {
  const scale = Math.min(1, PHOTO_MAX_SIZE_PX / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map(sizePx => Math.max(1, Math.round(sizePx * scale)));
  const resizedImage = await image.resizeAsync(width, height);
  const { buffer } = await resizedImage.toEncodedImageDataAsync('jpg', PHOTO_QUALITY * 100);
  return { bytes: new Uint8Array(buffer), width, height };
}

/** `Images` is react-native-nitro-image's factory. The caller requests the camera permission first. */
export function createImagePickerAdapter({ ImagePicker, Images, FileSystem, Base64, os }) {
  let activePickCount = 0;

  /** Android decodes pixels as stored. iOS applies the orientation when it resizes. */
  async function loadUprightImage(path) {
    const image = await Images.loadFromFileAsync(path);
    if (os === 'ios') {
      return image;
    }
    const orientation = readExifOrientation(Base64.toByteArray(await FileSystem.readFile(path, 'base64')));
    const rotatedImage = ROTATIONS_DEG[orientation] ? await image.rotateAsync(ROTATIONS_DEG[orientation]) : image;
    return MIRRORED_ORIENTATIONS.includes(orientation) ? rotatedImage.mirrorHorizontallyAsync() : rotatedImage;
  }

  /** The picker keeps PNG and GIF, and returns the original with its EXIF location when its own resize fails. */
  async function encodePhoto({ uri }) {
    return encodeImage(await loadUprightImage(decodeURIComponent(uri.replace('file://', ''))));
  }

  /** Does nothing during a pick: Android's camera backgrounds and locks the app while it writes one of these files. */
  async function purgeTemporaryFiles() {
    const entries = await FileSystem.readDir(FileSystem.TemporaryDirectoryPath);
    for (const { name, path } of entries) {
      if (activePickCount === 0 && TEMPORARY_FILE_PATTERN.test(name) && (await FileSystem.exists(path))) {
        await FileSystem.unlink(path);
      }
    }
  }

  /** Resolves to `{ bytes, width, height }` for each photo, or null for one that cannot be decoded. */
  async function pickPhotos({ source, maxCount }) {
    activePickCount++;
    try {
      const launchPicker = source === 'camera' ? ImagePicker.launchCamera : ImagePicker.launchImageLibrary;
      const response = await launchPicker({ ...PICKER_OPTIONS, selectionLimit: maxCount });
      if (response.errorCode) {
        throw new Error(`image picker failed with ${response.errorCode}: ${response.errorMessage}`);
      }
      // The document picker of older Android versions ignores `selectionLimit`.
      const assets = response.didCancel ? [] : response.assets.slice(0, maxCount);
      return await Promise.all(assets.map(asset => encodePhoto(asset).catch(() => null)));
    } finally {
      activePickCount--;
      // A failed purge must not discard the photos; the next lock or launch repeats it.
      await purgeTemporaryFiles().catch(console.error);
    }
  }

  return { pickPhotos, purgeTemporaryFiles };
}
