import { computeDistance } from 'helpers/geo/compute-distance';
import { createDriveDetector } from './drive-detector';
import { createPointSampler } from './point-sampler';

/** A step that took longer than this speed allows included standing still. */
const MIN_MOVING_SPEED_MPS = 0.3;

const EMPTY_TOTALS = { lastPoint: null, lastMoveTimestamp: null, distanceM: 0, movingMs: 0 };

function addToTotals({ lastPoint, lastMoveTimestamp, distanceM, movingMs }, point) {
  if (lastPoint?.segment !== point.segment) {
    return { lastPoint: point, lastMoveTimestamp: point.t, distanceM, movingMs };
  }
  const stepM = computeDistance(lastPoint, point);
  return {
    lastPoint: point,
    lastMoveTimestamp: stepM > 0 ? point.t : lastMoveTimestamp,
    distanceM: distanceM + stepM,
    movingMs: movingMs + Math.min(point.t - lastMoveTimestamp, (stepM / MIN_MOVING_SPEED_MPS) * 1000)
  };
}

/**
 * Turns the position filter's output into track points. `storedPoints`, retracted ones included, continue an unfinished
 * track; with `isSegmentClosed` the next position is not linked to them.
 */
export function createTrackBuilder({ storedPoints = [], isSegmentClosed: isInitiallyClosed = false } = {}) {
  let points = [...storedPoints];
  let isSegmentClosed = Boolean(isInitiallyClosed);
  let driveDetector = createDriveDetector();
  let pausedMs = 0;
  // During a drive, the time up to which `pausedMs` is counted.
  let pausedUntil = null;
  let totals;
  let sampler;

  const listPoints = () => points.filter(point => !point.isRetracted);

  function appendPoint(fields, { isSegmentStart = false, isAfterGap = false, pausedMs: linkPausedMs = 0 }) {
    const segment = totals.lastPoint ? totals.lastPoint.segment + Number(isSegmentStart) : 0;
    const point = { seq: (points.at(-1)?.seq ?? -1) + 1, ...fields, segment, isAfterGap: Number(isAfterGap) };
    points.push(point);
    totals = addToTotals(totals, point);
    pausedMs += linkPausedMs;
    isSegmentClosed = false;
  }

  function restartFromPoints() {
    totals = listPoints().reduce(addToTotals, EMPTY_TOTALS);
    sampler = createPointSampler(isSegmentClosed ? null : totals.lastPoint, appendPoint);
  }

  function endSegment() {
    sampler.flushPendingPoint();
    isSegmentClosed = true;
    sampler = createPointSampler(null, appendPoint);
  }

  function samplePosition(position) {
    const walkedFixes = driveDetector.addFix(position);
    if (driveDetector.isDriving() && pausedUntil === null) {
      endSegment();
      pausedUntil = totals.lastPoint.t;
    }
    if (pausedUntil !== null) {
      const { timestamp } = walkedFixes[0] ?? position;
      pausedMs += timestamp - pausedUntil;
      pausedUntil = driveDetector.isDriving() ? timestamp : null;
    }
    walkedFixes.forEach(sampler.addFix);
  }

  function resetDriveDetector() {
    driveDetector = createDriveDetector();
    pausedUntil = null;
  }

  function collectNewPoints(changePoints) {
    const previousCount = points.length;
    changePoints();
    return points.slice(previousCount);
  }

  restartFromPoints();

  return {
    /** Returns a new array of the points that are not retracted. */
    listPoints,
    /** `pausedMs` is the time of the drives and long gaps since the builder was created. */
    getTotals: () => ({ distanceM: totals.distanceM, movingSec: Math.round(totals.movingMs / 1000), pausedMs }),
    isSegmentClosed: () => isSegmentClosed,
    isDriving: () => driveDetector.isDriving(),
    /** Returns the points that a trusted `position` adds. */
    addPosition: position => collectNewPoints(() => samplePosition(position)),
    /** Returns the points that end the segment. The next position starts another. */
    closeSegment() {
      resetDriveDetector();
      return collectNewPoints(endSegment);
    },
    applyRevisions(revisions) {
      points = points.map(point => {
        const revision = revisions.find(range => point.t >= range.startTimestamp && point.t <= range.endTimestamp);
        return revision ? { ...point, isRetracted: Number(revision.isRetracted) } : point;
      });
      resetDriveDetector();
      restartFromPoints();
    }
  };
}
