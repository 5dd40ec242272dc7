function createAndroidMethods(deviceState) {
  return {
    isGpsEnabled: async () => deviceState.get('isGpsEnabled', true),
    hasGoogleServices: () => deviceState.get('hasGoogleServices', true),
    startGpsUpdates: async intervalMs => deviceState.set('gpsIntervalMs', intervalMs),
    stopGpsUpdates: () => deviceState.set('gpsIntervalMs', null)
  };
}

/** The app's own native module and its event emitter, on the device values of the dev stand-ins. */
export function createFakeBaravikModule({ deviceState, os }) {
  let isObservingShortcuts = false;

  const BaravikModule = {
    ...(os === 'android' && createAndroidMethods(deviceState)),
    writeSummary: async json => deviceState.set('widgetSummary', JSON.parse(json)),
    async takePendingShortcut() {
      const shortcutId = deviceState.get('pendingShortcut');
      deviceState.set('pendingShortcut', null);
      return shortcutId;
    },
    addListener() {
      isObservingShortcuts = true;
    },
    removeListeners() {
      isObservingShortcuts = false;
    }
  };

  const subscribersByEventName = {
    shortcutPending: listener =>
      deviceState.subscribe('pendingShortcut', shortcutId => shortcutId && isObservingShortcuts && listener()),
    gpsPosition: listener => deviceState.subscribe('gpsPosition', listener),
    gpsDisabled: listener => deviceState.subscribe('isGpsEnabled', isEnabled => !isEnabled && listener(null))
  };

  class NativeEventEmitter {
    constructor(nativeModule) {
      this.nativeModule = nativeModule;
    }

    addListener(eventName, listener) {
      this.nativeModule?.addListener(eventName);
      const unsubscribe = subscribersByEventName[eventName](listener);
      return {
        remove: () => {
          this.nativeModule?.removeListeners(1);
          unsubscribe();
        }
      };
    }
  }

  return { BaravikModule, NativeEventEmitter };
}
