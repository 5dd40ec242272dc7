import { computeDistance } from 'helpers/geo/compute-distance';
import { getIntervalSec, isOnCourse, isReachableOnFoot, MAX_WALKING_SPEED_MPS } from './reachability';

/**
 * @typedef {object} Stretch A run of fixes without a jump or an unobserved move. Stretches form a tree, and the path
 *   from the trusted one to its root is where the phone has really been.
 * @property {?Stretch} parent The stretch that the phone came from if this one is real.
 * @property {?('walk'|'drive'|'correction')} link How it came from `parent`.
 * @property {number} confirmationSec How long it must last to be trusted.
 * @property {boolean} [isContested] It and the trusted stretch cannot both be real.
 * @property {boolean} [isSuspect] It can follow the trusted stretch, but may be interference, such as `suspectedSource`.
 * @property {boolean} [isReturn] It left a stretch that was not entered on foot, for walking distance from `parent`.
 * @property {number} walkedM The distance covered at walking speed, which a spoofed signal does not imitate.
 * @property {number} observedSec The time with fixes, without that spent circling at speed.
 * @property {number} rangeM The greatest distance from `firstFix`.
 * @property {number} speedMps The speed of the last measured step.
 * @property {object[]} pendingFixes The fixes to release if the stretch becomes trusted.
 * @property {number} [trustedSince] The timestamp of its first released fix.
 */

/** A longer step between two fixes may hide an outlier, so it starts a new stretch. */
const MAX_STEP_M = 50;
const MAX_OBSERVED_INTERVAL_SEC = 30;

/** Movement is measured in steps that drift does not reach. */
const MIN_MEASURED_STEP_M = 20;
const MEASURED_STEP_ACCURACY_RATIO = 2.5;

/** @returns {Stretch} */
export function createStretch(fix, origin) {
  return {
    ...origin,
    firstFix: fix,
    lastFix: fix,
    stepStartFix: fix,
    fixCount: 1,
    walkedM: 0,
    observedSec: 0,
    rangeM: 0,
    speedMps: 0,
    pendingFixes: []
  };
}

export const hasBeenTrusted = stretch => stretch.trustedSince !== undefined;

export const getDurationSec = stretch => getIntervalSec(stretch.firstFix, stretch.lastFix);

export function canExtendStretch({ previousFix, lastFix }, fix) {
  const isWalkingStep = isReachableOnFoot(lastFix, fix) && computeDistance(lastFix, fix) <= MAX_STEP_M + fix.accuracyM;
  return isWalkingStep || (Boolean(previousFix) && isOnCourse(previousFix, lastFix, fix));
}

export function extendStretch(stretch, fix) {
  const stepM = computeDistance(stretch.stepStartFix, fix);
  if (stepM >= Math.max(MIN_MEASURED_STEP_M, MEASURED_STEP_ACCURACY_RATIO * fix.accuracyM)) {
    stretch.speedMps = stepM / getIntervalSec(stretch.stepStartFix, fix);
    stretch.walkedM += stretch.speedMps <= MAX_WALKING_SPEED_MPS ? stepM : 0;
    stretch.stepStartFix = fix;
  }
  const rangeM = computeDistance(stretch.firstFix, fix);
  if (stretch.speedMps <= MAX_WALKING_SPEED_MPS || rangeM > stretch.rangeM) {
    stretch.observedSec += Math.min(getIntervalSec(stretch.lastFix, fix), MAX_OBSERVED_INTERVAL_SEC);
  }
  stretch.rangeM = Math.max(stretch.rangeM, rangeM);
  stretch.previousFix = stretch.lastFix;
  stretch.lastFix = fix;
  stretch.fixCount += 1;
}

/** Tests whether `stretch`, unless it is or precedes the trusted one, counts as interference. */
export const isInterference = stretch => Boolean(stretch.isContested || stretch.isSuspect);

function listAncestry(stretch) {
  const ancestry = [];
  for (let ancestor = stretch; ancestor; ancestor = ancestor.parent) {
    ancestry.push(ancestor);
  }
  return ancestry.reverse();
}

/** Returns `stretch` and those of its ancestors that `otherStretch` does not descend from, oldest first. */
export function listBranch(stretch, otherStretch) {
  const otherAncestry = new Set(listAncestry(otherStretch));
  return listAncestry(stretch).filter(ancestor => !otherAncestry.has(ancestor));
}

/** Returns the stretch that ends nearest to `fix`, or null. */
export function findNearestStretch(stretches, fix) {
  const distancesM = stretches.map(stretch => computeDistance(stretch.lastFix, fix));
  return stretches[distancesM.indexOf(Math.min(...distancesM))] ?? null;
}
