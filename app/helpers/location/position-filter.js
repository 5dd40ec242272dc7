import { MAX_ACCURACY_M } from 'config/constants';
import { classifyLink, findOrigin } from './find-origin';
import { createFixClock } from './fix-clock';
import { isConfirmed, isTrustworthy } from './is-trustworthy';
import { getIntervalSec, MIN_DRIVING_SPEED_MPS } from './reachability';
import {
  canExtendStretch,
  createStretch,
  extendStretch,
  findNearestStretch,
  getDurationSec,
  hasBeenTrusted,
  isInterference,
  listBranch
} from './stretch';

/** After this long without a trusted fix, the last position no longer counts as the current one. */
export const POSITION_TIMEOUT_MS = 30000;

/** This many consecutive outliers leave the last trusted position current. */
const MAX_IGNORED_FIX_COUNT = 2;

/** A fix that fits the trusted stretch within this time shows that the fixes in between were jitter. */
const JITTER_SEC = 8;

const MAX_STRETCH_COUNT = 32;

/** After a longer silence a fix does not extend an untrusted stretch, and is judged anew. */
const UNTRUSTED_STRETCH_TIMEOUT_SEC = 300;

/** A contested stretch that has walked this far is real, so that no wrong judgement is permanent. */
const MAX_CONTESTED_WALK_M = 2000;

/** Beyond `denseSec`, an untrusted stretch keeps one fix per `intervalSec`, and at most `fixCount`. */
const PENDING_LIMITS = { denseSec: 30, intervalSec: 4, fixCount: 1000 };

/**
 * @typedef {object} FilterResult
 * @property {object[]} positions The fixes that have become trusted, in order. Each has an increasing `timestamp`, and
 *   the wall time of its arrival in `receivedAt`. `isAfterInterference` marks the first after a walk through interference.
 * @property {{ startTimestamp: number, endTimestamp: number, isRetracted: boolean }[]} revisions Inclusive ranges of
 *   earlier positions that have proved false, or true after all. They apply before `positions`.
 * @property {?object} roughPosition The fix, if it is plausible but its `accuracyM` exceeds 50.
 * @property {?('good'|'weak'|'searching'|'disturbed')} signal Null when the fix changes nothing.
 */
const EMPTY_RESULT = { positions: [], revisions: [], roughPosition: null, signal: null };

export function isFixValid({ lat, lon, accuracyM, timestamp }) {
  return (
    [lat, lon, accuracyM, timestamp].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    // Receivers report 0, 0 when they have no position.
    (lat !== 0 || lon !== 0) &&
    accuracyM >= 0
  );
}

export const isRetractedBy = (revisions, timestamp) =>
  revisions.some(range => range.isRetracted && range.startTimestamp <= timestamp && timestamp <= range.endTimestamp);

function addPendingFix(stretch, fix) {
  const { pendingFixes } = stretch;
  const isDue =
    pendingFixes.length === 0 ||
    getDurationSec(stretch) <= PENDING_LIMITS.denseSec ||
    getIntervalSec(pendingFixes.at(-1), fix) >= PENDING_LIMITS.intervalSec;
  if (isDue && pendingFixes.length < PENDING_LIMITS.fixCount) {
    pendingFixes.push(fix);
  }
}

const createRevision = ({ trustedSince, lastFix }, isRetracted) => ({
  startTimestamp: trustedSince,
  endTimestamp: lastFix.timestamp,
  isRetracted
});

/**
 * Decides which receiver fixes are where the phone really is. It depends only on the fixes that it is given.
 * So that a relaunch does not start by trusting interference, it takes the `points` and `updatedAt` of an unfinished
 * track, and whether the signal `wasDisturbed` when the earlier process ended.
 */
export function createPositionFilter({ points = [], updatedAt, wasDisturbed = false } = {}) {
  const lastPoint = points.at(-1);
  const getTimestamp = createFixClock(lastPoint && { timestamp: lastPoint.t, wallTimeMs: updatedAt });
  let hasAcceptedFix = false;
  // Ordered by the time of their last fix.
  let stretches = [];
  let trusted = null;
  let ignoredFixCount = 0;
  // Monotonic times of the latest fix, and of the latest that was trusted or began a watch.
  let nowMs = 0;
  let silentSinceMs = 0;

  function markAsLatest(stretch) {
    const others = stretches.filter(other => other !== stretch);
    stretches = [
      ...others.filter((other, index) => other === trusted || others.length - index < MAX_STRETCH_COUNT),
      stretch
    ];
    return stretch;
  }

  function startStretch(fix) {
    const previousFix = stretches.at(-1)?.lastFix;
    // The latest stretch stays even if unconfirmed, since `fix` may be a single outlier within it.
    stretches = stretches.filter(
      stretch => stretch === trusted || isConfirmed(stretch) || stretch === stretches.at(-1)
    );
    const silentSec = (nowMs - silentSinceMs) / 1000;
    const origin = findOrigin(
      { stretches: stretches.filter(isConfirmed), trusted, silentSec, wasDisturbed: wasDisturbed && !hasAcceptedFix },
      fix
    );
    return markAsLatest(createStretch(fix, { ...origin, previousFix }));
  }

  function assignToStretch(fix) {
    const isOpen = ({ lastFix }) =>
      !(lastFix.timestamp < trusted?.lastFix.timestamp) &&
      getIntervalSec(lastFix, fix) <= UNTRUSTED_STRETCH_TIMEOUT_SEC;
    const candidates = stretches.filter(
      candidate => (candidate === trusted || isOpen(candidate)) && canExtendStretch(candidate, fix)
    );
    const stretch =
      candidates.find(candidate => candidate === trusted && getIntervalSec(trusted.lastFix, fix) <= JITTER_SEC) ??
      candidates.find(candidate => candidate === stretches.at(-1) && isConfirmed(candidate)) ??
      findNearestStretch(candidates, fix);
    if (!stretch) {
      return startStretch(fix);
    }
    extendStretch(stretch, fix);
    return markAsLatest(stretch);
  }

  function startTrustedStretch(fix, link) {
    const origin = { parent: trusted, link, previousFix: trusted?.lastFix, trustedSince: fix.timestamp };
    trusted = markAsLatest(createStretch(fix, origin));
  }

  /** Interference can also pull the position away at driving speed. A separate stretch lets a jump back retract that. */
  function extendTrustedStretch(fix) {
    if (trusted.speedMps > MIN_DRIVING_SPEED_MPS && trusted.walkedM > 0) {
      startTrustedStretch(fix, 'drive');
    } else {
      extendStretch(trusted, fix);
    }
  }

  const followsInterference = ({ link, parent, firstFix }) =>
    link === 'walk' &&
    stretches.some(
      other =>
        isConfirmed(other) &&
        other.lastFix.timestamp > parent.lastFix.timestamp &&
        other.lastFix.timestamp < firstFix.timestamp
    );

  function trustStretch(stretch) {
    const [lostBranch, gainedBranch] = [listBranch(trusted, stretch), listBranch(stretch, trusted)];
    const revisions = [
      ...lostBranch.filter(hasBeenTrusted).map(lost => createRevision(lost, true)),
      ...gainedBranch.filter(hasBeenTrusted).map(regained => createRevision(regained, false))
    ];
    lostBranch.forEach(lost => Object.assign(lost, { isContested: stretch.isContested }));
    stretch.pendingFixes.push(stretch.lastFix);
    const positions = gainedBranch.flatMap(gained => {
      const fixes = gained.pendingFixes.splice(0).filter(fix => !trusted || fix.timestamp > trusted.lastFix.timestamp);
      gained.trustedSince ??= fixes[0]?.timestamp;
      return fixes.map(fix =>
        fix === gained.firstFix && followsInterference(gained) ? { ...fix, isAfterInterference: true } : fix
      );
    });
    trusted = stretch;
    return acceptFixes(positions, revisions);
  }

  function acceptFixes(positions, revisions = []) {
    hasAcceptedFix = true;
    ignoredFixCount = 0;
    silentSinceMs = nowMs;
    return { positions, revisions, roughPosition: null, signal: 'good' };
  }

  function ignoreFix(fix, isDisturbed) {
    ignoredFixCount += 1;
    const isPositionCurrent =
      ignoredFixCount <= MAX_IGNORED_FIX_COUNT && fix.timestamp - trusted?.lastFix.timestamp <= POSITION_TIMEOUT_MS;
    return isPositionCurrent ? EMPTY_RESULT : { ...EMPTY_RESULT, signal: isDisturbed ? 'disturbed' : 'searching' };
  }

  function addAccurateFix(fix) {
    if (trusted === stretches.at(-1) && canExtendStretch(trusted, fix)) {
      extendTrustedStretch(fix);
      return acceptFixes([fix]);
    }
    const stretch = assignToStretch(fix);
    if (stretch === trusted) {
      return acceptFixes([fix]);
    }
    if (isTrustworthy(stretch, trusted)) {
      return trustStretch(stretch);
    }
    if (stretch.walkedM >= MAX_CONTESTED_WALK_M && classifyLink(trusted, fix)) {
      return trustStretch(Object.assign(stretch, { parent: trusted, link: 'drive', isReturn: false }));
    }
    addPendingFix(stretch, fix);
    return ignoreFix(fix, isInterference(stretch) || stretch.link === 'correction');
  }

  function addRoughFix(fix) {
    const nearest = trusted && findNearestStretch([trusted, stretches.at(-1)], fix);
    const isPlausible = !trusted || (classifyLink(trusted, fix) && (nearest === trusted || !isInterference(nearest)));
    return isPlausible ? { ...EMPTY_RESULT, roughPosition: fix, signal: 'weak' } : ignoreFix(fix, true);
  }

  points.forEach((point, index) => {
    const fix = { ...point, timestamp: point.t };
    const previous = points[index - 1];
    if (previous?.segment === point.segment && previous.isRetracted === point.isRetracted && !point.isAfterGap) {
      extendStretch(stretches.at(-1), fix);
    } else if (point.isRetracted) {
      startStretch(fix).trustedSince = fix.timestamp;
    } else {
      startTrustedStretch(fix, trusted && classifyLink(trusted, fix));
    }
  });

  return {
    /**
     * @param {object} receiverFix
     * @param {{ wallTimeMs: number, monotonicTimeMs: number, isFirstOfWatch: boolean }} [clocks] The phone's clocks at
     *   the fix's arrival. Without them its own timestamp is believed.
     * @returns {FilterResult}
     */
    addFix(receiverFix, clocks = { wallTimeMs: receiverFix.timestamp, monotonicTimeMs: 0, isFirstOfWatch: true }) {
      const timestamp = isFixValid(receiverFix) ? getTimestamp({ fix: receiverFix, ...clocks }) : null;
      if (timestamp === null) {
        return EMPTY_RESULT;
      }
      nowMs = clocks.monotonicTimeMs;
      silentSinceMs = clocks.isFirstOfWatch ? nowMs : silentSinceMs;
      const fix = { ...receiverFix, timestamp, receivedAt: clocks.wallTimeMs };
      return fix.accuracyM <= MAX_ACCURACY_M ? addAccurateFix(fix) : addRoughFix(fix);
    }
  };
}
