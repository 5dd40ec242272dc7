import { computeDistance } from 'helpers/geo/compute-distance';

const MAX_WALKING_SPEED_MPS = 3;
const MAX_VEHICLE_SPEED_MPS = 40;

/** After a longer interval a walker's range is too wide to expose an outlier. */
const MAX_CONTINUOUS_INTERVAL_MS = 10000;

/** Consistent fixes that confirm a position which no accepted fix supports. */
const CONFIRMATION_FIX_COUNT = 3;
const ACQUISITION_CONFIRMATION_MS = 5000;
/** Longer than a burst of reflected signals. */
const JUMP_CONFIRMATION_MS = 20000;

function isReachable(from, to, speedMps) {
  return computeDistance(from, to) <= (speedMps * (to.t - from.t)) / 1000 + from.accuracyM + to.accuracyM;
}

/** Tests whether not even a vehicle could have moved between two fixes. */
export function isDiscontinuity(from, to) {
  return !isReachable(from, to, MAX_VEHICLE_SPEED_MPS);
}

function isContinuous(from, to) {
  return to.t - from.t <= MAX_CONTINUOUS_INTERVAL_MS || isReachable(from, to, 0);
}

export function createOutlierFilter(lastFix = null) {
  return { lastFix, candidates: [] };
}

/** A candidate's `jumpOrigin` is the preceding fix when a walker could not have come from it, and null otherwise. */
const findJumpIndex = candidates => candidates.findIndex(candidate => candidate.jumpOrigin);

/** Removes the candidates that `fix` contradicts: a jump that it returns from, or one that it cannot follow. */
function removeRefutedCandidates(candidates, fix) {
  const latestFix = candidates.at(-1)?.fix;
  const returnIndex = candidates.findIndex(
    ({ jumpOrigin }) =>
      jumpOrigin &&
      isReachable(jumpOrigin, fix, MAX_WALKING_SPEED_MPS) &&
      computeDistance(jumpOrigin, fix) < computeDistance(latestFix, fix)
  );
  const index =
    returnIndex < 0 && latestFix && isDiscontinuity(latestFix, fix) ? findJumpIndex(candidates) : returnIndex;
  return index < 0 ? candidates : candidates.slice(0, index);
}

function isConfirmed(candidates, durationMs) {
  return candidates.length >= CONFIRMATION_FIX_COUNT && candidates.at(-1).fix.t - candidates[0].fix.t >= durationMs;
}

/** Returns the candidates from a jump that has lasted `durationMs`, or null. Earlier ones were a wrong first position. */
function confirmJump(candidates, jumpIndex, durationMs) {
  const jumpCandidates = candidates.slice(jumpIndex);
  return isConfirmed(jumpCandidates, durationMs) ? jumpCandidates : null;
}

function selectAcceptedCandidates({ lastFix, candidates }) {
  const jumpIndex = findJumpIndex(candidates);
  if (jumpIndex >= 0) {
    return confirmJump(candidates, jumpIndex, JUMP_CONFIRMATION_MS);
  }
  const isSupported = lastFix && isContinuous(lastFix, candidates[0].fix);
  return isSupported || isConfirmed(candidates, ACQUISITION_CONFIRMATION_MS) ? candidates : null;
}

/**
 * Returns `{ filter, acceptedFixes }`. A fix that a walker could reach is accepted at once. The first fix, the first
 * after an unobserved move and any faster one are candidates until later fixes confirm or contradict them.
 */
export function applyOutlierFilter({ lastFix, candidates }, fix) {
  const remainingCandidates = removeRefutedCandidates(candidates, fix);
  const previousFix = remainingCandidates.at(-1)?.fix ?? lastFix;
  const jumpOrigin = previousFix && !isReachable(previousFix, fix, MAX_WALKING_SPEED_MPS) ? previousFix : null;
  const filter = { lastFix, candidates: [...remainingCandidates, { fix, jumpOrigin }] };
  const acceptedCandidates = selectAcceptedCandidates(filter);
  return acceptedCandidates
    ? { filter: createOutlierFilter(fix), acceptedFixes: acceptedCandidates.map(candidate => candidate.fix) }
    : { filter, acceptedFixes: [] };
}

/** Returns the plausible candidates' fixes, for when no later fix will confirm them. */
export function flushOutlierFilter({ candidates }) {
  const jumpIndex = findJumpIndex(candidates);
  const plausibleCandidates =
    jumpIndex < 0 ? candidates : (confirmJump(candidates, jumpIndex, 0) ?? candidates.slice(0, jumpIndex));
  return plausibleCandidates.map(candidate => candidate.fix);
}
