import { findZone } from 'helpers/zones/find-zone';
import { getLevelRank } from 'helpers/zones/zone-levels';
import { openMapSheet } from 'redux-modules/map';
import { reportError, showMessage } from 'redux-modules/messages';
import { openTrack, selectTrackZoneStatus } from 'redux-modules/tracks';
import { listFindPreviews } from 'storage/finds/find-previews';
import { readFind } from 'storage/finds/find-repository';
import { listSpeciesTotals, readFindTotals } from 'storage/finds/find-totals';
import { VaultClosedError } from 'storage/secrets/vault';
import { readFinishedTrack } from 'storage/tracks/track-repository';

/** Shows a finished track on the map, under the sheet of its trip. Resolves to false when it is hidden. */
export function openTrip(trackId) {
  return async dispatch => {
    const isOpened = await dispatch(openTrack(trackId));
    if (isOpened) {
      dispatch(openMapSheet({ type: 'trip', trackId }));
    }
    return isOpened;
  };
}

/**
 * Returns `{ track, zoneStatus, totals, speciesTotals }` of the opened track, or null when it is hidden. A find made
 * during a pause or beside the line can raise `zoneStatus`.
 */
export function loadTrip(trackId) {
  return (dispatch, getState, { database }) => {
    const track = readFinishedTrack(database, trackId);
    const zoneStatus = listFindPreviews(database, { trackId })
      .map(preview => findZone(preview)?.level)
      .reduce(
        (status, level) => (getLevelRank(level) > getLevelRank(status) ? level : status),
        selectTrackZoneStatus(getState(), trackId)
      );
    const totals = readFindTotals(database, { trackId });
    return track && { track, zoneStatus, totals, speciesTotals: listSpeciesTotals(database, { trackId }) };
  };
}

/** Stores each `{ id, weightGrams }`, all or nothing. */
function saveWeights(weights) {
  return async (dispatch, getState, { database, journal, platform }) => {
    const finds = weights.map(({ id, weightGrams }) => {
      const find = readFind(database, id);
      if (!find) {
        throw new VaultClosedError(`find ${id} is no longer visible`);
      }
      return { ...find, weightGrams, updatedAt: platform.clock.getWallTimeMs() };
    });
    await journal.saveRecords({ finds });
  };
}

function clearWeights(weights) {
  return dispatch =>
    dispatch(saveWeights(weights.map(({ id }) => ({ id, weightGrams: null })))).catch(error =>
      dispatch(reportError(error))
    );
}

/** Returns `{ id, weightGrams }` for each of `finds`, in whole grams that add up to `totalGrams`. */
function shareWeight(finds, totalGrams) {
  return finds.map(({ id }, index) => ({ id, weightGrams: Math.floor((totalGrams + index) / finds.length) }));
}

/**
 * Gives a track the optional new `name`, and shares each weight of `gramsBySpecies`, whose keys are results of
 * `getSpeciesValue`, among the track's unweighed finds of that species.
 */
export function saveTrip(trackId, { name, gramsBySpecies }) {
  return async (dispatch, getState, { database, journal, platform }) => {
    const weights = Object.entries(gramsBySpecies).flatMap(([species, totalGrams]) => {
      const finds = listFindPreviews(database, { trackId, species }).filter(find => find.weightGrams === null);
      return shareWeight(finds, totalGrams);
    });
    if (name) {
      await journal.updateTrack(trackId, { name, updatedAt: platform.clock.getWallTimeMs() });
    }
    if (weights.length > 0) {
      await dispatch(saveWeights(weights));
      dispatch(
        showMessage({ key: 'trip.weighed', actions: [{ labelKey: 'trip.undo', action: clearWeights(weights) }] })
      );
    }
  };
}
