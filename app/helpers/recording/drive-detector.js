import { computeDistance } from 'helpers/geo/compute-distance';
import {
  computeSpeedMps,
  getIntervalSec,
  MAX_WALKING_SPEED_MPS,
  MIN_DRIVING_SPEED_MPS
} from 'helpers/location/reachability';

/** Fixes above this speed are withheld, so that the start of a drive does not join the track. */
const MIN_WITHHELD_SPEED_MPS = 6;

/** A drive is an average of over 30 km/h for this long. */
export const MIN_DRIVE_SEC = 20;

/** A drive ends after this distance or time at no more than walking speed, measured over at least `windowSec`. */
const DRIVE_END = { distanceM: 50, durationSec: 90, windowSec: 4, meanSpeedMps: 2.5 };

/** Removes drives from a sequence of trusted fixes. */
export function createDriveDetector() {
  let isDriving = false;
  let lastFix = null;
  let withheldFixes = [];

  function addWalkingFix(fix) {
    withheldFixes.push(fix);
    if (!lastFix || computeSpeedMps(lastFix, fix) < MIN_WITHHELD_SPEED_MPS) {
      return withheldFixes.splice(0);
    }
    if (getIntervalSec(withheldFixes[0], fix) < MIN_DRIVE_SEC) {
      return [];
    }
    if (computeSpeedMps(withheldFixes[0], fix) <= MIN_DRIVING_SPEED_MPS) {
      return withheldFixes.splice(0, 1);
    }
    isDriving = true;
    withheldFixes = [fix];
    return [];
  }

  function addDrivingFix(fix) {
    const isTooFast = (withheld, index) =>
      (index === 0 || getIntervalSec(withheld, fix) >= DRIVE_END.windowSec) &&
      computeDistance(withheld, fix) > MAX_WALKING_SPEED_MPS * getIntervalSec(withheld, fix) + fix.accuracyM;
    withheldFixes = withheldFixes.some(isTooFast) ? [fix] : [...withheldFixes, fix];
    // A vehicle on a forest road exceeds walking speed by less than `accuracyM` over `distanceM`.
    if (
      computeDistance(withheldFixes[0], fix) >= DRIVE_END.distanceM &&
      computeSpeedMps(withheldFixes[0], fix) > DRIVE_END.meanSpeedMps
    ) {
      withheldFixes = [fix];
    }
    isDriving =
      computeDistance(withheldFixes[0], fix) < DRIVE_END.distanceM &&
      getIntervalSec(withheldFixes[0], fix) < DRIVE_END.durationSec;
    return isDriving ? [] : withheldFixes.splice(0);
  }

  return {
    isDriving: () => isDriving,
    /** Returns the fixes that have proved not to be driven. After a drive they start where the vehicle stopped. */
    addFix(fix) {
      const walkedFixes = isDriving ? addDrivingFix(fix) : addWalkingFix(fix);
      lastFix = fix;
      return walkedFixes;
    }
  };
}
