const ANDROID_INTERVAL_MS = 2000;
const IOS_WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };

/** Below this speed the course over ground is noise. */
const MIN_COURSE_SPEED_MPS = 0.3;

/** An unknown accuracy, speed or heading is negative. */
function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp: Math.round(timestamp),
    speedMps: coords.speed >= 0 ? coords.speed : null,
    courseDeg: coords.heading >= 0 && coords.speed >= MIN_COURSE_SPEED_MPS ? coords.heading : null
  };
}

/**
 * Android uses the app's own `GpsWatch`. There the library's `clearWatch` does not cancel a request that is still in
 * its settings check, and without Google services it does not start GPS from API level 31.
 */
export function createLocationAdapter({ Geolocation, BaravikModule, NativeEventEmitter, os }) {
  function startIosWatch(onPosition, onError) {
    const watchId = Geolocation.watchPosition(onPosition, onError, IOS_WATCH_OPTIONS);
    return () => Geolocation.clearWatch(watchId);
  }

  function startAndroidWatch(onPosition, onError) {
    const emitter = new NativeEventEmitter(BaravikModule);
    const subscriptions = [emitter.addListener('gpsPosition', onPosition), emitter.addListener('gpsDisabled', onError)];
    BaravikModule.startGpsUpdates(ANDROID_INTERVAL_MS).catch(onError);
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      BaravikModule.stopGpsUpdates();
    };
  }

  return {
    /** Supports one subscriber at a time. */
    watchPosition({ onFix, onServiceDisabled }) {
      let isActive = true;
      // The error code of disabled location services is also that of a lost signal.
      const checkService = async () => !(await BaravikModule.isLocationEnabled()) && isActive && onServiceDisabled();
      const startWatch = os === 'ios' ? startIosWatch : startAndroidWatch;
      const clearWatch = startWatch(position => position.coords.accuracy >= 0 && onFix(toFix(position)), checkService);
      checkService();
      return () => {
        isActive = false;
        clearWatch();
      };
    }
  };
}
