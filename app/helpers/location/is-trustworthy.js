import { computeDistance } from 'helpers/geo/compute-distance';
import { clamp } from 'helpers/numbers/clamp';
import { getDurationSec, hasBeenTrusted, listBranch } from './stretch';

/** Fixes that agree rule out a single outlier: this many, or two that are this far apart. */
const CONFIRMATION_FIX_COUNT = 3;
const CONFIRMATION_SEC = 5;

/** A suspect stretch must show one of these. */
const SUSPECT_LIMITS = { walkedM: 40, rangeM: 3000, durationSec: 1200 };

// Evidence is measured in metres walked.
const EVIDENCE_PER_SQRT_SEC = 2;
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
    EVIDENCE_PER_SQRT_SEC * Math.sqrt(sumField('observedSec')) +
    (isNearby ? NEARBY_START.evidence : 0)
  );
}

/** Tests whether `stretch` has shown enough to follow or replace the `trusted` one, which may be null. */
export function isTrustworthy(stretch, trusted) {
  if (!isConfirmed(stretch) || getDurationSec(stretch) < stretch.confirmationSec) {
    return false;
  }
  if (stretch.isContested) {
    const trustedEvidence = computeEvidence(listBranch(trusted, stretch));
    return computeEvidence(listBranch(stretch, trusted)) > HYSTERESIS.factor * trustedEvidence + HYSTERESIS.margin;
  }
  return (
    !stretch.isSuspect ||
    stretch.walkedM >= SUSPECT_LIMITS.walkedM + HYSTERESIS.factor * (stretch.suspectedSource?.walkedM ?? 0) ||
    stretch.rangeM >= SUSPECT_LIMITS.rangeM ||
    getDurationSec(stretch) >= SUSPECT_LIMITS.durationSec
  );
}
