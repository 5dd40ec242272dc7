/** Does what the phone does for a shortcut: stores it and brings the app to the foreground. */
export function triggerShortcut(deviceState, shortcutId) {
  deviceState.set('pendingShortcut', shortcutId);
  deviceState.set('isBackgrounded', false);
}

export function createShortcutsStandIn({ deviceState }) {
  return {
    watchShortcuts(onShortcut) {
      function takeShortcut(shortcutId) {
        if (shortcutId) {
          deviceState.set('pendingShortcut', null);
          onShortcut(shortcutId);
        }
      }
      takeShortcut(deviceState.get('pendingShortcut'));
      return deviceState.subscribe('pendingShortcut', takeShortcut);
    }
  };
}
