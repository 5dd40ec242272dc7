const REQUEST_KINDS = ['shortcut', 'text', 'file'];

/** The app's own native module and its event emitter, on the device values of the dev stand-ins. */
export function createFakeBaravikModule({ deviceState, os }) {
  const methodsByOs = {
    android: {
      startGpsUpdates: async intervalMs => deviceState.set('gpsIntervalMs', intervalMs),
      stopGpsUpdates: () => deviceState.set('gpsIntervalMs', null)
    },
    ios: { showLocationServicesAlert: () => deviceState.set('settingsPage', 'location') }
  };

  const BaravikModule = {
    ...methodsByOs[os],
    getBatteryStatus: async () => ({
      percent: deviceState.get('batteryPercent', 80),
      isCharging: deviceState.get('isCharging', false)
    }),
    isLocationEnabled: async () => deviceState.get('isLocationEnabled', true),
    setDimmed: isDimmed => deviceState.set('isDimmed', isDimmed),
    vibrate: timingsMs => deviceState.set('pulseCounts', [...deviceState.get('pulseCounts', []), timingsMs.length / 2]),
    writeSummary: async json => deviceState.set('widgetSummary', JSON.parse(json)),
    async takePendingRequest(kind) {
      const payload = deviceState.get(`pendingRequest.${kind}`);
      deviceState.set(`pendingRequest.${kind}`, null);
      return payload;
    }
  };

  const subscribersByEventName = {
    requestPending: listener =>
      REQUEST_KINDS.map(kind => deviceState.subscribe(`pendingRequest.${kind}`, payload => payload && listener())),
    gpsPosition: listener => [deviceState.subscribe('gpsPosition', listener)],
    gpsDisabled: listener => [deviceState.subscribe('isLocationEnabled', isEnabled => !isEnabled && listener(null))]
  };

  class NativeEventEmitter {
    addListener(eventName, listener) {
      const subscriptions = subscribersByEventName[eventName](listener);
      return { remove: () => subscriptions.forEach(unsubscribe => unsubscribe()) };
    }
  }

  return { BaravikModule, NativeEventEmitter };
}
