import { computeDistance } from 'helpers/geo/compute-distance';
import { clamp } from 'helpers/numbers/clamp';
import { INTERFERENCE_RADIUS_M, JUMP_CONFIRMATION_SEC } from './find-origin';
import { getIntervalSec, MAX_WALKING_SPEED_MPS } from './reachability';
import { getDurationSec, hasBeenTrusted, listBranch } from './stretch';

/** Fixes that agree rule out a single outlier: this many, or two that are this far apart. */
const CONFIRMATION_FIX_COUNT = 3;
const CONFIRMATION_SEC = 5;

/** A suspect stretch must show one of these. */
const SUSPECT_LIMITS = { walkedM: 40, rangeM: 3000, durationSec: 1200 };

/** Interference circles within `rangeM`. A stretch has stopped once it has made no measured step for `stopSec`. */
const CIRCLING = { rangeM: 1500, stopSec: 10 };

// Evidence is measured in metres walked. `maxSec` keeps a position that only lasts from outweighing a walk.
const TIME_EVIDENCE = { perSqrtSec: 2, maxSec: 1200 };
const NEARBY_START = { distanceM: 1000, evidence: 200 };

/** A branch that the signal has returned to counts more, and the more so the longer it is. */
const RETURN_FACTOR = { perMetre: 0.02, min: 3, max: 8 };

/** A branch replaces the trusted one at `factor` times its evidence plus `margin`. */
const HYSTERESIS = { factor: 1.5, margin: 15 };

export const isConfirmed = stretch =>
  hasBeenTrusted(stretch) || stretch.fixCount >= CONFIRMATION_FIX_COUNT || getDurationSec(stretch) >= CONFIRMATION_SEC;

function computeEvidence(branch) {
  const sumField = field => branch.reduce((sum, stretch) => sum + stretch[field], 0);
  const [{ link, parent, firstFix } = {}] = branch;
  const isNearby = link === 'walk' && computeDistance(parent.lastFix, firstFix) < NEARBY_START.distanceM;
  const walkedM = sumField('walkedM');
  const returnFactor = clamp(RETURN_FACTOR.perMetre * walkedM, RETURN_FACTOR.min, RETURN_FACTOR.max);
  return (
    walkedM * (branch.some(stretch => stretch.isReturn) ? returnFactor : 1) +
    TIME_EVIDENCE.perSqrtSec * Math.sqrt(Math.min(sumField('observedSec'), TIME_EVIDENCE.maxSec)) +
    (isNearby ? NEARBY_START.evidence : 0)
  );
}

const exceedsSuspectLimits = stretch =>
  stretch.walkedM >= SUSPECT_LIMITS.walkedM + HYSTERESIS.factor * (stretch.suspectedSource?.walkedM ?? 0) ||
  stretch.rangeM >= SUSPECT_LIMITS.rangeM ||
  getDurationSec(stretch) >= SUSPECT_LIMITS.durationSec;

/** Tests whether a stretch far from the `trusted` one moves faster than a walker, and has yet to get anywhere. */
const isCircling = ({ firstFix, lastFix, stepStartFix, speedMps, rangeM }, trusted) =>
  speedMps > MAX_WALKING_SPEED_MPS &&
  rangeM < CIRCLING.rangeM &&
  getIntervalSec(stepStartFix, lastFix) < CIRCLING.stopSec &&
  computeDistance(trusted.lastFix, firstFix) > INTERFERENCE_RADIUS_M;

/** A position that lasted `JUMP_CONFIRMATION_SEC` may be a user who stands still, so its rival is a suspect. */
function outweighsTrusted(stretch, trusted) {
  const trustedEvidence = computeEvidence(listBranch(trusted, stretch));
  const isSuspect = !stretch.isReturn && getDurationSec(trusted) >= JUMP_CONFIRMATION_SEC;
  const branch = listBranch(stretch, trusted);
  return (
    computeEvidence(branch) > HYSTERESIS.factor * trustedEvidence + HYSTERESIS.margin &&
    (!isSuspect || branch.some(exceedsSuspectLimits))
  );
}

/** Tests whether `stretch` has shown enough to follow or replace the `trusted` one, which may be null. */
export function isTrustworthy(stretch, trusted) {
  if (!isConfirmed(stretch) || getDurationSec(stretch) < stretch.confirmationSec) {
    return false;
  }
  if (trusted && isCircling(stretch, trusted)) {
    return false;
  }
  return stretch.isContested ? outweighsTrusted(stretch, trusted) : !stretch.isSuspect || exceedsSuspectLimits(stretch);
}
