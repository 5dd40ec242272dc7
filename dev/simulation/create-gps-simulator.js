import { WALK_START } from './built-in-walk';
import { SIMULATED_ACCURACY_M } from './create-routes';
import { createInterference } from './interference';
import { planRelocation } from './plan-relocation';

const TICK_INTERVAL_MS = 250;
const FIX_INTERVAL_MS = 1000;
const WEAK_ACCURACY_M = 120;
const APPROXIMATE_ACCURACY_M = 2000;
const INTERFERENCE_OFFSET = { eastM: -42000, northM: 43000 };

const DEFAULT_POSITION = { ...WALK_START, accuracyM: SIMULATED_ACCURACY_M };

export const DEFAULT_REPLAY_SPEED = 10;

/**
 * The simulated GPS receiver. A route is an array of `{ elapsedSec, lat, lon, accuracyM }`. The position and the
 * progress along a route survive a reload. `gpsSignal` is 'good', 'weak', 'lost' or 'disabled';
 * `gpsInterference` is 'off' or one of `INTERFERENCE_KINDS`.
 */
export function createGpsSimulator({ deviceState, clock }) {
  const watchers = new Set();
  let route = JSON.parse(localStorage.getItem('gps-route')) ?? [];
  let isRouteSuspended = false;
  let lastFixTimeMs = clock.getWallTimeMs();

  const getPosition = () => deviceState.get('position', DEFAULT_POSITION);
  const getSignal = () => deviceState.get('gpsSignal', 'good');

  function getReportedAccuracy(accuracyM) {
    if (deviceState.get('permission.location') === 'approximate') {
      return APPROXIMATE_ACCURACY_M;
    }
    return getSignal() === 'weak' ? WEAK_ACCURACY_M : accuracyM;
  }

  function getReportedPosition(position) {
    const kind = deviceState.get('gpsInterference', 'off');
    return kind === 'off'
      ? position
      : createInterference({ kind, origin: WALK_START, ...INTERFERENCE_OFFSET })(position, lastFixTimeMs / 1000);
  }

  /** Emits a fix dated `timestamp`, and advances the wall clock if that is in the future. */
  function emitFix({ lat, lon, accuracyM = DEFAULT_POSITION.accuracyM }, timestamp = clock.getWallTimeMs()) {
    lastFixTimeMs = Math.round(timestamp);
    clock.advanceWallTime(Math.max(0, lastFixTimeMs - clock.getWallTimeMs()));
    deviceState.set('position', { lat, lon, accuracyM });
    if (['good', 'weak'].includes(getSignal())) {
      const fix = {
        ...getReportedPosition({ lat, lon }),
        accuracyM: getReportedAccuracy(accuracyM),
        timestamp: lastFixTimeMs,
        courseDeg: null,
        speedMps: null
      };
      watchers.forEach(watcher => watcher.onFix(fix));
    }
  }

  function getFixTimeMs(fixes, index) {
    return (
      lastFixTimeMs + (index === 0 ? FIX_INTERVAL_MS : (fixes[index].elapsedSec - fixes[index - 1].elapsedSec) * 1000)
    );
  }

  function playRoute(fixes) {
    localStorage.setItem('gps-route', JSON.stringify(fixes));
    route = fixes;
    deviceState.set('routeIndex', 0);
  }

  const feedRoute = fixes => fixes.forEach((fix, index) => emitFix(fix, getFixTimeMs(fixes, index)));

  function advanceSimulation() {
    let index = deviceState.get('routeIndex', 0);
    if (index < route.length && !isRouteSuspended) {
      clock.advanceWallTime(TICK_INTERVAL_MS * (deviceState.get('replaySpeed', DEFAULT_REPLAY_SPEED) - 1));
      // A fix can make the app start another route, so the index is read again after each one.
      while (index < route.length && getFixTimeMs(route, index) <= clock.getWallTimeMs()) {
        deviceState.set('routeIndex', index + 1);
        emitFix(route[index], getFixTimeMs(route, index));
        index = deviceState.get('routeIndex');
      }
    } else if (clock.getWallTimeMs() - lastFixTimeMs >= FIX_INTERVAL_MS) {
      emitFix(getPosition());
    }
  }

  setInterval(advanceSimulation, TICK_INTERVAL_MS);
  deviceState.subscribe(
    'gpsSignal',
    signal => signal === 'disabled' && watchers.forEach(watcher => watcher.onServiceDisabled())
  );

  return {
    emitFix,
    getPosition,
    playRoute,
    getRouteLength: () => route.length,
    /** A suspended route keeps its progress, and the receiver stands still at real speed. */
    setRouteSuspended(isSuspended) {
      isRouteSuspended = isSuspended;
    },
    /** Emits a whole route at once. */
    feedRoute,
    /** Makes `position` the trusted one at once, and advances the wall clock by the travel time. */
    jumpTo(position) {
      playRoute([]);
      const { travelSec, fixes } = planRelocation(getPosition(), position);
      lastFixTimeMs = clock.getWallTimeMs() + travelSec * 1000;
      feedRoute(fixes);
    },
    watchPosition(watcher) {
      watchers.add(watcher);
      if (getSignal() === 'disabled') {
        watcher.onServiceDisabled();
      }
      return () => watchers.delete(watcher);
    }
  };
}
