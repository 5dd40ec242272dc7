import { computeDistance } from 'helpers/geo/compute-distance';
import { getIntervalSec, isReachableByVehicle, isReachableOnFoot, MAX_WALKING_SPEED_MPS } from './reachability';
import { findNearestStretch, getDurationSec, hasBeenTrusted, isInterference, listBranch } from './stretch';

/** A longer unobserved move counts as a drive, however long it took. */
const MAX_WALK_LINK_M = 5000;

/** A receiver that corrects its own error jumps by up to this distance; interference moves it farther. */
const MAX_CORRECTION_M = 500;
const MIN_REVERSED_CORRECTION_M = 150;

/** A move faster than walking must outlast a burst of reflected signals. */
export const JUMP_CONFIRMATION_SEC = 20;

/** Interference tends to recur within this distance of its last position, and within this time. */
export const INTERFERENCE_RADIUS_M = 2000;
const INTERFERENCE_MEMORY_SEC = 3600;

const MIN_JAMMING_SEC = 20;

/** Returns how the phone could have come from `stretch` to `fix`, or null for an impossible jump. */
export function classifyLink({ lastFix }, fix) {
  const distanceM = computeDistance(lastFix, fix);
  if (distanceM <= MAX_WALK_LINK_M && isReachableOnFoot(lastFix, fix)) {
    return 'walk';
  }
  if (isReachableByVehicle(lastFix, fix)) {
    return 'drive';
  }
  return distanceM <= MAX_CORRECTION_M ? 'correction' : null;
}

/** Tests whether the jump from `stretch` to `fix` undoes a large correction by which the stretch was entered. */
function isReversedCorrection({ link, parent, firstFix, lastFix }, fix) {
  const jumpM = computeDistance(lastFix, fix);
  const uncorrected = {
    lat: lastFix.lat - (firstFix.lat - parent.lastFix.lat),
    lon: lastFix.lon - (firstFix.lon - parent.lastFix.lon)
  };
  return link === 'correction' && jumpM >= MIN_REVERSED_CORRECTION_M && computeDistance(uncorrected, fix) < jumpM / 4;
}

/** Tests whether `fix`, reached by `link`, shows that the `trusted` stretch was an excursion of the signal. */
function isExcursion(trusted, link, fix) {
  const { parent } = trusted;
  const jumpM = computeDistance(trusted.lastFix, fix);
  // At 1 m/s, dropping the stretch loses less of a walk than the jump would add to it.
  const isShort = getDurationSec(trusted) < jumpM;
  if (!parent) {
    return isShort && link === 'correction';
  }
  if (classifyLink(parent, fix) !== 'walk' || getIntervalSec(parent.lastFix, fix) > INTERFERENCE_MEMORY_SEC) {
    return false;
  }
  const isShortDetour = isShort && computeDistance(parent.lastFix, fix) < jumpM;
  return link === 'correction'
    ? isShortDetour || isReversedCorrection(trusted, fix)
    : link === 'drive' && isShortDetour && trusted.walkedM === 0;
}

/** Returns the interference that `fix` may continue although `link` also joins it to the trusted stretch, or null. */
function findSuspectedSource({ stretches, trusted }, link, fix) {
  const sources = stretches.filter(
    stretch =>
      isInterference(stretch) &&
      getIntervalSec(stretch.lastFix, fix) <= INTERFERENCE_MEMORY_SEC &&
      listBranch(stretch, trusted).length > 0
  );
  const nearbySources = sources.filter(
    source => computeDistance(source.lastFix, fix) <= INTERFERENCE_RADIUS_M && classifyLink(source, fix)
  );
  const nearest = findNearestStretch([trusted, ...nearbySources], fix);
  if (nearest !== trusted) {
    return nearest;
  }
  const latestSource = sources.at(-1);
  return link === 'drive' && latestSource?.lastFix.timestamp > trusted.lastFix.timestamp ? latestSource : null;
}

/** Tests whether `fix` needs a drive that began during `silentSec` of listening. That silence is jamming, not a drive. */
function isAfterJamming({ lastFix, speedMps }, fix, silentSec) {
  return (
    silentSec >= MIN_JAMMING_SEC &&
    speedMps <= MAX_WALKING_SPEED_MPS &&
    !classifyLink({ lastFix }, { ...fix, timestamp: fix.timestamp - silentSec * 1000 })
  );
}

function getConfirmationSec(trusted, link, fix) {
  if (link === 'correction') {
    return Math.max(JUMP_CONFIRMATION_SEC, computeDistance(trusted.lastFix, fix) / MAX_WALKING_SPEED_MPS);
  }
  return link === 'walk' ? 0 : JUMP_CONFIRMATION_SEC;
}

/**
 * Returns the origin fields of a stretch that starts at `fix`. `silentSec` is how long the receiver has been on without
 * a trusted fix. `wasDisturbed` means that none has arrived since an earlier process met interference.
 */
export function findOrigin({ stretches, trusted, silentSec, wasDisturbed }, fix) {
  if (!trusted) {
    return { parent: null, link: null, confirmationSec: 0, isSuspect: wasDisturbed };
  }
  const link = classifyLink(trusted, fix);
  if (!link) {
    const parent = findNearestStretch(
      stretches.filter(stretch => classifyLink(stretch, fix)),
      fix
    );
    const parentLink = parent && classifyLink(parent, fix);
    const isReturn = parentLink === 'walk' && trusted.link !== 'walk';
    const confirmationSec = isReturn ? 0 : JUMP_CONFIRMATION_SEC;
    return { parent, link: parentLink, confirmationSec, isContested: true, isReturn };
  }
  const confirmationSec = getConfirmationSec(trusted, link, fix);
  if (isExcursion(trusted, link, fix)) {
    const { parent } = trusted;
    if (!parent) {
      // A first stretch is given up once another has outlasted it. That restores any which it had `replaced` itself.
      const outlastingSec = JUMP_CONFIRMATION_SEC + getDurationSec(trusted);
      const replaced =
        stretches.findLast(stretch => hasBeenTrusted(stretch) && classifyLink(stretch, fix) === 'walk') ?? null;
      return { parent: replaced, link: replaced && 'walk', confirmationSec: Math.min(confirmationSec, outlastingSec) };
    }
    const isReturn = trusted.link !== 'walk';
    return { parent, link: 'walk', confirmationSec: isReturn ? 0 : confirmationSec, isReturn };
  }
  const suspectedSource = findSuspectedSource({ stretches, trusted }, link, fix);
  const isSuspect =
    suspectedSource !== null || (link === 'drive' && (wasDisturbed || isAfterJamming(trusted, fix, silentSec)));
  return { parent: trusted, link, confirmationSec, isSuspect, suspectedSource };
}
