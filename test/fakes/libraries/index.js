import { Buffer } from 'node:buffer';
import { webcrypto } from 'node:crypto';
import { createFakeBaravikModule } from './baravik-module';
import { createFakeDocumentPicker } from './document-picker';
import { createFakeFileSystem } from './file-system';
import { createFakeGeolocation } from './geolocation';
import { createFakeImagePicker } from './image-picker';
import { createFakeImages } from './images';
import { createFakeKeychain } from './keychain';
import { createOtherAppFakes } from './other-apps';
import { createFakePermissions } from './permissions';
import { createFakeSound } from './sound';
import { createFakeNitroSqlite } from './sqlite';
import { createFakeZipArchive } from './zip-archive';

const MAP_COMPONENT_NAMES = ['Map', 'Camera', 'GeoJSONSource', 'VectorSource', 'RasterSource', 'Layer', 'Images'];

/** Returns the libraries of `createPlatform` on a test device, apart from `Navigation`, `BackHandler` and the scanner's. */
export function createFakeLibraries({ directory, deviceState }, os) {
  const FileSystem = createFakeFileSystem(directory, os);
  const context = { deviceState, os, temporaryPath: FileSystem.TemporaryDirectoryPath };
  return {
    os,
    osVersion: os === 'ios' ? '18.2' : 34,
    FileSystem,
    ...createFakeBaravikModule(context),
    ...createOtherAppFakes(context),
    AppState: {
      addEventListener: (eventName, listener) => ({ remove: deviceState.subscribe('appState', listener) })
    },
    Base64: {
      fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
      toByteArray: text => new Uint8Array(Buffer.from(text, 'base64'))
    },
    CompassHeading: { start: async () => true, stop: async () => {} },
    Config: {},
    DocumentPicker: createFakeDocumentPicker(context),
    Geolocation: createFakeGeolocation(context),
    ImagePicker: createFakeImagePicker(context),
    Images: createFakeImages(os),
    KeepAwake: {
      activateKeepAwake: () => deviceState.set('isKeptAwake', true),
      deactivateKeepAwake: () => deviceState.set('isKeptAwake', false)
    },
    Keychain: createFakeKeychain(context),
    // React's test renderer draws a string type as a host component.
    MapLibre: Object.fromEntries(MAP_COMPONENT_NAMES.map(name => [name, `MapLibre${name}`])),
    NitroSQLite: createFakeNitroSqlite(FileSystem.DocumentDirectoryPath),
    Permissions: createFakePermissions(context),
    Sound: createFakeSound(context),
    VisionCamera: {},
    ZipArchive: createFakeZipArchive(),
    createAsyncStorage: databaseName => ({
      getItem: async key => deviceState.get(`${databaseName}:${key}`),
      setItem: async (key, value) => deviceState.set(`${databaseName}:${key}`, value)
    }),
    getLocales: () => [{ languageCode: 'pl' }, { languageCode: 'be' }],
    installCrypto() {
      globalThis.crypto = webcrypto;
    }
  };
}
