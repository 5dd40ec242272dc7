import * as FileSystem from '@dr.pogodin/react-native-fs';
import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapView,
  RasterSource,
  VectorSource
} from '@maplibre/maplibre-react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Platform, Vibration } from 'react-native';
import Config from 'react-native-config';
import Geolocation from 'react-native-geolocation-service';
import { getLocales } from 'react-native-localize';
import { Navigation } from 'react-native-navigation';
import { open as openSqlite } from 'react-native-nitro-sqlite';
import * as Permissions from 'react-native-permissions';
import * as Base64 from 'react-native-quick-base64';
import { install as installCrypto } from 'react-native-quick-crypto';
import { createAppStateAdapter } from './app-state';
import { createDatabaseAdapter } from './database';
import { createFilesAdapter } from './files';
import { createLocationAdapter } from './location';
import { createPermissionsAdapter } from './permissions';

/** Returns the phone's platform object. This is the one file that imports native libraries. */
export function createNativePlatform() {
  installCrypto();
  return {
    navigation: Navigation,
    mapComponents: { MapView, Camera, GeoJSONSource, VectorSource, RasterSource, Layer },
    databaseDriver: createDatabaseAdapter({ openSqlite, FileSystem }),
    keyValueStorage: createAsyncStorage('flags'),
    files: createFilesAdapter({ FileSystem, Base64 }),
    location: createLocationAdapter({ Geolocation, os: Platform.OS }),
    permissions: createPermissionsAdapter({ Permissions, os: Platform.OS }),
    appState: createAppStateAdapter(AppState),
    keepAwake: { setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()) },
    vibration: { vibrate: () => Vibration.vibrate([0, 500, 200, 500]) },
    clock: { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() },
    device: { getLanguageCodes: () => getLocales().map(locale => locale.languageCode) },
    config: {
      glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
      vectorTileUrl: Config.VECTOR_TILE_URL,
      rasterTileUrl: Config.RASTER_TILE_URL,
      vectorAttribution: Config.VECTOR_ATTRIBUTION,
      rasterAttribution: Config.RASTER_ATTRIBUTION
    }
  };
}
