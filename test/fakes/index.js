import { trackSystemDialogs } from '../../app/platform/system-dialogs';
import { createKeychainStandIn } from '../../dev/stand-ins/keychain';
import { createPermissionsStandIn } from '../../dev/stand-ins/permissions';
import { createFakeAudio } from './audio';
import { createFakeClock } from './clock';
import { createFakeDatabaseDriver } from './database';
import { createFaultInjector } from './fault-injector';
import { createFileFakes } from './files';
import { createFakeLocation } from './location';
import { createScannerFakes } from './scanner';
import { createContactsStandIn } from '../../dev/stand-ins/contacts';
import { createSharingStandIn } from '../../dev/stand-ins/sharing';
import { createIncomingStandIn } from '../../dev/stand-ins/incoming';
import { createSmsStandIn } from '../../dev/stand-ins/sms';
import { createSystemStandIns } from '../../dev/stand-ins/system';
import { createWidgetsStandIn } from '../../dev/stand-ins/widgets';

/** Returns the platform object of one app process in Node. Stand-ins that need only `deviceState` are shared with dev. */
export function createFakePlatform({ directory, deviceState }) {
  const faults = createFaultInjector();
  const clock = createFakeClock(deviceState);
  const { files, archives, fileDialogs } = createFileFakes({ directory, deviceState, faults });
  const context = { deviceState, clock, files, faults };
  const keyValueStorage = {
    getItem: async key => deviceState.get(`flag:${key}`),
    setItem: async (key, value) => deviceState.set(`flag:${key}`, value)
  };
  const platform = {
    faults,
    clock,
    files,
    archives,
    fileDialogs,
    backHandler: { watchPresses: () => () => {} },
    clipboard: { readText: async () => deviceState.get('clipboardText', '') },
    dateTimePicker: { isDialog: true, Picker: 'DateTimePicker' },
    ...createSystemStandIns(context),
    databaseDriver: createFakeDatabaseDriver({ directory, faults }),
    keyValueStorage: faults.guardWrites('keyValueStorage', keyValueStorage, ['setItem']),
    keychain: faults.guardWrites('keychain', createKeychainStandIn(context), [
      'setItem',
      'setBiometricItem',
      'removeItem'
    ]),
    location: createFakeLocation(context),
    compass: { watchHeading: onHeading => deviceState.subscribe('magneticHeadingDeg', onHeading) },
    permissions: createPermissionsStandIn(context),
    device: { getLanguageCodes: () => deviceState.get('languageCodes', ['en']) },
    imagePicker: {
      pickPhotos: async ({ maxCount }) => (await deviceState.get('pickedPhotos', [])).slice(0, maxCount),
      purgeTemporaryFiles: async () => {}
    },
    audio: createFakeAudio(context),
    contacts: createContactsStandIn(context),
    sms: createSmsStandIn(context),
    sharing: createSharingStandIn(context),
    widgets: createWidgetsStandIn(context),
    incoming: createIncomingStandIn(context),
    ...createScannerFakes(context),
    config: { glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf' }
  };
  return trackSystemDialogs(platform, 'android');
}
