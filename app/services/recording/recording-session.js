import { computeDistance } from 'helpers/geo/compute-distance';
import { getIntervalSec } from 'helpers/location/reachability';
import { createTrackBuilder } from 'helpers/recording/track-builder';
import { deleteRetractedPoints, listRecordedPoints, reviseRecordedPoints } from 'storage/recording';
import { insertTrackPoint } from 'storage/tracks/track-points';
import { updateTrack } from 'storage/tracks/track-repository';
import { createWriteQueue } from 'storage/tracks/write-queue';
import { createPromisingMarks } from './promising-marks';
import { createTrackView } from './track-view';

const RECORDING_TIMEOUT_MS = 12 * 3600000;

/** Consecutive trusted positions that are farther apart, at a higher mean speed, belong to different walks. */
const RELOCATION = { distanceM: 5000, speedMps: 1.7 };

/** Wall time that advances by this much more than the other clocks has been set forward. */
const MAX_CLOCK_DISAGREEMENT_MS = 60000;

const toPosition = point => point && { ...point, timestamp: point.t };

/**
 * Records into the unfinished `storedTrack`, starting in `initialState`. A track that was recording when the process
 * died starts as paused, and resumes in the same segment: the gap rules decide what the missing stretch counts for.
 */
export function createRecordingSession(storedTrack, initialState, { journal, clock, onChange, onError }) {
  const { database } = journal;
  const { id } = storedTrack;
  const writeQueue = createWriteQueue(database);
  const { isSegmentClosed } = storedTrack;
  const builder = createTrackBuilder({ storedPoints: listRecordedPoints(database, id), isSegmentClosed });
  const view = createTrackView({ initialPoints: builder.listPoints(), journal, clock });
  const marks = createPromisingMarks({ track: storedTrack, points: builder.listPoints(), journal, onError });
  let track = { ...storedTrack, state: initialState, isDriving: false };
  let { durationMs, updatedAt, lastStopTimestamp, state: storedState } = storedTrack;
  let monotonicUpdatedAt = clock.getMonotonicTimeMs();
  let lastPosition = toPosition(builder.listPoints().at(-1));
  let timesAtLastPosition = { durationMs, updatedAt };
  let writeError = null;

  /** Adds the time up to `wallTimeMs`. `receiverIntervalMs` is the same interval by the position filter's clock. */
  function advanceDuration(wallTimeMs, receiverIntervalMs = 0) {
    const monotonicTimeMs = clock.getMonotonicTimeMs();
    const measuredMs = Math.round(Math.max(monotonicTimeMs - monotonicUpdatedAt, receiverIntervalMs));
    const wallMs = wallTimeMs - updatedAt;
    durationMs += wallMs < 0 || wallMs > measuredMs + MAX_CLOCK_DISAGREEMENT_MS ? measuredMs : wallMs;
    updatedAt = wallTimeMs;
    monotonicUpdatedAt = monotonicTimeMs;
  }

  function flushWrites() {
    try {
      writeQueue.flushWrites();
      writeError = null;
      marks.saveUnsavedMarks();
    } catch (error) {
      writeError = error;
    }
    onChange();
  }

  function commitPoints(points, state = track.state) {
    for (const point of points) {
      view.addPoint(point);
      marks.addPoint(point);
      writeQueue.addWrite(() => insertTrackPoint(database, id, point));
    }
    const { distanceM, movingSec, pausedMs } = builder.getTotals();
    const walkingMs = Math.max(0, durationMs - pausedMs);
    const row = {
      distanceM,
      // The first position may be older than the track.
      movingSec: Math.min(movingSec, Math.floor(walkingMs / 1000)),
      durationMs: walkingMs,
      updatedAt,
      lastStopTimestamp,
      isSegmentClosed: builder.isSegmentClosed(),
      // Assigning `state` rewrites its index, which would add a page to every point's commit.
      ...(state !== track.state && { state })
    };
    storedState = row.state ?? storedState;
    track = { ...track, ...row, isDriving: builder.isDriving() };
    writeQueue.addWrite(() => updateTrack(database, { id, ...row }));
    flushWrites();
  }

  function closeSegment(state) {
    marks.restartCount();
    commitPoints(builder.closeSegment(), state);
  }

  if (isSegmentClosed) {
    marks.restartCount();
  }

  return {
    getTrack: () => track,
    getState: () => ({ track, ...view.getState(), writeError }),
    listPoints: builder.listPoints,
    flushWrites,

    /** Returns 'timeout' or 'relocation' if the walk has ended before `position`, or before now without one; else null. */
    findEndReason(position) {
      if (!position || !lastPosition) {
        return clock.getWallTimeMs() - updatedAt >= RECORDING_TIMEOUT_MS ? 'timeout' : null;
      }
      const intervalSec = getIntervalSec(lastPosition, position);
      if (intervalSec * 1000 >= RECORDING_TIMEOUT_MS) {
        return 'timeout';
      }
      const maxDistanceM = Math.max(RELOCATION.distanceM, RELOCATION.speedMps * intervalSec);
      return computeDistance(lastPosition, position) > maxDistanceM ? 'relocation' : null;
    },

    addPosition(position, stopMinutes) {
      const receiverIntervalMs = lastPosition ? position.timestamp - lastPosition.timestamp : 0;
      // The filter may release a position that it received before Record or Resume.
      const isEarlier = position.receivedAt < updatedAt && updatedAt <= clock.getWallTimeMs();
      lastPosition = position;
      view.addPosition(position);
      if (track.state !== 'recording' || isEarlier) {
        onChange();
        return;
      }
      advanceDuration(position.receivedAt, receiverIntervalMs);
      timesAtLastPosition = { durationMs, updatedAt };
      const points = builder.addPosition(position);
      const hasStopped = marks.addPosition(position, stopMinutes);
      lastStopTimestamp = hasStopped ? position.timestamp : lastStopTimestamp;
      if (points.length > 0 || hasStopped || builder.isDriving() !== track.isDriving) {
        commitPoints(points);
      } else {
        onChange();
      }
    },

    applyRevisions(revisions) {
      builder.applyRevisions(revisions);
      const points = builder.listPoints();
      lastPosition = toPosition(points.at(-1));
      view.setPoints(points);
      marks.keepMarksAlong(points);
      writeQueue.addWrite(() => revisions.forEach(revision => reviseRecordedPoints(database, id, revision)));
      commitPoints([]);
    },

    applyJournalChange() {
      view.updateSecrecy();
      onChange();
      marks.dismissMarksAtFinds();
    },

    pauseTrack() {
      advanceDuration(clock.getWallTimeMs());
      closeSegment('paused');
    },

    resumeTrack() {
      const nowMs = clock.getWallTimeMs();
      // A `storedState` of 'recording' means that a kill stopped the track, so the time since `updatedAt` counts.
      durationMs += storedState === 'recording' ? Math.max(0, nowMs - updatedAt) : 0;
      updatedAt = nowMs;
      monotonicUpdatedAt = clock.getMonotonicTimeMs();
      commitPoints([], 'recording');
    },

    /** Stores the final points, up to now unless `isAtLastPoint`. Throws when it cannot, and recording then goes on. */
    prepareToFinish({ isAtLastPoint }) {
      if (isAtLastPoint) {
        ({ durationMs, updatedAt } = timesAtLastPosition);
      } else if (track.state === 'recording') {
        advanceDuration(clock.getWallTimeMs());
      }
      closeSegment();
      if (writeError) {
        throw writeError;
      }
      deleteRetractedPoints(database, id);
    }
  };
}
