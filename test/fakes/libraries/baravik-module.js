/** The app's own native module and its event emitter, on the device values of the dev stand-ins. */
export function createFakeBaravikModule({ deviceState, os }) {
  const BaravikModule = {
    ...(os === 'android' && { isGpsEnabled: async () => deviceState.get('isGpsEnabled', true) }),
    writeSummary: async json => deviceState.set('widgetSummary', JSON.parse(json)),
    async takePendingShortcut() {
      const shortcutId = deviceState.get('pendingShortcut');
      deviceState.set('pendingShortcut', null);
      return shortcutId;
    }
  };

  class NativeEventEmitter {
    addListener(eventName, listener) {
      const emitEvent = shortcutId => shortcutId && eventName === 'shortcutPending' && listener();
      return { remove: deviceState.subscribe('pendingShortcut', emitEvent) };
    }
  }

  return { BaravikModule, NativeEventEmitter };
}
