const POSITION_UNAVAILABLE = 2;

/** react-native-geolocation-service on iOS. It reports each `gpsPosition` and `gpsError` device value. */
export function createFakeGeolocation({ deviceState }) {
  const subscriptionsByWatchId = [];
  return {
    watchPosition(onPosition, onError) {
      const reportDisabled = isEnabled =>
        isEnabled || onError({ code: POSITION_UNAVAILABLE, message: 'Location service is turned off' });
      subscriptionsByWatchId.push([
        deviceState.subscribe('gpsPosition', onPosition),
        deviceState.subscribe('gpsError', onError),
        deviceState.subscribe('isLocationEnabled', reportDisabled)
      ]);
      return subscriptionsByWatchId.length - 1;
    },
    clearWatch: watchId => subscriptionsByWatchId[watchId].forEach(unsubscribe => unsubscribe())
  };
}
