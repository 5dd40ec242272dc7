const STATUSES = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked'
};

/**
 * `name` is 'location', 'camera', 'microphone' or 'contacts'. Results are 'granted', 'denied' (a prompt is possible),
 * 'blocked' and, for location, 'approximate'. iOS hides the app's location permission while Location Services are
 * off; the result is then 'granted', so that the location watch starts and reports the disabled service.
 */
export function createPermissionsAdapter({ Permissions, BaravikModule, Linking, os }) {
  const { ANDROID, IOS } = Permissions.PERMISSIONS;
  const identifiersByName =
    os === 'ios'
      ? {
          location: [IOS.LOCATION_WHEN_IN_USE],
          camera: [IOS.CAMERA],
          microphone: [IOS.MICROPHONE],
          contacts: [IOS.CONTACTS]
        }
      : {
          location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
          camera: [ANDROID.CAMERA],
          microphone: [ANDROID.RECORD_AUDIO],
          contacts: [ANDROID.READ_CONTACTS]
        };

  async function resolveStatus(name, queryStatuses) {
    if (os === 'ios' && name === 'location' && !(await BaravikModule.isLocationEnabled())) {
      return 'granted';
    }
    const results = await queryStatuses(identifiersByName[name]);
    const [status, coarseStatus] = identifiersByName[name].map(identifier => STATUSES[results[identifier]]);
    if (status !== 'granted') {
      return coarseStatus === 'granted' ? 'approximate' : status;
    }
    const isReduced = os === 'ios' && name === 'location' && (await Permissions.checkLocationAccuracy()) === 'reduced';
    return isReduced ? 'approximate' : status;
  }

  return {
    checkPermission: name => resolveStatus(name, Permissions.checkMultiple),
    /** A refusal at iOS's one prompt resolves to 'denied', so that callers do not open the system settings on it. */
    async requestPermission(name) {
      const isFirstIosPrompt = os === 'ios' && (await resolveStatus(name, Permissions.checkMultiple)) === 'denied';
      const status = await resolveStatus(name, Permissions.requestMultiple);
      return isFirstIosPrompt && status === 'blocked' ? 'denied' : status;
    },
    openSettings: () => Permissions.openSettings(),
    /** Opens the system's location switch. On iOS only a system alert links to it. */
    openLocationSettings: async () =>
      os === 'ios'
        ? BaravikModule.showLocationServicesAlert()
        : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
  };
}
