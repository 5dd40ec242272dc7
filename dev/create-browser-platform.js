import { createAudioStandIn } from './stand-ins/audio';
import { createCompassStandIn } from './stand-ins/compass';
import { createContactsStandIn } from './stand-ins/contacts';
import { createDatabaseStandIn } from './stand-ins/database';
import { createFilesStandIn } from './stand-ins/files';
import { createHttpStandIn } from './stand-ins/http';
import { createImagePickerStandIn } from './stand-ins/image-picker';
import { createKeychainStandIn } from './stand-ins/keychain';
import { createMapComponents } from './stand-ins/map';
import { createPermissionsStandIn } from './stand-ins/permissions';
import { createScannerStandIns } from './stand-ins/scanner';
import { createSharingStandIn } from './stand-ins/sharing';
import { createShortcutsStandIn } from './stand-ins/shortcuts';
import { createSmsStandIn } from './stand-ins/sms';
import { createSystemStandIns } from './stand-ins/system';
import { createWidgetsStandIn } from './stand-ins/widgets';

/** Returns the browser's counterpart of `createNativePlatform`. */
export function createBrowserPlatform({ deviceState, clock, gps, navigation }) {
  const files = createFilesStandIn({ deviceState });
  const databaseDriver = createDatabaseStandIn({ deviceState });
  const context = { deviceState, clock, gps, files, databaseDriver };
  return {
    navigation,
    clock,
    files,
    databaseDriver,
    mapComponents: createMapComponents(context),
    keyValueStorage: {
      getItem: async key => localStorage.getItem(`flag:${key}`),
      setItem: async (key, value) => localStorage.setItem(`flag:${key}`, value)
    },
    location: { watchPosition: gps.watchPosition },
    compass: createCompassStandIn(context),
    permissions: createPermissionsStandIn(context),
    ...createSystemStandIns(context),
    device: { getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]) },
    keychain: createKeychainStandIn(context),
    imagePicker: createImagePickerStandIn(),
    audio: createAudioStandIn(context),
    contacts: createContactsStandIn(context),
    sms: createSmsStandIn(context),
    sharing: createSharingStandIn(context),
    widgets: createWidgetsStandIn(context),
    shortcuts: createShortcutsStandIn(context),
    http: createHttpStandIn(context),
    ...createScannerStandIns(context),
    config: { glyphsUrl: `${window.location.origin}/glyphs/{fontstack}/{range}.pbf`, ...process.env.TILE_CONFIG }
  };
}
