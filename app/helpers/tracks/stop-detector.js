import { computeDistance } from 'helpers/geo/compute-distance';
import { DRIFT_ACCURACY_RATIO } from './position-filter';
import { MAX_FIX_INTERVAL_MS } from './signal-gap';

const STOP_RADIUS_M = 30;
const DEPARTURE_DISTANCE_M = 50;

/** `mark` is the position of a promising mark that the user has not left yet. */
export function createStopDetector(mark = null) {
  return { mark, fixes: [] };
}

function computeCentroid(fixes) {
  return {
    lat: fixes.reduce((sum, fix) => sum + fix.lat, 0) / fixes.length,
    lon: fixes.reduce((sum, fix) => sum + fix.lon, 0) / fixes.length
  };
}

/** Returns `fix` preceded by the fixes that can still be part of one observed stop with it. */
function slideWindow(fixes, fix, stopDurationMs) {
  const isObserved = fixes.length > 0 && fix.t - fixes.at(-1).t <= MAX_FIX_INTERVAL_MS;
  const window = isObserved ? fixes.concat(fix) : [fix];
  const startIndex = window.findIndex(
    (oldFix, index) =>
      oldFix === fix ||
      (fix.t - window[index + 1].t < stopDurationMs && computeDistance(oldFix, fix) <= 2 * STOP_RADIUS_M)
  );
  return window.slice(startIndex);
}

/** Returns `{ detector, newMark }`; `newMark` is the centroid of a stop that `fix` completes, or null. */
export function detectStop(detector, fix, stopMinutes) {
  if (detector.mark) {
    return { detector, newMark: null };
  }
  const stopDurationMs = stopMinutes * 60000;
  const fixes = slideWindow(detector.fixes, fix, stopDurationMs);
  const centroid = fix.t - fixes[0].t >= stopDurationMs ? computeCentroid(fixes) : null;
  return centroid && fixes.every(stopFix => computeDistance(centroid, stopFix) <= STOP_RADIUS_M)
    ? { detector: createStopDetector(centroid), newMark: centroid }
    : { detector: { mark: null, fixes }, newMark: null };
}

/** Allows another mark once a stored `point`, which is filtered, lies farther from the last one than drift reaches. */
export function detectDeparture(detector, point) {
  const departureDistanceM = Math.max(DEPARTURE_DISTANCE_M, DRIFT_ACCURACY_RATIO * point.accuracyM);
  return detector.mark && computeDistance(detector.mark, point) > departureDistanceM ? createStopDetector() : detector;
}
