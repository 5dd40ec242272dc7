import { computeDistance } from 'helpers/geo/compute-distance';
import { START_RADIUS_M } from 'helpers/guidance/guidance-session';
import { hiddenStartsLoaded } from 'redux-modules/guidance';
import { deleteHiddenStart, listHiddenStarts, writeHiddenStart } from 'storage/guidance';

const LIFETIME_MS = 12 * 3600000;

/**
 * Keeps the start of a track that has just been hidden readable while locked, so that a straight arrow can lead to it.
 * A start is deleted once it is reached, is secret itself, or is `LIFETIME_MS` old. `runWrite` reports a failed write.
 */
export function createHiddenStarts({ dispatch, extra: { database, journal, platform } }, runWrite) {
  let starts = [];

  const isExpired = ({ hiddenAt }) => Math.abs(platform.clock.getWallTimeMs() - hiddenAt) >= LIFETIME_MS;
  const findStart = trackId => starts.find(start => start.id === trackId);

  function setStarts(candidates, isObsolete) {
    candidates.filter(isObsolete).forEach(({ id }) => runWrite(() => deleteHiddenStart(database, id)));
    const hadStarts = starts.length > 0;
    starts = candidates.filter(start => start.isSecret && !isObsolete(start));
    if (hadStarts || starts.length > 0) {
      dispatch(hiddenStartsLoaded(starts.map(({ id, hiddenAt }) => ({ trackId: id, hiddenAt }))));
    }
  }

  function loadStarts() {
    setStarts(
      listHiddenStarts(database),
      start => isExpired(start) || (start.state === 'finished' && !start.isSecret) || journal.isNearSecretFind([start])
    );
  }

  return {
    findStart,
    loadStarts,
    removeStart: trackId => setStarts(starts, start => start.id === trackId),

    /** May precede the write that hides the track, so that a kill between the two loses nothing. */
    addStart(trackId, { lat, lon }) {
      if (!findStart(trackId) && !journal.isNearSecretFind([{ lat, lon }])) {
        runWrite(() => writeHiddenStart(database, { id: trackId, lat, lon, hiddenAt: platform.clock.getWallTimeMs() }));
        loadStarts();
      }
    },

    /** Removes the starts that have expired or lie at `position`, other than `guidedId`. Returns whether any went. */
    pruneStarts(position, guidedId) {
      const isObsolete = start =>
        isExpired(start) || (start.id !== guidedId && computeDistance(position, start) <= START_RADIUS_M);
      const hasObsolete = starts.some(isObsolete);
      if (hasObsolete) {
        setStarts(starts, isObsolete);
      }
      return hasObsolete;
    }
  };
}
