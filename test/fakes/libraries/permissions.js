import { showSystemDialog } from './system-dialog';

const NAMES_BY_OS = {
  android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'READ_CONTACTS', 'RECORD_AUDIO'],
  ios: ['CAMERA', 'CONTACTS', 'LOCATION_WHEN_IN_USE', 'MICROPHONE']
};

/**
 * react-native-permissions. Each status is the device value named like the permission, 'granted' by default;
 * `permissionStatus` sets all but location. Requesting a 'denied' one shows a prompt, which `isPromptAccepted` answers.
 */
export function createFakePermissions(context) {
  const { deviceState, os } = context;
  const identifiers = Object.fromEntries(NAMES_BY_OS[os].map(name => [name, `${os}.permission.${name}`]));

  function getStatus(identifier) {
    const isLocation = identifier.includes('LOCATION');
    // Core Location reports every app as denied while Location Services are off.
    if (os === 'ios' && isLocation && !deviceState.get('isLocationEnabled', true)) {
      return 'blocked';
    }
    return deviceState.get(identifier, isLocation ? 'granted' : deviceState.get('permissionStatus', 'granted'));
  }

  const checkMultiple = async names => Object.fromEntries(names.map(name => [name, getStatus(name)]));

  return {
    PERMISSIONS: { ANDROID: {}, IOS: {}, [os.toUpperCase()]: identifiers },
    checkMultiple,
    checkLocationAccuracy: async () => deviceState.get('locationAccuracy', 'full'),
    openSettings: async () => deviceState.set('settingsPage', 'app'),

    async requestMultiple(names) {
      const deniedNames = names.filter(name => getStatus(name) === 'denied');
      if (deniedNames.length > 0) {
        const isAccepted = await showSystemDialog(context, deviceState.get('isPromptAccepted', false), 'inactive');
        const refusedStatus = os === 'ios' ? 'blocked' : 'denied';
        deniedNames.forEach(name => deviceState.set(name, isAccepted ? 'granted' : refusedStatus));
      }
      return checkMultiple(names);
    },

    async requestNotifications() {
      deviceState.set('notificationRequestCount', deviceState.get('notificationRequestCount', 0) + 1);
      await showSystemDialog(context, null, 'inactive');
    }
  };
}
