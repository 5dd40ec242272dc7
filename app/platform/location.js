const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 2000,
  fastestInterval: 1000,
  // Works without Google services and never shows their settings dialog.
  forceLocationManager: true
};

const POSITION_UNAVAILABLE = 2;

/** Below this speed the course over ground is noise, and Android reports an unknown course as 0. */
const MIN_COURSE_SPEED_MPS = 0.3;

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp: Math.round(timestamp),
    speedMps: coords.speed >= 0 ? coords.speed : null,
    courseDeg: coords.heading > 0 && coords.speed >= MIN_COURSE_SPEED_MPS ? coords.heading : null
  };
}

export function createLocationAdapter({ Geolocation, os }) {
  // iOS also uses POSITION_UNAVAILABLE for a transient failure; only its message tells the two apart.
  const isServiceDisabled = error =>
    error.code === POSITION_UNAVAILABLE && (os === 'android' || /turned off/i.test(error.message));
  return {
    watchPosition({ onFix, onServiceDisabled }) {
      const watchId = Geolocation.watchPosition(
        position => position.coords.accuracy >= 0 && onFix(toFix(position)),
        error => isServiceDisabled(error) && onServiceDisabled(),
        WATCH_OPTIONS
      );
      return () => Geolocation.clearWatch(watchId);
    }
  };
}
