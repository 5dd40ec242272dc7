import { computeDistance } from 'helpers/geo/compute-distance';
import { DRIFT_ACCURACY_RATIO } from './position-smoother';

const STOP_RADIUS_M = 30;
const DEPARTURE_DISTANCE_M = 50;

/** Fixes beyond the radius end a stop once they have stayed there this long; fewer are outliers. */
const MIN_EXCURSION_MS = 4000;

/** A stop continues across this long without fixes, or half of its required duration if that is less. */
const MAX_UNOBSERVED_MS = 300000;

/** Returns `radiusM`, or how far drift takes a fix of `accuracyM` if that is more. */
const widenRadius = (radiusM, { accuracyM }) => Math.max(radiusM, DRIFT_ACCURACY_RATIO * accuracyM);

export const isAtStop = (stop, fix) => computeDistance(stop, fix) <= widenRadius(STOP_RADIUS_M, fix);

function computeCentroid(fixes) {
  return {
    lat: fixes.reduce((sum, fix) => sum + fix.lat, 0) / fixes.length,
    lon: fixes.reduce((sum, fix) => sum + fix.lon, 0) / fixes.length
  };
}

function hasExcursion(fixes, centroid) {
  let excursionStart = null;
  return fixes.some(fix => {
    excursionStart = isAtStop(centroid, fix) ? null : (excursionStart ?? fix);
    return excursionStart !== null && fix.timestamp - excursionStart.timestamp >= MIN_EXCURSION_MS;
  });
}

/** Finds long stops in trusted fixes. `initialStop` is the position of a reported stop that the user has not left. */
export function createStopDetector(initialStop = null) {
  let reportedStop = initialStop;
  let fixes = [];

  function slideWindow(fix, stopDurationMs) {
    if (fix.timestamp - fixes.at(-1)?.timestamp > Math.min(MAX_UNOBSERVED_MS, stopDurationMs / 2)) {
      fixes = [];
    }
    fixes.push(fix);
    while (fix.timestamp - fixes[1]?.timestamp >= stopDurationMs) {
      fixes.shift();
    }
  }

  return {
    /** Counts a fix of an earlier process towards the current stop. */
    restoreFix: (fix, stopMinutes) => slideWindow(fix, stopMinutes * 60000),
    /** Returns the centroid of the stop that `fix` completes, or null. */
    addFix(fix, stopMinutes) {
      if (reportedStop) {
        return null;
      }
      const stopDurationMs = stopMinutes * 60000;
      slideWindow(fix, stopDurationMs);
      // Comparing the window's ends first keeps the work constant while walking.
      const isCandidate =
        fix.timestamp - fixes[0].timestamp >= stopDurationMs &&
        computeDistance(fixes[0], fix) <= 2 * widenRadius(STOP_RADIUS_M, fix);
      const centroid = isCandidate ? computeCentroid(fixes) : null;
      reportedStop = centroid && !hasExcursion(fixes, centroid) ? centroid : null;
      return reportedStop;
    },
    /** Allows another stop once a track `point`, which is smoothed, lies away from the reported one. */
    addPoint(point) {
      if (reportedStop && computeDistance(reportedStop, point) > widenRadius(DEPARTURE_DISTANCE_M, point)) {
        reportedStop = null;
        fixes = [];
      }
    },
    restartCount() {
      fixes = [];
    }
  };
}
