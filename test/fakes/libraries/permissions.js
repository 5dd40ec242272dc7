const NAMES_BY_OS = {
  android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'READ_CONTACTS', 'RECORD_AUDIO'],
  ios: ['CAMERA', 'CONTACTS', 'LOCATION_WHEN_IN_USE', 'MICROPHONE']
};

/** react-native-permissions. Each status is the device value named like the permission, 'granted' by default. */
export function createFakePermissions({ deviceState, os }) {
  const identifiers = Object.fromEntries(NAMES_BY_OS[os].map(name => [name, `${os}.permission.${name}`]));
  const getStatuses = async names => Object.fromEntries(names.map(name => [name, deviceState.get(name, 'granted')]));
  return {
    PERMISSIONS: { ANDROID: {}, IOS: {}, [os.toUpperCase()]: identifiers },
    checkMultiple: getStatuses,
    requestMultiple: getStatuses,
    checkLocationAccuracy: async () => deviceState.get('locationAccuracy', 'full'),
    requestNotifications: async () =>
      deviceState.set('notificationRequestCount', deviceState.get('notificationRequestCount', 0) + 1)
  };
}
