const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 2000,
  fastestInterval: 1000,
  // Google's provider then runs on GPS alone when its network location is off, and never shows a settings dialog.
  forceRequestLocation: true,
  showLocationDialog: false
};

/** From this API level the library's LocationManager path selects a low-power provider that does not start GPS. */
const MIN_GOOGLE_PROVIDER_API_LEVEL = 31;

const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;

/** Below this speed the course over ground is noise, and Android reports an unknown course as 0. */
const MIN_COURSE_SPEED_MPS = 0.3;

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp: Math.round(timestamp),
    courseDeg: coords.heading > 0 && coords.speed >= MIN_COURSE_SPEED_MPS ? coords.heading : null
  };
}

/** On Android, `osVersion` is the API level. */
export function createLocationAdapter({ Geolocation, BaravikModule, NativeEventEmitter, os, osVersion }) {
  const forceLocationManager = os === 'android' && osVersion < MIN_GOOGLE_PROVIDER_API_LEVEL;
  const canLibraryStartGps = () => os === 'ios' || forceLocationManager || BaravikModule.hasGoogleServices();

  function startLibraryWatch(onPosition, onError) {
    const watchId = Geolocation.watchPosition(onPosition, onError, { ...WATCH_OPTIONS, forceLocationManager });
    return () => Geolocation.clearWatch(watchId);
  }

  function startGpsProviderWatch(onPosition, onError) {
    // An emitter bound to BaravikModule would call its `removeListeners`, which ends the shortcut events.
    const emitter = new NativeEventEmitter();
    const subscriptions = [emitter.addListener('gpsPosition', onPosition), emitter.addListener('gpsDisabled', onError)];
    BaravikModule.startGpsUpdates(WATCH_OPTIONS.interval).catch(() => onError({ code: SETTINGS_NOT_SATISFIED }));
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      BaravikModule.stopGpsUpdates();
    };
  }

  // Both systems also use POSITION_UNAVAILABLE for a lost signal.
  async function isServiceDisabled(error) {
    if (os === 'android') {
      return error?.code === SETTINGS_NOT_SATISFIED || !(await BaravikModule.isGpsEnabled());
    }
    return error?.code === POSITION_UNAVAILABLE && /turned off/i.test(error.message);
  }

  return {
    /** Supports one subscriber at a time. */
    watchPosition({ onFix, onServiceDisabled }) {
      let isActive = true;
      const checkService = async error => (await isServiceDisabled(error)) && isActive && onServiceDisabled();
      const startWatch = canLibraryStartGps() ? startLibraryWatch : startGpsProviderWatch;
      const clearWatch = startWatch(position => position.coords.accuracy >= 0 && onFix(toFix(position)), checkService);
      // With GPS off, LocationManager may select the passive provider and report no error.
      checkService(null);
      return () => {
        isActive = false;
        clearWatch();
      };
    }
  };
}
