import { trackSystemDialogs } from '../app/platform/system-dialogs';
import { createArchivesStandIn } from './stand-ins/archives';
import { createAudioStandIn } from './stand-ins/audio';
import { createCompassStandIn } from './stand-ins/compass';
import { createContactsStandIn } from './stand-ins/contacts';
import { createDatabaseStandIn } from './stand-ins/database';
import { DATE_TIME_PICKER_STAND_IN } from './stand-ins/date-time-picker';
import { createFileDialogsStandIn } from './stand-ins/file-dialogs';
import { createFilesStandIn } from './stand-ins/files';
import { createHttpStandIn } from './stand-ins/http';
import { createImagePickerStandIn } from './stand-ins/image-picker';
import { createIncomingStandIn } from './stand-ins/incoming';
import { createKeychainStandIn } from './stand-ins/keychain';
import { createMapComponents } from './stand-ins/map';
import { createPermissionsStandIn } from './stand-ins/permissions';
import { createScannerStandIns } from './stand-ins/scanner';
import { createSharingStandIn } from './stand-ins/sharing';
import { createSmsStandIn } from './stand-ins/sms';
import { createSystemStandIns } from './stand-ins/system';
import { createWidgetsStandIn } from './stand-ins/widgets';

/** Returns the browser's counterpart of `createNativePlatform`. */
export function createBrowserPlatform({ deviceState, clock, gps, navigation, backHandler }) {
  const files = createFilesStandIn({ deviceState });
  const databaseDriver = createDatabaseStandIn({ deviceState });
  const context = { deviceState, clock, gps, files, databaseDriver };
  const platform = {
    navigation,
    backHandler,
    clock,
    files,
    databaseDriver,
    archives: createArchivesStandIn(context),
    fileDialogs: createFileDialogsStandIn(context),
    dateTimePicker: DATE_TIME_PICKER_STAND_IN,
    mapComponents: createMapComponents(context),
    keyValueStorage: {
      getItem: async key => localStorage.getItem(`flag:${key}`),
      setItem: async (key, value) => localStorage.setItem(`flag:${key}`, value)
    },
    location: { watchPosition: gps.watchPosition },
    compass: createCompassStandIn(context),
    permissions: createPermissionsStandIn(context),
    ...createSystemStandIns(context),
    clipboard: {
      readText: async () => deviceState.get('clipboardText') || navigator.clipboard.readText().catch(() => '')
    },
    device: { getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]) },
    keychain: createKeychainStandIn(context),
    imagePicker: createImagePickerStandIn(),
    audio: createAudioStandIn(context),
    contacts: createContactsStandIn(context),
    sms: createSmsStandIn(context),
    sharing: createSharingStandIn(context),
    widgets: createWidgetsStandIn(context),
    incoming: createIncomingStandIn(context),
    http: createHttpStandIn(context),
    ...createScannerStandIns(context),
    config: { glyphsUrl: `${window.location.origin}/glyphs/{fontstack}/{range}.pbf`, ...process.env.TILE_CONFIG }
  };
  return trackSystemDialogs(platform, 'android');
}
