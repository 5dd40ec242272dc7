/** Returns the `appState`, `keepAwake` and `vibration` members of the platform object. */
export function createSystemStandIns({ deviceState }) {
  return {
    appState: { watchForeground: onChange => deviceState.subscribe('isBackgrounded', value => onChange(!value)) },
    keepAwake: { setEnabled: isEnabled => deviceState.set('isKeptAwake', isEnabled) },
    vibration: { vibrate: () => deviceState.set('vibrationCount', deviceState.get('vibrationCount', 0) + 1) }
  };
}
