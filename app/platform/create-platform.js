import { createAppStateAdapter } from './app-state';
import { createAudioAdapter } from './audio';
import { createCameraPreview } from './camera-preview';
import { createClassifierAdapter } from './classifier';
import { createCompassAdapter } from './compass';
import { createContactsAdapter } from './contacts';
import { createDatabaseAdapter } from './database';
import { createFilesAdapter } from './files';
import { createHttpAdapter } from './http';
import { createImageDecoderAdapter } from './image-decoder';
import { createImagePickerAdapter } from './image-picker';
import { createKeychainAdapter } from './keychain';
import { createLocationAdapter } from './location';
import { createPermissionsAdapter } from './permissions';
import { createSharingAdapter } from './sharing';
import { createShortcutsAdapter } from './shortcuts';
import { createSmsAdapter } from './sms';
import { createWidgetsAdapter } from './widgets';

/** Assembles the phone's platform object from `libraries`, real or fake, and defines the global `crypto`. */
export function createPlatform(libraries) {
  const { Config, KeepAwake, Vibration } = libraries;
  const { Map: MapView, Camera, GeoJSONSource, VectorSource, RasterSource, Layer } = libraries.MapLibre;
  libraries.installCrypto();
  return {
    navigation: libraries.Navigation,
    mapComponents: { MapView, Camera, GeoJSONSource, VectorSource, RasterSource, Layer },
    databaseDriver: createDatabaseAdapter(libraries),
    keyValueStorage: libraries.createAsyncStorage('flags'),
    files: createFilesAdapter(libraries),
    location: createLocationAdapter(libraries),
    compass: createCompassAdapter(libraries.CompassHeading),
    permissions: createPermissionsAdapter(libraries),
    appState: createAppStateAdapter(libraries.AppState),
    keepAwake: {
      setEnabled: isEnabled => (isEnabled ? KeepAwake.activateKeepAwake() : KeepAwake.deactivateKeepAwake())
    },
    vibration: { vibrate: () => Vibration.vibrate([0, 500, 200, 500]) },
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
    shortcuts: createShortcutsAdapter(libraries),
    http: createHttpAdapter(libraries.fetch),
    config: {
      glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
      vectorTileUrl: Config.VECTOR_TILE_URL,
      rasterTileUrl: Config.RASTER_TILE_URL,
      rasterMaxZoom: Config.RASTER_MAX_ZOOM,
      vectorAttribution: Config.VECTOR_ATTRIBUTION,
      rasterAttribution: Config.RASTER_ATTRIBUTION
    }
  };
}
