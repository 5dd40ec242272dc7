/** Returns the `appState`, `battery`, `brightness`, `keepAwake` and `vibration` platform members. */
export function createSystemStandIns({ deviceState }) {
  return {
    appState: { watchForeground: onChange => deviceState.subscribe('isBackgrounded', value => onChange(!value)) },
    battery: {
      watchStatus(onStatus) {
        const reportStatus = () =>
          onStatus({
            percent: deviceState.get('batteryPercent', 80),
            isCharging: deviceState.get('isCharging', false)
          });
        const subscriptions = ['batteryPercent', 'isCharging'].map(name => deviceState.subscribe(name, reportStatus));
        reportStatus();
        return () => subscriptions.forEach(unsubscribe => unsubscribe());
      }
    },
    brightness: { setDimmed: isDimmed => deviceState.set('isDimmed', isDimmed) },
    keepAwake: { setEnabled: isEnabled => deviceState.set('isKeptAwake', isEnabled) },
    vibration: {
      vibrate(pattern = 'warning') {
        deviceState.set('lastVibration', pattern);
        deviceState.set('vibrationCount', deviceState.get('vibrationCount', 0) + 1);
      }
    }
  };
}
