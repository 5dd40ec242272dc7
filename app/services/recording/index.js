import { isRetractedBy } from 'helpers/location/position-filter';
import { getDefaultTrackName } from 'helpers/tracks/get-default-track-name';
import { detachWaypoints, listRecordedPoints } from 'storage/recording';
import { VaultClosedError } from 'storage/secrets/vault';
import { insertTrack, readActiveTrack, readFinishedTrack } from 'storage/tracks/track-repository';
import { createRecordingSession } from './recording-session';

/** The columns that finishing a track sets. */
const UNFINISHED_COLUMNS = { name: '', endedAt: null, west: null, south: null, east: null, north: null };

/**
 * Owns the unfinished track: its points, duration, promising marks and end. It emits `{ type, ... }` events:
 * - 'updated' with the `state` to show: `{ track, line, walkStart, isReturnNeeded, isHidden, isSecret, writeError }`
 * - 'finishing' just before the track is stored, which may yet fail
 * - 'ended' with the stored `track` or null, and a `reason` that the user did not choose: 'empty', 'timeout' or 'relocation'
 * - 'failed' with the `error` of an operation that no caller awaits
 */
export function createTrackRecorder({ journal, clock, i18n }) {
  const { database } = journal;
  const eventListeners = new Set();
  let session = null;
  // A session that could not be stored when it ended by itself goes on until the user stops it.
  let unfinishableSession = null;
  let publishedState = null;
  // While the track is being finished or reopened, inputs wait for that write.
  let pendingWrite = null;
  const deferredInputs = [];
  // `{ track, timestamp }` of a track that a distant position ended, until that position is retracted.
  let relocation = null;

  const emitEvent = event => eventListeners.forEach(listener => listener(event));

  /** VaultClosedError means that a lock has hidden the mark to be changed, which then stays as it is. */
  const onError = error => error instanceof VaultClosedError || emitEvent({ type: 'failed', error });

  function publishState() {
    const state = session.getState();
    if (Object.keys(state).some(key => state[key] !== publishedState?.[key])) {
      publishedState = state;
      emitEvent({ type: 'updated', state });
    }
  }

  function openSession(initialState) {
    const dependencies = { journal, clock, onChange: publishState, onError };
    session = createRecordingSession(readActiveTrack(database), initialState, dependencies);
    relocation = null;
    publishState();
  }

  const defineInput = handleInput =>
    function acceptInput(...args) {
      if (pendingWrite) {
        deferredInputs.push(() => acceptInput(...args));
      } else {
        handleInput(...args);
      }
    };

  function runWrite(write) {
    pendingWrite = write().finally(() => {
      pendingWrite = null;
      deferredInputs.splice(0).forEach(acceptInput => acceptInput());
    });
    return pendingWrite;
  }

  /** Resolves to the result of `write`, or to null if no track is unfinished when the earlier writes have ended. */
  async function runWriteOnTrack(write) {
    while (pendingWrite) {
      await Promise.allSettled([pendingWrite]);
    }
    return session && runWrite(write);
  }

  function closeSession(track, reason) {
    session = null;
    publishedState = null;
    emitEvent({ type: 'ended', track, reason });
    return track;
  }

  async function deleteTrack(reason) {
    await journal.deleteTrack(session.getTrack().id);
    return closeSession(null, reason);
  }

  async function storeTrack({ name, reason }) {
    if (session.listPoints().length === 0) {
      detachWaypoints(database, session.getTrack().id);
      return deleteTrack('empty');
    }
    session.prepareToFinish({ isAtLastPoint: Boolean(reason) });
    const track = session.getTrack();
    const fields = {
      name: name?.trim() || getDefaultTrackName(track, i18n),
      endedAt: track.updatedAt,
      updatedAt: clock.getWallTimeMs()
    };
    emitEvent({ type: 'finishing' });
    return closeSession(await journal.finishTrack(fields), reason);
  }

  async function finishOrContinue(reason) {
    try {
      await storeTrack({ reason });
    } catch (error) {
      unfinishableSession = session;
      onError(error);
    }
  }

  /** Returns whether the walk has ended before `position`, or before now without one. */
  function finishEndedWalk(position) {
    const reason = session === unfinishableSession ? null : session.findEndReason(position);
    if (reason) {
      relocation = reason === 'relocation' ? { track: session.getTrack(), timestamp: position.timestamp } : null;
      runWrite(() => finishOrContinue(reason));
    }
    return reason !== null;
  }

  /** A track that has been encrypted or deleted stays so. */
  async function reopenTrack({ id, state, isSegmentClosed, updatedAt }) {
    if (readFinishedTrack(database, id)?.isSecret === 0) {
      await journal.updateTrack(id, { ...UNFINISHED_COLUMNS, state, isSegmentClosed, updatedAt });
      openSession(state);
    }
  }

  journal.subscribe(eventName => {
    if (session && eventName !== 'draftChanged') {
      session.applyJournalChange();
    }
  });

  return {
    subscribe(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },

    /** Resolves once no track is being finished or reopened. */
    async waitForWrites() {
      while (pendingWrite) {
        await Promise.allSettled([pendingWrite]);
      }
    },

    /** Returns a new array of the unfinished track's points, with those that a full disk has kept in memory. */
    listPoints: () => session?.listPoints() ?? [],

    /** Returns `{ points, updatedAt }` for the position filter of a new process, or undefined. */
    readHistory() {
      const track = session?.getTrack();
      return track && { points: listRecordedPoints(database, track.id), updatedAt: track.updatedAt };
    },

    /**
     * Opens, as paused, the track that an earlier process left, and writes nothing. Returns its stored row, or null if
     * there is none or `refreshTrack` will finish it.
     */
    restoreTrack() {
      const storedTrack = readActiveTrack(database);
      if (storedTrack) {
        openSession('paused');
      }
      return storedTrack && !session.findEndReason() ? storedTrack : null;
    },

    /** Returns false while a track is unfinished. */
    startTrack() {
      if (session || pendingWrite) {
        return false;
      }
      const nowMs = clock.getWallTimeMs();
      insertTrack(database, {
        id: crypto.randomUUID(),
        name: '',
        state: 'recording',
        startedAt: nowMs,
        updatedAt: nowMs
      });
      openSession('recording');
      return true;
    },

    pauseTrack: defineInput(() => session?.getTrack().state === 'recording' && session.pauseTrack()),
    resumeTrack: defineInput(
      () => session?.getTrack().state === 'paused' && !finishEndedWalk() && session.resumeTrack()
    ),

    /** Resolves to the stored track, or to null if it had no points. A blank `name` selects the default. */
    finishTrack: name => runWriteOnTrack(() => storeTrack({ name })),
    discardTrack: () => runWriteOnTrack(deleteTrack),

    addPosition: defineInput((position, stopMinutes) => {
      if (session && !finishEndedWalk(position)) {
        session.addPosition(position, stopMinutes);
      }
    }),

    applyRevisions: defineInput(revisions => {
      if (session) {
        session.applyRevisions(revisions);
      } else if (relocation && isRetractedBy(revisions, relocation.timestamp)) {
        runWrite(() => reopenTrack(relocation.track)).catch(onError);
      }
    }),

    /** Applies what time alone changes, and retries the writes that a full disk has delayed. */
    refreshTrack: defineInput(() => {
      if (session) {
        session.flushWrites();
        finishEndedWalk();
      }
    })
  };
}
