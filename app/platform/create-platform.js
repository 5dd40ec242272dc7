import { createAppStateAdapter } from './app-state';
import { createArchivesAdapter } from './archives';
import { createAudioAdapter } from './audio';
import { createBatteryAdapter } from './battery';
import { createCameraPreview } from './camera-preview';
import { createClassifierAdapter } from './classifier';
import { createCompassAdapter } from './compass';
import { createContactsAdapter } from './contacts';
import { createDatabaseAdapter } from './database';
import { createDateTimePickerAdapter } from './date-time-picker';
import { createFileDialogsAdapter } from './file-dialogs';
import { createFilesAdapter } from './files';
import { createHttpAdapter } from './http';
import { createImageDecoderAdapter } from './image-decoder';
import { createImagePickerAdapter } from './image-picker';
import { createIncomingAdapter } from './incoming';
import { createKeepAwakeAdapter } from './keep-awake';
import { createKeychainAdapter } from './keychain';
import { createLocationAdapter } from './location';
import { createPermissionsAdapter } from './permissions';
import { createSharingAdapter } from './sharing';
import { createSmsAdapter } from './sms';
import { trackSystemDialogs } from './system-dialogs';
import { createVibrationAdapter } from './vibration';
import { createWidgetsAdapter } from './widgets';

/**
 * @typedef {object} Platform Everything that differs between a phone, a browser and Node.
 * @property {{ watchForeground: Function, isSystemDialogOpen: () => boolean }} appState
 * @property {import('./archives').Archives} archives
 * @property {ReturnType<createAudioAdapter>} audio
 * @property {{ watchPresses: (onBack: () => boolean) => Function }} backHandler `onBack` returns true to consume.
 * @property {import('./battery').Battery} battery
 * @property {{ setDimmed: (isDimmed: boolean) => void }} brightness Dims the backlight while the app is on screen.
 * @property {ReturnType<createCameraPreview>} CameraPreview
 * @property {import('./classifier').Classifier} classifier
 * @property {{ readText: () => Promise<string> }} clipboard The text is empty when the clipboard holds none.
 * @property {{ getWallTimeMs: () => number, getMonotonicTimeMs: () => number }} clock
 * @property {ReturnType<createCompassAdapter>} compass
 * @property {Object<string, string>} config The glyph URL and the tile settings of the build.
 * @property {ReturnType<createContactsAdapter>} contacts
 * @property {import('./database').DatabaseDriver} databaseDriver
 * @property {import('./date-time-picker').DateTimePicker} dateTimePicker
 * @property {{ getLanguageCodes: () => string[] }} device
 * @property {import('./file-dialogs').FileDialogs} fileDialogs
 * @property {import('./files').Files} files
 * @property {ReturnType<createHttpAdapter>} http
 * @property {ReturnType<createImageDecoderAdapter>} imageDecoder
 * @property {ReturnType<createImagePickerAdapter>} imagePicker
 * @property {import('./incoming').Incoming} incoming
 * @property {ReturnType<createKeepAwakeAdapter>} keepAwake
 * @property {ReturnType<createKeychainAdapter>} keychain
 * @property {{ getItem: Function, setItem: Function }} keyValueStorage
 * @property {ReturnType<createLocationAdapter>} location
 * @property {Object<string, import('react').ComponentType>} mapComponents
 * @property {import('react-native-navigation').Navigation} navigation
 * @property {ReturnType<createPermissionsAdapter>} permissions
 * @property {ReturnType<createSharingAdapter>} sharing
 * @property {ReturnType<createSmsAdapter>} sms
 * @property {import('./vibration').Vibration} vibration
 * @property {ReturnType<createWidgetsAdapter>} widgets
 */

/**
 * Assembles the phone's platform object from `libraries`, real or fake, and defines the globals `crypto` and `Buffer`.
 * @returns {Platform}
 */
export function createPlatform(libraries) {
  const { BackHandler, BaravikModule, Clipboard, Config } = libraries;
  const { Map: MapView, Camera, GeoJSONSource, VectorSource, RasterSource, Layer, Images } = libraries.MapLibre;
  const files = createFilesAdapter(libraries);
  libraries.installCrypto();
  const platform = {
    navigation: libraries.Navigation,
    backHandler: { watchPresses: onBack => BackHandler.addEventListener('hardwareBackPress', onBack).remove },
    mapComponents: { MapView, Camera, GeoJSONSource, VectorSource, RasterSource, Layer, Images },
    databaseDriver: createDatabaseAdapter(libraries),
    keyValueStorage: libraries.createAsyncStorage('flags'),
    files,
    archives: createArchivesAdapter({ ...libraries, files }),
    fileDialogs: createFileDialogsAdapter(libraries),
    location: createLocationAdapter(libraries),
    compass: createCompassAdapter(libraries.CompassHeading),
    permissions: createPermissionsAdapter(libraries),
    appState: createAppStateAdapter(libraries.AppState),
    keepAwake: createKeepAwakeAdapter(libraries),
    brightness: { setDimmed: isDimmed => BaravikModule.setDimmed(isDimmed) },
    battery: createBatteryAdapter(libraries),
    vibration: createVibrationAdapter(libraries),
    // Android returns the text 'null' for a clip that holds no text.
    clipboard: { readText: async () => (await Clipboard.getString()).replace(/^null$/, '') },
    dateTimePicker: createDateTimePickerAdapter(libraries),
    clock: { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() },
    device: { getLanguageCodes: () => libraries.getLocales().map(locale => locale.languageCode) },
    keychain: createKeychainAdapter(libraries.Keychain),
    imagePicker: createImagePickerAdapter(libraries),
    imageDecoder: createImageDecoderAdapter(libraries),
    classifier: createClassifierAdapter(libraries),
    CameraPreview: createCameraPreview(libraries.VisionCamera),
    audio: createAudioAdapter(libraries),
    contacts: createContactsAdapter(libraries),
    sms: createSmsAdapter(libraries),
    sharing: createSharingAdapter(libraries.Share),
    widgets: createWidgetsAdapter(libraries),
    incoming: createIncomingAdapter(libraries),
    http: createHttpAdapter(libraries.XMLHttpRequest),
    config: {
      glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
      vectorTileUrl: Config.VECTOR_TILE_URL,
      rasterTileUrl: Config.RASTER_TILE_URL,
      rasterMaxZoom: Config.RASTER_MAX_ZOOM,
      vectorAttribution: Config.VECTOR_ATTRIBUTION,
      rasterAttribution: Config.RASTER_ATTRIBUTION
    }
  };
  return trackSystemDialogs(platform, libraries.os);
}
