/** react-native-geolocation-service. A test calls `onPosition` and `onError` of a listed watch. */
export function createFakeGeolocation() {
  const watches = new Map();
  let nextWatchId = 0;
  return {
    listWatches: () => [...watches.values()],
    clearWatch: watchId => watches.delete(watchId),
    watchPosition(onPosition, onError, options) {
      watches.set(nextWatchId, { onPosition, onError, options });
      return nextWatchId++;
    }
  };
}
